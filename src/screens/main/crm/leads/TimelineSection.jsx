import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import ListRow from '../../../../components/ListRow';
import OlderRecordsFooter from '../../../../components/OlderRecordsFooter';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import {useOlderRecords} from '../../../../hooks/useOlderRecords';
import {usePermission} from '../../../../hooks/usePermission';
import {selectLeadActivities} from '../../../../redux/selectors/leads';
import {selectAccess} from '../../../../redux/selectors/session';
import {buildRequest} from '../../../../services/api/requests';
import {formatTimestamp} from '../../../../utils/dates';
import ActivityRow from './ActivityRow';

const COLLAPSED_ENTRY_COUNT = 10;

const TimelineSection = ({lead}) => {
  const navigation = useNavigation();
  const activities = useSelector(state => selectLeadActivities(state, lead.id));
  const {user_id: userId} = useSelector(selectAccess);
  const canUpdateLead = usePermission('lead.update');
  const canEditAnyActivity = usePermission('lead.delete');
  const olderRecords = useOlderRecords(
    'activities',
    buildRequest('GET', '/activities', {query: {lead_id: lead.id}}),
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const isTruncated = !isExpanded && activities.length > COLLAPSED_ENTRY_COUNT;

  const getEditHandler = ({id, stage, user_id}) =>
    canUpdateLead && !stage && (user_id === userId || canEditAnyActivity)
      ? () => navigation.push('ActivityForm', {leadId: lead.id, activityId: id})
      : undefined;

  return (
    <Section
      title="Timeline"
      actionLabel="See all"
      onAction={isTruncated ? () => setIsExpanded(true) : undefined}>
      <RowGroup>
        {(isTruncated ? activities.slice(0, COLLAPSED_ENTRY_COUNT) : activities).map(activity => (
          <ActivityRow key={activity.id} activity={activity} onPress={getEditHandler(activity)} />
        ))}
        {!isTruncated && (
          <ListRow icon="plus" title="Lead added" subtitle={formatTimestamp(lead.created_at)} />
        )}
      </RowGroup>
      {!isTruncated && <OlderRecordsFooter {...olderRecords} />}
    </Section>
  );
};

export default TimelineSection;
