import {useNavigation} from '@react-navigation/native';
import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import Notice from '../../../../components/Notice';
import {selectLeads} from '../../../../redux/selectors/leads';
import {selectActiveParties} from '../../../../redux/selectors/parties';
import {toContactsBody} from '../../../../utils/contacts';
import {findDuplicates, findOpenDuplicates} from '../../../../utils/leadDuplicates';
import {LEAD_STAGES} from '../../../../utils/leads';
import {joinDetails} from '../../../../utils/text';

const MAX_NOTICE_COUNT = 2;

/** Shows the leads and parties that share a name, phone or e-mail with what has been typed. */
const DuplicateNotices = ({onSelectParty}) => {
  const navigation = useNavigation();
  const leads = useSelector(selectLeads);
  const parties = useSelector(selectActiveParties);
  const [id, partyId, name, phone, email, contacts] = useWatch({
    name: ['id', 'party_id', 'name', 'phone', 'email', 'contacts'],
  });
  const candidate = {id, name, ...toContactsBody({phone, email, contacts})};
  const similarLeads = findOpenDuplicates(leads, candidate);
  const similarParties = partyId ? [] : findDuplicates(parties, candidate);

  return (
    <>
      {similarLeads.slice(0, MAX_NOTICE_COUNT).map(lead => (
        <Notice
          key={lead.id}
          tone="warning"
          icon="content-copy"
          message={`Possible duplicate: ${joinDetails(lead.name, lead.requirement, LEAD_STAGES[lead.stage].label)}`}
          onPress={() => navigation.push('LeadDetail', {leadId: lead.id})}
        />
      ))}
      {similarParties.slice(0, MAX_NOTICE_COUNT).map(party => (
        <Notice
          key={party.id}
          tone="info"
          icon="domain"
          message={`${party.name} is already a party. Link this lead to it.`}
          onPress={() => onSelectParty(party)}
        />
      ))}
    </>
  );
};

export default DuplicateNotices;
