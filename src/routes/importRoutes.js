import ImportScreen from '../screens/main/imports/ImportScreen';
import MovingInScreen from '../screens/main/imports/MovingInScreen';
import SetupChecklist from '../screens/main/imports/SetupChecklist';

const RUN_IMPORTS = ['import.run'];

export default {
  screens: [
    {name: 'MovingIn', component: MovingInScreen, permissions: RUN_IMPORTS},
    {name: 'Import', component: ImportScreen, permissions: RUN_IMPORTS},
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
