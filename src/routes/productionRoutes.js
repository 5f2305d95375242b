import {selectWorkOrderByScannedCode} from '../redux/selectors/workOrders';
import BomDetailScreen from '../screens/main/boms/BomDetailScreen';
import BomFormScreen from '../screens/main/boms/BomFormScreen';
import BomListSection from '../screens/main/boms/BomListSection';
import ItemBomSections from '../screens/main/boms/ItemBomSections';
import ClosureScreen from '../screens/main/production/ClosureScreen';
import MaterialMoveScreen from '../screens/main/production/MaterialMoveScreen';
import OpenWorkOrdersCard from '../screens/main/production/OpenWorkOrdersCard';
import OutputScreen from '../screens/main/production/OutputScreen';
import ProductionTabScreen from '../screens/main/production/ProductionTabScreen';
import SalesOrderWorkSection from '../screens/main/production/SalesOrderWorkSection';
import WorkOrderCostScreen from '../screens/main/production/WorkOrderCostScreen';
import WorkOrderDetailScreen from '../screens/main/production/WorkOrderDetailScreen';
import WorkOrderFormScreen from '../screens/main/production/WorkOrderFormScreen';
import WorkOrderListSection from '../screens/main/production/WorkOrderListSection';
import OperationScreen from '../screens/main/shopFloor/OperationScreen';
import ShopFloorSection from '../screens/main/shopFloor/ShopFloorSection';

const VIEW_BOMS = ['bom.view'];
const VIEW_ORDERS = ['work_order.view'];

export default {
  screens: [
    {name: 'BomDetail', component: BomDetailScreen, permissions: VIEW_BOMS},
    {name: 'BomForm', component: BomFormScreen, permissions: ['bom.create', 'bom.update']},
    {name: 'Operation', component: OperationScreen, permissions: VIEW_ORDERS},
    {name: 'WorkOrderClosure', component: ClosureScreen, permissions: ['work_order.close']},
    {name: 'WorkOrderCost', component: WorkOrderCostScreen, permissions: ['stock.view_cost']},
    {name: 'WorkOrderDetail', component: WorkOrderDetailScreen, permissions: VIEW_ORDERS},
    {
      name: 'WorkOrderForm',
      component: WorkOrderFormScreen,
      permissions: ['work_order.create', 'work_order.update'],
    },
    {name: 'WorkOrderMaterial', component: MaterialMoveScreen, permissions: ['work_order.issue']},
    {name: 'WorkOrderOutput', component: OutputScreen, permissions: ['work_order.record_output']},
  ],
  menus: {
    tabs: [
      {
        name: 'Production',
        icon: 'factory',
        component: ProductionTabScreen,
        permissions: ['work_order.view', 'bom.view', 'machine.view', 'qc.view', 'job_card.view'],
        order: 40,
      },
    ],
    productionSections: [
      {
        key: 'workOrders',
        label: 'Work orders',
        component: WorkOrderListSection,
        searchPlaceholder: 'Item, work order or sales order',
        permissions: VIEW_ORDERS,
        order: 10,
      },
      {
        key: 'shopFloor',
        label: 'Shop floor',
        component: ShopFloorSection,
        permissions: VIEW_ORDERS,
        order: 20,
      },
      {
        key: 'boms',
        label: 'BOMs',
        component: BomListSection,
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
