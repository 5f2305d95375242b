/** What scanning does, by the kind of the order. `purpose` is that of BatchFields. */
export const SCAN_JOBS = {
  PO: {
    title: 'Receive',
    actionLabel: 'Scan to receive',
    targetKind: 'GOODS_RECEIPT',
    purpose: 'receipt',
    completeLabel: 'Received',
    empty: {
      icon: 'truck-check-outline',
      title: 'Nothing to receive',
      message: 'Approved purchase orders with goods still to come show here.',
    },
  },
  SO: {
    title: 'Pick',
    actionLabel: 'Scan to pick',
    targetKind: 'DELIVERY_CHALLAN',
    purpose: 'sale',
    completeLabel: 'Picked',
    empty: {
      icon: 'cart-check',
      title: 'Nothing to pick',
      message: 'Approved sales orders with goods still to send show here.',
    },
  },
};
