import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import RowGroup from '../../../../components/RowGroup';
import Section from '../../../../components/Section';
import {selectRunPayments} from '../../../../redux/selectors/payroll';
import {formatCount, formatRupees} from '../../../../utils/numberFormat';
import VoucherRow from '../../accounts/vouchers/VoucherRow';

const RunPaymentsSection = ({run}) => {
  const navigation = useNavigation();
  const payments = useSelector(state => selectRunPayments(state, run.id));
  if (payments.length === 0) {
    return null;
  }
  return (
    <Section title={`Paid ${formatRupees(run.paid_amount)} of ${formatRupees(run.net)}`}>
      <RowGroup>
        {payments.map(payment => (
          <VoucherRow
            key={payment.id}
            voucher={payment}
            title={formatCount(payment.employee_ids.length, 'salary', 'salaries')}
            icon="bank-check"
            iconTone="success"
            value={formatRupees(payment.amount)}
            onPress={() => navigation.push('SalaryPayment', {paymentId: payment.id})}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default RunPaymentsSection;
