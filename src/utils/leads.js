import {groupRecords, sortDescending, sortRecords, toDefinitionOptions} from './collections';
import {addDays, formatTimestamp, getBusinessDate, getDayStartMs} from './dates';
import {sumMoney} from './decimal';
import {createSearch} from './search';

export const LEAD_STAGES = {
  new: {label: 'New', icon: 'star-outline', tone: 'neutral', chartColor: 'charcoal'},
  qualified: {label: 'Qualified', icon: 'account-check-outline', tone: 'info', chartColor: 'blue'},
  proposal: {label: 'Proposal', icon: 'file-send-outline', tone: 'warning', chartColor: 'amber'},
  won: {label: 'Won', icon: 'trophy-outline', tone: 'success', chartColor: 'green'},
  lost: {label: 'Lost', icon: 'close-circle-outline', tone: 'danger', chartColor: 'red'},
};

export const ALL_STAGES = Object.keys(LEAD_STAGES);

export const OPEN_STAGES = ['new', 'qualified', 'proposal'];

/** The server keeps every lead that closed within this many days in the cache. */
export const BOARD_CLOSED_DAY_COUNT = 90;

export const LEAD_VIEW_PERMISSIONS = ['lead.view', 'lead.create', 'lead.update'];

export const LEAD_SOURCE_LABELS = {
  referral: 'Referral',
  existing_customer: 'Existing customer',
  phone_enquiry: 'Phone enquiry',
  website: 'Website',
  marketplace: 'Marketplace',
  exhibition: 'Exhibition',
  field_visit: 'Field visit',
  other: 'Other',
};

export const ACTIVITY_TYPES = {
  call: {label: 'Call', icon: 'phone-outline'},
  whatsapp: {label: 'WhatsApp', icon: 'whatsapp'},
  email: {label: 'E-mail', icon: 'email-outline'},
  meeting: {label: 'Meeting', icon: 'account-multiple-outline'},
  note: {label: 'Note', icon: 'note-text-outline'},
};

export const ACTIVITY_TYPE_OPTIONS = toDefinitionOptions(ACTIVITY_TYPES);

export const FOLLOW_UP_GROUPS = {
  overdue: {label: 'Overdue', tone: 'danger'},
  today: {label: 'Today', tone: 'warning'},
  upcoming: {label: 'Upcoming', tone: 'neutral'},
};

export const searchLeads = createSearch(lead => [
  lead.name,
  lead.requirement,
  lead.city,
  lead.contact_name,
  ...[lead, ...lead.contacts].flatMap(({name, phone, email}) => [name, phone, email]),
]);

/** Returns `getGroup(lead)`, which gives the key in FOLLOW_UP_GROUPS of the lead's follow-up. */
export const createFollowUpClassifier = today => {
  const todayStartMs = getDayStartMs(today);
  const tomorrowStartMs = getDayStartMs(addDays(today, 1));
  return lead => {
    const dueMs = Date.parse(lead.next_follow_up);
    if (dueMs < todayStartMs) {
      return 'overdue';
    }
    return dueMs < tomorrowStartMs ? 'today' : 'upcoming';
  };
};

/** Returns the StatusBadge props of the lead's pending follow-up. */
export const getFollowUpBadge = (lead, today = getBusinessDate()) => {
  const group = createFollowUpClassifier(today)(lead);
  return {
    label: formatTimestamp(lead.next_follow_up),
    tone: FOLLOW_UP_GROUPS[group].tone,
    icon: group === 'overdue' ? 'clock-alert-outline' : ACTIVITY_TYPES[lead.follow_up_type].icon,
  };
};

/** The earliest follow-up comes first. Leads without one follow, newest first. */
export const sortByFollowUp = leads =>
  sortRecords(leads, ({next_follow_up, created_at}) =>
    next_follow_up ? Date.parse(next_follow_up) : Number.MAX_SAFE_INTEGER - Date.parse(created_at),
  );

/** Keeps the open leads, and those closed within BOARD_CLOSED_DAY_COUNT days. */
export const listBoardLeads = (leads, today) => {
  const earliestMs = getDayStartMs(addDays(today, -BOARD_CLOSED_DAY_COUNT));
  return leads.filter(({closed_at}) => !closed_at || Date.parse(closed_at) >= earliestMs);
};

/** Returns `{stage, leads, total}` for each of ALL_STAGES. */
export const buildStageColumns = leads => {
  const leadsByStage = groupRecords(leads, lead => lead.stage);
  return ALL_STAGES.map(stage => {
    const stageLeads = leadsByStage.get(stage) ?? [];
    return {
      stage,
      leads: OPEN_STAGES.includes(stage)
        ? sortByFollowUp(stageLeads)
        : sortDescending(stageLeads, lead => lead.closed_at),
      total: sumMoney(stageLeads.map(lead => lead.value)),
    };
  });
};
