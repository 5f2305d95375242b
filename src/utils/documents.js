import {fromPaise, toDecimal, toPaise} from './decimal';
import {
  BILL_KINDS,
  DOCUMENT_KINDS,
  NOTE_KINDS,
  POSTING_KINDS,
  SETTLED_KINDS,
} from './documentKinds';
import {isTaxed} from './documentTotals';
import {createSearch} from './search';

export const PENDING_NUMBER = 'Pending #';

/** The unit of a line that has no item and names no unit, such as freight. */
export const CHARGE_UNIT = 'OTH';

/** In the order of each kind's `progressLabels`. */
export const ISSUED_STATUSES = ['approved', 'partially_done', 'done'];

export const isIssued = document => ISSUED_STATUSES.includes(document.status);

export const isUnissued = ({status}) => status === 'draft' || status === 'submitted';

export const isOpen = document =>
  document.status === 'approved' || document.status === 'partially_done';

/** A purchase or stock document reaches a user who may not see cost without its amounts. */
export const hasAmounts = document => document.total !== undefined;

/** A requisition, or a transfer within one GSTIN, shows quantities only. */
export const isPriced = document =>
  hasAmounts(document) && (DOCUMENT_KINDS[document.kind].side !== null || isTaxed(document));

/** A branch without a GSTIN may not charge GST. */
export const isUnregisteredSale = document =>
  DOCUMENT_KINDS[document.kind].side === 'sales' && !document.branch_gstin;

export const isExportSale = document =>
  DOCUMENT_KINDS[document.kind].side === 'sales' && document.gst_category === 'overseas';

/** A note for a difference in rate moves no stock, and leaves the quantity returnable. */
export const isRateDifference = document =>
  NOTE_KINDS.has(document.kind) && !document.is_stock_return;

/** A note reverses the tax of its source, so it cannot have tax terms of its own. */
export const hasInheritedTaxTerms = document =>
  NOTE_KINDS.has(document.kind) && Boolean(document.source_doc_id);

export const isInLockedPeriod = ({kind, date}, {lock_date}) =>
  POSTING_KINDS.has(kind) && Boolean(lock_date) && date <= lock_date;

export const getTotalAfterTds = ({total, tds}) => toDecimal(total).minus(tds ?? 0);

const getOutstandingPaise = ({total, tds, settled_amount}) =>
  toPaise(total) - toPaise(tds) - toPaise(settled_amount);

export const getOutstandingAmount = document => fromPaise(getOutstandingPaise(document));

/** A document that is settled beyond its total counts as zero. */
export const sumOutstandingAmounts = documents =>
  fromPaise(
    documents.reduce((paise, document) => paise + Math.max(getOutstandingPaise(document), 0), 0),
  );

/** Returns the quantity, in the item's own unit, that no later document has taken. */
export const getUnconvertedQty = line => toDecimal(line.base_qty).minus(line.converted_qty);

/** Returns the quantity of an order or transfer line, in the item's own unit, still to arrive. */
export const getUndeliveredQty = line => toDecimal(line.base_qty).minus(line.delivered_qty);

/** Returns the quantity of a challan or receipt line, in the item's own unit, on no issued bill. */
export const getUnbilledQty = line => toDecimal(line.base_qty).minus(line.billed_qty);

/** Returns the payment date of a bill, the delivery date of an order, or a quotation's last day. */
export const getDeadline = document => {
  if (BILL_KINDS.has(document.kind)) {
    return document.due_date;
  }
  return POSTING_KINDS.has(document.kind) ? null : document.promised_date;
};

export const isOverdue = (document, today) =>
  isOpen(document) && (getDeadline(document) ?? today) < today;

/** A conversion keeps the party. A requisition has none, so its targets may have any. */
export const canFollowSource = ({kind, party_id}, source) =>
  (!source.party_id || source.party_id === party_id) &&
  DOCUMENT_KINDS[source.kind].targetKinds.includes(kind);

export const listSourceIds = document => [
  ...new Set(document.lines.map(line => line.source_document_id).filter(Boolean)),
];

const measureProgress = document => {
  if (SETTLED_KINDS.has(document.kind)) {
    return {
      isStarted: Number(document.settled_amount) > 0,
      isComplete: hasAmounts(document) && getOutstandingAmount(document).lte(0),
    };
  }
  const field = document.kind === 'TRANSFER' ? 'delivered_qty' : 'converted_qty';
  return {
    isStarted: document.lines.some(line => Number(line[field]) > 0),
    isComplete: document.lines.every(line => toDecimal(line[field]).gte(line.base_qty)),
  };
};

/** Returns an issued `document` with the status that its converted, received or settled part gives. */
export const applyProgressStatus = document => {
  const {isStarted, isComplete} = measureProgress(document);
  if (isComplete || document.is_closed_short) {
    return {...document, status: 'done'};
  }
  return {...document, status: isStarted ? 'partially_done' : 'approved'};
};

export const searchDocuments = createSearch(document => [
  document.number,
  document.party_name,
  document.order_reference,
  document.supplier_bill_number,
]);
