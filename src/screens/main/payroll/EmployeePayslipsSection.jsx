import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import {
  selectEmployeePayslips,
  selectOutstandingAdvances,
  selectUnpaidArrears,
} from '../../../redux/selectors/payroll';
import {formatMoney} from '../../../utils/numberFormat';
import {formatPayMonth} from '../../../utils/payroll';
import AdvanceRow from './advances/AdvanceRow';
import MonthPayslipRow from './payslips/MonthPayslipRow';

/** The latest payslip, the unpaid arrears and the outstanding advances of one employee. */
const EmployeePayslipsSection = ({employee}) => {
  const navigation = useNavigation();
  const [payslip] = useSelector(state => selectEmployeePayslips(state, employee.id));
  const advances = useSelector(state => selectOutstandingAdvances(state, employee.id));
  const arrears = useSelector(state => selectUnpaidArrears(state, employee.id));
  if (!payslip && arrears.length === 0 && advances.length === 0) {
    return null;
  }
  return (
    <Section
      title="Salary"
      actionLabel="All payslips"
      onAction={() => navigation.push('EmployeePayslips', {employeeId: employee.id})}>
      <RowGroup>
        {payslip && (
          <MonthPayslipRow
            payslip={payslip}
            onPress={() => navigation.push('Payslip', {payslipId: payslip.id})}
          />
        )}
        {arrears.map(arrear => (
          <ListRow
            key={arrear.id}
            icon="history"
            iconTone="info"
            title="Arrears due"
            subtitle={`For ${formatPayMonth(arrear.month)}`}
            value={formatMoney(arrear.gross)}
          />
        ))}
        {advances.map(advance => (
          <AdvanceRow
            key={advance.id}
            advance={advance}
            title="Advance"
            onPress={() => navigation.push('EmployeeAdvance', {advanceId: advance.id})}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default EmployeePayslipsSection;
