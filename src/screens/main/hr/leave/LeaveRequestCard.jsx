import {useSelector} from 'react-redux';
import {usePermission} from '../../../../hooks/usePermission';
import {
  approveLeaveRequest,
  cancelLeaveRequest,
  rejectLeaveRequest,
} from '../../../../redux/operations/leave';
import {selectDayLookup, selectIsMonthLocked} from '../../../../redux/selectors/attendance';
import {selectDecisionCheck, selectOwnEmployee} from '../../../../redux/selectors/employees';
import {selectLeaveTypesByCode} from '../../../../redux/selectors/leave';
import {formatRelativeDate, getBusinessDate} from '../../../../utils/dates';
import {
  DAY_PART_LABELS,
  countLeaveDays,
  describeDateRange,
  formatDays,
  isPending,
} from '../../../../utils/hr';
import RequestCard from '../RequestCard';

const LeaveRequestCard = ({request, employee}) => {
  const typeName = useSelector(selectLeaveTypesByCode).get(request.type)?.name ?? 'Leave';
  const getDay = useSelector(selectDayLookup);
  const canDecideFor = useSelector(selectDecisionCheck);
  const canDecide = usePermission('leave.approve') && canDecideFor(employee.id);
  const isOwnRequest = useSelector(selectOwnEmployee) === employee;
  const isLocked = useSelector(state =>
    request.dates.some(date => selectIsMonthLocked(state, date)),
  );
  const canCancelApproved = canDecide || (isOwnRequest && request.from > getBusinessDate());
  const daysText = formatDays(countLeaveDays(request));

  const listDays = () => request.dates.map(date => getDay(employee, date));

  return (
    <RequestCard
      request={request}
      icon="calendar-remove-outline"
      title={employee.name}
      subtitle={typeName}
      figures={[
        {label: 'From', value: formatRelativeDate(request.from)},
        {label: 'To', value: formatRelativeDate(request.to)},
        {
          label: request.day_part === 'full' ? 'Leave' : DAY_PART_LABELS[request.day_part],
          value: daysText,
        },
      ]}
      approvalMessage={`${employee.name} takes ${daysText} of ${typeName}: ${describeDateRange(request)}.`}
      operations={{
        approve: () => approveLeaveRequest(employee, request, listDays()),
        reject: reason => rejectLeaveRequest(employee, request, reason),
        cancel: () => cancelLeaveRequest(employee, request, listDays()),
      }}
      canDecide={canDecide}
      canCancel={
        request.status === 'approved'
          ? canCancelApproved && !isLocked
          : isOwnRequest && isPending(request)
      }
    />
  );
};

export default LeaveRequestCard;
