import {useStore} from 'react-redux';
import {useOperationForm} from '../../../hooks/useOperationForm';
import {usePermission} from '../../../hooks/usePermission';
import {selectDefaultStore} from '../../../redux/selectors/company';
import {omitPendingOp} from '../../../redux/selectors/queue';
import {getCurrentTimestamp} from '../../../utils/clock';
import {buildStockOperation} from './stockEntryValues';

/** The form behind stock in, stock out, transfer and count. */
export const useStockEntryForm = ({item, initialValues, onSaved}) => {
  const store = useStore();
  const canMoveStock = usePermission('stock.move');

  const editor = useOperationForm({
    getDefaultValues: () => ({
      action: canMoveStock ? 'in' : 'count',
      qty: '',
      uom: item.uom,
      location_id: selectDefaultStore(store.getState())?.id ?? '',
      to_location_id: '',
      unit_cost: '',
      batch_number: '',
      expiry_date: '',
      narration: '',
      is_opening_stock: false,
      ...initialValues,
    }),
    buildOperation: values => {
      // An edited entry keeps its time, because a count is compared with the stock at that time.
      const editedBody = editor.editedOperation?.body;
      const at = editedBody?.at ?? editedBody?.counted_at ?? getCurrentTimestamp();
      return buildStockOperation(
        omitPendingOp(store.getState(), editor.editedOperation),
        item,
        values,
        at,
      );
    },
    successMessage: 'Stock saved',
    editorRoute: {screen: 'StockEntry', params: {itemId: item.id}},
    onSaved,
  });
  return editor;
};
