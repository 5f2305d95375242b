import {useSelector} from 'react-redux';
import {createRecordGuard} from '../../../components/createRecordGuard';
import {useOlderRecord} from '../../../hooks/useOlderRecords';
import {selectPayrollRun, selectPayslip} from '../../../redux/selectors/payroll';
import {buildRequest} from '../../../services/api/requests';

const useRun = runId => ({record: useSelector(state => selectPayrollRun(state, runId))});

const usePayslip = payslipId => {
  const record = useSelector(state => selectPayslip(state, payslipId));
  const request = buildRequest('GET', '/payslips/{payslip_id}', {params: {payslip_id: payslipId}});
  return {record, status: useOlderRecord('payslips', request, Boolean(record))};
};

export const withRun = createRecordGuard({
  title: 'Payroll',
  idParam: 'runId',
  propName: 'run',
  useRecord: useRun,
});

export const withPayslip = createRecordGuard({
  title: 'Payslip',
  idParam: 'payslipId',
  propName: 'payslip',
  useRecord: usePayslip,
});
