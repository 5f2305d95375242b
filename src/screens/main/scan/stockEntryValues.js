import {
  createStockCount,
  createStockMove,
  createStockTransfer,
} from '../../../redux/operations/stock';
import {selectBookQty} from '../../../redux/selectors/batches';
import {selectLocation} from '../../../redux/selectors/company';
import {selectStockBalance} from '../../../redux/selectors/stock';
import {toBatchFields} from '../../../utils/batches';
import {toBaseQty, toBaseUnitCost} from '../../../utils/units';

/** A field that the form hides keeps its last value, which the operation leaves out. */
export const buildStockOperation = (state, item, values, at) => {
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
      narration: values.action === 'out' ? values.narration.trim() : '',
    },
  };
  switch (values.action) {
    case 'in': {
      const inflowDetails = {
        expiry_date: batch.expiry_date,
        is_opening_stock: values.is_opening_stock && !entry.balance,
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
      return createStockCount({
        ...entry,
        unitCost: item.has_default_cost ? null : unitCost,
        bookQty,
        details: batch,
      });
    }
  }
};
