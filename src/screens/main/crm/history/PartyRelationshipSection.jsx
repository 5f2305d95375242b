import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import ListRow from '../../../../components/ListRow';
import RowGroup from '../../../../components/RowGroup';
import {selectPartyLeads} from '../../../../redux/selectors/leads';
import LeadRow from '../leads/LeadRow';

const PREVIEW_LEAD_COUNT = 3;

const PartyRelationshipSection = ({party}) => {
  const navigation = useNavigation();
  const leads = useSelector(state => selectPartyLeads(state, party.id));
  const openLeads = leads.filter(lead => !lead.closed_at);

  return (
    <RowGroup>
      {openLeads.slice(0, PREVIEW_LEAD_COUNT).map(lead => (
        <LeadRow key={lead.id} record={lead} />
      ))}
      <ListRow
        icon="timeline-text-outline"
        title="Relationship history"
        subtitle="All dealings, newest first"
        onPress={() => navigation.push('PartyHistory', {partyId: party.id})}
      />
    </RowGroup>
  );
};

export default PartyRelationshipSection;
