import {formatRelativeDate} from '../../../utils/dates';
import {formatCount, formatRate} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';

const SOURCE_LABELS = {
  expense: 'Expense',
  journal: 'Journal',
  tds_deposit: 'TDS deposit',
  salary_payment: 'Salaries',
  employee_advance: 'Advance to an employee',
};

export const isMoneyIn = ({amount}) => Number(amount) > 0;

export const formatEntryCount = count => formatCount(count, 'entry', 'entries');

/** Returns the `value` and `valueColor` of a ListRow: "+₹1,18,000" in green, or "−₹17.70". */
const describeAmount = record => ({
  value: `${isMoneyIn(record) ? '+' : ''}${formatRate(record.amount)}`,
  valueColor: isMoneyIn(record) ? 'success' : undefined,
});

/** Returns the ListRow props of a statement row. */
export const describeTxn = txn => ({
  title: txn.narration || (isMoneyIn(txn) ? 'Money in' : 'Money out'),
  subtitle: joinDetails(formatRelativeDate(txn.date), txn.reference),
  ...describeAmount(txn),
});

/** Returns "Receipt RC/26-27/0310". */
export const describeSource = entry => {
  const paymentLabel = isMoneyIn(entry) ? 'Receipt' : 'Payment';
  const label = entry.ref_type === 'payment' ? paymentLabel : SOURCE_LABELS[entry.ref_type];
  return `${label ?? 'Entry'} ${entry.ref_number}`.trim();
};

/** Returns the ListRow props of a ledger entry. */
export const describeEntry = entry => {
  const name = entry.party_name || entry.narration;
  const details = joinDetails(formatRelativeDate(entry.date), entry.reference);
  return {
    title: name || describeSource(entry),
    subtitle: name ? `${describeSource(entry)}\n${details}` : details,
    ...describeAmount(entry),
  };
};

/** Returns "Current account ··4410". */
export const describeBankAccount = ({name, bank_account_number}) =>
  bank_account_number ? `${name} ··${bank_account_number.slice(-4)}` : name;
