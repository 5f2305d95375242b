import {useNavigation} from '@react-navigation/native';
import ListRow from '../../../../components/ListRow';
import {formatRelativeDate, getBusinessDate} from '../../../../utils/dates';
import {LEAD_STAGES} from '../../../../utils/leads';
import {formatRupees} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';

/** A lead among its party's records, where the lead's name would repeat the party's. */
const LeadRow = ({record: lead}) => {
  const navigation = useNavigation();
  const {label, tone} = LEAD_STAGES[lead.stage];

  return (
    <ListRow
      icon="handshake-outline"
      title={lead.requirement || lead.name}
      subtitle={joinDetails('Lead', formatRelativeDate(getBusinessDate(lead.created_at)))}
      value={formatRupees(lead.value)}
      badge={{label, tone}}
      onPress={() => navigation.push('LeadDetail', {leadId: lead.id})}
    />
  );
};

export default LeadRow;
