import {useSelector} from 'react-redux';
import ListRow from '../../../components/ListRow';
import {WAITING_TO_SYNC_BADGE} from '../../../components/StatusBadge';
import {selectIsWaitingToSync} from '../../../redux/selectors/queue';
import {ACCOUNT_CATEGORY_LABELS, ACCOUNT_GROUPS, formatBalance} from '../../../utils/accounts';
import {joinDetails} from '../../../utils/text';

/** `balance` is debit minus credit, or undefined while it is unknown. */
const AccountRow = ({account, balance, ...rowProps}) => {
  const isWaiting = useSelector(state => selectIsWaitingToSync(state, account.id));
  const {label, category} = ACCOUNT_GROUPS[account.group];
  const groupLabel = label === account.name ? ACCOUNT_CATEGORY_LABELS[category] : label;
  const lastDigits = account.bank_account_number.slice(-4);

  return (
    <ListRow
      title={account.name}
      subtitle={joinDetails(groupLabel, lastDigits && `Ends in ${lastDigits}`)}
      value={balance && formatBalance(balance)}
      badge={isWaiting ? WAITING_TO_SYNC_BADGE : undefined}
      {...rowProps}
    />
  );
};

export default AccountRow;
