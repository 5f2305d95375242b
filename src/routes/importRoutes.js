import SetupChecklist from '../screens/main/imports/SetupChecklist';

const RUN_IMPORTS = ['import.run'];

export default {
  screens: [
    {
      name: 'MovingIn',
      getComponent: () => require('../screens/main/imports/MovingInScreen').default,
      permissions: RUN_IMPORTS,
    },
    {
      name: 'Import',
      getComponent: () => require('../screens/main/imports/ImportScreen').default,
      permissions: RUN_IMPORTS,
    },
  ],
  menus: {
    adminRows: [
      {
        label: 'Moving in',
        description: 'Import from Tally, Excel or CSV',
        icon: 'database-import-outline',
        screen: 'MovingIn',
        permissions: RUN_IMPORTS,
        order: 70,
      },
    ],
    homeLeadingSections: [
      {key: 'setupChecklist', component: SetupChecklist, permissions: ['company.update'], order: 1},
    ],
  },
};
