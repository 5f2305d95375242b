import {useStore} from 'react-redux';
import {useOperationForm} from '../../../hooks/useOperationForm';
import {usePermission} from '../../../hooks/usePermission';
import {
  createStockCount,
  createStockMove,
  createStockTransfer,
} from '../../../redux/operations/stock';
import {selectBookQty} from '../../../redux/selectors/batches';
import {selectDefaultStore, selectLocation} from '../../../redux/selectors/company';
import {omitPendingOp} from '../../../redux/selectors/queue';
import {selectStockBalance} from '../../../redux/selectors/stock';
import {toBatchFields} from '../../../utils/batches';
import {getCurrentTimestamp} from '../../../utils/clock';
import {toBaseQty, toBaseUnitCost} from '../../../utils/units';

const buildStockOperation = (state, item, values, at) => {
  const qty = toBaseQty(item, values.qty, values.uom).toFixed();
  const unitCost = toBaseUnitCost(item, values.unit_cost, values.uom);
  const batch = toBatchFields(item, values);
  const entry = {
    item,
    location: selectLocation(state, values.location_id),
    balance: selectStockBalance(state, item.id, values.location_id),
    qty,
    at,
    details: {
      batch_number: batch.batch_number ?? '',
      narration: values.narration.trim(),
    },
  };
  switch (values.action) {
    case 'in': {
      const inflowDetails = {
        expiry_date: batch.expiry_date,
        is_opening_stock: values.is_opening_stock,
      };
      return createStockMove({...entry, unitCost, details: {...entry.details, ...inflowDetails}});
    }
    case 'out':
      return createStockMove({...entry, qty: `-${qty}`});
    case 'transfer':
      return createStockTransfer({
        ...entry,
        destination: selectLocation(state, values.to_location_id),
      });
    default: {
      const bookQty = selectBookQty(state, item.id, values.location_id, batch.batch_number, at);
      return createStockCount({...entry, unitCost, bookQty, details: batch});
    }
  }
};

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
