import {adjustRecord, insertRecord} from '../../services/sync/optimisticChanges';
import {normalizeBatchNumber} from '../../utils/batches';
import {getItemCost} from '../../utils/boms';
import {getBusinessDate} from '../../utils/dates';
import {ZERO, roundMoney, toDecimal} from '../../utils/decimal';
import {deriveStockBalanceId, generateId} from '../../utils/ids';

/** Valuation exists only on the server, so a pending outflow is shown at the average cost. */
export const estimateOutflowValue = (balance, qty) => {
  if (!balance || toDecimal(balance.qty).lte(0)) {
    return ZERO;
  }
  return toDecimal(qty).gte(balance.qty)
    ? toDecimal(balance.value)
    : roundMoney(toDecimal(balance.value).times(qty).div(balance.qty));
};

export const estimateInflowValue = (item, qty, unitCost) =>
  roundMoney(toDecimal(unitCost ?? getItemCost(item)).times(qty));

/**
 * Returns the optimistic changes of one stock move: its row, and its effect on the balance.
 * `qty` and `value` are negative for an outflow. `fields` are further fields of the move, and
 * include `at` and `ref_type`.
 */
export const buildStockChanges = ({itemId, location, holderId = null, qty, value, ...fields}) => {
  const key = {
    item_id: itemId,
    location_id: location.id,
    branch_id: location.branch_id,
    holder_id: holderId,
  };
  const amounts = {qty: toDecimal(qty).toFixed(), value: toDecimal(value).toFixed()};
  const balanceId = deriveStockBalanceId(itemId, location.id, holderId);
  return [
    insertRecord('stock_moves', {
      id: generateId(),
      date: getBusinessDate(fields.at),
      ...key,
      ...amounts,
      ...fields,
      batch_number: fields.batch_number && normalizeBatchNumber(fields.batch_number),
    }),
    adjustRecord('stock_balances', {id: balanceId, ...key}, amounts),
  ];
};
