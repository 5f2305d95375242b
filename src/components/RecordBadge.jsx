import {useSyncBadge} from '../hooks/useSyncBadge';
import StatusBadge from './StatusBadge';

/** Shows `badge`, or the sync state while an operation on the record has failed or is queued. */
const RecordBadge = ({recordId, badge}) => <StatusBadge {...(useSyncBadge(recordId) ?? badge)} />;

export default RecordBadge;
