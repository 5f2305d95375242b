import {selectPendingOps} from '../redux/selectors/queue';
import MoreScreen from '../screens/main/more/MoreScreen';
import SyncQueueScreen from '../screens/main/sync/SyncQueueScreen';
import {selectSyncAttentionRows} from '../screens/main/sync/attentionRows';

export default {
  screens: [{name: 'SyncQueue', component: SyncQueueScreen}],
  menus: {
    tabs: [{name: 'More', icon: 'view-grid-outline', component: MoreScreen, order: 50}],
    moreRows: [
      {
        label: 'Sync queue',
        description: 'Changes saved on this phone',
        icon: 'cloud-sync-outline',
        screen: 'SyncQueue',
        selectCount: state => selectPendingOps(state).length,
        order: 80,
      },
    ],
    attentionRows: [{selectRows: selectSyncAttentionRows, order: 1}],
  },
};
