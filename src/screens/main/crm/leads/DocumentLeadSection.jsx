import {useSelector} from 'react-redux';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import {selectLead} from '../../../../redux/selectors/leads';
import LeadRow from './LeadRow';

const DocumentLeadSection = ({document}) => {
  const lead = useSelector(state => selectLead(state, document.lead_id));

  return lead ? (
    <Section title="Lead">
      <RowGroup>
        <LeadRow record={lead} />
      </RowGroup>
    </Section>
  ) : null;
};

export default DocumentLeadSection;
