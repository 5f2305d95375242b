import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import ListDetailLayout from '../../../components/ListDetailLayout';
import RecordList from '../../../components/RecordList';
import RecordRow from '../../../components/RecordRow';
import {useDetailPane} from '../../../hooks/useDetailPane';
import {usePermission} from '../../../hooks/usePermission';
import {selectBranchFilter, selectLocation} from '../../../redux/selectors/company';
import {selectMachines, selectOpenBreakdownsByMachineId} from '../../../redux/selectors/machines';
import {filterByBranch, sortRecords} from '../../../utils/collections';
import {describeMachineStatus} from '../../../utils/maintenance';
import {formatNumber} from '../../../utils/numberFormat';
import {searchByName} from '../../../utils/search';
import {joinDetails} from '../../../utils/text';
import MachineDetailScreen from './MachineDetailScreen';

const EMPTY_STATE = {
  icon: 'engine-outline',
  title: 'No machines yet',
  message: 'Add a machine to schedule work and maintenance.',
};

const MachineRow = ({machine, ...props}) => {
  const location = useSelector(state => selectLocation(state, machine.location_id));
  const isDown = useSelector(selectOpenBreakdownsByMachineId).has(machine.id);
  const badge = describeMachineStatus(machine, isDown);
  return (
    <RecordRow
      recordId={machine.id}
      title={machine.name}
      subtitle={joinDetails(location?.name, `${formatNumber(machine.working_hours)} h a day`)}
      icon={isDown ? 'engine-off-outline' : 'engine-outline'}
      iconTone={isDown ? 'danger' : 'neutral'}
      badge={badge}
      {...props}
    />
  );
};

const MachineListSection = ({query}) => {
  const navigation = useNavigation();
  const branch = useSelector(selectBranchFilter);
  const machines = filterByBranch(useSelector(selectMachines), branch);
  const canCreate = usePermission('machine.create');
  const {paneParams, openDetail} = useDetailPane('MachineDetail');

  const renderRow = machine => (
    <MachineRow
      machine={machine}
      isSelected={machine.id === paneParams?.machineId}
      onPress={() => openDetail({machineId: machine.id})}
    />
  );

  return (
    <ListDetailLayout
      detailScreen={MachineDetailScreen}
      paneParams={paneParams}
      isEmpty={machines.length === 0}>
      <RecordList
        records={sortRecords(searchByName(machines, query), machine => machine.archived)}
        renderRow={renderRow}
        isFiltered={Boolean(query)}
        empty={EMPTY_STATE}
        createLabel="New machine"
        onCreate={canCreate ? () => navigation.push('MachineForm') : undefined}
      />
    </ListDetailLayout>
  );
};

export default MachineListSection;
