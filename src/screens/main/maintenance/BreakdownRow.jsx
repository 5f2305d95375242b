import HistoryEntry from '../../../components/HistoryEntry';
import {formatDuration, formatTimestamp} from '../../../utils/dates';

const BreakdownRow = ({
  breakdown: {description, started_at, ended_at, downtime_minutes, repair_notes},
}) => (
  <HistoryEntry
    title="Breakdown"
    subtitle={formatTimestamp(started_at)}
    icon="engine-off-outline"
    iconTone="danger"
    value={ended_at && formatDuration(downtime_minutes)}
    valueDetail="downtime"
    badge={ended_at ? undefined : {label: 'Not repaired', tone: 'danger'}}
    notes={repair_notes ? `${description}\nRepair: ${repair_notes}` : description}
  />
);

export default BreakdownRow;
