import ListRow from '../../../../components/ListRow';
import ListSheet from '../../../../components/ListSheet';
import {formatTimestamp} from '../../../../utils/dates';
import {getJobBadge} from '../../../../utils/machineSchedule';
import {formatQuantity} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';

const NO_JOBS = {
  icon: 'calendar-check-outline',
  title: 'No jobs',
  message: 'Move a job here from the schedule.',
};

const JobListSheet = ({title, jobs, onOpenJob, onClose}) => (
  <ListSheet
    title={title}
    onClose={onClose}
    records={jobs}
    empty={NO_JOBS}
    renderRow={job => (
      <ListRow
        title={job.order.item_name}
        subtitle={joinDetails(
          job.operation.process,
          job.start && formatTimestamp(job.operation.scheduled_start),
        )}
        value={formatQuantity(job.order.qty, job.order.uom)}
        badge={getJobBadge(job)}
        onPress={() => onOpenJob(job)}
      />
    )}
  />
);

export default JobListSheet;
