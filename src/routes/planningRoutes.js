export default {
  screens: [
    {
      name: 'ScheduledJob',
      getComponent: () => require('../screens/main/planning/schedule/JobDetailScreen').default,
      permissions: ['work_order.view'],
    },
    {
      name: 'ScheduledJobMove',
      getComponent: () => require('../screens/main/planning/schedule/JobMoveScreen').default,
      permissions: ['schedule.update'],
    },
  ],
  menus: {
    productionSections: [
      {
        key: 'schedule',
        label: 'Schedule',
        getComponent: () => require('../screens/main/planning/schedule/ScheduleSection').default,
        permissions: ['work_order.view'],
        order: 30,
      },
      {
        key: 'plan',
        label: 'Plan',
        getComponent: () => require('../screens/main/planning/plan/PlanSection').default,
        searchPlaceholder: 'Item or order number',
        permissions: ['material_plan.view'],
        order: 40,
      },
    ],
  },
};
