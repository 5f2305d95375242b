import ListRow from '../../../components/ListRow';
import {describeTaskStatus, formatInterval} from '../../../utils/maintenance';
import {joinDetails} from '../../../utils/text';

const MaintenanceTaskRow = ({task, ...props}) => (
  <ListRow
    title={task.title}
    subtitle={joinDetails(task.machine?.name, formatInterval(task.interval_days))}
    badge={describeTaskStatus(task)}
    {...props}
  />
);

export default MaintenanceTaskRow;
