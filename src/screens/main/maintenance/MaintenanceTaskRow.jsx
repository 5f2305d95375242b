import ListRow from '../../../components/ListRow';
import {describeTaskStatus, formatInterval} from '../../../utils/maintenance';

const MaintenanceTaskRow = ({task, ...props}) => {
  const badge = describeTaskStatus(task);
  return (
    <ListRow
      title={task.title}
      subtitle={[task.machine?.name, formatInterval(task.interval_days)].filter(Boolean).join('\n')}
      icon="wrench-outline"
      iconTone={badge.tone}
      badge={badge}
      {...props}
    />
  );
};

export default MaintenanceTaskRow;
