import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSelector, useStore} from 'react-redux';
import {useAdapters} from '../../../hooks/useAdapters';
import {useIsAppActive} from '../../../hooks/useIsAppActive';
import {useMenu} from '../../../hooks/useMenu';
import {selectLocalNotifications} from '../../../redux/selectors/localNotifications';
import {selectSession, selectSyncStatus} from '../../../redux/selectors/session';
import {SyncStatus} from '../../../services/sync/syncStatus';
import {showErrorToast} from '../../../services/toasts';
import {getBusinessDate} from '../../../utils/dates';

/** Keeps the phone's scheduled notifications in step with the cache, and opens a pressed one. */
const LocalNotificationTask = () => {
  const {notifications} = useAdapters();
  const navigation = useNavigation();
  const store = useStore();
  const links = useMenu('recordLinks');
  const isAppActive = useIsAppActive();
  const today = getBusinessDate();
  const localNotifications = useSelector(state => selectLocalNotifications(state, today));

  // A change of `isAppActive` refills the slots of the triggers that have fired.
  useEffect(() => {
    notifications
      .replaceNotifications(localNotifications)
      .catch(() => showErrorToast('Reminders could not be set on this phone.'));
  }, [notifications, localNotifications, isAppActive]);

  // Android also unmounts the app when its activity closes, which must keep the triggers.
  useEffect(
    () => () => {
      if (selectSyncStatus(store.getState()) === SyncStatus.ACCESS_DENIED) {
        notifications.clearNotifications();
      }
    },
    [notifications, store],
  );

  useEffect(
    () =>
      notifications.subscribeToPresses(({companyId, refType, refId}) => {
        const link = links.find(candidate => candidate.refType === refType);
        if (companyId !== selectSession(store.getState()).companyId) {
          showErrorToast('That reminder is for another company. Switch to it in My account.');
        } else if (link) {
          navigation.navigate(link.screen, {[link.idParam]: refId});
        }
      }),
    [notifications, navigation, store, links],
  );

  return null;
};

export default LocalNotificationTask;
