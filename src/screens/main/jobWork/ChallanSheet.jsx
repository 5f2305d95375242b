import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Columns from '../../../components/Columns';
import DetailLine from '../../../components/DetailLine';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import {useRecordOpener} from '../../../hooks/useMenu';
import {usePermission} from '../../../hooks/usePermission';
import {useShare} from '../../../hooks/useShare';
import {selectBranch, selectCompany} from '../../../redux/selectors/company';
import {listPrintedValues} from '../../../redux/selectors/customFields';
import {selectItemsById} from '../../../redux/selectors/items';
import {selectParty} from '../../../redux/selectors/parties';
import {renderJobChallan} from '../../../services/pdf/jobChallan';
import {formatDate} from '../../../utils/dates';
import {
  canChallanHaveEwayBill,
  describeSettlements,
  formatJobNumber,
  isValuedAtCost,
  listChallanLines,
  listReturnDetails,
} from '../../../utils/jobCards';
import {formatMoney, formatQuantity} from '../../../utils/numberFormat';
import ChallanReversalSheet from './ChallanReversalSheet';
import ChallanValueSheet from './ChallanValueSheet';

const HIDDEN_VALUE_MESSAGE =
  'This challan shows the cost of the goods. Ask a supervisor or the office to print it.';
const MISSING_VALUE_MESSAGE = 'A challan must show the value of the goods before it is shared.';

const listMaterialDetails = line => [
  {label: 'Quantity', value: formatQuantity(line.qty, line.uom)},
  {label: 'Settled', value: formatQuantity(line.settled_qty, line.uom)},
  {label: 'GST time limit', value: line.return_by && formatDate(line.return_by)},
];

const ChallanSheet = ({state, card, challan, onClose}) => {
  const navigation = useNavigation();
  const {sharePdf} = useShare();
  const openLinkedCard = useRecordOpener()('job_card', challan.linked_card_id);
  const canViewCost = usePermission('stock.view_cost');
  const canMove = usePermission('job_card.move');
  const canClose = usePermission('job_card.close');
  const canFileReturn = usePermission('itc04.export');
  const [openForm, setOpenForm] = useState(null);
  const lines = listChallanLines(card, challan);
  const isValueHidden = isValuedAtCost(card, challan) && !canViewCost;
  const canMakeEwayBill =
    (canMove || canFileReturn) &&
    !isValueHidden &&
    !challan.is_reversed &&
    canChallanHaveEwayBill(card, challan);
  // CGST rule 55 requires a taxable value on every line of a challan that the company issues.
  const unvaluedLines = lines.filter(
    line => challan.is_issued && (isValueHidden || !Number(line.taxable_value)),
  );
  const isOnwardArrival = challan.kind === 'material' && challan.linked_card_id;
  const itemsById = selectItemsById(state);
  const linkedParty = selectParty(state, challan.linked_party_id);
  const title = `${challan.is_issued ? 'Challan' : 'Receipt'} ${formatJobNumber(challan)}`;

  const handleShare = () => {
    const html = renderJobChallan({
      card,
      challan,
      company: selectCompany(state),
      branch: selectBranch(state, card.branch_id),
      party: selectParty(state, card.party_id),
      linkedParty,
      itemsById,
      customValues: listPrintedValues(state, 'job_cards', card),
    });
    return sharePdf({html, fileName: title});
  };

  const handleOpenLinkedCard = () => {
    onClose();
    openLinkedCard();
  };

  const handleOpenEwayBill = () => {
    onClose();
    navigation.push('ChallanEwayBill', {jobCardId: card.id, challanId: challan.id});
  };

  const listDetails = line =>
    challan.kind === 'material'
      ? listMaterialDetails(line)
      : [
          ...listReturnDetails(line, itemsById),
          {label: 'Against', value: describeSettlements(card, line)},
        ];

  const closeForm = () => setOpenForm(null);
  if (openForm === 'reversal') {
    return <ChallanReversalSheet card={card} challan={challan} onClose={closeForm} />;
  }
  if (openForm === 'value') {
    return <ChallanValueSheet card={card} lines={unvaluedLines} onClose={closeForm} />;
  }

  const buttons = [
    canClose &&
      challan.number &&
      !isOnwardArrival && {
        label: 'Reverse',
        variant: 'secondary',
        onPress: () => setOpenForm('reversal'),
      },
    unvaluedLines.length > 0 &&
      canMove &&
      !isValueHidden && {label: 'Add value', onPress: () => setOpenForm('value')},
    unvaluedLines.length === 0 && {
      label: 'Share PDF',
      icon: 'share-variant-outline',
      onPress: handleShare,
    },
  ].filter(Boolean);
  const footer = !challan.is_reversed && buttons.length > 0 && (
    <Columns gap="sm">
      {buttons.map(button => (
        <Button key={button.label} {...button} />
      ))}
    </Columns>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {challan.is_reversed && (
        <Notice icon="close-circle-outline" message={`Reversed: ${challan.reversal_reason}`} />
      )}
      {!challan.number && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message="The PDF is a draft until this syncs and gets its number."
        />
      )}
      {unvaluedLines.length > 0 && (
        <Notice
          tone="warning"
          icon="alert-outline"
          message={isValueHidden ? HIDDEN_VALUE_MESSAGE : MISSING_VALUE_MESSAGE}
        />
      )}
      {linkedParty && (
        <Notice
          tone="info"
          icon="truck-fast-outline"
          message={`${challan.kind === 'material' ? 'Came from' : 'Went on to'} ${linkedParty.name}`}
          onPress={handleOpenLinkedCard}
        />
      )}
      <DetailLine label="Date" value={formatDate(challan.date)} />
      <DetailLine label="Their challan" value={challan.party_challan_number} />
      <DetailLine label="Vehicle" value={challan.vehicle_number} />
      <DetailLine label="Notes" value={challan.notes} />
      {lines.map(line => (
        <Card key={line.id} title={line.item_name}>
          {listDetails(line).map(detail => (
            <DetailLine key={detail.label} {...detail} />
          ))}
          <DetailLine
            label="Value"
            value={Number(line.taxable_value) > 0 && formatMoney(line.taxable_value)}
          />
          <DetailLine label="Batch" value={line.batch_number} />
        </Card>
      ))}
      {canMakeEwayBill && (
        <RowGroup>
          <ListRow
            icon="truck-check-outline"
            title="E-way bill"
            subtitle={challan.eway_bill_number || 'Make its file, and save its number'}
            onPress={handleOpenEwayBill}
          />
        </RowGroup>
      )}
    </Sheet>
  );
};

export default ChallanSheet;
