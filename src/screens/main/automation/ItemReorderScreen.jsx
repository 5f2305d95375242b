import {useSelector, useStore} from 'react-redux';
import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import DecimalField from '../../../components/forms/DecimalField';
import FormScreen from '../../../components/forms/FormScreen';
import PartyField from '../../../components/pickers/PartyField';
import {requireRecord} from '../../../components/requireRecord';
import {useOperationForm} from '../../../hooks/useOperationForm';
import {createDocument} from '../../../redux/operations/documents';
import {selectItem} from '../../../redux/selectors/items';
import {selectReorderLookup} from '../../../redux/selectors/reorder';
import {toRequestDecimal} from '../../../utils/decimal';
import {UNITS} from '../../../utils/gstCodes';
import {generateId} from '../../../utils/ids';
import {formatQuantity} from '../../../utils/numberFormat';

const ItemReorderScreen = ({navigation, route}) => {
  const {itemId} = route.params;
  const store = useStore();
  const item = useSelector(state => selectItem(state, itemId));
  const getSuggestion = useSelector(selectReorderLookup);
  const suggestion = item && getSuggestion(item);
  const editor = useOperationForm({
    getDefaultValues: () => ({
      id: generateId(),
      party_id: item.preferred_supplier_id ?? null,
      qty: suggestion?.qty.gt(0) ? suggestion.qty.toFixed() : '',
    }),
    buildOperation: ({id, party_id, qty}) =>
      createDocument(store.getState(), {
        id,
        kind: 'PO',
        party_id,
        lines: [{item_id: itemId, qty: toRequestDecimal(qty)}],
      }),
    successMessage: 'Draft order made',
    onSaved: ({id}) => navigation.replace('DocumentDetail', {documentId: id}),
  });

  const formatItemQuantity = qty => formatQuantity(qty, item.uom);

  return (
    <FormScreen title="Reorder" subtitle={item.name} editor={editor} saveLabel="Make draft order">
      <Card>
        <DetailLine label="Reorder level" value={formatItemQuantity(item.reorder_level)} />
        <DetailLine label="Plus sales orders" value={formatItemQuantity(suggestion.demandQty)} />
        <DetailLine label="Less stock" value={formatItemQuantity(suggestion.stockQty)} />
        <DetailLine label="Less purchase orders" value={formatItemQuantity(suggestion.supplyQty)} />
        <DetailLine label="Suggested" value={formatItemQuantity(suggestion.qty)} isTotal />
      </Card>
      <PartyField name="party_id" type="supplier" isRequired />
      <DecimalField
        name="qty"
        label="Quantity"
        format="quantity"
        suffix={UNITS[item.uom].symbol}
        isPositive
        isRequired
      />
    </FormScreen>
  );
};

export default requireRecord(ItemReorderScreen, {
  title: 'Reorder',
  idParam: 'itemId',
  selectRecord: selectItem,
});
