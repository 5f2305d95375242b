import BinFormScreen from '../screens/main/warehouse/BinFormScreen';
import ItemBinSection from '../screens/main/warehouse/ItemBinSection';
import BatchListSection from '../screens/main/warehouse/batches/BatchListSection';
import BatchTraceScreen from '../screens/main/warehouse/batches/BatchTraceScreen';
import ItemBatchSection from '../screens/main/warehouse/batches/ItemBatchSection';
import {selectExpiryAttentionRows} from '../screens/main/warehouse/batches/attentionRows';
import CountDetailScreen from '../screens/main/warehouse/counts/CountDetailScreen';
import CountListSection from '../screens/main/warehouse/counts/CountListSection';
import CountReviewScreen from '../screens/main/warehouse/counts/CountReviewScreen';
import CountScanScreen from '../screens/main/warehouse/counts/CountScanScreen';
import LabelSheetScreen from '../screens/main/warehouse/labels/LabelSheetScreen';
import {buildReceiptLabelLines} from '../screens/main/warehouse/labels/labelLines';
import {
  PickListSection,
  ReceiveListSection,
} from '../screens/main/warehouse/orders/OrderListSection';
import OrderScanScreen from '../screens/main/warehouse/orders/OrderScanScreen';
import {SCAN_JOBS} from '../screens/main/warehouse/orders/scanJobs';
import {isScannableOrder} from '../utils/orderScanning';
import {isStore} from '../utils/stock';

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

const isStockItem = item => !item.is_service;

export default {
  screens: [
    {name: 'BatchTrace', component: BatchTraceScreen, permissions: VIEW_STOCK},
    {name: 'BinForm', component: BinFormScreen, permissions: MOVE_STOCK},
    {name: 'CountDetail', component: CountDetailScreen, permissions: VIEW_STOCK},
    {name: 'CountReview', component: CountReviewScreen, permissions: COUNT_STOCK},
    {name: 'CountScan', component: CountScanScreen, permissions: COUNT_STOCK},
    {name: 'LabelSheet', component: LabelSheetScreen, permissions: VIEW_ITEMS},
    {name: 'OrderScan', component: OrderScanScreen, permissions: [...RECEIVE_GOODS, ...PICK_GOODS]},
  ],
  menus: {
    inventorySections: [
      {
        key: 'receive',
        label: 'Receive',
        component: ReceiveListSection,
        searchPlaceholder: 'Supplier or order number',
        permissions: RECEIVE_GOODS,
        order: 12,
      },
      {
        key: 'pick',
        label: 'Pick',
        component: PickListSection,
        searchPlaceholder: 'Customer or order number',
        permissions: PICK_GOODS,
        order: 14,
      },
      {
        key: 'counts',
        label: 'Counts',
        component: CountListSection,
        searchPlaceholder: 'Location or count number',
        permissions: VIEW_STOCK,
        order: 16,
      },
      {
        key: 'batches',
        label: 'Batches',
        component: BatchListSection,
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
