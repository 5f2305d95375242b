/**
 * What distinguishes the kinds of document, in the order of the trade. `side` is null for an
 * internal document. `progressLabels` name the statuses approved, partially_done and done.
 */
export const DOCUMENT_KINDS = {
  QUOTE: {
    label: 'Quotation',
    icon: 'file-document-edit-outline',
    side: 'sales',
    permissionPrefix: 'quotation',
    targetKinds: ['SO'],
    progressLabels: ['Open', 'Partly ordered', 'Ordered'],
  },
  SO: {
    label: 'Sales order',
    icon: 'clipboard-text-outline',
    side: 'sales',
    permissionPrefix: 'sales_order',
    targetKinds: ['DELIVERY_CHALLAN', 'INVOICE'],
    progressLabels: ['Open', 'In progress', 'Completed'],
  },
  DELIVERY_CHALLAN: {
    label: 'Delivery challan',
    icon: 'truck-delivery-outline',
    side: 'sales',
    permissionPrefix: 'delivery_challan',
    targetKinds: ['INVOICE'],
    progressLabels: ['To bill', 'Partly billed', 'Billed'],
  },
  INVOICE: {
    label: 'Invoice',
    icon: 'receipt-text-outline',
    side: 'sales',
    permissionPrefix: 'invoice',
    targetKinds: ['CREDIT_NOTE'],
    progressLabels: ['Unpaid', 'Partly settled', 'Settled'],
  },
  CREDIT_NOTE: {
    label: 'Credit note',
    icon: 'receipt-text-minus-outline',
    side: 'sales',
    permissionPrefix: 'credit_note',
    targetKinds: [],
    progressLabels: ['Open', 'Partly adjusted', 'Adjusted'],
  },
  PO: {
    label: 'Purchase order',
    icon: 'cart-outline',
    side: 'purchase',
    permissionPrefix: 'purchase_order',
    targetKinds: ['GOODS_RECEIPT', 'PURCHASE_BILL'],
    progressLabels: ['Open', 'In progress', 'Completed'],
  },
  GOODS_RECEIPT: {
    label: 'Goods receipt',
    icon: 'package-down',
    side: 'purchase',
    permissionPrefix: 'goods_receipt',
    targetKinds: ['PURCHASE_BILL'],
    progressLabels: ['To bill', 'Partly billed', 'Billed'],
  },
  PURCHASE_BILL: {
    label: 'Purchase bill',
    icon: 'file-document-outline',
    side: 'purchase',
    permissionPrefix: 'purchase_bill',
    targetKinds: ['DEBIT_NOTE'],
    progressLabels: ['Unpaid', 'Partly settled', 'Settled'],
  },
  DEBIT_NOTE: {
    label: 'Debit note',
    icon: 'file-document-minus-outline',
    side: 'purchase',
    permissionPrefix: 'debit_note',
    targetKinds: [],
    progressLabels: ['Open', 'Partly adjusted', 'Adjusted'],
  },
  REQUISITION: {
    label: 'Requisition',
    icon: 'clipboard-list-outline',
    side: null,
    permissionPrefix: 'requisition',
    targetKinds: ['PO', 'TRANSFER'],
    progressLabels: ['Open', 'In progress', 'Completed'],
  },
  TRANSFER: {
    label: 'Transfer',
    icon: 'swap-horizontal',
    side: null,
    permissionPrefix: 'transfer',
    targetKinds: [],
    progressLabels: ['In transit', 'Partly received', 'Received'],
  },
};

export const ALL_KINDS = Object.keys(DOCUMENT_KINDS);

export const ORDER_KINDS = new Set(['SO', 'PO']);
export const DELIVERY_KINDS = new Set(['DELIVERY_CHALLAN', 'GOODS_RECEIPT']);
export const BILL_KINDS = new Set(['INVOICE', 'PURCHASE_BILL']);
export const NOTE_KINDS = new Set(['CREDIT_NOTE', 'DEBIT_NOTE']);

/** These change a party's balance, and become done by settlement. */
export const SETTLED_KINDS = new Set([...BILL_KINDS, ...NOTE_KINDS]);

/** These change stock or the ledger, and take their series number on approval. */
export const POSTING_KINDS = new Set([...DELIVERY_KINDS, ...SETTLED_KINDS, 'TRANSFER']);

const INBOUND_KINDS = new Set([
  'REQUISITION',
  'PO',
  'GOODS_RECEIPT',
  'PURCHASE_BILL',
  'CREDIT_NOTE',
]);

/** Returns the field that holds the kind's own location. A transfer also has `to_location_id`. */
export const getLocationField = kind =>
  INBOUND_KINDS.has(kind) ? 'to_location_id' : 'from_location_id';

export const getKindNoun = kind => DOCUMENT_KINDS[kind].label.toLowerCase();

export const getKindPluralLabel = kind => `${DOCUMENT_KINDS[kind].label}s`;

export const getCreatePermission = kind => `${DOCUMENT_KINDS[kind].permissionPrefix}.create`;

/** Either permission lets a user see documents of the kind. */
export const listViewPermissions = kind => [
  `${DOCUMENT_KINDS[kind].permissionPrefix}.view`,
  getCreatePermission(kind),
];
