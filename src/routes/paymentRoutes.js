import DocumentPaymentsSection from '../screens/main/accounts/payments/DocumentPaymentsSection';
import PartyOutstandingSection from '../screens/main/accounts/payments/PartyOutstandingSection';
import {NOTE_KINDS} from '../utils/documentKinds';
import {hasAmounts, isOpen} from '../utils/documents';

const VIEW = ['payment.view', 'payment.create', 'payment.reverse', 'ledger.view'];
const CREATE = ['payment.create'];

const RECEIVE_ACTION = {
  label: 'Receive payment',
  icon: 'cash-plus',
  screen: 'PaymentForm',
  permissions: CREATE,
  order: 30,
};
const PAY_ACTION = {...RECEIVE_ACTION, label: 'Make payment', icon: 'cash-minus'};

const isCustomer = party => party.type === 'customer';

const buildPartyAction = (action, direction) => ({
  ...action,
  getParams: party => ({initialValues: {party_id: party.id, direction}}),
  isAvailable: party => isCustomer(party) === (direction === 'in'),
  isInFooter: true,
});

const buildDocumentAction = (action, kinds) => ({
  ...action,
  getParams: document => ({targetId: document.id}),
  isAvailable: document =>
    kinds.includes(document.kind) && isOpen(document) && hasAmounts(document),
});

export default {
  screens: [
    {
      name: 'PaymentList',
      getComponent: () => require('../screens/main/accounts/payments/PaymentListScreen').default,
      permissions: VIEW,
    },
    {
      name: 'PaymentDetail',
      getComponent: () => require('../screens/main/accounts/payments/PaymentDetailScreen').default,
      permissions: VIEW,
    },
    {
      name: 'PaymentForm',
      getComponent: () => require('../screens/main/accounts/payments/PaymentFormScreen').default,
      permissions: CREATE,
    },
    {
      name: 'AllocationForm',
      getComponent: () => require('../screens/main/accounts/payments/AllocationFormScreen').default,
      permissions: CREATE,
    },
  ],
  menus: {
    quickActions: [{...RECEIVE_ACTION, label: 'Payment', icon: 'cash-multiple'}],
    accountActions: [
      {...RECEIVE_ACTION, label: 'Receive', order: 10},
      {...PAY_ACTION, label: 'Pay', params: {initialValues: {direction: 'out'}}, order: 20},
    ],
    accountRows: [
      {
        label: 'Payments',
        description: 'Received, paid and advances',
        icon: 'cash-multiple',
        screen: 'PaymentList',
        permissions: VIEW,
        order: 10,
      },
    ],
    partyActions: [buildPartyAction(RECEIVE_ACTION, 'in'), buildPartyAction(PAY_ACTION, 'out')],
    partySections: [
      {
        key: 'outstanding',
        component: PartyOutstandingSection,
        permissions: ['party.view_balance'],
        order: 5,
      },
    ],
    documentActions: [
      buildDocumentAction({...RECEIVE_ACTION, isInFooter: true}, ['INVOICE']),
      buildDocumentAction({...PAY_ACTION, isInFooter: true}, ['PURCHASE_BILL']),
      buildDocumentAction({...PAY_ACTION, label: 'Record refund', icon: 'cash-refund'}, [
        ...NOTE_KINDS,
      ]),
    ],
    documentSections: [
      {key: 'payments', component: DocumentPaymentsSection, permissions: VIEW, order: 10},
    ],
    recordLinks: [
      {
        refType: 'payment',
        entity: 'payments',
        screen: 'PaymentDetail',
        idParam: 'paymentId',
        permissions: VIEW,
      },
    ],
  },
};
