export const PARTY_TYPE_LABELS = {
  customer: 'Customer',
  supplier: 'Supplier',
  subcontractor: 'Job worker',
};

export const GST_CATEGORY_LABELS = {
  regular: 'Regular',
  composition: 'Composition',
  unregistered: 'Unregistered',
  sez: 'SEZ unit',
  overseas: 'Overseas',
};

/** `net` is receivable minus payable. */
export const describeBalanceDirection = net => (net.gt(0) ? 'To receive' : 'To pay');
