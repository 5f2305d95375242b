import {useNavigation} from '@react-navigation/native';
import Notice from '../../../components/Notice';

const BLOCKED_MESSAGE = 'It waits for a change that failed.';

/** A blocked upload has no row in the store, so this keeps it in the user's sight. */
const BlockedUploadNotices = ({operations}) => {
  const navigation = useNavigation();
  return operations.map(({client_op_id, body, error}) => (
    <Notice
      key={client_op_id}
      tone="danger"
      icon="alert-circle-outline"
      message={`${body.name} was not uploaded. ${error?.message ?? BLOCKED_MESSAGE}`}
      onPress={() => navigation.navigate('SyncQueue')}
    />
  ));
};

export default BlockedUploadNotices;
