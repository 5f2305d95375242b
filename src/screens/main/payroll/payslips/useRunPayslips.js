import {useSelector} from 'react-redux';
import {useOlderRecords} from '../../../../hooks/useOlderRecords';
import {selectRunPayslips} from '../../../../redux/selectors/payroll';
import {buildRequest} from '../../../../services/api/requests';

/** Returns the run's cached `payslips`, and `olderRecords` while the cache lacks some of them. */
export const useRunPayslips = run => {
  const payslips = useSelector(state => selectRunPayslips(state, run.id));
  const olderRecords = useOlderRecords(
    'payslips',
    buildRequest('GET', '/payslips', {query: {run_id: run.id}}),
  );
  return {payslips, olderRecords: payslips.length < run.employee_count ? olderRecords : undefined};
};
