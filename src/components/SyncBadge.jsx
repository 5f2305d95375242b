import {memo} from 'react';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {useBreakpoint} from '../hooks/useBreakpoint';
import {selectFailedOps, selectPendingOps} from '../redux/selectors/queue';
import {selectSyncStatus} from '../redux/selectors/session';
import {SyncStatus} from '../services/sync/syncStatus';
import {sizes} from '../theme';
import {joinDetails} from '../utils/text';
import StatusBadge from './StatusBadge';
import Touchable from './Touchable';

const DISCONNECTED_BADGES = {
  [SyncStatus.OFFLINE]: {label: 'Offline', icon: 'cloud-off-outline'},
  [SyncStatus.SERVER_UNAVAILABLE]: {label: 'Server down', icon: 'server-off'},
  [SyncStatus.CAPTIVE_PORTAL]: {label: 'Wi-Fi sign-in', icon: 'wifi-lock'},
};

const describeSyncState = (status, pendingCount, failedCount) => {
  if (status === SyncStatus.STORAGE_FAILED) {
    return {label: 'Storage full', tone: 'danger', icon: 'alert-circle-outline'};
  }
  if (failedCount > 0) {
    return {label: `${failedCount} failed`, tone: 'danger', icon: 'alert-circle-outline'};
  }
  if (status in DISCONNECTED_BADGES) {
    const {label, icon} = DISCONNECTED_BADGES[status];
    return {label: joinDetails(label, pendingCount), tone: 'warning', icon};
  }
  if (pendingCount > 0 || status === SyncStatus.CONNECTING) {
    return {
      label: joinDetails('Syncing', pendingCount),
      tone: 'onDark',
      icon: 'cloud-sync-outline',
    };
  }
  return {label: 'Synced', tone: 'onDark', icon: 'cloud-check-outline'};
};

const SyncBadge = () => {
  const navigation = useNavigation();
  const status = useSelector(selectSyncStatus);
  const pendingCount = useSelector(state => selectPendingOps(state).length);
  const failedCount = useSelector(state => selectFailedOps(state).length);
  const badge = describeSyncState(status, pendingCount, failedCount);
  // With large text, the words would leave the screen's title too little width.
  const visibleLabel = useBreakpoint().isLargeText ? failedCount || pendingCount : badge.label;

  return (
    <Touchable
      aria-label={`Sync status: ${badge.label}`}
      onPress={() => navigation.navigate('SyncQueue')}
      style={styles.target}>
      <StatusBadge {...badge} label={visibleLabel} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
  },
});

export default memo(SyncBadge);
