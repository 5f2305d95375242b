import {createSelector} from '@reduxjs/toolkit';
import {selectDueFollowUpLeads, selectOwnFollowUps} from '../../../redux/selectors/leads';
import {ACTIVITY_TYPES, getFollowUpBadge} from '../../../utils/leads';
import {formatCount} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';

const MAX_SEPARATE_ROW_COUNT = 2;

const describeFollowUp = lead => {
  const {label, tone} = getFollowUpBadge(lead);
  return {
    id: lead.id,
    title: `Follow up with ${lead.name}`,
    subtitle: joinDetails(label, lead.follow_up_note),
    icon: ACTIVITY_TYPES[lead.follow_up_type].icon,
    tone,
    screen: 'LeadDetail',
    params: {leadId: lead.id},
  };
};

export const selectFollowUpAttentionRows = createSelector(
  [selectDueFollowUpLeads, selectOwnFollowUps],
  (dueLeads, {overdue, today}) =>
    dueLeads.length <= MAX_SEPARATE_ROW_COUNT
      ? dueLeads.map(describeFollowUp)
      : [
          {
            id: 'followUps',
            title: `${formatCount(dueLeads.length, 'follow-up')} due`,
            subtitle: `${overdue.length} overdue, ${today.length} today`,
            icon: 'phone-clock',
            tone: overdue.length > 0 ? 'danger' : 'warning',
            screen: 'FollowUpList',
          },
        ],
);
