import ReportMenuScreen from '../screens/main/reports/ReportMenuScreen';
import ReportScreen from '../screens/main/reports/ReportScreen';

// The server decides which reports a user may run, so the screens need no permission.
export default {
  screens: [
    {name: 'Reports', component: ReportMenuScreen},
    {name: 'Report', component: ReportScreen},
  ],
  menus: {
    moreTiles: [
      {
        label: 'Reports',
        icon: 'chart-box-outline',
        screen: 'Reports',
        permissions: ['stock.view', 'party.view', 'ledger.view'],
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
