import ContactChangeScreen from '../screens/main/account/ContactChangeScreen';
import DeviceListScreen from '../screens/main/account/DeviceListScreen';
import MyAccountScreen from '../screens/main/account/MyAccountScreen';
import PasswordChangeScreen from '../screens/main/account/PasswordChangeScreen';
import {selectPasswordAttentionRows} from '../screens/main/account/attentionRows';

export default {
  screens: [
    {name: 'MyAccount', component: MyAccountScreen},
    {name: 'PasswordChange', component: PasswordChangeScreen},
    {name: 'ContactChange', component: ContactChangeScreen},
    {name: 'DeviceList', component: DeviceListScreen},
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
