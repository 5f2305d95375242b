import {getCreatePermission} from '../utils/documentKinds';
import {
  EWAY_BILL_KINDS,
  E_INVOICE_KINDS,
  canHaveEInvoice,
  canHaveEwayBill,
} from '../utils/gstDocuments';

const VIEW = ['gst.view'];
const CREATE_DOCUMENTS = EWAY_BILL_KINDS.map(getCreatePermission);

const buildDocumentActions = (action, kinds, isApplicable) =>
  kinds.map(kind => ({
    ...action,
    getParams: document => ({documentId: document.id}),
    isAvailable: document => document.kind === kind && isApplicable(document),
    permissions: [getCreatePermission(kind)],
    order: 50,
  }));

export default {
  screens: [
    {
      name: 'Gst',
      getComponent: () => require('../screens/main/gst/GstScreen').default,
      permissions: VIEW,
    },
    {
      name: 'GstSettings',
      getComponent: () => require('../screens/main/gst/GstSettingsScreen').default,
      permissions: ['gst.manage'],
    },
    {
      name: 'EwayBill',
      getComponent: () => require('../screens/main/gst/EwayBillScreen').default,
      permissions: CREATE_DOCUMENTS,
    },
    {
      name: 'EInvoice',
      getComponent: () => require('../screens/main/gst/EInvoiceScreen').default,
      permissions: CREATE_DOCUMENTS,
    },
  ],
  menus: {
    accountRows: [
      {
        label: 'GST',
        description: 'Returns, registers and GSTR-2B',
        icon: 'file-percent-outline',
        screen: 'Gst',
        permissions: VIEW,
        order: 50,
      },
    ],
    documentActions: [
      ...buildDocumentActions(
        {label: 'E-way bill', icon: 'truck-check-outline', screen: 'EwayBill'},
        EWAY_BILL_KINDS,
        canHaveEwayBill,
      ),
      ...buildDocumentActions(
        {label: 'E-invoice', icon: 'qrcode', screen: 'EInvoice'},
        E_INVOICE_KINDS,
        canHaveEInvoice,
      ),
    ],
  },
};
