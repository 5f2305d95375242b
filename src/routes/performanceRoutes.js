import EmployeePerformanceScreen from '../screens/main/performance/EmployeePerformanceScreen';
import GoalFormScreen from '../screens/main/performance/GoalFormScreen';
import PerformanceLink from '../screens/main/performance/PerformanceLink';
import ReviewFormScreen from '../screens/main/performance/ReviewFormScreen';
import ReviewScreen from '../screens/main/performance/ReviewScreen';
import TeamPerformanceScreen from '../screens/main/performance/TeamPerformanceScreen';

const MANAGE = ['performance.manage'];

const PERFORMANCE_SECTION = {key: 'performance', component: PerformanceLink, order: 20};

export default {
  screens: [
    {name: 'TeamPerformance', component: TeamPerformanceScreen, permissions: MANAGE},
    {name: 'EmployeePerformance', component: EmployeePerformanceScreen},
    {name: 'GoalForm', component: GoalFormScreen, permissions: MANAGE},
    {name: 'PerformanceReviewForm', component: ReviewFormScreen, permissions: MANAGE},
    {name: 'PerformanceReview', component: ReviewScreen},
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
