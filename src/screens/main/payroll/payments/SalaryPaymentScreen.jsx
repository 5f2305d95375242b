import {useSelector} from 'react-redux';
import Card from '../../../../components/Card';
import DetailLine from '../../../../components/DetailLine';
import MissingRecordScreen from '../../../../components/MissingRecordScreen';
import Text from '../../../../components/Text';
import {useOlderRecord} from '../../../../hooks/useOlderRecords';
import {usePermission} from '../../../../hooks/usePermission';
import {reverseSalaryPayment} from '../../../../redux/operations/payroll';
import {selectAccountByCode} from '../../../../redux/selectors/accounts';
import {selectEmployeesById} from '../../../../redux/selectors/employees';
import {selectPayrollRun, selectSalaryPayment} from '../../../../redux/selectors/payroll';
import {buildRequest} from '../../../../services/api/requests';
import {formatCount, formatMoney} from '../../../../utils/numberFormat';
import VoucherDetailLayout from '../../accounts/vouchers/VoucherDetailLayout';

const REVERSAL = {label: 'Reverse payment', buildOperation: reverseSalaryPayment};

const SalaryPaymentScreen = ({route}) => {
  const {paymentId} = route.params;
  const payment = useSelector(state => selectSalaryPayment(state, paymentId));
  const run = useSelector(state => selectPayrollRun(state, payment?.run_id));
  const account = useSelector(state => selectAccountByCode(state, payment?.account));
  const employeesById = useSelector(selectEmployeesById);
  const canReverse = usePermission('payroll.pay');
  const request = buildRequest('GET', '/salary-payments/{payment_id}', {
    params: {payment_id: paymentId},
  });
  const status = useOlderRecord('salary_payments', request, Boolean(payment));

  if (!run) {
    return <MissingRecordScreen title="Salary payment" recordId={paymentId} status={status} />;
  }
  const names = payment.employee_ids.map(id => employeesById.get(id)?.name).sort();
  return (
    <VoucherDetailLayout
      voucher={payment}
      entity="salary_payments"
      refType="salary_payment"
      title="Salary payment"
      figures={[{label: run.name, value: formatMoney(payment.amount)}]}
      details={<DetailLine label="Paid from" value={account?.name} />}
      reversal={canReverse && REVERSAL}>
      <Card title={formatCount(names.length, 'employee')}>
        <Text color="secondaryText">{names.join(', ')}</Text>
      </Card>
    </VoucherDetailLayout>
  );
};

export default SalaryPaymentScreen;
