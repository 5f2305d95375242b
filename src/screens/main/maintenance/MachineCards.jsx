import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import {usePermission} from '../../../hooks/usePermission';
import {selectMaintenanceTasks} from '../../../redux/selectors/maintenance';
import {sortRecords} from '../../../utils/collections';
import {formatClockTime, formatDuration} from '../../../utils/dates';
import {formatWeekdays} from '../../../utils/maintenance';
import {formatRate} from '../../../utils/numberFormat';
import BreakdownRow from './BreakdownRow';
import MaintenanceLogRow from './MaintenanceLogRow';
import MaintenanceTaskRow from './MaintenanceTaskRow';
import {useMachineHistory} from './useMachineHistory';

const RECENT_ENTRY_COUNT = 2;

const MachineCards = ({machine}) => {
  const navigation = useNavigation();
  const tasks = useSelector(selectMaintenanceTasks).filter(task => task.machine_id === machine.id);
  const {logs, breakdowns} = useMachineHistory(machine.id);
  const canPlan = usePermission('maintenance.plan') && !machine.archived;

  const handleAddTask = () =>
    navigation.push('MaintenanceTaskForm', {initialValues: {machine_id: machine.id}});

  return (
    <>
      <Card title="Working time">
        <DetailLine label="Days" value={formatWeekdays(machine.working_weekdays)} />
        <DetailLine
          label="Hours"
          value={`${formatDuration(machine.working_hours * 60)} from ${formatClockTime(machine.start_time)}`}
        />
        <DetailLine
          label="Cost per hour"
          value={Number(machine.hourly_rate) > 0 && formatRate(machine.hourly_rate)}
        />
      </Card>
      <Section
        title="Maintenance"
        actionLabel="Add task"
        onAction={canPlan ? handleAddTask : undefined}>
        <RowGroup>
          {tasks.length === 0 && (
            <ListRow
              icon="wrench-outline"
              title="Nothing planned"
              subtitle="Repeating jobs for this machine show here."
            />
          )}
          {sortRecords(tasks, task => task.archived).map(task => (
            <MaintenanceTaskRow
              key={task.id}
              task={task}
              onPress={() => navigation.push('MaintenanceTaskDetail', {taskId: task.id})}
            />
          ))}
        </RowGroup>
      </Section>
      {logs.length + breakdowns.length > 0 && (
        <Section
          title="Service record"
          actionLabel="See all"
          onAction={() => navigation.push('MachineHistory', {machineId: machine.id})}>
          <RowGroup>
            {breakdowns.slice(0, RECENT_ENTRY_COUNT).map(breakdown => (
              <BreakdownRow key={breakdown.id} breakdown={breakdown} />
            ))}
          </RowGroup>
          <RowGroup>
            {logs.slice(0, RECENT_ENTRY_COUNT).map(log => (
              <MaintenanceLogRow key={log.id} log={log} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
};

export default MachineCards;
