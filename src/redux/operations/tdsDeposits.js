import {buildRequest} from '../../services/api/requests';
import {formatVoucherNumber} from '../../utils/accounts';
import {formatMoney} from '../../utils/numberFormat';
import {buildReversalChanges, insertVoucher} from './vouchers';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

/** @param {Schemas['TdsDepositCreate']} body */
export const createTdsDeposit = body => ({
  request: buildRequest('POST', '/tds-deposits', {body}),
  summary: {
    title: `TDS deposit: ${formatMoney(body.amount)}`,
    detail: `Challan ${body.challan_number}`,
    icon: 'bank-check',
  },
  optimistic_changes: [insertVoucher('tds_deposits', body)],
});

/** @param {Schemas['VoucherReversal']} body */
export const reverseTdsDeposit = (state, deposit, body) => ({
  request: buildRequest('POST', '/tds-deposits/{deposit_id}/reverse', {
    params: {deposit_id: deposit.id},
    body,
  }),
  summary: {title: 'TDS deposit reversed', detail: formatVoucherNumber(deposit), icon: 'undo'},
  optimistic_changes: buildReversalChanges(state, 'tds_deposits', deposit, body),
});
