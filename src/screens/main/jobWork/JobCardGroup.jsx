import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import {useRecordOpener} from '../../../hooks/useMenu';
import JobCardRow from './JobCardRow';

/** A section of `cards`, followed by `extraRows`. It renders nothing when both are empty. */
const JobCardGroup = ({title, cards, extraRows = []}) => {
  const getOpener = useRecordOpener();
  return (
    cards.length + extraRows.length > 0 && (
      <Section title={title}>
        <RowGroup>
          {cards.map(card => (
            <JobCardRow key={card.id} card={card} onPress={getOpener('job_card', card.id)} />
          ))}
          {extraRows}
        </RowGroup>
      </Section>
    )
  );
};

export default JobCardGroup;
