import {useState} from 'react';
import {useSelector} from 'react-redux';
import ChipGroup from '../../../components/ChipGroup';
import HeaderButton from '../../../components/HeaderButton';
import RecordList from '../../../components/RecordList';
import Screen from '../../../components/Screen';
import {useRecordOpener} from '../../../hooks/useMenu';
import {useOlderRecords} from '../../../hooks/useOlderRecords';
import {useSaveOperation} from '../../../hooks/useSaveOperation';
import {markNotificationsRead} from '../../../redux/operations/reminders';
import {selectNotifications, selectUnreadNotifications} from '../../../redux/selectors/reminders';
import {buildRequest} from '../../../services/api/requests';
import {splitIntoBatches, toOptions} from '../../../utils/collections';
import NotificationCard from './NotificationCard';
import PermissionNotice from './PermissionNotice';
import {useIsPermissionDenied} from './useIsPermissionDenied';

const VIEW_OPTIONS = toOptions({all: 'All', unread: 'Unread'});
const MAX_IDS_PER_REQUEST = 1000;
const LOW_STOCK_ROUTE = {screen: 'Inventory', params: {section: 'items', itemView: 'low'}};

const InboxScreen = ({navigation}) => {
  const notifications = useSelector(selectNotifications);
  const unreadNotifications = useSelector(selectUnreadNotifications);
  const olderRecords = useOlderRecords('notifications', buildRequest('GET', '/notifications'));
  const isPermissionDenied = useIsPermissionDenied();
  const getOpener = useRecordOpener();
  const saveOperation = useSaveOperation();
  const [view, setView] = useState('all');
  const unreadCount = unreadNotifications.length;

  const handleOpen = notification => {
    if (!notification.is_read) {
      saveOperation(markNotificationsRead([notification.id]));
    }
    if (notification.kind === 'low_stock') {
      navigation.popTo('Tabs', LOW_STOCK_ROUTE);
    } else {
      getOpener(notification.ref_type, notification.ref_id)?.();
    }
  };

  const handleMarkAllRead = async () => {
    const ids = unreadNotifications.map(notification => notification.id);
    for (const batch of splitIntoBatches(ids, MAX_IDS_PER_REQUEST)) {
      await saveOperation(markNotificationsRead(batch));
    }
  };

  const renderRow = notification => (
    <NotificationCard notification={notification} onPress={() => handleOpen(notification)} />
  );

  const actions = (
    <>
      {unreadCount > 0 && (
        <HeaderButton icon="check-all" label="Mark all as read" onPress={handleMarkAllRead} />
      )}
      <HeaderButton
        icon="cog-outline"
        label="Notification settings"
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </>
  );

  return (
    <Screen
      title="Notifications"
      subtitle={unreadCount > 0 ? `${unreadCount} unread` : 'Nothing unread'}
      actions={actions}>
      <ChipGroup label="Show" options={VIEW_OPTIONS} value={view} onChange={setView} isScrollable />
      <RecordList
        records={view === 'all' ? notifications : unreadNotifications}
        renderRow={renderRow}
        header={isPermissionDenied && <PermissionNotice />}
        olderRecords={view === 'all' ? olderRecords : undefined}
        empty={{
          icon: 'bell-check-outline',
          title: 'You are up to date',
          message: 'Follow-ups, approvals and other work show here when they fall due.',
        }}
        hasSeparateCards
      />
    </Screen>
  );
};

export default InboxScreen;
