import {OWNER_PERMISSION} from '../redux/selectors/session';
import BackupListScreen from '../screens/main/admin/backups/BackupListScreen';

export default {
  screens: [{name: 'BackupList', component: BackupListScreen, permissions: [OWNER_PERMISSION]}],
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
