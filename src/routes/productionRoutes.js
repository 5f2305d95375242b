import {selectWorkOrderByScannedCode} from '../redux/selectors/workOrders';
import ItemBomSections from '../screens/main/boms/ItemBomSections';
import OpenWorkOrdersCard from '../screens/main/production/OpenWorkOrdersCard';
import SalesOrderWorkSection from '../screens/main/production/SalesOrderWorkSection';

const VIEW_BOMS = ['bom.view'];
const VIEW_ORDERS = ['work_order.view'];

export default {
  screens: [
    {
      name: 'BomDetail',
      getComponent: () => require('../screens/main/boms/BomDetailScreen').default,
      permissions: VIEW_BOMS,
    },
    {
      name: 'BomForm',
      getComponent: () => require('../screens/main/boms/BomFormScreen').default,
      permissions: ['bom.create', 'bom.update'],
    },
    {
      name: 'Operation',
      getComponent: () => require('../screens/main/shopFloor/OperationScreen').default,
      permissions: VIEW_ORDERS,
    },
    {
      name: 'WorkOrderClosure',
      getComponent: () => require('../screens/main/production/ClosureScreen').default,
      permissions: ['work_order.close'],
    },
    {
      name: 'WorkOrderCost',
      getComponent: () => require('../screens/main/production/WorkOrderCostScreen').default,
      permissions: ['stock.view_cost'],
    },
    {
      name: 'WorkOrderDetail',
      getComponent: () => require('../screens/main/production/WorkOrderDetailScreen').default,
      permissions: VIEW_ORDERS,
    },
    {
      name: 'WorkOrderForm',
      getComponent: () => require('../screens/main/production/WorkOrderFormScreen').default,
      permissions: ['work_order.create', 'work_order.update'],
    },
    {
      name: 'WorkOrderMaterial',
      getComponent: () => require('../screens/main/production/MaterialMoveScreen').default,
      permissions: ['work_order.issue'],
    },
    {
      name: 'WorkOrderOutput',
      getComponent: () => require('../screens/main/production/OutputScreen').default,
      permissions: ['work_order.record_output'],
    },
  ],
  menus: {
    tabs: [
      {
        name: 'Production',
        icon: 'factory',
        getComponent: () => require('../screens/main/production/ProductionTabScreen').default,
        permissions: ['work_order.view', 'bom.view', 'machine.view', 'qc.view', 'job_card.view'],
        order: 40,
      },
    ],
    productionSections: [
      {
        key: 'workOrders',
        label: 'Work orders',
        getComponent: () => require('../screens/main/production/WorkOrderListSection').default,
        searchPlaceholder: 'Item or order number',
        permissions: VIEW_ORDERS,
        order: 10,
      },
      {
        key: 'shopFloor',
        label: 'Shop floor',
        getComponent: () => require('../screens/main/shopFloor/ShopFloorSection').default,
        permissions: VIEW_ORDERS,
        order: 20,
      },
      {
        key: 'boms',
        label: 'BOMs',
        getComponent: () => require('../screens/main/boms/BomListSection').default,
        searchPlaceholder: 'Item name or SKU',
        permissions: VIEW_BOMS,
        order: 70,
      },
    ],
    homeCards: [
      {key: 'openWorkOrders', component: OpenWorkOrdersCard, permissions: VIEW_ORDERS, order: 30},
    ],
    itemSections: [{key: 'boms', component: ItemBomSections, permissions: VIEW_BOMS}],
    documentSections: [
      {key: 'workOrders', component: SalesOrderWorkSection, permissions: VIEW_ORDERS},
    ],
    recordLinks: [
      {
        refType: 'bom',
        entity: 'boms',
        screen: 'BomDetail',
        idParam: 'bomId',
        permissions: VIEW_BOMS,
      },
      {
        refType: 'work_order',
        entity: 'work_orders',
        screen: 'WorkOrderDetail',
        idParam: 'workOrderId',
        selectByScannedCode: selectWorkOrderByScannedCode,
        permissions: VIEW_ORDERS,
      },
    ],
  },
};
