import {selectPasswordAttentionRows} from '../screens/main/account/attentionRows';

export default {
  screens: [
    {
      name: 'MyAccount',
      getComponent: () => require('../screens/main/account/MyAccountScreen').default,
    },
    {
      name: 'PasswordChange',
      getComponent: () => require('../screens/main/account/PasswordChangeScreen').default,
    },
    {
      name: 'ContactChange',
      getComponent: () => require('../screens/main/account/ContactChangeScreen').default,
    },
    {
      name: 'DeviceList',
      getComponent: () => require('../screens/main/account/DeviceListScreen').default,
    },
  ],
  menus: {
    moreRows: [
      {
        label: 'My account',
        description: 'Password, companies, sign out',
        icon: 'account-outline',
        screen: 'MyAccount',
        order: 90,
      },
    ],
    attentionRows: [{selectRows: selectPasswordAttentionRows, order: 5}],
  },
};
