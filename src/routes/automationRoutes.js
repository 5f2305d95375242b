import {selectReorderSuggestions} from '../redux/selectors/reorder';
import {selectShipments} from '../redux/selectors/shipments';
import ItemReorderScreen from '../screens/main/automation/ItemReorderScreen';
import ReadyToShipScreen from '../screens/main/automation/ReadyToShipScreen';
import ReorderScreen from '../screens/main/automation/ReorderScreen';
import {isPurchasedItem} from '../utils/reorder';

const ORDER = ['purchase_order.create'];
const SHIP = ['delivery_challan.create', 'invoice.create'];

export default {
  screens: [
    {name: 'Reorder', component: ReorderScreen, permissions: ORDER},
    {name: 'ItemReorder', component: ItemReorderScreen, permissions: ORDER},
    {name: 'ReadyToShip', component: ReadyToShipScreen, permissions: SHIP},
  ],
  menus: {
    orderRows: [
      {
        label: 'Ready to ship',
        description: 'Turn orders into challans or invoices',
        icon: 'truck-check-outline',
        screen: 'ReadyToShip',
        selectCount: state => selectShipments(state).length,
        permissions: SHIP,
        order: 10,
      },
      {
        label: 'Reorder',
        description: 'Turn shortages into purchase orders',
        icon: 'cart-arrow-down',
        screen: 'Reorder',
        selectCount: state => selectReorderSuggestions(state).length,
        permissions: ORDER,
        order: 20,
      },
    ],
    itemActions: [
      {
        label: 'Reorder',
        screen: 'ItemReorder',
        getParams: item => ({itemId: item.id}),
        isAvailable: isPurchasedItem,
        isInFooter: true,
        permissions: ORDER,
        order: 10,
      },
    ],
  },
};
