import {selectReorderSuggestions} from '../redux/selectors/reorder';
import {selectShipments} from '../redux/selectors/shipments';
import {isPurchasedItem} from '../utils/reorder';

const ORDER = ['purchase_order.create'];
const SHIP = ['delivery_challan.create', 'invoice.create'];

export default {
  screens: [
    {
      name: 'Reorder',
      getComponent: () => require('../screens/main/automation/ReorderScreen').default,
      permissions: ORDER,
    },
    {
      name: 'ItemReorder',
      getComponent: () => require('../screens/main/automation/ItemReorderScreen').default,
      permissions: ORDER,
    },
    {
      name: 'ReadyToShip',
      getComponent: () => require('../screens/main/automation/ReadyToShipScreen').default,
      permissions: SHIP,
    },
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
