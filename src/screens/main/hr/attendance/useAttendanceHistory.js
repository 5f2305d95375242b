import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {useOlderRecords} from '../../../../hooks/useOlderRecords';
import {selectDayLookup} from '../../../../redux/selectors/attendance';
import {buildRequest} from '../../../../services/api/requests';
import {getBusinessDate, getMonthEnd, listDates} from '../../../../utils/dates';
import {isEmployedOn} from '../../../../utils/hr';

/** Loads the attendance that matches `query`, if the cache may lack some. Returns the status. */
export const useAttendanceHistory = query => {
  const {status, loadMore} = useOlderRecords(
    'attendance',
    buildRequest('GET', '/attendance', {query}),
  );

  useEffect(() => {
    if (status === 'idle') {
      loadMore();
    }
  }, [status, loadMore]);

  return {status, loadMore};
};

/** Returns the employee's days in the month of `monthStart`, and the state of their loading. */
export const useMonthDays = (employee, monthStart) => {
  const getDay = useSelector(selectDayLookup);
  const monthEnd = getMonthEnd(monthStart);
  const history = useAttendanceHistory({
    employee_id: employee.id,
    start_date: monthStart,
    end_date: monthEnd,
  });
  const today = getBusinessDate();
  const days = listDates(monthStart, monthEnd).map(date => getDay(employee, date));
  const elapsedDays = days.filter(({date}) => date <= today && isEmployedOn(employee, date));
  return {days, elapsedDays, history};
};
