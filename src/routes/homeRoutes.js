import {
  DeliveriesCard,
  PayablesCard,
  ReceiptsCard,
  ReceivablesCard,
  StockValueCard,
} from '../screens/main/home/HomeCards';
import SalesTrendSection from '../screens/main/home/SalesTrendSection';
import ShopFloorHeader from '../screens/main/home/ShopFloorHeader';
import StockHeader from '../screens/main/home/StockHeader';
import {DOCUMENT_KINDS, getCreatePermission} from '../utils/documentKinds';

const VIEW_BALANCES = ['party.view_balance'];
const DISPATCH = ['delivery_challan.create'];
const RECEIVE = ['goods_receipt.create'];
const OPERATE = ['shop_floor.operate'];

const buildDocumentAction = (kind, order) => ({
  label: DOCUMENT_KINDS[kind].label,
  icon: DOCUMENT_KINDS[kind].icon,
  screen: 'DocumentEditor',
  params: {kind},
  permissions: [getCreatePermission(kind)],
  order,
});

// Home shows the first header and the first few quick actions that the user's permissions allow.
export default {
  screens: [],
  menus: {
    tabs: [
      {
        name: 'Home',
        icon: 'home-variant-outline',
        getComponent: () => require('../screens/main/home/HomeScreen').default,
        order: 10,
      },
    ],
    homeHeader: [
      {key: 'shopFloor', component: ShopFloorHeader, permissions: OPERATE, order: 20},
      {key: 'stock', component: StockHeader, permissions: ['stock.view'], order: 30},
    ],
    quickActions: [
      buildDocumentAction('QUOTE', 50),
      {...buildDocumentAction('SO', 51), label: 'Order'},
      {
        label: 'Expense',
        icon: 'wallet-outline',
        screen: 'ExpenseForm',
        permissions: ['expense.create'],
        order: 52,
      },
      {
        label: 'Work order',
        icon: 'factory',
        screen: 'WorkOrderForm',
        permissions: ['work_order.create'],
        order: 53,
      },
      {
        label: 'Shop floor',
        icon: 'play-circle-outline',
        screen: 'Production',
        params: {section: 'shopFloor'},
        permissions: OPERATE,
        order: 54,
      },
      {
        label: 'Receive',
        icon: 'package-down',
        screen: 'DocumentList',
        params: {kind: 'PO', status: 'open'},
        permissions: RECEIVE,
        order: 55,
      },
      {
        label: 'Dispatch',
        icon: 'truck-fast-outline',
        screen: 'ReadyToShip',
        permissions: DISPATCH,
        order: 56,
      },
      buildDocumentAction('TRANSFER', 57),
    ],
    homeCards: [
      {key: 'receivables', component: ReceivablesCard, permissions: VIEW_BALANCES, order: 10},
      {key: 'payables', component: PayablesCard, permissions: VIEW_BALANCES, order: 50},
      {key: 'stockValue', component: StockValueCard, permissions: ['stock.view_cost'], order: 60},
      {key: 'deliveries', component: DeliveriesCard, permissions: DISPATCH, order: 70},
      {key: 'receipts', component: ReceiptsCard, permissions: RECEIVE, order: 80},
    ],
    homeSections: [
      {key: 'salesTrend', component: SalesTrendSection, permissions: ['invoice.view'], order: 10},
    ],
  },
};
