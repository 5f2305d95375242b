import {adjustRecord} from '../../services/sync/optimisticChanges';
import {ZERO, addDeltas, clampToZero, toDecimal} from '../../utils/decimal';
import {deriveVirtualLocationId} from '../../utils/ids';
import {getHeldQty} from '../../utils/workOrders';
import {selectLocation} from '../selectors/company';
import {selectStockBalance} from '../selectors/stock';
import {buildStockChanges, estimateOutflowValue} from './stockChanges';

const VIRTUAL_LOCATION_NAMES = {work_in_progress: 'Work in progress', rejection: 'Rejected stock'};

export const buildVirtualLocation = ({branch_id}, type) => ({
  id: deriveVirtualLocationId(branch_id, type),
  branch_id,
  type,
  name: VIRTUAL_LOCATION_NAMES[type],
  party_id: null,
});

/** Returns the changes of one of the order's stock moves, and none for a `qty` of zero. */
export const buildOrderMove = (order, move) =>
  move.qty.eq(0)
    ? []
    : [
        // The server creates a virtual location on first use, so the cache may lack it.
        adjustRecord('locations', move.location, {}),
        ...buildStockChanges({
          ...move,
          ref_type: 'work_order',
          ref_id: order.id,
          ref_number: order.number,
        }),
      ];

/**
 * Moves each material from the store to work in progress, and consumes it there.
 * `getFlow(material)` returns `{issuedQty, consumedQty, batchNumber}`; a negative `issuedQty` is a
 * return. Returns the order's new `materials`, the stock `changes` and the estimated `consumedValue`.
 */
export const applyMaterialFlows = (state, order, {getFlow, at, storeId = order.location_id}) => {
  const store = selectLocation(state, storeId);
  const holdingLocation = buildVirtualLocation(order, 'work_in_progress');
  const changes = [];
  let consumedValue = ZERO;

  const materials = order.materials.map(material => {
    const itemId = material.item_id;
    const {issuedQty, consumedQty = ZERO, batchNumber} = getFlow(material);
    const heldBalance = selectStockBalance(state, itemId, holdingLocation.id, order.id) ?? {};
    const issuedValue = issuedQty.lt(0)
      ? estimateOutflowValue(heldBalance, issuedQty.neg()).neg()
      : estimateOutflowValue(selectStockBalance(state, itemId, storeId), issuedQty);
    const issue = {qty: issuedQty, value: issuedValue};
    const value = estimateOutflowValue(addDeltas(heldBalance, issue), consumedQty);
    const heldMove = {itemId, at, location: holdingLocation, holderId: order.id};
    const transferMoves = [
      {
        itemId,
        at,
        location: store,
        batch_number: batchNumber,
        qty: issuedQty.neg(),
        value: issuedValue.neg(),
        counterpart_location_id: holdingLocation.id,
      },
      {...heldMove, ...issue, batch_number: batchNumber, counterpart_location_id: storeId},
    ];
    const moves = [
      // `calculateBatches` needs the outflow of a transfer before its inflow.
      ...(issuedQty.lt(0) ? transferMoves.toReversed() : transferMoves),
      {...heldMove, qty: consumedQty.neg(), value: value.neg(), narration: 'Used in production'},
    ];
    changes.push(...moves.flatMap(move => buildOrderMove(order, move)));
    consumedValue = consumedValue.plus(value);
    return addDeltas(material, {
      issued_qty: issuedQty,
      consumed_qty: consumedQty,
      cost: issuedValue,
    });
  });
  return {materials, changes, consumedValue};
};

/** Consumes from what was issued and then from the store. A closing order returns its surplus. */
export const consumeMaterials = (state, order, {getQty, isClosing, at}) => {
  const getFlow = material => {
    const consumedQty = toDecimal(getQty(material));
    const missingQty = consumedQty.minus(getHeldQty(material));
    return {consumedQty, issuedQty: isClosing ? missingQty : clampToZero(missingQty)};
  };
  return applyMaterialFlows(state, order, {getFlow, at});
};
