import {buildRequest} from '../../services/api/requests';
import {JOURNAL_KINDS, formatVoucherNumber} from '../../utils/accounts';
import {sumDecimals, toDecimal} from '../../utils/decimal';
import {formatMoney} from '../../utils/numberFormat';
import {joinDetails} from '../../utils/text';
import {buildOpenItem, buildOpenItemChanges, buildReversalChanges, insertVoucher} from './vouchers';

/** @typedef {import('../../services/api/schema').components['schemas']} Schemas */

/** @param {Schemas['JournalCreate']} body */
export const createJournal = body => {
  const {label, icon} = JOURNAL_KINDS[body.kind];
  const total = sumDecimals(body.lines.map(line => line.debit));
  const partyLines = body.lines
    .filter(line => line.party_id)
    .map(line => ({...line, amount: toDecimal(line.debit).minus(line.credit)}));
  return {
    request: buildRequest('POST', '/journals', {body}),
    summary: {title: label, detail: joinDetails(formatMoney(total), body.narration), icon},
    optimistic_changes: [
      insertVoucher('journals', {...body, total: total.toFixed()}),
      ...partyLines.flatMap(line => buildOpenItemChanges(buildOpenItem('journal', body, line))),
    ],
  };
};

/** @param {Schemas['VoucherReversal']} body */
export const reverseJournal = (state, journal, body) => ({
  request: buildRequest('POST', '/journals/{journal_id}/reverse', {
    params: {journal_id: journal.id},
    body,
  }),
  summary: {
    title: `${JOURNAL_KINDS[journal.kind].label} reversed`,
    detail: formatVoucherNumber(journal),
    icon: 'undo',
  },
  optimistic_changes: buildReversalChanges(state, 'journals', journal, body),
});
