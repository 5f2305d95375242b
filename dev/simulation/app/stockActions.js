import {
  createStockCount,
  createStockMove,
  createStockTransfer,
} from '../../../src/redux/operations/stock';
import {selectUserStores} from '../../../src/redux/selectors/company';
import {selectStockBalance} from '../../../src/redux/selectors/stock';
import {getCurrentTimestamp} from '../../../src/utils/clock';
import {drawItem, drawQty} from './draws';

const drawEntry = (state, random) => {
  const item = drawItem(state, random);
  const location = random.drawElement(selectUserStores(state));
  const balance = selectStockBalance(state, item.id, location.id);
  return {item, location, balance, at: getCurrentTimestamp()};
};

// Outflows slightly exceed inflows, so devices keep competing for the last units.
export const STOCK_ACTIONS = {
  stockIn: {
    weight: 12,
    permissions: ['stock.move'],
    build: (state, random) =>
      createStockMove({...drawEntry(state, random), qty: drawQty(20, random)}),
  },
  stockOut: {
    weight: 14,
    permissions: ['stock.move'],
    build: (state, random) =>
      createStockMove({...drawEntry(state, random), qty: `-${drawQty(30, random)}`}),
  },
  transferStock: {
    weight: 4,
    permissions: ['stock.move'],
    build(state, random) {
      const entry = drawEntry(state, random);
      const destination = selectUserStores(state).find(
        ({id, branch_id}) => branch_id === entry.location.branch_id && id !== entry.location.id,
      );
      return destination && createStockTransfer({...entry, destination, qty: drawQty(10, random)});
    },
  },
  countStock: {
    weight: 2,
    permissions: ['stock.count'],
    build(state, random) {
      const entry = drawEntry(state, random);
      const bookQty = entry.balance?.qty ?? '0';
      return createStockCount({...entry, qty: drawQty(60, random), bookQty});
    },
  },
};
