import {useSelector} from 'react-redux';
import {createRecordGuard} from '../../../components/createRecordGuard';
import {useOlderRecord} from '../../../hooks/useOlderRecords';
import {selectLead} from '../../../redux/selectors/leads';
import {buildRequest} from '../../../services/api/requests';

const useLead = leadId => {
  const record = useSelector(state => selectLead(state, leadId));
  const request = buildRequest('GET', '/leads/{lead_id}', {params: {lead_id: leadId}});
  return {record, status: useOlderRecord('leads', request, Boolean(record))};
};

export const withLead = createRecordGuard({
  title: 'Lead',
  idParam: 'leadId',
  propName: 'lead',
  useRecord: useLead,
});
