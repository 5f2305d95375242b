import PartyTdsFields from '../screens/main/tds/PartyTdsFields';

const MANAGE = ['tds.manage'];

export default {
  screens: [
    {
      name: 'TdsRateList',
      getComponent: () => require('../screens/main/tds/TdsRateListScreen').default,
      permissions: MANAGE,
    },
    {
      name: 'TdsRateForm',
      getComponent: () => require('../screens/main/tds/TdsRateFormScreen').default,
      permissions: MANAGE,
    },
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
