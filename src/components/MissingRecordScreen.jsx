import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useBackAction} from '../hooks/useBackAction';
import {selectFailedOpOfRecord} from '../redux/selectors/queue';
import EmptyState from './EmptyState';
import Screen from './Screen';
import ScrollBody from './ScrollBody';
import Skeleton from './Skeleton';

const STATES = {
  gone: {
    icon: 'file-hidden',
    title: 'No longer here',
    message: 'It was removed, or you no longer have access to it.',
  },
  offline: {
    icon: 'cloud-off-outline',
    title: 'Not on this phone',
    message: 'Older records are kept on the server. Connect to open this one.',
  },
  failed: {
    icon: 'alert-circle-outline',
    title: 'This could not be loaded',
    message: 'Something went wrong on the server. Open it again in a moment.',
  },
};

/** Stands in for a detail screen whose record is not in the store. */
const MissingRecordScreen = ({title, recordId, status = 'gone'}) => {
  const navigation = useNavigation();
  const goBack = useBackAction();
  const failedOperation = useSelector(state => selectFailedOpOfRecord(state, recordId));
  const emptyState = failedOperation
    ? {
        icon: 'alert-circle-outline',
        title: 'This did not sync',
        message: failedOperation.error.message,
        actionLabel: 'Fix it in the sync queue',
        onAction: () => navigation.navigate('SyncQueue'),
      }
    : STATES[status] && {...STATES[status], actionLabel: 'Go back', onAction: goBack};

  return (
    <Screen title={title}>
      <ScrollBody>{emptyState ? <EmptyState {...emptyState} /> : <Skeleton />}</ScrollBody>
    </Screen>
  );
};

export default MissingRecordScreen;
