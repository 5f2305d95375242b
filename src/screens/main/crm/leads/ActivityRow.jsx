import {useSelector} from 'react-redux';
import HistoryEntry from '../../../../components/HistoryEntry';
import {useSyncBadge} from '../../../../hooks/useSyncBadge';
import {selectUser} from '../../../../redux/selectors/company';
import {formatTimestamp} from '../../../../utils/dates';
import {ACTIVITY_TYPES, LEAD_STAGES} from '../../../../utils/leads';
import {joinDetails} from '../../../../utils/text';

const describeActivity = ({stage, type, follow_up_at}) => {
  if (stage) {
    const {label, icon, tone} = LEAD_STAGES[stage];
    return {title: `Moved to ${label}`, icon, iconTone: tone};
  }
  const {label, icon} = ACTIVITY_TYPES[type];
  return {title: joinDetails(label, follow_up_at && 'follow-up'), icon};
};

const ActivityRow = ({activity, onPress}) => {
  const user = useSelector(state => selectUser(state, activity.user_id));
  const syncBadge = useSyncBadge(activity.id);

  return (
    <HistoryEntry
      {...describeActivity(activity)}
      subtitle={joinDetails(formatTimestamp(activity.at), user?.name)}
      badge={syncBadge}
      notes={activity.note}
      onPress={onPress}
    />
  );
};

export default ActivityRow;
