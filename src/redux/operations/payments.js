import {buildRequest} from '../../services/api/requests';
import {updateRecord} from '../../services/sync/optimisticChanges';
import {formatVoucherNumber, getPartyAccount} from '../../utils/accounts';
import {formatMoney} from '../../utils/numberFormat';
import {convertOpenItem} from '../../utils/openAmounts';
import {PAYMENT_DIRECTIONS, getGrossAmount} from '../../utils/payments';
import {
  addTargetNumbers,
  buildAllocationChanges,
  buildAllocationLine,
  buildTargetReleaseChanges,
} from './allocations';
import {buildOpenItem, buildOpenItemChanges, buildReversalChanges, insertVoucher} from './vouchers';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

/**
 * With `allocate_oldest_first`, `allocations` only predict the server's choice. The payment then
 * still syncs when another device has settled the same invoices.
 *
 * @param {Omit<Schemas['PaymentCreate'], 'allocations'>} fields
 */
export const createPayment = (fields, party, allocations) => {
  const {label, icon, sign} = PAYMENT_DIRECTIONS[fields.direction];
  const lines = allocations.map(buildAllocationLine);
  const body = {...fields, allocations: fields.allocate_oldest_first ? [] : lines};
  const openItem = buildOpenItem('payment', fields, {
    id: fields.id,
    party_id: party.id,
    account: allocations[0]?.target.account ?? getPartyAccount(party),
    amount: getGrossAmount(fields).times(-sign),
  });
  return {
    request: buildRequest('POST', '/payments', {body}),
    summary: {title: `${label}: ${formatMoney(fields.amount)}`, detail: party.name, icon},
    optimistic_changes: [
      insertVoucher('payments', {
        ...fields,
        bank_txn_id: null,
        allocations: addTargetNumbers(lines, allocations),
      }),
      ...buildOpenItemChanges(openItem),
      ...buildAllocationChanges(convertOpenItem(openItem), allocations),
    ],
  };
};

/** @param {Schemas['VoucherReversal']} body */
export const reversePayment = (state, payment, body) => ({
  request: buildRequest('POST', '/payments/{payment_id}/reverse', {
    params: {payment_id: payment.id},
    body,
  }),
  summary: {title: 'Payment reversed', detail: formatVoucherNumber(payment), icon: 'undo'},
  optimistic_changes: [
    ...buildReversalChanges(state, 'payments', payment, body),
    ...buildTargetReleaseChanges(state, payment),
    updateRecord('payments', payment.id, {allocations: []}),
  ],
});
