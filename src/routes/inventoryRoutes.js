import LowStockCard from '../screens/main/inventory/LowStockCard';
import {selectRecountAttentionRows} from '../screens/main/inventory/attentionRows';

const VIEW_ITEMS = ['item.view'];
const VIEW_STOCK = ['stock.view'];

export default {
  screens: [
    {
      name: 'ItemDetail',
      getComponent: () => require('../screens/main/inventory/ItemDetailScreen').default,
      permissions: VIEW_ITEMS,
    },
    {
      name: 'ItemForm',
      getComponent: () => require('../screens/main/inventory/ItemFormScreen').default,
      permissions: ['item.create', 'item.update'],
    },
    {
      name: 'ItemMoves',
      getComponent: () => require('../screens/main/inventory/ItemMovesScreen').default,
      permissions: VIEW_STOCK,
    },
    {
      name: 'LocationStock',
      getComponent: () => require('../screens/main/inventory/LocationStockScreen').default,
      permissions: VIEW_STOCK,
    },
    {
      name: 'Scan',
      getComponent: () => require('../screens/main/scan/ScanScreen').default,
      permissions: VIEW_STOCK,
    },
    {
      name: 'StockEntry',
      getComponent: () => require('../screens/main/scan/StockEntryScreen').default,
      permissions: ['stock.move', 'stock.count'],
    },
  ],
  menus: {
    tabs: [
      {
        name: 'Inventory',
        icon: 'package-variant-closed',
        getComponent: () => require('../screens/main/inventory/InventoryTabScreen').default,
        permissions: VIEW_ITEMS,
        order: 20,
      },
    ],
    inventorySections: [
      {
        key: 'items',
        label: 'Items',
        getComponent: () => require('../screens/main/inventory/ItemListSection').default,
        searchPlaceholder: 'Name, SKU or barcode',
        hasFilter: true,
        order: 10,
      },
      {
        key: 'locations',
        label: 'By location',
        getComponent: () => require('../screens/main/inventory/LocationListSection').default,
        searchPlaceholder: 'Location name',
        permissions: VIEW_STOCK,
        order: 20,
      },
      {
        key: 'moves',
        label: 'Movements',
        getComponent: () => require('../screens/main/inventory/MoveListSection').default,
        searchPlaceholder: 'Name, SKU or barcode',
        hasFilter: true,
        permissions: VIEW_STOCK,
        order: 30,
      },
    ],
    quickActions: [
      {label: 'Scan', icon: 'barcode-scan', screen: 'Scan', permissions: VIEW_STOCK, order: 10},
    ],
    homeCards: [{key: 'lowStock', component: LowStockCard, permissions: VIEW_STOCK, order: 20}],
    attentionRows: [
      {selectRows: selectRecountAttentionRows, permissions: ['stock.count'], order: 60},
    ],
    recordLinks: [
      {
        refType: 'item',
        entity: 'items',
        screen: 'ItemDetail',
        idParam: 'itemId',
        permissions: VIEW_ITEMS,
      },
    ],
  },
};
