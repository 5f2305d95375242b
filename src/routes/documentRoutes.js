import SalesHeader from '../screens/main/documents/home/SalesHeader';
import {selectDocumentAttentionRows} from '../screens/main/documents/home/attentionRows';
import {selectPendingStepRows} from '../screens/main/documents/home/pendingStepRows';
import PartyDocumentsSection from '../screens/main/documents/list/PartyDocumentsSection';
import {
  ALL_KINDS,
  DOCUMENT_KINDS,
  getCreatePermission,
  getKindNoun,
  listViewPermissions,
} from '../utils/documentKinds';

const VIEW = ALL_KINDS.flatMap(listViewPermissions);
const CREATE = ALL_KINDS.map(getCreatePermission);
const VIEW_INVOICES = listViewPermissions('INVOICE');

const buildPartyAction = kind => ({
  label: `New ${getKindNoun(kind)}`,
  icon: DOCUMENT_KINDS[kind].icon,
  screen: 'DocumentEditor',
  getParams: party => ({kind, initialBody: {party_id: party.id}}),
  isAvailable: party =>
    !party.archived && (party.type === 'customer') === (DOCUMENT_KINDS[kind].side === 'sales'),
  isInFooter: kind === 'INVOICE',
  permissions: [getCreatePermission(kind)],
  order: 20,
});

export default {
  screens: [
    {
      name: 'DocumentList',
      getComponent: () => require('../screens/main/documents/list/DocumentListScreen').default,
      permissions: VIEW,
    },
    {
      name: 'DocumentDetail',
      getComponent: () => require('../screens/main/documents/detail/DocumentDetailScreen').default,
      permissions: VIEW,
    },
    {
      name: 'DocumentEditor',
      getComponent: () => require('../screens/main/documents/editor/DocumentEditorScreen').default,
      permissions: CREATE,
    },
    {
      name: 'DocumentReferences',
      getComponent: () =>
        require('../screens/main/documents/editor/DocumentReferencesScreen').default,
      permissions: CREATE,
    },
    {
      name: 'TransferReceipt',
      getComponent: () => require('../screens/main/documents/editor/TransferReceiptScreen').default,
      permissions: ['transfer.create'],
    },
  ],
  menus: {
    tabs: [
      {
        name: 'Orders',
        icon: 'file-document-outline',
        getComponent: () => require('../screens/main/documents/list/DocumentListScreen').default,
        permissions: VIEW,
        order: 30,
      },
    ],
    quickActions: [
      {
        label: 'Invoice',
        icon: 'receipt-text-plus-outline',
        screen: 'DocumentEditor',
        params: {kind: 'INVOICE'},
        permissions: ['invoice.create'],
        order: 20,
      },
    ],
    homeHeader: [{key: 'sales', component: SalesHeader, permissions: VIEW_INVOICES, order: 10}],
    attentionRows: [
      {selectRows: selectDocumentAttentionRows, permissions: CREATE, order: 30},
      {selectRows: selectPendingStepRows, permissions: CREATE, order: 70},
    ],
    partySections: [
      {key: 'documents', component: PartyDocumentsSection, permissions: VIEW, order: 20},
    ],
    partyActions: ['QUOTE', 'SO', 'INVOICE', 'PO', 'PURCHASE_BILL'].map(buildPartyAction),
    recordLinks: [
      {
        refType: 'document',
        entity: 'documents',
        screen: 'DocumentDetail',
        idParam: 'documentId',
        permissions: VIEW,
      },
    ],
  },
};
