import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import DocumentRow from '../../../../components/records/DocumentRow';
import {selectPartyDocuments} from '../../../../redux/selectors/documents';

const PREVIEW_DOCUMENT_COUNT = 5;

const PartyDocumentsSection = ({party}) => {
  const navigation = useNavigation();
  const documents = useSelector(state => selectPartyDocuments(state, party.id));

  return documents.length > 0 ? (
    <Section
      title="Orders and bills"
      actionLabel="See all"
      onAction={() => navigation.push('DocumentList', {partyId: party.id})}>
      <RowGroup>
        {documents.slice(0, PREVIEW_DOCUMENT_COUNT).map(document => (
          <DocumentRow
            key={document.id}
            document={document}
            showsKind
            onPress={() => navigation.push('DocumentDetail', {documentId: document.id})}
          />
        ))}
      </RowGroup>
    </Section>
  ) : null;
};

export default PartyDocumentsSection;
