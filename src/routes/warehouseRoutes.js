import ItemBinSection from '../screens/main/warehouse/ItemBinSection';
import ItemBatchSection from '../screens/main/warehouse/batches/ItemBatchSection';
import {selectExpiryAttentionRows} from '../screens/main/warehouse/batches/attentionRows';
import {buildReceiptLabelLines} from '../screens/main/warehouse/labels/labelLines';
import {SCAN_JOBS} from '../screens/main/warehouse/orders/scanJobs';
import {isScannableOrder} from '../utils/orderScanning';
import {isStockItem, isStore} from '../utils/stock';

const VIEW_ITEMS = ['item.view'];
const VIEW_STOCK = ['stock.view'];
const MOVE_STOCK = ['stock.move'];
const COUNT_STOCK = ['stock.count'];
const RECEIVE_GOODS = ['goods_receipt.create'];
const PICK_GOODS = ['delivery_challan.create'];

const ORDER_SCAN_ACTION = {
  icon: 'barcode-scan',
  screen: 'OrderScan',
  getParams: order => ({orderId: order.id}),
  isInFooter: true,
};
const LABEL_ACTION = {
  label: 'Print labels',
  icon: 'barcode',
  screen: 'LabelSheet',
  permissions: VIEW_ITEMS,
};

export default {
  screens: [
    {
      name: 'BatchTrace',
      getComponent: () => require('../screens/main/warehouse/batches/BatchTraceScreen').default,
      permissions: VIEW_STOCK,
    },
    {
      name: 'BinForm',
      getComponent: () => require('../screens/main/warehouse/BinFormScreen').default,
      permissions: MOVE_STOCK,
    },
    {
      name: 'CountDetail',
      getComponent: () => require('../screens/main/warehouse/counts/CountDetailScreen').default,
      permissions: VIEW_STOCK,
    },
    {
      name: 'CountReview',
      getComponent: () => require('../screens/main/warehouse/counts/CountReviewScreen').default,
      permissions: COUNT_STOCK,
    },
    {
      name: 'CountScan',
      getComponent: () => require('../screens/main/warehouse/counts/CountScanScreen').default,
      permissions: COUNT_STOCK,
    },
    {
      name: 'LabelSheet',
      getComponent: () => require('../screens/main/warehouse/labels/LabelSheetScreen').default,
      permissions: VIEW_ITEMS,
    },
    {
      name: 'OrderScan',
      getComponent: () => require('../screens/main/warehouse/orders/OrderScanScreen').default,
      permissions: [...RECEIVE_GOODS, ...PICK_GOODS],
    },
  ],
  menus: {
    inventorySections: [
      {
        key: 'receive',
        label: 'Receive',
        getComponent: () =>
          require('../screens/main/warehouse/orders/OrderListSection').ReceiveListSection,
        searchPlaceholder: 'Supplier or order number',
        permissions: RECEIVE_GOODS,
        order: 12,
      },
      {
        key: 'pick',
        label: 'Pick',
        getComponent: () =>
          require('../screens/main/warehouse/orders/OrderListSection').PickListSection,
        searchPlaceholder: 'Customer or order number',
        permissions: PICK_GOODS,
        order: 14,
      },
      {
        key: 'counts',
        label: 'Counts',
        getComponent: () => require('../screens/main/warehouse/counts/CountListSection').default,
        searchPlaceholder: 'Location or count number',
        permissions: VIEW_STOCK,
        order: 16,
      },
      {
        key: 'batches',
        label: 'Batches',
        getComponent: () => require('../screens/main/warehouse/batches/BatchListSection').default,
        searchPlaceholder: 'Item or batch number',
        permissions: VIEW_STOCK,
        order: 40,
      },
    ],
    inventoryRows: [LABEL_ACTION],
    attentionRows: [{selectRows: selectExpiryAttentionRows, permissions: MOVE_STOCK, order: 62}],
    itemStockSections: [
      {key: 'bins', component: ItemBinSection, order: 10},
      {key: 'batches', component: ItemBatchSection, order: 20},
    ],
    itemActions: [
      {
        label: 'Set bin',
        icon: 'map-marker-outline',
        screen: 'BinForm',
        getParams: item => ({itemId: item.id}),
        isAvailable: isStockItem,
        permissions: MOVE_STOCK,
      },
      {
        ...LABEL_ACTION,
        getParams: item => ({lines: [{item_id: item.id}]}),
        isAvailable: isStockItem,
      },
    ],
    locationActions: [
      {
        label: 'Count this location',
        icon: 'clipboard-check-outline',
        screen: 'CountScan',
        getParams: location => ({locationId: location.id}),
        isAvailable: isStore,
        permissions: COUNT_STOCK,
      },
    ],
    documentActions: [
      {
        ...ORDER_SCAN_ACTION,
        label: SCAN_JOBS.PO.actionLabel,
        isAvailable: document => isScannableOrder(document, 'PO'),
        permissions: RECEIVE_GOODS,
      },
      {
        ...ORDER_SCAN_ACTION,
        label: SCAN_JOBS.SO.actionLabel,
        isAvailable: document => isScannableOrder(document, 'SO'),
        permissions: PICK_GOODS,
      },
      {
        ...LABEL_ACTION,
        getParams: receipt => ({lines: buildReceiptLabelLines(receipt)}),
        isAvailable: ({kind, status}) => kind === 'GOODS_RECEIPT' && status !== 'cancelled',
      },
    ],
    recordLinks: [
      {
        refType: 'location_count',
        entity: 'location_counts',
        screen: 'CountDetail',
        idParam: 'countId',
        permissions: VIEW_STOCK,
      },
    ],
  },
};
