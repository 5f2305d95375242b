import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import CheckRow from '../../../components/CheckRow';
import Notice from '../../../components/Notice';
import RecordList from '../../../components/RecordList';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import SyncBadge from '../../../components/SyncBadge';
import {usePartyPicker} from '../../../components/pickers/usePartyPicker';
import {selectDefaultBranch} from '../../../redux/selectors/company';
import {selectPartiesById} from '../../../redux/selectors/parties';
import {selectReorderSuggestions} from '../../../redux/selectors/reorder';
import {groupRecords} from '../../../utils/collections';
import {formatCount, formatNumber, formatQuantity} from '../../../utils/numberFormat';
import {buildPurchaseOrderBodies} from '../../../utils/reorder';
import {joinDetails} from '../../../utils/text';
import {useCreateDocuments} from './useCreateDocuments';

const NO_SUPPLIER = 'none';

const describeShortfall = ({item, stockQty, demandQty, supplyQty}) =>
  joinDetails(
    `Stock ${formatNumber(stockQty)}`,
    `level ${formatNumber(item.reorder_level)}`,
    demandQty.gt(0) && `${formatNumber(demandQty)} to deliver`,
    supplyQty.gt(0) && `${formatNumber(supplyQty)} on order`,
  );

/** Returns the list's rows: each supplier's heading, followed by its suggestions. */
const listRows = suggestions =>
  [...groupRecords(suggestions, ({item}) => item.preferred_supplier_id ?? NO_SUPPLIER)].flatMap(
    ([id, group]) => [{id}, ...group],
  );

const ReorderScreen = () => {
  const suggestions = useSelector(selectReorderSuggestions);
  const partiesById = useSelector(selectPartiesById);
  const branch = useSelector(selectDefaultBranch);
  const createDocuments = useCreateDocuments();
  const [isSkippedById, setIsSkippedById] = useState({});
  const [fallbackSupplier, setFallbackSupplier] = useState(null);
  const {openPicker, pickerElement} = usePartyPicker({
    type: 'supplier',
    onSelect: setFallbackSupplier,
  });
  const rows = useMemo(() => listRows(suggestions), [suggestions]);

  const getSupplierId = ({item}) => item.preferred_supplier_id ?? fallbackSupplier?.id;
  const isChecked = suggestion =>
    Boolean(getSupplierId(suggestion)) && !isSkippedById[suggestion.id];
  const bodies = [...groupRecords(suggestions.filter(isChecked), getSupplierId)].flatMap(
    ([supplierId, group]) => buildPurchaseOrderBodies(supplierId, group),
  );

  const handleToggle = suggestion =>
    getSupplierId(suggestion)
      ? setIsSkippedById({...isSkippedById, [suggestion.id]: isChecked(suggestion)})
      : openPicker();

  const renderHeading = ({id}) =>
    id === NO_SUPPLIER ? (
      <Section
        title={fallbackSupplier?.name ?? 'No preferred supplier'}
        actionLabel="Choose a supplier"
        onAction={openPicker}
      />
    ) : (
      <Section title={partiesById.get(id)?.name} />
    );

  const renderSuggestion = suggestion => (
    <RowGroup>
      <CheckRow
        title={suggestion.item.name}
        subtitle={describeShortfall(suggestion)}
        value={formatQuantity(suggestion.qty, suggestion.item.uom)}
        isChecked={isChecked(suggestion)}
        onPress={() => handleToggle(suggestion)}
      />
    </RowGroup>
  );

  const footer = suggestions.length > 0 && (
    <Button
      label={`Make ${formatCount(bodies.length, 'draft order')}`}
      disabled={bodies.length === 0}
      onPress={() => createDocuments('PO', bodies)}
    />
  );

  return (
    <Screen
      title="Reorder"
      subtitle={`${formatCount(suggestions.length, 'item')} to buy`}
      actions={<SyncBadge />}
      footer={footer}>
      <RecordList
        records={rows}
        hasSeparateCards
        renderRow={row => (row.item ? renderSuggestion(row) : renderHeading(row))}
        header={
          rows.length > 0 && (
            <Notice
              tone="info"
              icon="information-outline"
              message={`Each supplier gets a draft order for ${branch.name}. You can edit it before you submit.`}
            />
          )
        }
        empty={{
          icon: 'cart-check',
          title: 'Nothing to reorder',
          message: 'Stock and purchase orders cover every reorder level and sales order.',
        }}
      />
      {pickerElement}
    </Screen>
  );
};

export default ReorderScreen;
