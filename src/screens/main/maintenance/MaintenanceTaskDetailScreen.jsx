import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import FigureRow from '../../../components/FigureRow';
import ListRow from '../../../components/ListRow';
import MenuSections from '../../../components/MenuSections';
import MissingRecordScreen from '../../../components/MissingRecordScreen';
import OverflowMenu from '../../../components/OverflowMenu';
import RecordSyncNotice from '../../../components/RecordSyncNotice';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import Section from '../../../components/Section';
import StatusBadge from '../../../components/StatusBadge';
import {useArchiveAction} from '../../../hooks/useArchiveAction';
import {usePermission} from '../../../hooks/usePermission';
import {updateMaintenanceTask} from '../../../redux/operations/maintenance';
import {selectMachine} from '../../../redux/selectors/machines';
import {selectMaintenanceLogs, selectMaintenanceTask} from '../../../redux/selectors/maintenance';
import {formatDuration, formatRelativeDate} from '../../../utils/dates';
import {describeTaskStatus, formatInterval} from '../../../utils/maintenance';
import MaintenanceLogRow from './MaintenanceLogRow';

const RECENT_LOG_COUNT = 5;

const MaintenanceTaskDetailScreen = ({navigation, route}) => {
  const {taskId} = route.params;
  const task = useSelector(state => selectMaintenanceTask(state, taskId));
  const machine = useSelector(state => selectMachine(state, task?.machine_id));
  const logs = useSelector(selectMaintenanceLogs).filter(log => log.task_id === taskId);
  const canPlan = usePermission('maintenance.plan');
  const canRecord = usePermission('maintenance.record');
  const archiveAction = useArchiveAction(
    {...task, name: task?.title},
    updateMaintenanceTask,
    'task',
  );

  if (!machine) {
    return <MissingRecordScreen title="Maintenance task" recordId={taskId} />;
  }
  const machineParams = {machineId: machine.id};
  const figures = [
    {label: 'Next due', value: formatRelativeDate(task.next_due)},
    {label: 'Last done', value: task.last_done ? formatRelativeDate(task.last_done) : 'Never'},
  ];
  const editAction = {
    label: 'Edit task',
    icon: 'pencil-outline',
    onPress: () => navigation.push('MaintenanceTaskForm', {taskId}),
  };
  const footer = (
    <Button
      label="Mark done"
      icon="check"
      onPress={() => navigation.push('MaintenanceDoneForm', {taskId})}
    />
  );

  return (
    <Screen
      title={task.title}
      subtitle={machine.name}
      actions={canPlan && <OverflowMenu actions={[editAction, archiveAction]} />}
      header={<FigureRow figures={figures} isOnDark />}
      footer={canRecord && !task.archived && footer}>
      <ScrollBody>
        <RecordSyncNotice recordId={taskId} />
        <Card title="Schedule" accessory={<StatusBadge {...describeTaskStatus(task)} />}>
          <DetailLine label="Repeats" value={formatInterval(task.interval_days)} />
          <DetailLine label="Takes" value={formatDuration(task.duration_minutes)} />
        </Card>
        <RowGroup>
          <ListRow
            title={machine.name}
            subtitle="Machine"
            icon="engine-outline"
            onPress={() => navigation.push('MachineDetail', machineParams)}
          />
        </RowGroup>
        {logs.length > 0 && (
          <Section
            title="Service record"
            actionLabel="See all"
            onAction={() => navigation.push('MachineHistory', machineParams)}>
            <RowGroup>
              {logs.slice(0, RECENT_LOG_COUNT).map(log => (
                <MaintenanceLogRow key={log.id} log={log} />
              ))}
            </RowGroup>
          </Section>
        )}
        <MenuSections
          menu="recordSections"
          entity="maintenance_tasks"
          refType="maintenance_task"
          record={task}
        />
      </ScrollBody>
    </Screen>
  );
};

export default MaintenanceTaskDetailScreen;
