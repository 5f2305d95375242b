import {useSelector} from 'react-redux';
import ListRow from '../../../../components/ListRow';
import {WAITING_TO_SYNC_BADGE} from '../../../../components/StatusBadge';
import {selectIsWaitingToSync} from '../../../../redux/selectors/queue';
import {formatVoucherNumber, isReversed} from '../../../../utils/accounts';
import {formatDate} from '../../../../utils/dates';
import {joinDetails} from '../../../../utils/text';

const REVERSED_BADGE = {label: 'Reversed', tone: 'danger'};

/** A ListRow with the voucher's date and number. Its sync state and reversal override `badge`. */
const VoucherRow = ({voucher, badge, ...rowProps}) => {
  const isWaiting = useSelector(state => selectIsWaitingToSync(state, voucher.id));
  const statusBadge = isReversed(voucher) ? REVERSED_BADGE : badge;

  return (
    <ListRow
      subtitle={joinDetails(formatDate(voucher.date, 'D MMM'), formatVoucherNumber(voucher))}
      badge={isWaiting ? WAITING_TO_SYNC_BADGE : statusBadge}
      {...rowProps}
    />
  );
};

export default VoucherRow;
