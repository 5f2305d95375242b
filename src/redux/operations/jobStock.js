import {adjustRecord} from '../../services/sync/optimisticChanges';
import {ZERO, toDecimal} from '../../utils/decimal';
import {deriveVirtualLocationId} from '../../utils/ids';
import {getDirectionTerms, isOutward} from '../../utils/jobCards';
import {selectLocation} from '../selectors/company';
import {selectStockBalance} from '../selectors/stock';
import {buildStockChanges, estimateOutflowValue} from './stockChanges';
import {buildVirtualLocation} from './workOrderStock';

// A pool is `{location, holderId}`: where stock is, and the record that it is held for.
// An item batch is `{itemId, batchNumber}`. Without `batchNumber`, the earliest expiry moves first.

export const buildCardPool = card => {
  const {branch_id, party_id, party_name} = card;
  const type = getDirectionTerms(card).locationType;
  const id = deriveVirtualLocationId(branch_id, type, party_id);
  const name = isOutward(card) ? `At ${party_name}` : `Material of ${party_name}`;
  return {location: {id, branch_id, type, party_id, name}, holderId: card.id};
};

export const buildOrderPool = card => ({
  location: buildVirtualLocation(card, 'work_in_progress'),
  holderId: card.work_order_id,
});

export const buildRejectionPool = card => ({location: buildVirtualLocation(card, 'rejection')});

/** Collects in `changes` the optimistic stock moves of one request, whose body is `body`. */
export const createStockRecorder = (state, card, body, narration) => {
  const changes = [];

  const addStock = (pool, {itemId, batchNumber}, qty, value = ZERO) => {
    if (!toDecimal(qty).eq(0)) {
      const reference = {ref_type: 'job_card', ref_id: card.id, narration, at: body.at};
      changes.push(
        adjustRecord('locations', pool.location, {}),
        ...buildStockChanges({
          ...pool,
          ...reference,
          itemId,
          batch_number: batchNumber,
          qty,
          value,
        }),
      );
    }
  };

  /** Returns the estimated value of what it removes. */
  const removeStock = (pool, itemBatch, qty) => {
    const balance = selectStockBalance(state, itemBatch.itemId, pool.location.id, pool.holderId);
    const value = estimateOutflowValue(balance, qty);
    addStock(pool, itemBatch, toDecimal(qty).neg(), value.neg());
    return value;
  };

  const storePool = {location: selectLocation(state, body.location_id ?? card.location_id)};
  return {changes, storePool, addStock, removeStock};
};
