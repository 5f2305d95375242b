import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollBody from '../../components/ScrollBody';
import Skeleton from '../../components/Skeleton';
import Stack from '../../components/Stack';
import {selectPendingOps} from '../../redux/selectors/queue';
import {selectSession, selectSync} from '../../redux/selectors/session';
import {leaveCompany, openCompany} from '../../redux/thunks/company';
import {signOut} from '../../redux/thunks/session';
import {SyncStatus} from '../../services/sync/syncStatus';
import {colors} from '../../theme';
import {formatCount} from '../../utils/numberFormat';

const PROBLEMS = {
  [SyncStatus.OFFLINE]: {
    icon: 'cloud-off-outline',
    title: 'Waiting for a connection',
    message: 'Dhuri needs the network once to download this company. After that it works offline.',
  },
  [SyncStatus.SERVER_UNAVAILABLE]: {
    icon: 'server-off',
    title: 'The server is not available',
    message: 'The download continues by itself when the server is back.',
  },
  [SyncStatus.CAPTIVE_PORTAL]: {
    icon: 'wifi-lock',
    title: 'This Wi-Fi needs a sign-in',
    message: 'Sign in to it in a browser, or use mobile data.',
  },
  [SyncStatus.ACCESS_DENIED]: {
    icon: 'lock-outline',
    title: 'You no longer have access',
    message: "Ask the company's admin. Work that has not synced stays on this phone.",
  },
  [SyncStatus.STORAGE_FAILED]: {
    icon: 'alert-circle-outline',
    title: "The phone's storage cannot be used",
    message: 'Free up some space and try again. Work that has not synced is kept.',
  },
};

/** Shown while a company's cache loads or downloads for the first time. */
const CompanyLoadingScreen = () => {
  const dispatch = useDispatch();
  const {profile, companyId} = useSelector(selectSession);
  const {status, downloadedRecordCount, wasCacheCorrupt} = useSelector(selectSync);
  const pendingCount = useSelector(state => selectPendingOps(state).length);
  const membership = profile?.memberships.find(({company_id}) => company_id === companyId);
  const problem = PROBLEMS[status];
  const progress = downloadedRecordCount
    ? `Downloaded ${formatCount(downloadedRecordCount, 'record')}`
    : 'Opening…';

  return (
    <Stack isFlexible gap="none" style={styles.screen}>
      <ScreenHeader
        title={membership?.company_name ?? 'Dhuri'}
        subtitle={problem ? undefined : progress}
      />
      <ScrollBody>
        {wasCacheCorrupt && (
          <Notice
            tone="warning"
            icon="database-alert-outline"
            message="This phone's copy of the company was damaged, so Dhuri downloads it again."
          />
        )}
        {pendingCount > 0 && (
          <Notice
            tone="info"
            icon="cloud-upload-outline"
            message={`Safe on this phone: ${formatCount(pendingCount, 'change')}, to be sent after the download.`}
          />
        )}
        {problem ? (
          <Stack style={styles.problem}>
            <EmptyState
              {...problem}
              actionLabel="Try again"
              onAction={() => dispatch(openCompany(companyId))}
            />
            <Columns>
              <Button
                variant="secondary"
                label="Switch company"
                onPress={() => dispatch(leaveCompany())}
              />
              <Button variant="secondary" label="Sign out" onPress={() => dispatch(signOut())} />
            </Columns>
          </Stack>
        ) : (
          <Skeleton rowCount={8} />
        )}
      </ScrollBody>
    </Stack>
  );
};

const styles = StyleSheet.create({
  screen: {backgroundColor: colors.page},
  problem: {alignSelf: 'center', marginVertical: 'auto', maxWidth: 420, width: '100%'},
});

export default CompanyLoadingScreen;
