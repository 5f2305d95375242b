import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import {selectMachines} from '../../redux/selectors/machines';
import {toRecordOptions} from '../../utils/collections';
import {isInBranch} from '../../utils/stock';
import SelectField from '../forms/SelectField';

const NO_MACHINE = {value: '', label: 'No machine'};

/** The value is a machine's id, or "". An archived machine is listed only while it is chosen. */
const MachineField = ({name, label = 'Machine', branchId, isRequired, ...props}) => {
  const selectedId = useWatch({name});
  const machines = useSelector(selectMachines).filter(
    machine => machine.id === selectedId || (!machine.archived && isInBranch(machine, branchId)),
  );
  const options = [...(isRequired ? [] : [NO_MACHINE]), ...toRecordOptions(machines)];
  return (
    <SelectField name={name} label={label} options={options} isRequired={isRequired} {...props} />
  );
};

export default MachineField;
