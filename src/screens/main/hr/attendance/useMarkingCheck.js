import {useSelector} from 'react-redux';
import {usePermission} from '../../../../hooks/usePermission';
import {selectIsMonthLocked} from '../../../../redux/selectors/attendance';
import {selectDecisionCheck} from '../../../../redux/selectors/employees';

/** Returns `canMark(day)`: whether the user may mark that day by hand. */
export const useMarkingCheck = date => {
  const hasPermission = usePermission('attendance.mark');
  const canDecideFor = useSelector(selectDecisionCheck);
  const isLocked = useSelector(state => selectIsMonthLocked(state, date));
  return day =>
    hasPermission && !isLocked && day.state !== 'leave' && canDecideFor(day.employee.id);
};
