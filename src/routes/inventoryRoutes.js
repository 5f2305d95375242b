import InventoryTabScreen from '../screens/main/inventory/InventoryTabScreen';
import ItemDetailScreen from '../screens/main/inventory/ItemDetailScreen';
import ItemFormScreen from '../screens/main/inventory/ItemFormScreen';
import ItemListSection from '../screens/main/inventory/ItemListSection';
import ItemMovesScreen from '../screens/main/inventory/ItemMovesScreen';
import LocationListSection from '../screens/main/inventory/LocationListSection';
import LocationStockScreen from '../screens/main/inventory/LocationStockScreen';
import LowStockCard from '../screens/main/inventory/LowStockCard';
import MoveListSection from '../screens/main/inventory/MoveListSection';
import {selectRecountAttentionRows} from '../screens/main/inventory/attentionRows';
import ScanScreen from '../screens/main/scan/ScanScreen';
import StockEntryScreen from '../screens/main/scan/StockEntryScreen';

const VIEW_ITEMS = ['item.view'];
const VIEW_STOCK = ['stock.view'];

export default {
  screens: [
    {name: 'ItemDetail', component: ItemDetailScreen, permissions: VIEW_ITEMS},
    {name: 'ItemForm', component: ItemFormScreen, permissions: ['item.create', 'item.update']},
    {name: 'ItemMoves', component: ItemMovesScreen, permissions: VIEW_STOCK},
    {name: 'LocationStock', component: LocationStockScreen, permissions: VIEW_STOCK},
    {name: 'Scan', component: ScanScreen, permissions: VIEW_STOCK},
    {name: 'StockEntry', component: StockEntryScreen, permissions: ['stock.move', 'stock.count']},
  ],
  menus: {
    tabs: [
      {
        name: 'Inventory',
        icon: 'package-variant-closed',
        component: InventoryTabScreen,
        permissions: VIEW_ITEMS,
        order: 20,
      },
    ],
    inventorySections: [
      {
        key: 'items',
        label: 'Items',
        component: ItemListSection,
        searchPlaceholder: 'Name, SKU or barcode',
        hasFilter: true,
        order: 10,
      },
      {
        key: 'locations',
        label: 'By location',
        component: LocationListSection,
        searchPlaceholder: 'Location name',
        permissions: VIEW_STOCK,
        order: 20,
      },
      {
        key: 'moves',
        label: 'Movements',
        component: MoveListSection,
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
