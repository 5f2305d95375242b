import CustomReportsSection from '../screens/main/reports/builder/CustomReportsSection';
import {isStockItem} from '../utils/stock';

const BUILD = ['report.build'];

// The server decides which standard reports a user may run, so their screens need no permission.
export default {
  screens: [
    {
      name: 'Reports',
      getComponent: () => require('../screens/main/reports/ReportMenuScreen').default,
    },
    {name: 'Report', getComponent: () => require('../screens/main/reports/ReportScreen').default},
    {
      name: 'CustomReport',
      getComponent: () => require('../screens/main/reports/builder/CustomReportScreen').default,
      permissions: BUILD,
    },
    {
      name: 'CustomReportForm',
      getComponent: () => require('../screens/main/reports/builder/CustomReportFormScreen').default,
      permissions: BUILD,
    },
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
        isAvailable: isStockItem,
        permissions: ['stock.view'],
      },
    ],
  },
};
