import BreakdownFormScreen from '../screens/main/maintenance/BreakdownFormScreen';
import MachineDetailScreen from '../screens/main/maintenance/MachineDetailScreen';
import MachineFormScreen from '../screens/main/maintenance/MachineFormScreen';
import MachineHistoryScreen from '../screens/main/maintenance/MachineHistoryScreen';
import MachineListSection from '../screens/main/maintenance/MachineListSection';
import MaintenanceDoneFormScreen from '../screens/main/maintenance/MaintenanceDoneFormScreen';
import MaintenanceSection from '../screens/main/maintenance/MaintenanceSection';
import MaintenanceTaskDetailScreen from '../screens/main/maintenance/MaintenanceTaskDetailScreen';
import MaintenanceTaskFormScreen from '../screens/main/maintenance/MaintenanceTaskFormScreen';
import RepairFormScreen from '../screens/main/maintenance/RepairFormScreen';
import {selectMaintenanceAttentionRows} from '../screens/main/maintenance/attentionRows';

const VIEW_MACHINES = ['machine.view'];
const RECORD_MAINTENANCE = ['maintenance.record'];

export default {
  screens: [
    {name: 'MachineDetail', component: MachineDetailScreen, permissions: VIEW_MACHINES},
    {name: 'MachineHistory', component: MachineHistoryScreen, permissions: VIEW_MACHINES},
    {
      name: 'MachineForm',
      component: MachineFormScreen,
      permissions: ['machine.create', 'machine.update'],
    },
    {
      name: 'MaintenanceTaskDetail',
      component: MaintenanceTaskDetailScreen,
      permissions: VIEW_MACHINES,
    },
    {
      name: 'MaintenanceTaskForm',
      component: MaintenanceTaskFormScreen,
      permissions: ['maintenance.plan'],
    },
    {
      name: 'MaintenanceDoneForm',
      component: MaintenanceDoneFormScreen,
      permissions: RECORD_MAINTENANCE,
    },
    {name: 'BreakdownForm', component: BreakdownFormScreen, permissions: RECORD_MAINTENANCE},
    {name: 'RepairForm', component: RepairFormScreen, permissions: RECORD_MAINTENANCE},
  ],
  menus: {
    productionSections: [
      {
        key: 'maintenance',
        label: 'Maintenance',
        component: MaintenanceSection,
        searchPlaceholder: 'Task or machine',
        permissions: VIEW_MACHINES,
        order: 80,
      },
      {
        key: 'machines',
        label: 'Machines',
        component: MachineListSection,
        searchPlaceholder: 'Machine name',
        permissions: VIEW_MACHINES,
        order: 90,
      },
    ],
    attentionRows: [
      {selectRows: selectMaintenanceAttentionRows, permissions: RECORD_MAINTENANCE, order: 40},
    ],
    recordLinks: [
      {
        refType: 'machine',
        entity: 'machines',
        screen: 'MachineDetail',
        idParam: 'machineId',
        permissions: VIEW_MACHINES,
      },
      {
        refType: 'maintenance_task',
        entity: 'maintenance_tasks',
        screen: 'MaintenanceTaskDetail',
        idParam: 'taskId',
        permissions: VIEW_MACHINES,
      },
    ],
  },
};
