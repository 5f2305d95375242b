import {parseDecimal, sumDecimals, toDecimal} from './decimal';
import {formatMoney} from './numberFormat';

/** `sign` is the side of what the payment settles: 1 for the party's debits, -1 for its credits. */
export const PAYMENT_DIRECTIONS = {
  in: {
    label: 'Payment received',
    icon: 'arrow-bottom-left',
    tone: 'success',
    partyType: 'customer',
    sign: 1,
  },
  out: {
    label: 'Payment made',
    icon: 'arrow-top-right',
    tone: 'neutral',
    partyType: 'supplier',
    sign: -1,
  },
};

export const PAYMENT_MODE_LABELS = {
  bank_transfer: 'Bank transfer',
  upi: 'UPI',
  cheque: 'Cheque',
  cash: 'Cash',
  card: 'Card',
};

/** An integration may send any text as the mode. */
export const formatPaymentMode = mode =>
  Object.hasOwn(PAYMENT_MODE_LABELS, mode) ? PAYMENT_MODE_LABELS[mode] : mode;

/** Returns what a payment settles: the money and the deductions. It also takes form values. */
export const getGrossAmount = ({amount, tds, discount}) =>
  sumDecimals([amount, tds, discount].map(parseDecimal));

export const sumAllocations = allocations => sumDecimals(allocations.map(({amount}) => amount));

export const getUnallocatedAmount = payment =>
  getGrossAmount(payment).minus(sumAllocations(payment.allocations));

export const getTargetId = allocation => allocation.document_id ?? allocation.open_item_id;

/** Formats `amount` for a DetailLine, which leaves out a zero. */
export const formatNonZeroMoney = amount => (toDecimal(amount).eq(0) ? '' : formatMoney(amount));
