import {buildRequest} from '../../services/api/requests';
import {deleteRecord, insertRecord, updateRecord} from '../../services/sync/optimisticChanges';
import {toDecimal} from '../../utils/decimal';
import {applyProgressStatus} from '../../utils/documents';
import {generateId} from '../../utils/ids';
import {formatMoney} from '../../utils/numberFormat';
import {getTargetId, sumAllocations} from '../../utils/payments';
import {joinDetails} from '../../utils/text';
import {selectOpenAmount} from '../selectors/openAmounts';
import {selectRecordAllocations} from '../selectors/payments';
import {adjustPartyAccount} from './vouchers';

// `source` and each allocation's `target` are open amounts. See utils/openAmounts.js.

/** A negative `amount` releases a settlement. */
const buildSettlementChange = ({record, ref_type, sign}, amount) => {
  if (ref_type !== 'document') {
    const openAmount = toDecimal(record.open_amount).minus(amount.times(sign));
    return updateRecord('open_items', record.id, {open_amount: openAmount.toFixed()});
  }
  const settledAmount = toDecimal(record.settled_amount).plus(amount).toFixed();
  const {status} = applyProgressStatus({...record, settled_amount: settledAmount});
  return updateRecord('documents', record.id, {settled_amount: settledAmount, status});
};

const buildClearingChanges = (source, {target, amount}) =>
  source.branch_id === target.branch_id && source.account === target.account
    ? []
    : [source, target].map(side => adjustPartyAccount(side, amount.times(-side.sign)));

export const buildAllocationChanges = (source, allocations) => [
  buildSettlementChange(source, sumAllocations(allocations)),
  ...allocations.flatMap(allocation => [
    buildSettlementChange(allocation.target, allocation.amount),
    ...buildClearingChanges(source, allocation),
  ]),
];

export const buildAllocationLine = ({target, amount}) => ({
  id: generateId(),
  [target.ref_type === 'document' ? 'document_id' : 'open_item_id']: target.id,
  amount: amount.toFixed(),
});

/** Returns `lines` as a payment's record holds them. */
export const addTargetNumbers = (lines, allocations) =>
  lines.map((line, index) => ({...line, number: allocations[index].target.number}));

const buildSetOffRecord = (source, line) => ({
  id: line.id,
  branch_id: source.branch_id,
  source_id: source.id,
  source_number: source.number,
  target_id: getTargetId(line),
  target_number: line.number,
  amount: line.amount,
});

/** Applies an advance, a note or a journal line. `payment` is the source's, if it is an advance. */
export const allocateOpenAmount = (source, payment, allocations) => {
  const lines = allocations.map(buildAllocationLine);
  const numberedLines = addTargetNumbers(lines, allocations);
  const changes = buildAllocationChanges(source, allocations);
  const summary = {
    title: `${source.label} allocated`,
    detail: joinDetails(source.number, formatMoney(sumAllocations(allocations))),
    icon: 'link-variant',
  };
  if (!payment) {
    const setOffs = numberedLines.map(line =>
      insertRecord('set_offs', buildSetOffRecord(source, line)),
    );
    return {
      request: buildRequest('POST', '/set-offs', {
        body: {source_id: source.id, allocations: lines},
      }),
      summary,
      optimistic_changes: [...changes, ...setOffs],
    };
  }
  return {
    request: buildRequest('POST', '/payments/{payment_id}/allocate', {
      params: {payment_id: payment.id},
      body: {allocations: lines},
    }),
    summary,
    optimistic_changes: [
      ...changes,
      updateRecord('payments', payment.id, {
        allocations: [...payment.allocations, ...numberedLines],
      }),
    ],
  };
};

/** `allocation` is from `selectRecordAllocations`. A side that is not cached needs no change. */
const buildReleaseChanges = (state, recordIds, allocation) =>
  recordIds
    .map(id => selectOpenAmount(state, id))
    .filter(Boolean)
    .map(openAmount => buildSettlementChange(openAmount, toDecimal(allocation.amount).neg()));

/** Returns the changes that make everything that a payment settled outstanding again. */
export const buildTargetReleaseChanges = (state, payment) =>
  selectRecordAllocations(state, payment.id)
    .filter(allocation => allocation.payment?.id === payment.id)
    .flatMap(allocation => buildReleaseChanges(state, [allocation.target_id], allocation));

export const removeAllocation = (state, allocation) => {
  const {id, payment, source_id, source_number, target_id, target_number} = allocation;
  const changes = buildReleaseChanges(state, [source_id, target_id], allocation);
  const summary = {
    title: 'Allocation removed',
    detail: joinDetails(source_number, target_number),
    icon: 'link-variant-off',
  };
  if (!payment) {
    return {
      request: buildRequest('DELETE', '/set-offs/{set_off_id}', {params: {set_off_id: id}}),
      summary,
      optimistic_changes: [...changes, deleteRecord('set_offs', id)],
    };
  }
  const allocations = payment.allocations.filter(line => getTargetId(line) !== target_id);
  return {
    request: buildRequest('POST', '/payments/{payment_id}/unallocate', {
      params: {payment_id: payment.id},
      body: {target_id},
    }),
    summary,
    optimistic_changes: [...changes, updateRecord('payments', payment.id, {allocations})],
  };
};
