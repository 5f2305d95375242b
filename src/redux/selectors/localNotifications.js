import {createSelector} from '@reduxjs/toolkit';
import {getDayStartMs} from '../../utils/dates';
import {
  buildFollowUpNotification,
  buildMaintenanceNotifications,
} from '../../utils/localNotifications';
import {selectCompany} from './company';
import {selectOwnFollowUpLeads} from './leads';
import {selectMachinesById} from './machines';
import {selectMaintenanceTasks} from './maintenance';
import {selectNotificationRules} from './reminders';
import {selectAccess} from './session';

const createRuleSelector = kind => state =>
  selectNotificationRules(state).find(rule => rule.kind === kind && rule.is_enabled);

const selectToday = (_, today) => today;

const selectFollowUpNotifications = createSelector(
  [selectCompany, createRuleSelector('follow_up'), selectOwnFollowUpLeads, selectToday],
  (company, rule, leads, today) => {
    const dayStartMs = getDayStartMs(today);
    return (rule ? leads : [])
      .filter(lead => Date.parse(lead.next_follow_up) >= dayStartMs)
      .map(lead => buildFollowUpNotification(company, rule, lead));
  },
);

const selectSubscribedMaintenanceRule = createSelector(
  [createRuleSelector('maintenance'), selectAccess],
  (rule, access) => (rule?.role_ids.some(id => access.role_ids.includes(id)) ? rule : null),
);

const selectMaintenanceNotifications = createSelector(
  [
    selectCompany,
    selectSubscribedMaintenanceRule,
    selectMaintenanceTasks,
    selectMachinesById,
    selectToday,
  ],
  (company, rule, tasks, machinesById, today) =>
    (rule ? tasks : [])
      .map(task => ({...task, machine: machinesById.get(task.machine_id)}))
      .filter(({archived, machine}) => machine && !archived && !machine.archived)
      .flatMap(task => buildMaintenanceNotifications(company, rule, task, today)),
);

/** Selects the user's notifications from `today` on, whichever branch is chosen on Home. */
export const selectLocalNotifications = createSelector(
  [selectFollowUpNotifications, selectMaintenanceNotifications],
  (followUps, maintenance) => [...followUps, ...maintenance],
);
