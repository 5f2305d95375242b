import {parseDecimal} from '../../utils/decimal';
import {ImportError} from './ImportError';

const BLANK_PATTERN = /^([-–—]*|nil|null|n\/?a)$/i;
const CURRENCY_PATTERN = /₹|\b(?:rs\.?|inr)|\/-$/gi;
const NEGATIVE_PATTERN = /^\((.+)\)$|^[-−–](.+)$|^(.+)-$/;
const SIDE_SUFFIX_PATTERN = /\(?([dc]r)\.?\)?$/i;
const SIDE_PATTERNS = {
  debit: /^(d|dr|db|debit|withdrawal)\.?$/i,
  credit: /^(c|cr|credit|deposit)\.?$/i,
};

/**
 * Parses a number such as "Rs. 1,250/-", "(500.00)" or "₹ 1,18,000" into a Big. A blank cell or a
 * dash gives null. Anything else throws an ImportError, including a decimal comma.
 */
export const parseAmount = text => {
  const bareText = text.replace(CURRENCY_PATTERN, '').trim();
  if (BLANK_PATTERN.test(bareText)) {
    return null;
  }
  const signedText = bareText.replace(NEGATIVE_PATTERN, '-$1$2$3');
  const amount = parseDecimal(signedText.replace(/^\+|^(-)\s+|\s(?=\d{3}\b)/g, '$1'));
  if (!amount) {
    throw new ImportError(`"${text}" is not a number. Write it like 1,250.50.`);
  }
  return amount;
};

/** Returns 'debit' or 'credit' for a flag such as "Dr" or "CREDIT", and null for a blank cell. */
export const parseSide = text => {
  const side = Object.keys(SIDE_PATTERNS).find(name => SIDE_PATTERNS[name].test(text));
  if (!side && !BLANK_PATTERN.test(text)) {
    throw new ImportError(`"${text}" is neither Dr nor Cr.`);
  }
  return side ?? null;
};

/** Parses "1,18,000.00 Dr" into `{amount, side}`. Either is null when it is absent. */
export const parseSidedAmount = text => ({
  amount: parseAmount(text.replace(SIDE_SUFFIX_PATTERN, '').trim()),
  side: parseSide(text.match(SIDE_SUFFIX_PATTERN)?.[1] ?? ''),
});
