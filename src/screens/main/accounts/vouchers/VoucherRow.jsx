import {useSelector} from 'react-redux';
import RecordRow from '../../../../components/RecordRow';
import {selectUnsettledItemIds} from '../../../../redux/selectors/openAmounts';
import {formatVoucherNumber, isReversed} from '../../../../utils/accounts';
import {formatDate} from '../../../../utils/dates';
import {joinDetails} from '../../../../utils/text';

const REVERSED_BADGE = {label: 'Reversed', tone: 'danger'};

/**
 * A ListRow with the voucher's date and number. `unsettledBadge` replaces `badge` while the voucher
 * has an open amount. Its sync state and reversal override both.
 */
const VoucherRow = ({voucher, badge, unsettledBadge, ...rowProps}) => {
  const isUnsettled = useSelector(
    state => unsettledBadge && selectUnsettledItemIds(state).has(voucher.id),
  );
  const postedBadge = isUnsettled ? unsettledBadge : badge;
  const statusBadge = isReversed(voucher) ? REVERSED_BADGE : postedBadge;

  return (
    <RecordRow
      recordId={voucher.id}
      subtitle={joinDetails(formatDate(voucher.date, 'D MMM'), formatVoucherNumber(voucher))}
      badge={statusBadge}
      {...rowProps}
    />
  );
};

export default VoucherRow;
