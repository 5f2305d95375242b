import MissingRecordScreen from '../../../components/MissingRecordScreen';
import JobCardLoader from './JobCardLoader';

/** Renders `children(card, challan)` for the route's `jobCardId` and `challanId`. */
const ChallanLoader = ({route, children}) => (
  <JobCardLoader route={route}>
    {card => {
      const challan = card.challans.find(({id}) => id === route.params.challanId);
      return challan ? (
        children(card, challan)
      ) : (
        <MissingRecordScreen title="Challan" recordId={route.params.challanId} />
      );
    }}
  </JobCardLoader>
);

export default ChallanLoader;
