import PerformanceLink from '../screens/main/performance/PerformanceLink';

const MANAGE = ['performance.manage'];

const PERFORMANCE_SECTION = {key: 'performance', component: PerformanceLink, order: 20};

export default {
  screens: [
    {
      name: 'TeamPerformance',
      getComponent: () => require('../screens/main/performance/TeamPerformanceScreen').default,
      permissions: MANAGE,
    },
    {
      name: 'EmployeePerformance',
      getComponent: () => require('../screens/main/performance/EmployeePerformanceScreen').default,
    },
    {
      name: 'GoalForm',
      getComponent: () => require('../screens/main/performance/GoalFormScreen').default,
      permissions: MANAGE,
    },
    {
      name: 'PerformanceReviewForm',
      getComponent: () => require('../screens/main/performance/ReviewFormScreen').default,
      permissions: MANAGE,
    },
    {
      name: 'PerformanceReview',
      getComponent: () => require('../screens/main/performance/ReviewScreen').default,
    },
  ],
  menus: {
    hrRows: [
      {
        label: 'Performance',
        description: 'Goals, reviews and output',
        icon: 'star-outline',
        screen: 'TeamPerformance',
        permissions: MANAGE,
        order: 45,
      },
    ],
    selfServiceSections: [PERFORMANCE_SECTION],
    employeeSections: [PERFORMANCE_SECTION],
    recordLinks: [
      {
        refType: 'performance_review',
        entity: 'performance_reviews',
        screen: 'PerformanceReview',
        idParam: 'reviewId',
      },
    ],
  },
};
