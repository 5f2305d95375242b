import {
  addDays,
  buildTimestamp,
  countDaysBetween,
  formatDate,
  formatTime,
  getBusinessDate,
} from './dates';
import {ACTIVITY_TYPES} from './leads';
import {renderTemplate} from './reminders';

const buildNotification = (company, rule, reference, timestamp, recordVariables) => {
  const variables = {company: company.name, ...recordVariables};
  const timestampMs = Date.parse(timestamp);
  return {
    id: `${reference.refId}:${timestampMs}`,
    timestampMs,
    title: renderTemplate(rule.subject_template, variables),
    body: renderTemplate(rule.body_template, variables),
    data: {companyId: company.id, ...reference},
  };
};

export const buildFollowUpNotification = (company, rule, lead) => {
  const dueAt = lead.next_follow_up;
  return buildNotification(company, rule, {refType: 'lead', refId: lead.id}, dueAt, {
    lead: lead.name,
    activity: ACTIVITY_TYPES[lead.follow_up_type].label,
    due_time: `${formatDate(getBusinessDate(dueAt))}, ${formatTime(dueAt)}`,
    note: lead.follow_up_note,
  });
};

/** Returns the rule's steps for `dueDate` from `today` on, with its next two repetitions. */
const listStepDates = ({day_offsets, repeat_days}, dueDate, today) => {
  const daysPastDue = countDaysBetween(dueDate, today);
  const offsets = day_offsets.filter(offset => offset >= daysPastDue);
  if (repeat_days > 0) {
    const lastOffset = day_offsets.at(-1);
    const repetitionCount = Math.max(Math.ceil((daysPastDue - lastOffset) / repeat_days), 1);
    const nextOffset = lastOffset + repetitionCount * repeat_days;
    offsets.push(nextOffset, nextOffset + repeat_days);
  }
  return offsets.map(offset => addDays(dueDate, offset));
};

/** `task` has its `machine`. */
export const buildMaintenanceNotifications = (company, rule, task, today) =>
  listStepDates(rule, task.next_due, today).map(date =>
    buildNotification(
      company,
      rule,
      {refType: 'maintenance_task', refId: task.id},
      buildTimestamp(date, rule.send_time),
      {machine: task.machine.name, task: task.title, due_date: formatDate(task.next_due)},
    ),
  );
