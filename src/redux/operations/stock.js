import {buildRequest} from '../../services/api/requests';
import {insertRecord, updateRecord} from '../../services/sync/optimisticChanges';
import {toDecimal} from '../../utils/decimal';
import {generateId} from '../../utils/ids';
import {formatQuantity} from '../../utils/numberFormat';
import {buildStockChanges, estimateInflowValue, estimateOutflowValue} from './stockChanges';

// Each function takes the `item`, its `location` and `balance` there, `qty`, and the entry time `at`.

const describeStock = (item, qty) =>
  `${formatQuantity(toDecimal(qty).abs(), item.uom)} ${item.name}`;

export const estimateSignedValue = ({item, balance, unitCost}, signedQty) =>
  signedQty.gt(0)
    ? estimateInflowValue(item, signedQty, unitCost)
    : estimateOutflowValue(balance, signedQty.abs()).neg();

/** `qty` is negative for stock out. `details` are further fields of the request body. */
export const createStockMove = entry => {
  const {item, location, qty, unitCost, at, details} = entry;
  const id = generateId();
  const isInflow = toDecimal(qty).gt(0);
  const value = estimateSignedValue(entry, toDecimal(qty));
  const body = {
    id,
    item_id: item.id,
    location_id: location.id,
    qty,
    unit_cost: unitCost,
    at,
    ...details,
  };
  return {
    request: buildRequest('POST', '/stock-moves', {body}),
    summary: {
      title: `${isInflow ? 'Stock in' : 'Stock out'}: ${describeStock(item, qty)}`,
      detail: location.name,
      icon: isInflow ? 'arrow-down' : 'arrow-up',
    },
    optimistic_changes: buildStockChanges({
      id,
      itemId: item.id,
      location,
      qty,
      value,
      at,
      ref_type: 'stock_move',
      ...details,
    }),
  };
};

export const createStockTransfer = ({item, location, destination, balance, qty, at, details}) => {
  const id = generateId();
  const value = estimateOutflowValue(balance, qty);
  const move = {itemId: item.id, at, ref_type: 'stock_transfer', ...details};
  const body = {
    id,
    item_id: item.id,
    from_location_id: location.id,
    to_location_id: destination.id,
    qty,
    at,
    ...details,
  };
  return {
    request: buildRequest('POST', '/stock-transfers', {body}),
    summary: {
      title: `Transfer: ${describeStock(item, qty)}`,
      detail: `${location.name} to ${destination.name}`,
      icon: 'swap-horizontal',
    },
    optimistic_changes: [
      ...buildStockChanges({
        ...move,
        id,
        location,
        qty: toDecimal(qty).neg(),
        value: value.neg(),
        counterpart_location_id: destination.id,
      }),
      ...buildStockChanges({
        ...move,
        location: destination,
        qty,
        value,
        counterpart_location_id: location.id,
      }),
    ],
  };
};

/**
 * Returns the optimistic changes of `line`, a CountLine that exceeds the books by `difference`.
 * `source` holds the `ref_type` and `ref_id` of the correcting move.
 */
export const buildCountChanges = ({item, location, balance, line, difference}, source) => {
  const value = estimateSignedValue({item, balance, unitCost: line.unit_cost}, difference);
  const changes = [
    insertRecord('stock_counts', {
      ...line,
      location_id: location.id,
      location_count_id: source.ref_type === 'location_count' ? source.ref_id : null,
      difference_qty: difference.toFixed(),
      difference_value: value.toFixed(),
    }),
  ];
  if (!difference.eq(0)) {
    changes.push(
      ...buildStockChanges({
        itemId: item.id,
        location,
        qty: difference,
        value,
        at: line.counted_at,
        batch_number: line.batch_number,
        expiry_date: line.expiry_date,
        narration: 'Count difference',
        ...source,
      }),
    );
  }
  if (balance?.needs_recount) {
    changes.push(updateRecord('stock_balances', balance.id, {needs_recount: false}));
  }
  return changes;
};

/** `qty` is the counted quantity, and `bookQty` the stock of the batch in `details`, or of all. */
export const createStockCount = ({
  item,
  location,
  balance,
  qty,
  bookQty,
  unitCost,
  at,
  details,
}) => {
  const line = {
    id: generateId(),
    item_id: item.id,
    counted_qty: qty,
    counted_at: at,
    unit_cost: unitCost,
    ...details,
  };
  return {
    request: buildRequest('POST', '/stock-counts', {body: {...line, location_id: location.id}}),
    summary: {
      title: `Count: ${describeStock(item, qty)}`,
      detail: location.name,
      icon: 'clipboard-check-outline',
    },
    optimistic_changes: buildCountChanges(
      {item, location, balance, line, difference: toDecimal(qty).minus(bookQty)},
      {ref_type: 'stock_count', ref_id: line.id},
    ),
  };
};
