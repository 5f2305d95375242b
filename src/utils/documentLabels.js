import {formatDate, getBusinessDate} from './dates';
import {DELIVERY_KINDS, DOCUMENT_KINDS, ORDER_KINDS} from './documentKinds';
import {listTaxRows} from './documentTotals';
import {
  ISSUED_STATUSES,
  getDeadline,
  getUnbilledQty,
  getUndeliveredQty,
  isOverdue,
} from './documents';
import {STATE_NAMES} from './gstCodes';
import {formatMoney} from './numberFormat';
import {formatAddress, joinDetails} from './text';

export const TRANSPORT_MODE_LABELS = {road: 'Road', rail: 'Rail', air: 'Air', ship: 'Ship'};

export const DEADLINE_LABELS = {
  QUOTE: 'Valid until',
  SO: 'Promised date',
  PO: 'Promised date',
  REQUISITION: 'Needed by',
  INVOICE: 'Due date',
  PURCHASE_BILL: 'Due date',
};

const UNISSUED_BADGES = {
  draft: {label: 'Draft', tone: 'neutral'},
  submitted: {label: 'In approval', tone: 'warning'},
  cancelled: {label: 'Cancelled', tone: 'neutral'},
};
const PROGRESS_TONES = ['info', 'warning', 'success'];

/** An unissued target already makes its source done, before anything is delivered or billed. */
export const findPendingTargetLabel = document => {
  const {kind, status, is_closed_short} = document;
  if (status !== 'done' || is_closed_short) {
    return undefined;
  }
  if (DELIVERY_KINDS.has(kind) && document.lines.some(line => getUnbilledQty(line).gt(0))) {
    return 'Bill pending';
  }
  const isUndelivered =
    ORDER_KINDS.has(kind) && document.lines.some(line => getUndeliveredQty(line).gt(0));
  return isUndelivered ? 'Delivery pending' : undefined;
};

/** Returns the props of the document's StatusBadge. */
export const getDocumentBadge = document => {
  if (document.status in UNISSUED_BADGES) {
    return UNISSUED_BADGES[document.status];
  }
  if (document.is_closed_short) {
    return {label: 'Closed short', tone: 'neutral'};
  }
  if (isOverdue(document, getBusinessDate())) {
    return {label: document.kind === 'QUOTE' ? 'Expired' : 'Overdue', tone: 'danger'};
  }
  const pendingLabel = findPendingTargetLabel(document);
  if (pendingLabel) {
    return {label: pendingLabel, tone: 'warning'};
  }
  const index = ISSUED_STATUSES.indexOf(document.status);
  return {label: DOCUMENT_KINDS[document.kind].progressLabels[index], tone: PROGRESS_TONES[index]};
};

export const formatState = stateCode => `${STATE_NAMES[stateCode]} (${stateCode})`;

export const formatFullAddress = address =>
  [formatAddress(address), formatState(address.state_code)].filter(Boolean).join(', ');

export const describeBatch = line =>
  joinDetails(
    line.batch_number && `Batch ${line.batch_number}`,
    line.expiry_date && `expires ${formatDate(line.expiry_date)}`,
  );

/** Returns the `{label, value}` rows that lead up to the total. */
export const listTotalRows = document => {
  const roundOff = Number(document.round_off);
  return [
    {label: 'Taxable value', value: formatMoney(document.subtotal)},
    ...listTaxRows(document).map(({label, amount}) => ({label, value: formatMoney(amount)})),
    roundOff !== 0 && {
      label: 'Round off',
      value: `${roundOff > 0 ? '+' : ''}${formatMoney(document.round_off)}`,
    },
  ].filter(Boolean);
};

const formatReference = (number, date) => number && joinDetails(number, date && formatDate(date));

/** Returns the references that the detail screen and the PDF both show, as `{label, value}`. */
export const listDocumentReferences = document => {
  const {transport, shipping_bill} = document;
  const deadline = getDeadline(document);
  return [
    {label: DEADLINE_LABELS[document.kind], value: deadline && formatDate(deadline)},
    {label: 'Order reference', value: document.order_reference},
    {label: 'Country of destination', value: document.destination_country},
    {
      label: "Supplier's bill",
      value: formatReference(document.supplier_bill_number, document.supplier_bill_date),
    },
    {label: 'Self-invoice', value: document.self_invoice_number},
    {
      label: 'Transporter',
      value: joinDetails(transport?.transporter_name, transport?.transporter_id),
    },
    {
      label: 'Transport',
      value:
        transport &&
        joinDetails(
          TRANSPORT_MODE_LABELS[transport.mode],
          transport.vehicle_number,
          transport.distance_km && `${transport.distance_km} km`,
        ),
    },
    {label: 'LR or RR', value: formatReference(transport?.receipt_number, transport?.receipt_date)},
    {
      label: 'E-way bill',
      value: formatReference(document.eway_bill_number, document.eway_bill_date),
    },
    {
      label: 'Shipping bill',
      value: joinDetails(
        formatReference(shipping_bill?.number, shipping_bill?.date),
        shipping_bill?.port_code,
      ),
    },
    {
      label: 'IRN acknowledgement',
      value: formatReference(document.irn_ack_number, document.irn_ack_date),
    },
  ].filter(reference => reference.value);
};
