import Screen from '../../../../components/Screen';
import ScrollBody from '../../../../components/ScrollBody';
import JobActions from './JobActions';
import JobFacts, {useOrderSubtitle} from './JobFacts';
import JobLoader from './JobLoader';

const JobDetail = ({job}) => (
  <Screen
    title={job.order.item_name}
    subtitle={useOrderSubtitle(job.order)}
    footer={<JobActions job={job} />}>
    <ScrollBody>
      <JobFacts job={job} />
    </ScrollBody>
  </Screen>
);

const JobDetailScreen = ({route}) => (
  <JobLoader route={route}>{job => <JobDetail job={job} />}</JobLoader>
);

export default JobDetailScreen;
