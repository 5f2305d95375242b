import {useSelector} from 'react-redux';
import {usePermission} from '../../../../hooks/usePermission';
import {
  approveCorrection,
  cancelCorrection,
  rejectCorrection,
} from '../../../../redux/operations/attendance';
import {selectDayLookup} from '../../../../redux/selectors/attendance';
import {selectDecisionCheck} from '../../../../redux/selectors/employees';
import {formatDate, formatRelativeDate, formatTime} from '../../../../utils/dates';
import {DAY_BADGES, describePunchTimes, isPending} from '../../../../utils/hr';
import RequestCard from '../RequestCard';

const CorrectionCard = ({correction, employee}) => {
  const day = useSelector(selectDayLookup)(employee, correction.date);
  const canDecideFor = useSelector(selectDecisionCheck);
  const canMark = usePermission('attendance.mark');
  const recorded = (day.row && describePunchTimes(day.row)) || DAY_BADGES[day.state].label;

  return (
    <RequestCard
      request={correction}
      icon="clock-edit-outline"
      title={employee.name}
      subtitle={isPending(correction) ? `Now: ${recorded}` : 'Correction'}
      figures={[
        {label: 'Day', value: formatRelativeDate(correction.date)},
        {label: 'In', value: formatTime(correction.in_time)},
        correction.out_time && {label: 'Out', value: formatTime(correction.out_time)},
      ]}
      approvalMessage={`${employee.name}'s times on ${formatDate(correction.date)} become: ${describePunchTimes(correction)}.`}
      operations={{
        approve: () => approveCorrection(day, correction),
        reject: reason => rejectCorrection(day, correction, reason),
        cancel: () => cancelCorrection(day, correction),
      }}
      canDecide={canMark && canDecideFor(employee.id)}
      canCancel={isPending(correction)}
    />
  );
};

export default CorrectionCard;
