import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {selectFailedOpOfRecord, selectIsWaitingToSync} from '../redux/selectors/queue';
import Notice from './Notice';

/** Tells, on a detail screen, that a change to the record is waiting or has failed. */
const RecordSyncNotice = ({recordId}) => {
  const navigation = useNavigation();
  const failedOperation = useSelector(state => selectFailedOpOfRecord(state, recordId));
  const isWaiting = useSelector(state => selectIsWaitingToSync(state, recordId));

  if (failedOperation) {
    return (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        message={`A change did not sync. ${failedOperation.error.message}`}
        onPress={() => navigation.navigate('SyncQueue')}
      />
    );
  }
  return isWaiting ? (
    <Notice
      tone="info"
      icon="cloud-upload-outline"
      message="Saved on this phone, and waiting to sync."
    />
  ) : null;
};

export default RecordSyncNotice;
