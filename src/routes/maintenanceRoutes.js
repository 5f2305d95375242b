import {selectMaintenanceAttentionRows} from '../screens/main/maintenance/attentionRows';

const VIEW_MACHINES = ['machine.view'];
const RECORD_MAINTENANCE = ['maintenance.record'];

export default {
  screens: [
    {
      name: 'MachineDetail',
      getComponent: () => require('../screens/main/maintenance/MachineDetailScreen').default,
      permissions: VIEW_MACHINES,
    },
    {
      name: 'MachineHistory',
      getComponent: () => require('../screens/main/maintenance/MachineHistoryScreen').default,
      permissions: VIEW_MACHINES,
    },
    {
      name: 'MachineForm',
      getComponent: () => require('../screens/main/maintenance/MachineFormScreen').default,
      permissions: ['machine.create', 'machine.update'],
    },
    {
      name: 'MaintenanceTaskDetail',
      getComponent: () =>
        require('../screens/main/maintenance/MaintenanceTaskDetailScreen').default,
      permissions: VIEW_MACHINES,
    },
    {
      name: 'MaintenanceTaskForm',
      getComponent: () => require('../screens/main/maintenance/MaintenanceTaskFormScreen').default,
      permissions: ['maintenance.plan'],
    },
    {
      name: 'MaintenanceDoneForm',
      getComponent: () => require('../screens/main/maintenance/MaintenanceDoneFormScreen').default,
      permissions: RECORD_MAINTENANCE,
    },
    {
      name: 'BreakdownForm',
      getComponent: () => require('../screens/main/maintenance/BreakdownFormScreen').default,
      permissions: RECORD_MAINTENANCE,
    },
    {
      name: 'RepairForm',
      getComponent: () => require('../screens/main/maintenance/RepairFormScreen').default,
      permissions: RECORD_MAINTENANCE,
    },
  ],
  menus: {
    productionSections: [
      {
        key: 'maintenance',
        label: 'Maintenance',
        getComponent: () => require('../screens/main/maintenance/MaintenanceSection').default,
        searchPlaceholder: 'Task or machine',
        permissions: VIEW_MACHINES,
        order: 80,
      },
      {
        key: 'machines',
        label: 'Machines',
        getComponent: () => require('../screens/main/maintenance/MachineListSection').default,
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
