import {useState} from 'react';
import {useSelector} from 'react-redux';
import DetailLine from '../../../../components/DetailLine';
import ListRow from '../../../../components/ListRow';
import MissingRecordScreen from '../../../../components/MissingRecordScreen';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import {useOlderRecord} from '../../../../hooks/useOlderRecords';
import {usePermission} from '../../../../hooks/usePermission';
import {reverseSalaryPayment} from '../../../../redux/operations/payroll';
import {selectAccountByCode} from '../../../../redux/selectors/accounts';
import {selectEmployeesById} from '../../../../redux/selectors/employees';
import {selectPayrollRun, selectSalaryPayment} from '../../../../redux/selectors/payroll';
import {buildRequest} from '../../../../services/api/requests';
import {sortByName} from '../../../../utils/collections';
import {formatCount, formatMoney} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';
import VoucherDetailLayout from '../../accounts/vouchers/VoucherDetailLayout';

const REVERSAL = {label: 'Reverse payment', buildOperation: reverseSalaryPayment};
const COLLAPSED_ROW_COUNT = 3;

const PaidEmployees = ({employeeIds}) => {
  const employeesById = useSelector(selectEmployeesById);
  const [isExpanded, setIsExpanded] = useState(false);
  const employees = sortByName(employeeIds.flatMap(id => employeesById.get(id) ?? []));
  const visibleEmployees = isExpanded ? employees : employees.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Section
      title={formatCount(employeeIds.length, 'employee')}
      actionLabel="Show all"
      onAction={visibleEmployees.length < employees.length ? () => setIsExpanded(true) : undefined}>
      <RowGroup>
        {visibleEmployees.map(({id, name, code, designation}) => (
          <ListRow key={id} title={name} subtitle={joinDetails(code, designation)} />
        ))}
      </RowGroup>
    </Section>
  );
};

const SalaryPaymentScreen = ({route}) => {
  const {paymentId} = route.params;
  const payment = useSelector(state => selectSalaryPayment(state, paymentId));
  const run = useSelector(state => selectPayrollRun(state, payment?.run_id));
  const account = useSelector(state => selectAccountByCode(state, payment?.account));
  const canReverse = usePermission('payroll.pay');
  const request = buildRequest('GET', '/salary-payments/{payment_id}', {
    params: {payment_id: paymentId},
  });
  const status = useOlderRecord('salary_payments', request, Boolean(payment));

  if (!run) {
    return <MissingRecordScreen title="Salary payment" recordId={paymentId} status={status} />;
  }
  return (
    <VoucherDetailLayout
      voucher={payment}
      entity="salary_payments"
      refType="salary_payment"
      title="Salary payment"
      figures={[{label: run.name, value: formatMoney(payment.amount)}]}
      details={<DetailLine label="Paid from" value={account?.name} />}
      reversal={canReverse && REVERSAL}>
      <PaidEmployees employeeIds={payment.employee_ids} />
    </VoucherDetailLayout>
  );
};

export default SalaryPaymentScreen;
