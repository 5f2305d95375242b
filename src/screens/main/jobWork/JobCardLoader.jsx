import MissingRecordScreen from '../../../components/MissingRecordScreen';
import {useOlderRecord} from '../../../hooks/useOlderRecords';
import {useStoreState} from '../../../hooks/useStoreState';
import {selectJobCard} from '../../../redux/selectors/jobCards';
import {buildRequest} from '../../../services/api/requests';

/** Renders `children(card, state)` for the route's `jobCardId`, or says why it is missing. */
const JobCardLoader = ({route, children}) => {
  const {jobCardId, editedOperationId} = route.params;
  const state = useStoreState(editedOperationId);
  const card = selectJobCard(state, jobCardId);
  const params = {job_card_id: jobCardId};
  const request = buildRequest('GET', '/job-cards/{job_card_id}', {params});
  const status = useOlderRecord('job_cards', request, Boolean(card));

  return card ? (
    children(card, state)
  ) : (
    <MissingRecordScreen title="Job card" recordId={jobCardId} status={status} />
  );
};

export default JobCardLoader;
