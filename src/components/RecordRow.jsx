import {useSyncBadge} from '../hooks/useSyncBadge';
import ListRow from './ListRow';

/** A ListRow whose `badge` is replaced while an operation on the record has failed or is queued. */
const RecordRow = ({recordId, badge, ...rowProps}) => (
  <ListRow badge={useSyncBadge(recordId) ?? badge} {...rowProps} />
);

export default RecordRow;
