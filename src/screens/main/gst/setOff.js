import {sumDecimals, toDecimal, toFieldText} from '../../../utils/decimal';
import {buildJournalLineValues} from '../accounts/journals/journalLines';

export const TAXES = ['igst', 'cgst', 'sgst'];

export const sumTax = row => sumDecimals(TAXES.map(tax => row[tax]));

export const sumSetOffField = (summary, name) =>
  sumDecimals(summary.set_off_rows.map(row => row[name]));

/** Returns the journal form's lines that clear the period's tax against its credit and the bank. */
export const buildPaymentLines = summary => {
  const buildDebits = (accountPrefix, name, sign) =>
    summary.set_off_rows.map(row => [
      `${accountPrefix}_${row.tax}`,
      toDecimal(row[name]).times(sign),
    ]);
  return [
    ...buildDebits('output', 'liability', 1),
    ...buildDebits('reverse_charge', 'reverse_charge', 1),
    ...buildDebits('input', 'used_credit', -1),
    ['bank', toDecimal(summary.cash_payable).neg()],
  ]
    .filter(([, debit]) => !debit.eq(0))
    .map(([account, debit]) =>
      buildJournalLineValues({
        account,
        side: debit.gt(0) ? 'debit' : 'credit',
        amount: toFieldText(debit.abs()),
      }),
    );
};
