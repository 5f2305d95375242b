import {OWNER_PERMISSION} from '../redux/selectors/session';

export default {
  screens: [
    {
      name: 'BackupList',
      getComponent: () => require('../screens/main/admin/backups/BackupListScreen').default,
      permissions: [OWNER_PERMISSION],
    },
  ],
  menus: {
    adminRows: [
      {
        label: 'Backup',
        description: 'Nightly copies, and one to keep elsewhere',
        icon: 'database-export-outline',
        screen: 'BackupList',
        permissions: [OWNER_PERMISSION],
        order: 80,
      },
    ],
  },
};
