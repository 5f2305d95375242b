import {formatDays} from '../../../../utils/hr';
import {formatPayMonth} from '../../../../utils/payroll';
import PayslipRow from './PayslipRow';

const MonthPayslipRow = ({payslip, ...rowProps}) => (
  <PayslipRow
    payslip={payslip}
    title={formatPayMonth(payslip.month)}
    subtitle={`${formatDays(payslip.paid_days)} paid`}
    icon="file-document-outline"
    iconTone="success"
    valueDetail="Net pay"
    {...rowProps}
  />
);

export default MonthPayslipRow;
