import PlanSection from '../screens/main/planning/plan/PlanSection';
import JobDetailScreen from '../screens/main/planning/schedule/JobDetailScreen';
import JobMoveScreen from '../screens/main/planning/schedule/JobMoveScreen';
import ScheduleSection from '../screens/main/planning/schedule/ScheduleSection';

export default {
  screens: [
    {name: 'ScheduledJob', component: JobDetailScreen, permissions: ['work_order.view']},
    {name: 'ScheduledJobMove', component: JobMoveScreen, permissions: ['schedule.update']},
  ],
  menus: {
    productionSections: [
      {
        key: 'schedule',
        label: 'Schedule',
        component: ScheduleSection,
        permissions: ['work_order.view'],
        order: 30,
      },
      {
        key: 'plan',
        label: 'Plan',
        component: PlanSection,
        searchPlaceholder: 'Item or order number',
        permissions: ['material_plan.view'],
        order: 40,
      },
    ],
  },
};
