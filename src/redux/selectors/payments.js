import {createSelector} from '@reduxjs/toolkit';
import {formatVoucherNumber} from '../../utils/accounts';
import {groupRecords} from '../../utils/collections';
import {getTargetId, sumAllocations} from '../../utils/payments';
import {createRecordSelectors} from './records';
import {createVoucherSelectors} from './vouchers';

const payments = createVoucherSelectors('payments');
const setOffs = createRecordSelectors('set_offs');

export const selectPayment = payments.selectById;
export const selectPayments = payments.selectNewestFirst;

/** Merges a payment's lines for one target, because the server removes them together. */
const listPaymentAllocations = (payment, lines) =>
  [...groupRecords(lines, getTargetId)].map(([targetId, targetLines]) => ({
    payment,
    id: `${payment.id}:${targetId}`,
    source_id: payment.id,
    source_number: formatVoucherNumber(payment),
    target_id: targetId,
    target_number: targetLines[0].number,
    amount: sumAllocations(targetLines).toFixed(),
  }));

/** Selects the allocations from or to one record, shaped as set-offs. A payment's has `payment`. */
export const selectRecordAllocations = createSelector(
  [selectPayments, setOffs.selectAll, (_, recordId) => recordId],
  (allPayments, allSetOffs, recordId) => [
    ...allPayments.flatMap(payment =>
      listPaymentAllocations(
        payment,
        payment.allocations.filter(
          line => payment.id === recordId || getTargetId(line) === recordId,
        ),
      ),
    ),
    ...allSetOffs.filter(
      ({source_id, target_id}) => source_id === recordId || target_id === recordId,
    ),
  ],
);
