import ListRow from '../../../../components/ListRow';
import {formatDays} from '../../../../utils/hr';
import {formatMoney} from '../../../../utils/numberFormat';
import {formatPayMonth} from '../../../../utils/payroll';

const MonthPayslipRow = ({payslip, ...rowProps}) => (
  <ListRow
    title={formatPayMonth(payslip.month)}
    subtitle={`${formatDays(payslip.paid_days)} paid`}
    icon="file-document-outline"
    iconTone="success"
    value={formatMoney(payslip.net)}
    valueDetail="Net pay"
    {...rowProps}
  />
);

export default MonthPayslipRow;
