import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import FigureRow from '../../../components/FigureRow';
import MenuSections from '../../../components/MenuSections';
import MissingRecordScreen from '../../../components/MissingRecordScreen';
import Notice from '../../../components/Notice';
import OverflowMenu from '../../../components/OverflowMenu';
import RecordSyncNotice from '../../../components/RecordSyncNotice';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import {useArchiveAction} from '../../../hooks/useArchiveAction';
import {usePermission} from '../../../hooks/usePermission';
import {updateMachine} from '../../../redux/operations/maintenance';
import {selectLocation} from '../../../redux/selectors/company';
import {selectMachine, selectOpenBreakdownsByMachineId} from '../../../redux/selectors/machines';
import {getCurrentTimestamp} from '../../../utils/clock';
import {formatDuration, formatTimestamp} from '../../../utils/dates';
import {
  DOWNTIME_DAY_COUNT,
  calculateRecentDowntime,
  describeMachineStatus,
} from '../../../utils/maintenance';
import {joinDetails} from '../../../utils/text';
import MachineCards from './MachineCards';
import {useMachineHistory} from './useMachineHistory';

const MachineDetailScreen = ({navigation, route}) => {
  const {machineId} = route.params;
  const machine = useSelector(state => selectMachine(state, machineId));
  const location = useSelector(state => selectLocation(state, machine?.location_id));
  const openBreakdown = useSelector(selectOpenBreakdownsByMachineId).get(machineId);
  const {breakdowns} = useMachineHistory(machineId);
  const canUpdate = usePermission('machine.update');
  const canRecord = usePermission('maintenance.record');
  const archiveAction = useArchiveAction(machine, updateMachine, 'machine');

  if (!machine) {
    return <MissingRecordScreen title="Machine" recordId={machineId} />;
  }
  const figures = [
    {label: 'Status', value: describeMachineStatus(machine, Boolean(openBreakdown)).label},
    {
      label: `Downtime, last ${DOWNTIME_DAY_COUNT} days`,
      value: formatDuration(calculateRecentDowntime(breakdowns, getCurrentTimestamp())),
    },
  ];
  const editAction = {
    label: 'Edit machine',
    icon: 'pencil-outline',
    onPress: () => navigation.push('MachineForm', {machineId}),
  };
  const footer = openBreakdown ? (
    <Button
      label="Mark repaired"
      onPress={() => navigation.push('RepairForm', {breakdownId: openBreakdown.id})}
    />
  ) : (
    <Button
      label="Report breakdown"
      onPress={() => navigation.push('BreakdownForm', {machineId})}
    />
  );

  return (
    <Screen
      title={machine.name}
      subtitle={location?.name}
      actions={canUpdate && <OverflowMenu actions={[editAction, archiveAction]} />}
      header={<FigureRow figures={figures} isOnDark />}
      footer={canRecord && !machine.archived && footer}>
      <ScrollBody>
        <RecordSyncNotice recordId={machineId} />
        {openBreakdown && (
          <Notice
            tone="danger"
            icon="engine-off-outline"
            message={joinDetails(
              openBreakdown.description,
              formatTimestamp(openBreakdown.started_at),
            )}
          />
        )}
        <MachineCards machine={machine} />
        <MenuSections menu="recordSections" entity="machines" refType="machine" record={machine} />
      </ScrollBody>
    </Screen>
  );
};

export default MachineDetailScreen;
