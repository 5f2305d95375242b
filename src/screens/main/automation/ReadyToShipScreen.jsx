import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import CheckRow from '../../../components/CheckRow';
import Columns from '../../../components/Columns';
import RecordList from '../../../components/RecordList';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import SyncBadge from '../../../components/SyncBadge';
import Text from '../../../components/Text';
import {useConfirm} from '../../../hooks/useConfirm';
import {buildSourceLineInput, toSourceUnitQuantity} from '../../../redux/operations/documentLines';
import {selectCreatableKinds} from '../../../redux/selectors/documents';
import {selectItemsById} from '../../../redux/selectors/items';
import {selectShipments} from '../../../redux/selectors/shipments';
import {spacing} from '../../../theme';
import {formatDate} from '../../../utils/dates';
import {getKindNoun} from '../../../utils/documentKinds';
import {formatCount, formatQuantity} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import {useCreateDocuments} from './useCreateDocuments';

const BUTTON_LABELS = {DELIVERY_CHALLAN: 'Make challans', INVOICE: 'Make invoices'};

const toDocumentBody = ({order, entries}, itemsById) => ({
  submit: true,
  lines: entries.map(({line, qty}) => ({
    ...buildSourceLineInput(order, line),
    ...toSourceUnitQuantity(qty, line, itemsById.get(line.item_id)),
  })),
});

const ReadyToShipScreen = () => {
  const shipments = useSelector(selectShipments);
  const itemsById = useSelector(selectItemsById);
  const kinds = useSelector(selectCreatableKinds).filter(kind => kind in BUTTON_LABELS);
  const confirm = useConfirm();
  const createDocuments = useCreateDocuments();
  const [isCheckedById, setIsCheckedById] = useState({});
  const isChecked = shipment => isCheckedById[shipment.id] ?? shipment.isComplete;
  const checkedShipments = shipments.filter(isChecked);

  const handleCreate = async kind => {
    const isConfirmed = await confirm({
      title: `Make ${formatCount(checkedShipments.length, getKindNoun(kind))}?`,
      message: 'Each is submitted with today’s date, and its goods leave stock.',
      confirmLabel: 'Submit',
    });
    if (isConfirmed) {
      await createDocuments(
        kind,
        checkedShipments.map(shipment => toDocumentBody(shipment, itemsById)),
      );
    }
  };

  const describeEntry = ({line, qty}) =>
    `${formatQuantity(qty, (itemsById.get(line.item_id) ?? line).uom)} ${line.name}`;

  const renderCard = shipment => {
    const {id, order, isComplete, entries} = shipment;
    return (
      <RowGroup>
        <CheckRow
          title={order.party_name}
          subtitle={joinDetails(
            order.number,
            order.promised_date && `due ${formatDate(order.promised_date, 'D MMM')}`,
          )}
          badge={
            isComplete ? {label: 'In full', tone: 'success'} : {label: 'In part', tone: 'warning'}
          }
          isChecked={isChecked(shipment)}
          onPress={() => setIsCheckedById({...isCheckedById, [id]: !isChecked(shipment)})}
        />
        <Text variant="caption" style={styles.goods}>
          {entries
            .filter(({line}) => !line.is_service)
            .map(describeEntry)
            .join('\n')}
        </Text>
      </RowGroup>
    );
  };

  const footer = shipments.length > 0 && (
    <Columns>
      {kinds.map(kind => (
        <Button
          key={kind}
          variant={kind === kinds.at(-1) ? 'primary' : 'secondary'}
          label={BUTTON_LABELS[kind]}
          disabled={checkedShipments.length === 0}
          onPress={() => handleCreate(kind)}
        />
      ))}
    </Columns>
  );

  return (
    <Screen
      title="Ready to ship"
      subtitle={
        shipments.length > 0 &&
        `${checkedShipments.length} of ${formatCount(shipments.length, 'order')} chosen`
      }
      actions={<SyncBadge />}
      footer={footer}>
      <RecordList
        records={shipments}
        renderRow={renderCard}
        empty={{
          icon: 'truck-check-outline',
          title: 'Nothing to ship',
          message: 'Open sales orders appear here once their goods are in stock.',
        }}
        hasSeparateCards
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  goods: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
});

export default ReadyToShipScreen;
