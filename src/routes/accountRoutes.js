import AccountsScreen from '../screens/main/accounts/AccountsScreen';

const VIEW_LEDGER = ['ledger.view'];

export default {
  screens: [{name: 'Accounts', component: AccountsScreen, permissions: VIEW_LEDGER}],
  menus: {
    moreTiles: [
      {
        label: 'Accounts',
        icon: 'bank-outline',
        screen: 'Accounts',
        permissions: VIEW_LEDGER,
        order: 10,
      },
    ],
  },
};
