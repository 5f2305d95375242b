import {scaleBomQty} from '../../utils/boms';
import {
  ZERO,
  addDeltas,
  roundMoney,
  roundQuantity,
  sumDecimals,
  toDecimal,
} from '../../utils/decimal';
import {getInspectedQty, getUninspectedQty} from '../../utils/workOrders';
import {selectLocation} from '../selectors/company';
import {selectItem} from '../selectors/items';
import {buildOrderMove, buildVirtualLocation, consumeMaterials} from './workOrderStock';
import {buildClosureFields, buildOrderChange} from './workOrders';

const addOutputBatch = (state, order, move) =>
  selectItem(state, move.itemId)?.is_batch_tracked
    ? {...move, batch_number: order.batch_number || order.number, expiry_date: order.expiry_date}
    : move;

/**
 * Returns the optimistic changes of a QC inspection of the order's output. Only the server costs a
 * lot, so the accepted units are shown at the value of their material until it does.
 */
export const buildReceiptChanges = (state, order, {acceptedQty, rejectedQty, at}) => {
  const lotQty = sumDecimals([acceptedQty, rejectedQty]);
  const uninspectedQty = getUninspectedQty(order);
  const isClosing = order.status === 'qc' && lotQty.eq(uninspectedQty);
  const getQty = material => roundQuantity(lotQty.times(material.pending_qty).div(uninspectedQty));
  const consumption = consumeMaterials(state, order, {getQty, isClosing, at});

  const store = selectLocation(state, order.output_location_id ?? order.location_id);
  const inspectedQty = getInspectedQty(order).plus(lotQty);
  const byProductMoves = order.by_products.map(line => {
    const qty = scaleBomQty(inspectedQty, line.bom_qty, order.bom_output_qty).minus(
      line.received_qty,
    );
    return {itemId: line.item_id, qty, value: roundMoney(qty.times(toDecimal(line.rate)))};
  });
  const moves = [
    {qty: toDecimal(acceptedQty), value: consumption.consumedValue},
    {qty: toDecimal(rejectedQty), value: ZERO, location: buildVirtualLocation(order, 'rejection')},
    ...byProductMoves,
  ];
  const moveDefaults = {
    itemId: order.item_id,
    location: store,
    at,
    narration: 'Made in production',
  };

  return [
    buildOrderChange(order, {
      produced_qty: sumDecimals([order.produced_qty, acceptedQty]).toFixed(),
      rejected_qty: sumDecimals([order.rejected_qty, rejectedQty]).toFixed(),
      materials: consumption.materials.map(material =>
        addDeltas(material, {pending_qty: getQty(material).neg()}),
      ),
      by_products: order.by_products.map((line, index) =>
        addDeltas(line, {received_qty: byProductMoves[index].qty}),
      ),
      ...(isClosing && buildClosureFields(order, 'completed', at)),
    }),
    ...consumption.changes,
    ...moves.flatMap(move =>
      buildOrderMove(order, addOutputBatch(state, order, {...moveDefaults, ...move})),
    ),
  ];
};
