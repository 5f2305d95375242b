import {useSelector} from 'react-redux';
import MissingRecordScreen from '../../../components/MissingRecordScreen';
import {useOlderRecord} from '../../../hooks/useOlderRecords';
import {selectPayrollRun, selectPayslip} from '../../../redux/selectors/payroll';
import {buildRequest} from '../../../services/api/requests';

/** Wraps a screen that needs the `run` of the route's `runId`. */
export const withRun = Component => {
  const RunGuard = props => {
    const {runId} = props.route.params;
    const run = useSelector(state => selectPayrollRun(state, runId));
    return run ? (
      <Component {...props} run={run} />
    ) : (
      <MissingRecordScreen title="Payroll" recordId={runId} />
    );
  };
  return RunGuard;
};

/** Wraps a screen that needs the `payslip` of the route's `payslipId`. */
export const withPayslip = Component => {
  const PayslipGuard = props => {
    const {payslipId} = props.route.params;
    const payslip = useSelector(state => selectPayslip(state, payslipId));
    const request = buildRequest('GET', '/payslips/{payslip_id}', {
      params: {payslip_id: payslipId},
    });
    const status = useOlderRecord('payslips', request, Boolean(payslip));
    return payslip ? (
      <Component {...props} payslip={payslip} />
    ) : (
      <MissingRecordScreen title="Payslip" recordId={payslipId} status={status} />
    );
  };
  return PayslipGuard;
};
