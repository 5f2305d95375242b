import {useSelector} from 'react-redux';
import MissingRecordScreen from '../../../components/MissingRecordScreen';
import {useOlderRecord} from '../../../hooks/useOlderRecords';
import {selectLead} from '../../../redux/selectors/leads';
import {buildRequest} from '../../../services/api/requests';

/** Gives `Component` the `lead` that the route's `leadId` names, from the server if it is old. */
export const withLead = Component => {
  const LeadLoader = props => {
    const {leadId} = props.route.params;
    const lead = useSelector(state => selectLead(state, leadId));
    const request = buildRequest('GET', '/leads/{lead_id}', {params: {lead_id: leadId}});
    const status = useOlderRecord('leads', request, Boolean(lead));

    return lead ? (
      <Component {...props} lead={lead} />
    ) : (
      <MissingRecordScreen title="Lead" recordId={leadId} status={status} />
    );
  };
  return LeadLoader;
};
