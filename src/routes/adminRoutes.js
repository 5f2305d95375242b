import AdminScreen from '../screens/main/admin/AdminScreen';

export default {
  screens: [{name: 'Admin', component: AdminScreen}],
  menus: {
    moreTiles: [
      {
        label: 'Admin',
        icon: 'shield-account-outline',
        screen: 'Admin',
        submenu: 'adminRows',
        order: 60,
      },
    ],
  },
};
