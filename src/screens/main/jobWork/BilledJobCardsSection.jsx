import {useSelector} from 'react-redux';
import {selectPartyJobCards} from '../../../redux/selectors/jobCards';
import JobCardGroup from './JobCardGroup';

const BilledJobCardsSection = ({document}) => {
  const cards = useSelector(state => selectPartyJobCards(state, document.party_id)).filter(card =>
    card.billings.some(billing => billing.document_id === document.id),
  );
  return <JobCardGroup title="Job cards" cards={cards} />;
};

export default BilledJobCardsSection;
