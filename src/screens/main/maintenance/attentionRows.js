import {createSelector} from '@reduxjs/toolkit';
import {selectCurrentBreakdowns, selectScheduledTasks} from '../../../redux/selectors/maintenance';
import {getBusinessDate} from '../../../utils/dates';
import {describeTaskStatus} from '../../../utils/maintenance';
import {joinDetails} from '../../../utils/text';

const describeBreakdown = ({id, machine, description}) => ({
  id,
  branchId: machine.branch_id,
  title: `${machine.name} is broken down`,
  subtitle: description,
  icon: 'engine-off-outline',
  tone: 'danger',
  screen: 'MachineDetail',
  params: {machineId: machine.id},
});

const describeTask = task => {
  const {id, machine, title} = task;
  const {label, tone} = describeTaskStatus(task);
  return {
    id,
    branchId: machine.branch_id,
    title,
    subtitle: joinDetails(machine.name, label),
    icon: 'wrench-outline',
    tone,
    screen: 'MaintenanceTaskDetail',
    params: {taskId: id},
  };
};

export const selectMaintenanceAttentionRows = createSelector(
  [selectCurrentBreakdowns, selectScheduledTasks, () => getBusinessDate()],
  (breakdowns, tasks, today) => [
    ...breakdowns.map(describeBreakdown),
    ...tasks.filter(task => task.next_due <= today).map(describeTask),
  ],
);
