import PartyTdsFields from '../screens/main/tds/PartyTdsFields';
import TdsRateFormScreen from '../screens/main/tds/TdsRateFormScreen';
import TdsRateListScreen from '../screens/main/tds/TdsRateListScreen';

const MANAGE = ['tds.manage'];

export default {
  screens: [
    {name: 'TdsRateList', component: TdsRateListScreen, permissions: MANAGE},
    {name: 'TdsRateForm', component: TdsRateFormScreen, permissions: MANAGE},
  ],
  menus: {
    adminRows: [
      {
        label: 'TDS rates',
        description: 'Sections, rates and limits',
        icon: 'percent-outline',
        screen: 'TdsRateList',
        permissions: MANAGE,
        order: 52,
      },
    ],
    partyFormSections: [{key: 'tds', component: PartyTdsFields, order: 20}],
  },
};
