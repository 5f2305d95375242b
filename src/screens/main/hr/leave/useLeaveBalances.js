import {useSelector} from 'react-redux';
import {useServerQuery} from '../../../../hooks/useServerQuery';
import {selectLeaveRequests, selectLeaveTypesByCode} from '../../../../redux/selectors/leave';
import {buildRequest} from '../../../../services/api/requests';
import {getBusinessDate} from '../../../../utils/dates';
import {countLeaveDays, isPending} from '../../../../utils/hr';

/**
 * Returns `balances`, each `{leaveType, allowedDays, remainingDays}`, from the server's
 * last answer. Pending requests come from the cache, so those made offline count too. For a type
 * without a limit, `allowedDays` and `remainingDays` are Infinity.
 *
 * With a `draft` request, the balances are those of its year, without the draft itself.
 */
export const useLeaveBalances = (employee, draft) => {
  const year = (draft?.from ?? getBusinessDate()).slice(0, 4);
  const typesByCode = useSelector(selectLeaveTypesByCode);
  const pendingRequests = useSelector(selectLeaveRequests).filter(
    request =>
      request.employee_id === employee.id && isPending(request) && request.id !== draft?.id,
  );
  // An employee without a revision has not reached the server.
  const {data, error, refetch} = useServerQuery(
    employee.revision
      ? buildRequest('GET', '/leave-balances', {query: {employee_id: employee.id, year}})
      : null,
  );

  const toBalance = ({type, allowed_days, taken_days}) => {
    const allowedDays = Number(allowed_days ?? Infinity);
    const takenDays = pendingRequests
      .filter(request => request.type === type)
      .reduce((total, request) => total + countLeaveDays(request, year), Number(taken_days));
    return {leaveType: typesByCode.get(type), allowedDays, remainingDays: allowedDays - takenDays};
  };

  return {
    balances: data?.items.map(toBalance).filter(balance => balance.leaveType),
    isLoading: Boolean(employee.revision) && !data && !error,
    error,
    refetch,
  };
};
