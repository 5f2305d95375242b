import {selectPendingOps} from '../redux/selectors/queue';
import {selectSyncAttentionRows} from '../screens/main/sync/attentionRows';

export default {
  screens: [
    {
      name: 'SyncQueue',
      getComponent: () => require('../screens/main/sync/SyncQueueScreen').default,
    },
  ],
  menus: {
    tabs: [
      {
        name: 'More',
        icon: 'view-grid-outline',
        getComponent: () => require('../screens/main/more/MoreScreen').default,
        order: 50,
      },
    ],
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
