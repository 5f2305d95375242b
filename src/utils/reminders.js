import {sortRecords} from './collections';
import {formatClockTime} from './dates';
import {findMinimum, sumDecimals} from './decimal';
import {formatCount} from './numberFormat';
import {joinDetails} from './text';

const PLACEHOLDER_PATTERN = /\{([^{}]*)\}/g;
const MAX_DAY_OFFSET = 365;
const MAX_DAY_LIST_LENGTH = 5;

/**
 * A kind with `timing` has no day schedule, and one with `audience` has no choice of roles.
 * `isImmediate` kinds ignore the rule's `send_time`.
 */
export const REMINDER_KINDS = {
  payment: {
    icon: 'cash-clock',
    audience:
      'Only parties who have agreed to reminders get them. An SMS goes between 9 am and 9 pm.',
  },
  follow_up: {
    icon: 'phone-outline',
    timing: 'At the time of the follow-up',
    isImmediate: true,
    audience: 'It goes to the owner of the lead.',
  },
  maintenance: {icon: 'wrench-outline'},
  approval: {
    icon: 'stamper',
    timing: 'When a document starts waiting',
    isImmediate: true,
    audience: 'It goes to everyone in the role that must approve.',
  },
  low_stock: {icon: 'package-variant', timing: 'Once a day, while any item is low'},
  job_card: {icon: 'truck-alert-outline'},
  job_time_limit: {icon: 'timer-sand'},
};

export const CHANNELS = {
  email: {label: 'E-mail', icon: 'email-outline', addressField: 'email'},
  sms: {label: 'SMS', icon: 'message-text-outline', addressField: 'phone'},
};

export const MESSAGE_BADGES = {
  queued: {label: 'Waiting', tone: 'info'},
  retrying: {label: 'Retrying', tone: 'warning'},
  not_configured: {label: 'Not set up', tone: 'warning'},
  sent: {label: 'Sent', tone: 'success'},
  failed: {label: 'Failed', tone: 'danger'},
  cancelled: {label: 'Not sent', tone: 'neutral'},
};

export const hasDeliveryProblem = ({status}) =>
  ['retrying', 'not_configured', 'failed'].includes(status);

export const getChannelAddress = (contact, channel) => contact[CHANNELS[channel].addressField];

export const listConsentedChannels = party =>
  Object.keys(CHANNELS).filter(
    channel => party[`${channel}_opt_in`] && getChannelAddress(party, channel),
  );

/** Substitutes in one pass, so that a placeholder inside a value stays text. */
export const renderTemplate = (template, variables) =>
  template
    .replace(PLACEHOLDER_PATTERN, (text, name) =>
      Object.hasOwn(variables, name) ? variables[name] : text,
    )
    .trim();

export const validateTemplate = (template, placeholders) => {
  const unknownPlaceholder = template
    .match(PLACEHOLDER_PATTERN)
    ?.find(text => !Object.hasOwn(placeholders, text.slice(1, -1)));
  return unknownPlaceholder && `${unknownPlaceholder} cannot be filled in. Check its spelling.`;
};

const splitDayList = text => text.split(/[\s,]+/).filter(Boolean);

export const validateDayList = text => {
  const parts = splitDayList(text);
  if (
    parts.some(part => !/^\d+$/.test(part) || Number(part) < 1 || Number(part) > MAX_DAY_OFFSET)
  ) {
    return `Enter days from 1 to ${MAX_DAY_OFFSET}, such as 3, 7.`;
  }
  return parts.length > MAX_DAY_LIST_LENGTH
    ? `Enter at most ${MAX_DAY_LIST_LENGTH} numbers.`
    : undefined;
};

export const toScheduleFields = dayOffsets => ({
  days_before: dayOffsets
    .filter(offset => offset < 0)
    .map(Math.abs)
    .join(', '),
  is_sent_on_due_date: dayOffsets.includes(0),
  days_after: dayOffsets.filter(offset => offset > 0).join(', '),
});

export const toDayOffsets = ({days_before, is_sent_on_due_date, days_after}) => {
  const offsets = new Set([
    ...splitDayList(days_before).map(part => -Number(part)),
    ...(is_sent_on_due_date ? [0] : []),
    ...splitDayList(days_after).map(Number),
  ]);
  return sortRecords([...offsets], offset => offset);
};

export const describeSchedule = rule => {
  const {timing, isImmediate} = REMINDER_KINDS[rule.kind];
  if (timing) {
    return joinDetails(timing, !isImmediate && formatClockTime(rule.send_time));
  }
  const {days_before, is_sent_on_due_date, days_after} = toScheduleFields(rule.day_offsets);
  const describeDays = (days, side) => days && `${days} ${days === '1' ? 'day' : 'days'} ${side}`;
  return joinDetails(
    describeDays(days_before, 'before'),
    is_sent_on_due_date && 'On the due date',
    describeDays(days_after, 'after'),
    rule.repeat_days > 0 && `Then every ${formatCount(rule.repeat_days, 'day')}`,
  );
};

/**
 * Returns a party's receivable open amounts that are unpaid once its advances and credit notes
 * cover the earliest due. The server's `select_debts` applies the same rule.
 */
export const listUnpaidDebts = openAmounts => {
  const receivables = openAmounts.filter(({account}) => account === 'receivable');
  const debts = receivables.filter(({sign}) => sign > 0);
  let credit = sumDecimals(receivables.filter(({sign}) => sign < 0).map(row => row.outstanding));
  return sortRecords(debts, debt => debt.due_date + debt.ref_id)
    .map(debt => {
      const coveredAmount = findMinimum(credit, debt.outstanding);
      credit = credit.minus(coveredAmount);
      return {...debt, outstanding: debt.outstanding.minus(coveredAmount)};
    })
    .filter(debt => debt.outstanding.gt(0));
};
