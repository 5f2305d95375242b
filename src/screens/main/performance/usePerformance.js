import {useSelector} from 'react-redux';
import {usePermission} from '../../../hooks/usePermission';
import {useServerQuery} from '../../../hooks/useServerQuery';
import {selectDecisionCheck} from '../../../redux/selectors/employees';
import {buildRequest} from '../../../services/api/requests';

/** Queries the figures of `{employee_id, start_date, end_date}`. A falsy `period` waits. */
export const usePerformanceFigures = period => {
  const {employee_id, start_date, end_date} = period || {};
  return useServerQuery(
    period
      ? buildRequest('GET', '/performance-figures', {query: {employee_id, start_date, end_date}})
      : null,
  );
};

export const useCanManagePerformance = employeeId => {
  const canDecideFor = useSelector(selectDecisionCheck);
  return usePermission('performance.manage') && canDecideFor(employeeId);
};
