import {useSelector} from 'react-redux';
import OlderRecordsFooter from '../../../../components/OlderRecordsFooter';
import {useOlderRecords} from '../../../../hooks/useOlderRecords';
import {selectRecordAllocations} from '../../../../redux/selectors/payments';
import {buildRequest} from '../../../../services/api/requests';
import {isSettleable} from '../../../../utils/openAmounts';
import {sumAllocations} from '../../../../utils/payments';
import AllocationSection from './AllocationSection';

const DocumentPaymentsSection = ({document}) => {
  const request = buildRequest('GET', '/payments', {query: {document_id: document.id}});
  const olderPayments = useOlderRecords('payments', request);
  const allocations = useSelector(state => selectRecordAllocations(state, document.id));
  const isIncomplete = sumAllocations(allocations).lt(document.settled_amount ?? 0);

  return isSettleable(document) ? (
    <>
      <AllocationSection recordId={document.id} />
      {isIncomplete && <OlderRecordsFooter {...olderPayments} />}
    </>
  ) : null;
};

export default DocumentPaymentsSection;
