import {useSelector} from 'react-redux';
import {useOlderRecord} from '../../../../hooks/useOlderRecords';
import {selectDocument} from '../../../../redux/selectors/documents';
import {buildRequest} from '../../../../services/api/requests';

/** Returns `{document, status}`, and fetches a closed document that the cache does not hold. */
export const useDocument = documentId => {
  const document = useSelector(state => selectDocument(state, documentId));
  const request = buildRequest('GET', '/documents/{document_id}', {
    params: {document_id: documentId},
  });
  return {document, status: useOlderRecord('documents', request, Boolean(document))};
};
