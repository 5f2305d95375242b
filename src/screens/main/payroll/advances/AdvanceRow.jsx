import {formatDate} from '../../../../utils/dates';
import {formatMoney, formatRupees} from '../../../../utils/numberFormat';
import {getAdvanceBalance} from '../../../../utils/payroll';
import VoucherRow from '../../accounts/vouchers/VoucherRow';

const AdvanceRow = ({advance, ...rowProps}) => {
  const balance = getAdvanceBalance(advance);
  const badge = balance.gt(0)
    ? {label: `${formatRupees(balance)} left`, tone: 'warning'}
    : {label: 'Recovered', tone: 'success'};
  return (
    <VoucherRow
      voucher={advance}
      subtitle={formatDate(advance.date)}
      icon="hand-coin-outline"
      value={formatMoney(advance.amount)}
      badge={badge}
      {...rowProps}
    />
  );
};

export default AdvanceRow;
