import ListRow from '../../../components/ListRow';
import {describeTaskStatus, formatInterval} from '../../../utils/maintenance';
import {joinDetails} from '../../../utils/text';

const MaintenanceTaskRow = ({task, ...props}) => {
  const badge = describeTaskStatus(task);
  return (
    <ListRow
      title={task.title}
      subtitle={joinDetails(task.machine?.name, formatInterval(task.interval_days))}
      icon="wrench-outline"
      iconTone={badge.tone}
      badge={badge}
      {...props}
    />
  );
};

export default MaintenanceTaskRow;
