import TdsDepositDetailScreen from '../screens/main/accounts/tds/TdsDepositDetailScreen';
import TdsDepositFormScreen from '../screens/main/accounts/tds/TdsDepositFormScreen';
import TdsDepositListScreen from '../screens/main/accounts/tds/TdsDepositListScreen';

const VIEW = ['tds.view', 'tds.deposit'];

export default {
  screens: [
    {name: 'TdsDepositList', component: TdsDepositListScreen, permissions: VIEW},
    {name: 'TdsDepositDetail', component: TdsDepositDetailScreen, permissions: VIEW},
    {name: 'TdsDepositForm', component: TdsDepositFormScreen, permissions: ['tds.deposit']},
  ],
  menus: {
    accountRows: [
      {
        label: 'TDS',
        description: 'Register, challans and export',
        icon: 'sack-percent',
        screen: 'TdsDepositList',
        permissions: VIEW,
        order: 60,
      },
    ],
    recordLinks: [
      {
        refType: 'tds_deposit',
        entity: 'tds_deposits',
        screen: 'TdsDepositDetail',
        idParam: 'depositId',
        permissions: VIEW,
      },
    ],
  },
};
