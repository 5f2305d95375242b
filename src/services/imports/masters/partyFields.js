import {ZERO} from '../../../utils/decimal';
import {ImportError} from '../ImportError';
import {parseSide, parseSidedAmount} from '../numberCells';
import {combineWords, defineField} from './masterRows';

export const PARTY_NAMES = [
  ...combineWords(['Party', 'Ledger', 'Account', 'Company', 'Firm'], ['name', '']),
  "Party's name",
  'Name of party',
  'Name',
  'Particulars',
];

export const CUSTOMER_NAMES = combineWords(['Customer', 'Buyer'], ['name', '']);

export const SUPPLIER_NAMES = combineWords(['Supplier', 'Vendor'], ['name', '']);

export const GSTIN_FIELD = defineField('gstin', 'GSTIN', [
  'GSTIN/UIN',
  ...combineWords(['GST', 'GSTIN'], ['no', 'number']),
]);

export const PHONE_FIELD = defineField('phone', 'Phone', [
  ...combineWords(['Mobile', 'Phone'], ['', 'no', 'number']),
  'Contact no',
  'Contact number',
]);

export const PAN_FIELD = defineField('pan', 'PAN', ['PAN no', 'PAN number', 'PAN/IT no']);

export const SIDE_FIELD = defineField('side', 'Dr/Cr', ['Cr/Dr', 'Debit/Credit', 'Balance type']);

/** Returns a Big that is positive for a debit. Without Dr or Cr, the amount is on `defaultSide`. */
export const readSignedAmount = (readCell, key, defaultSide) => {
  const {amount, side: suffixSide} = readCell(key, parseSidedAmount) ?? {};
  if (!amount) {
    return ZERO;
  }
  const side = suffixSide ?? readCell('side', parseSide);
  // Some programs write every credit with a minus sign, and others only an advance to a supplier.
  if (amount.lt(0) && (side || defaultSide === 'credit')) {
    throw new ImportError(
      `"${readCell(key)}" can be read two ways. Write it with Dr or Cr, and no minus sign.`,
    );
  }
  return (side ?? defaultSide) === 'debit' ? amount : amount.neg();
};
