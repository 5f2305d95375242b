import {useSelector} from 'react-redux';
import HistoryEntry from '../../../components/HistoryEntry';
import {selectUser} from '../../../redux/selectors/company';
import {countDaysBetween, formatRelativeDate} from '../../../utils/dates';
import {formatCount} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';

const MaintenanceLogRow = ({log}) => {
  const user = useSelector(state => selectUser(state, log.user_id));
  const lateDayCount = countDaysBetween(log.due_date, log.date);
  return (
    <HistoryEntry
      title={log.title}
      subtitle={joinDetails(formatRelativeDate(log.date), user?.name)}
      icon="wrench-check-outline"
      iconTone="success"
      badge={
        lateDayCount > 0
          ? {label: `${formatCount(lateDayCount, 'day')} late`, tone: 'warning'}
          : {label: 'On time', tone: 'success'}
      }
      notes={log.notes}
    />
  );
};

export default MaintenanceLogRow;
