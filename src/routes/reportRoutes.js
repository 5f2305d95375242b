import ReportMenuScreen from '../screens/main/reports/ReportMenuScreen';
import ReportScreen from '../screens/main/reports/ReportScreen';
import CustomReportFormScreen from '../screens/main/reports/builder/CustomReportFormScreen';
import CustomReportScreen from '../screens/main/reports/builder/CustomReportScreen';
import CustomReportsSection from '../screens/main/reports/builder/CustomReportsSection';

const BUILD = ['report.build'];

// The server decides which standard reports a user may run, so their screens need no permission.
export default {
  screens: [
    {name: 'Reports', component: ReportMenuScreen},
    {name: 'Report', component: ReportScreen},
    {name: 'CustomReport', component: CustomReportScreen, permissions: BUILD},
    {name: 'CustomReportForm', component: CustomReportFormScreen, permissions: BUILD},
  ],
  menus: {
    reportSections: [{key: 'custom', component: CustomReportsSection, permissions: BUILD}],
    moreTiles: [
      {
        label: 'Reports',
        icon: 'chart-box-outline',
        screen: 'Reports',
        permissions: ['stock.view', 'party.view', 'ledger.view', ...BUILD],
        order: 40,
      },
    ],
    itemActions: [
      {
        label: 'Item ledger',
        icon: 'book-open-outline',
        screen: 'Report',
        getParams: item => ({name: 'item-ledger', filters: {item_id: item.id}}),
        isAvailable: item => !item.is_service,
        permissions: ['stock.view'],
      },
    ],
  },
};
