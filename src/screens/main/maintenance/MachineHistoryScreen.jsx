import {useState} from 'react';
import {useSelector} from 'react-redux';
import ChipGroup from '../../../components/ChipGroup';
import RecordList from '../../../components/RecordList';
import Screen from '../../../components/Screen';
import {requireRecord} from '../../../components/requireRecord';
import {useOlderRecords} from '../../../hooks/useOlderRecords';
import {selectMachine} from '../../../redux/selectors/machines';
import {buildRequest} from '../../../services/api/requests';
import {toOptions} from '../../../utils/collections';
import BreakdownRow from './BreakdownRow';
import MaintenanceLogRow from './MaintenanceLogRow';
import {useMachineHistory} from './useMachineHistory';

const VIEW_OPTIONS = toOptions({logs: 'Maintenance', breakdowns: 'Breakdowns'});

const NO_LOGS = {
  icon: 'wrench-check-outline',
  title: 'No maintenance yet',
  message: 'Each task that is marked done shows here.',
};

const NO_BREAKDOWNS = {
  icon: 'engine-outline',
  title: 'No breakdowns',
  message: 'Each breakdown shows here with its downtime.',
};

const renderLog = log => <MaintenanceLogRow log={log} />;

const renderBreakdown = breakdown => <BreakdownRow breakdown={breakdown} />;

const MachineHistoryScreen = ({route}) => {
  const {machineId} = route.params;
  const machine = useSelector(state => selectMachine(state, machineId));
  const {logs, breakdowns} = useMachineHistory(machineId);
  const query = {machine_id: machineId};
  const olderLogs = useOlderRecords(
    'maintenance_logs',
    buildRequest('GET', '/maintenance-logs', {query}),
  );
  const olderBreakdowns = useOlderRecords(
    'breakdowns',
    buildRequest('GET', '/breakdowns', {query}),
  );
  const [chosenView, setChosenView] = useState(null);
  const view = chosenView ?? (logs.length > 0 ? 'logs' : 'breakdowns');

  return (
    <Screen title="Machine history" subtitle={machine?.name}>
      <ChipGroup
        label="Kind of entry"
        options={VIEW_OPTIONS}
        value={view}
        onChange={setChosenView}
        isScrollable
      />
      {view === 'logs' && (
        <RecordList records={logs} renderRow={renderLog} olderRecords={olderLogs} empty={NO_LOGS} />
      )}
      {view === 'breakdowns' && (
        <RecordList
          records={breakdowns}
          renderRow={renderBreakdown}
          olderRecords={olderBreakdowns}
          empty={NO_BREAKDOWNS}
        />
      )}
    </Screen>
  );
};

export default requireRecord(MachineHistoryScreen, {
  title: 'Machine history',
  idParam: 'machineId',
  selectRecord: selectMachine,
});
