import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import ListRow from '../../../../components/ListRow';
import OlderRecordsFooter from '../../../../components/OlderRecordsFooter';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import DocumentRow from '../../../../components/records/DocumentRow';
import {useOlderRecords} from '../../../../hooks/useOlderRecords';
import {selectDocumentChainIds, selectTargetDocuments} from '../../../../redux/selectors/documents';
import {buildRequest} from '../../../../services/api/requests';
import {sumDecimals} from '../../../../utils/decimal';
import {isRateDifference} from '../../../../utils/documents';
import {useDocument} from './useDocument';

const ChainRow = ({documentId, isCurrent}) => {
  const navigation = useNavigation();
  const {document} = useDocument(documentId);

  return document ? (
    <DocumentRow
      document={document}
      showsKind
      isSelected={isCurrent}
      onPress={isCurrent ? undefined : () => navigation.push('DocumentDetail', {documentId})}
    />
  ) : (
    <ListRow
      icon="file-hidden"
      title="An earlier document"
      subtitle="Not available on this phone"
    />
  );
};

/** The cached targets account for less than has been converted when older ones are on the server. */
const selectHasUncachedTargets = (state, document) => {
  const targetLines = selectTargetDocuments(state, document.id)
    .filter(target => target.status !== 'cancelled' && !isRateDifference(target))
    .flatMap(target => target.lines)
    .filter(line => line.source_document_id === document.id);
  return sumDecimals(targetLines.map(line => line.base_qty)).lt(
    sumDecimals(document.lines.map(line => line.converted_qty)),
  );
};

const ChainSection = ({document}) => {
  const chainIds = useSelector(state => selectDocumentChainIds(state, document.id));
  const hasUncachedTargets = useSelector(state => selectHasUncachedTargets(state, document));
  const olderTargets = useOlderRecords(
    'documents',
    buildRequest('GET', '/documents', {query: {source_document_id: document.id}}),
  );
  const canLoadTargets = hasUncachedTargets && olderTargets.status !== 'complete';

  return chainIds.length > 1 || canLoadTargets ? (
    <Section title="Linked documents">
      <RowGroup>
        {chainIds.map(id => (
          <ChainRow key={id} documentId={id} isCurrent={id === document.id} />
        ))}
      </RowGroup>
      {canLoadTargets && <OlderRecordsFooter {...olderTargets} />}
    </Section>
  ) : null;
};

export default ChainSection;
