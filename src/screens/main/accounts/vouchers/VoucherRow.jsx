import {useSelector} from 'react-redux';
import ListRow from '../../../../components/ListRow';
import {WAITING_TO_SYNC_BADGE} from '../../../../components/StatusBadge';
import {selectUnsettledItemIds} from '../../../../redux/selectors/openAmounts';
import {selectIsWaitingToSync} from '../../../../redux/selectors/queue';
import {formatVoucherNumber, isReversed} from '../../../../utils/accounts';
import {formatDate} from '../../../../utils/dates';
import {joinDetails} from '../../../../utils/text';

const REVERSED_BADGE = {label: 'Reversed', tone: 'danger'};

/**
 * A ListRow with the voucher's date and number. `unsettledBadge` replaces `badge` while the voucher
 * has an open amount. Its sync state and reversal override both.
 */
const VoucherRow = ({voucher, badge, unsettledBadge, ...rowProps}) => {
  const isWaiting = useSelector(state => selectIsWaitingToSync(state, voucher.id));
  const isUnsettled = useSelector(
    state => unsettledBadge && selectUnsettledItemIds(state).has(voucher.id),
  );
  const postedBadge = isUnsettled ? unsettledBadge : badge;
  const statusBadge = isReversed(voucher) ? REVERSED_BADGE : postedBadge;

  return (
    <ListRow
      subtitle={joinDetails(formatDate(voucher.date, 'D MMM'), formatVoucherNumber(voucher))}
      badge={isWaiting ? WAITING_TO_SYNC_BADGE : statusBadge}
      {...rowProps}
    />
  );
};

export default VoucherRow;
