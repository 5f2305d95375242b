import {useSelector} from 'react-redux';
import Card from '../../../../components/Card';
import DetailLine from '../../../../components/DetailLine';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import ContactsSection from '../../../../components/records/ContactsSection';
import DocumentRow from '../../../../components/records/DocumentRow';
import PartyRow from '../../../../components/records/PartyRow';
import {useRecordOpener} from '../../../../hooks/useMenu';
import {selectBranch, selectUser} from '../../../../redux/selectors/company';
import {selectParty} from '../../../../redux/selectors/parties';
import {LEAD_SOURCE_LABELS} from '../../../../utils/leads';
import TimelineSection from './TimelineSection';

const LeadFactCards = ({lead, documents}) => {
  const getRecordOpener = useRecordOpener();
  const owner = useSelector(state => selectUser(state, lead.owner_user_id));
  const party = useSelector(state => selectParty(state, lead.party_id));
  const branch = useSelector(state => selectBranch(state, lead.branch_id));

  return (
    <>
      <ContactsSection record={lead} noun="lead" />
      {(party || documents.length > 0) && (
        <Section title="Customer and documents">
          <RowGroup>
            {party && (
              <PartyRow party={party} icon="domain" onPress={getRecordOpener('party', party.id)} />
            )}
            {documents.map(document => (
              <DocumentRow
                key={document.id}
                document={document}
                showsKind
                onPress={getRecordOpener('document', document.id)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <TimelineSection lead={lead} />
      <Card title="Details">
        <DetailLine label="Requirement" value={lead.requirement} />
        <DetailLine label="Owner" value={owner?.name} />
        <DetailLine label="Source" value={LEAD_SOURCE_LABELS[lead.source]} />
        <DetailLine label="City" value={lead.city} />
        <DetailLine label="Branch" value={branch?.name} />
      </Card>
    </>
  );
};

export default LeadFactCards;
