import {useSelector} from 'react-redux';
import {selectBreakdowns} from '../../../redux/selectors/machines';
import {selectMaintenanceLogs} from '../../../redux/selectors/maintenance';

/** Returns a machine's `logs` and `breakdowns`, each newest first. */
export const useMachineHistory = machineId => {
  const isOfMachine = record => record.machine_id === machineId;
  return {
    logs: useSelector(selectMaintenanceLogs).filter(isOfMachine),
    breakdowns: useSelector(selectBreakdowns).filter(isOfMachine),
  };
};
