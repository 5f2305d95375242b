import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Card from '../../../components/Card';
import FigureRow from '../../../components/FigureRow';
import ListDetailLayout from '../../../components/ListDetailLayout';
import Notice from '../../../components/Notice';
import RecordList from '../../../components/RecordList';
import {useDetailPane} from '../../../hooks/useDetailPane';
import {usePermission} from '../../../hooks/usePermission';
import {selectActiveMachines} from '../../../redux/selectors/machines';
import {selectCurrentBreakdowns, selectScheduledTasks} from '../../../redux/selectors/maintenance';
import {addDays, getBusinessDate} from '../../../utils/dates';
import {DUE_SOON_DAY_COUNT} from '../../../utils/maintenance';
import {formatCount} from '../../../utils/numberFormat';
import {createSearch} from '../../../utils/search';
import MaintenanceTaskDetailScreen from './MaintenanceTaskDetailScreen';
import MaintenanceTaskRow from './MaintenanceTaskRow';

const NO_MACHINES = {
  empty: {
    icon: 'engine-outline',
    title: 'No machines yet',
    message: 'Add a machine, then plan its maintenance.',
  },
  createLabel: 'New machine',
  formScreen: 'MachineForm',
  permission: 'machine.create',
};

const NO_TASKS = {
  empty: {
    icon: 'wrench-outline',
    title: 'No maintenance planned',
    message: 'Add the jobs that repeat, such as greasing or an oil change.',
  },
  createLabel: 'New task',
  formScreen: 'MaintenanceTaskForm',
  permission: 'maintenance.plan',
};

const searchTasks = createSearch(task => [task.title, task.machine.name]);

const MaintenanceSummary = ({tasks}) => {
  const navigation = useNavigation();
  const breakdowns = useSelector(selectCurrentBreakdowns);
  const today = getBusinessDate();
  const lastDueSoonDate = addDays(today, DUE_SOON_DAY_COUNT);
  const overdueCount = tasks.filter(task => task.next_due < today).length;
  const dueCount = tasks.filter(task => task.next_due <= lastDueSoonDate).length;
  const figures = [
    {label: 'Overdue', value: formatCount(overdueCount, 'task')},
    {label: `Next ${DUE_SOON_DAY_COUNT} days`, value: formatCount(dueCount - overdueCount, 'task')},
    {label: 'Broken down', value: formatCount(breakdowns.length, 'machine')},
  ];
  return (
    <>
      {tasks.length > 0 && (
        <Card>
          <FigureRow figures={figures} />
        </Card>
      )}
      {breakdowns.map(({id, machine, description}) => (
        <Notice
          key={id}
          tone="danger"
          icon="engine-off-outline"
          message={`${machine.name}: ${description}`}
          onPress={() => navigation.push('MachineDetail', {machineId: machine.id})}
        />
      ))}
    </>
  );
};

const MaintenanceSection = ({query}) => {
  const navigation = useNavigation();
  const tasks = useSelector(selectScheduledTasks);
  const hasMachines = useSelector(selectActiveMachines).length > 0;
  const {empty, createLabel, formScreen, permission} = hasMachines ? NO_TASKS : NO_MACHINES;
  const canCreate = usePermission(permission);
  const {paneParams, openDetail} = useDetailPane('MaintenanceTaskDetail');

  const renderRow = task => (
    <MaintenanceTaskRow
      task={task}
      isSelected={task.id === paneParams?.taskId}
      onPress={() => openDetail({taskId: task.id})}
    />
  );

  return (
    <ListDetailLayout
      detailScreen={MaintenanceTaskDetailScreen}
      paneParams={paneParams}
      isEmpty={tasks.length === 0}>
      <RecordList
        records={searchTasks(tasks, query)}
        renderRow={renderRow}
        header={!query && <MaintenanceSummary tasks={tasks} />}
        isFiltered={Boolean(query)}
        empty={empty}
        createLabel={createLabel}
        onCreate={canCreate ? () => navigation.push(formScreen) : undefined}
      />
    </ListDetailLayout>
  );
};

export default MaintenanceSection;
