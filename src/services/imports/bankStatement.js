import {ZERO, toDecimal} from '../../utils/decimal';
import {formatMoney} from '../../utils/numberFormat';
import {ImportError} from './ImportError';
import {findDate, parseDate} from './dateCells';
import {parseSide, parseSidedAmount} from './numberCells';
import {parseRows} from './parseRows';

const MAX_NARRATION_LENGTH = 500;
const MAX_AMOUNT = 1e13;
const CHEQUE_NUMBER_LENGTH = 6;

const SUMMARY_PATTERN =
  /^((opening|closing) bal(ance)?|((grand|page|sub|transaction) ?)?totals?|[dc]r count|(balance )?([bc]\/f|(brought|carried) forward))[\s:.-]*$/i;
const DATE_START_PATTERN = /^\d{1,4}[-/. ]\w{1,9}[-/. ]\d{2}/;
const REFERENCE_CELL_PATTERN = /^(?:(?:UPI|IMPS|NEFT|RTGS|CHQ)[-/: ]+)?([A-Z\d/-]{1,40})$/;
// The UTR of an NEFT or RTGS transfer, or the 12-digit reference of UPI and IMPS.
const NARRATION_REFERENCE_PATTERN = /\b([A-Z]{1,6}\d{9,21}|\d{12})\b/;

const findReference = ({reference, narration}) => {
  const cellReference = reference.toUpperCase().match(REFERENCE_CELL_PATTERN)?.[1] ?? '';
  if (!/[1-9]/.test(cellReference)) {
    return narration.toUpperCase().match(NARRATION_REFERENCE_PATTERN)?.[1] ?? '';
  }
  return /^\d+$/.test(cellReference)
    ? cellReference.replace(/^0+/, '').padStart(CHEQUE_NUMBER_LENGTH, '0')
    : cellReference;
};

/** In a bank's books a debit is money out, and a debit balance is an overdraft. */
const parseSignedAmount = (text, sideText, isSideRequired) => {
  const {amount, side: suffixSide} = parseSidedAmount(text);
  const side = suffixSide ?? parseSide(sideText);
  if (isSideRequired && !side && amount?.gt(0)) {
    throw new ImportError('The amount is marked neither Dr nor Cr.');
  }
  return amount && side === 'debit' ? amount.abs().neg() : amount;
};

const parseRowAmount = (values, columns) => {
  const withdrawal = parseSidedAmount(values.withdrawal).amount;
  const deposit = parseSidedAmount(values.deposit).amount;
  if (!withdrawal && !deposit) {
    return parseSignedAmount(values.amount, values.side, 'side' in columns);
  }
  if (withdrawal?.abs().gt(0) && deposit?.abs().gt(0)) {
    throw new ImportError('It has both money in and money out.');
  }
  return (deposit ?? ZERO).minus(withdrawal ?? ZERO);
};

const toMoneyText = amount => {
  if (amount.abs().gte(MAX_AMOUNT) || !amount.round(2).eq(amount.round(6))) {
    throw new ImportError(`${amount.toFixed()} is not an amount in rupees and paise.`);
  }
  return amount.toFixed(2);
};

const parseTransaction = ({values, cells}, {dateOrder, headings, mapping}) => {
  if (headings.length > 0 && cells.slice(headings.length).some(Boolean)) {
    throw new ImportError('It has more columns than the headings. Look for a stray separator.');
  }
  const date = parseDate(values.date, dateOrder);
  const amount = parseRowAmount(values, mapping.columns);
  const balance = parseSignedAmount(values.balance, values.balanceSide);
  if (!amount) {
    throw new ImportError('The amount is missing.');
  }
  return amount.eq(0)
    ? null
    : {
        date,
        amount: toMoneyText(amount),
        narration: values.narration.replace(/\s+/g, ' ').slice(0, MAX_NARRATION_LENGTH),
        reference: findReference(values),
        balance: balance && toMoneyText(balance),
      };
};

const hasSummaryLabel = row => row.cells.some(cell => SUMMARY_PATTERN.test(cell));

const hasFigures = ({values}) =>
  /\d/.test(values.withdrawal + values.deposit + values.amount + values.balance);

const hasDate = ({values}) =>
  DATE_START_PATTERN.test(values.date) || Boolean(findDate(values.date));

/** A summary's figures stand beside its label, or in the row under its labels. */
const isSummary = (row, previousRow) =>
  hasSummaryLabel(row) ||
  (/^-?[\d,]*\.?\d*$/.test(row.values.date) &&
    !/[a-z]/i.test(row.values.narration) &&
    Boolean(previousRow) &&
    hasSummaryLabel(previousRow) &&
    !hasFigures(previousRow));

/** Appends each row that holds only a narration to the dated row on the line above it. */
const joinWrappedNarrations = rows => {
  const joinedRows = [];
  rows.forEach((row, index) => {
    const previous = joinedRows.at(-1);
    const isContinuation =
      row.values.narration === row.cells.join('') &&
      rows[index - 1]?.line === row.line - 1 &&
      hasDate(previous);
    if (isContinuation) {
      const narration = `${previous.values.narration} ${row.values.narration}`;
      joinedRows[joinedRows.length - 1] = {...previous, values: {...previous.values, narration}};
    } else {
      joinedRows.push(row);
    }
  });
  return joinedRows;
};

/** Some banks sign every withdrawal. Elsewhere a negative withdrawal is a reversal. */
const dropWithdrawalSigns = rows => {
  const withdrawals = rows.filter(row => /[1-9]/.test(row.values.withdrawal) && hasDate(row));
  if (!withdrawals.every(row => /[-−(]/.test(row.values.withdrawal.replace(/\/-$/, '')))) {
    return rows;
  }
  return rows.map(row => ({
    ...row,
    values: {...row.values, withdrawal: row.values.withdrawal.replace(/\/-$|[-−()]/g, '')},
  }));
};

const findBalanceGaps = transactions => {
  const gaps = [];
  let runningBalance = null;
  for (const {amount, balance, line} of transactions) {
    const expected = runningBalance?.plus(amount);
    if (expected && balance && !expected.eq(balance)) {
      const isInverted = runningBalance.minus(amount).eq(balance);
      gaps.push({line, amount, balance, expected, isInverted});
    }
    runningBalance = balance ? toDecimal(balance) : expected;
  }
  return gaps;
};

const describeGap = ({amount, balance, expected, isInverted}) => {
  if (!isInverted) {
    return `The balance is ${formatMoney(balance)}, but the rows before it give ${formatMoney(expected)}.`;
  }
  return toDecimal(amount).gt(0)
    ? 'It reads as money in, but the balance falls by that amount.'
    : 'It reads as money out, but the balance rises by that amount.';
};

/** A missing or reordered row can look inverted by chance, so only a majority of `gaps` counts. */
const requireConsistentSigns = gaps => {
  const invertedGaps = gaps.filter(gap => gap.isInverted);
  if (invertedGaps.length > gaps.length / 2) {
    const [gap] = invertedGaps;
    throw new ImportError(
      `Line ${gap.line}: ${describeGap(gap)} Check the columns for money in, money out and Dr or Cr. If the balance is an overdraft with no Dr or minus, leave its column out.`,
    );
  }
};

const orderOldestFirst = transactions => {
  const reversed = transactions.toReversed();
  const isNewestFirst =
    transactions[0]?.date === reversed[0]?.date
      ? findBalanceGaps(reversed).length < findBalanceGaps(transactions).length
      : transactions[0].date > reversed[0].date;
  return isNewestFirst ? reversed : transactions;
};

/**
 * Reads a table of BANK_FIELDS. `records` is oldest first, with money out negative, and `warnings`
 * names each line where the running balance breaks. Throws if the balances contradict the signs.
 */
export const parseBankStatement = table => {
  const {columns} = table.mapping;
  if (!('amount' in columns || ('withdrawal' in columns && 'deposit' in columns))) {
    throw new ImportError('Choose the columns for money out and money in, or one for the amount.');
  }
  const rows = dropWithdrawalSigns(joinWrappedNarrations(table.rows));
  const firstIndex = rows.findIndex(hasDate);
  const lastIndex = rows.findLastIndex(row => DATE_START_PATTERN.test(row.values.date));

  const result = parseRows(rows, (row, index) => {
    const isAmongTransactions = index > firstIndex && index < lastIndex;
    const isTransaction =
      hasFigures(row) || hasDate(row) || (isAmongTransactions && /\d\.\d/.test(row.cells.join()));
    return isTransaction && !isSummary(row, rows[index - 1]) ? parseTransaction(row, table) : null;
  });
  const records = orderOldestFirst(result.records);
  const gaps = findBalanceGaps(records);
  requireConsistentSigns(gaps);
  const warnings = gaps.map(gap => ({line: gap.line, message: describeGap(gap)}));
  return {...result, records, warnings};
};
