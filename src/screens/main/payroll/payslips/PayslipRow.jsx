import RecordRow from '../../../../components/RecordRow';
import {formatMoney} from '../../../../utils/numberFormat';
import {useQueuedPaymentId} from './useQueuedPaymentId';

const PayslipRow = ({payslip, ...rowProps}) => (
  <RecordRow
    recordId={useQueuedPaymentId(payslip)}
    value={formatMoney(payslip.net)}
    {...rowProps}
  />
);

export default PayslipRow;
