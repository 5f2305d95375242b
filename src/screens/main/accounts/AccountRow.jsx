import RecordRow from '../../../components/RecordRow';
import {ACCOUNT_CATEGORY_LABELS, ACCOUNT_GROUPS, formatBalance} from '../../../utils/accounts';
import {joinDetails} from '../../../utils/text';

/** `balance` is debit minus credit, or undefined while it is unknown. */
const AccountRow = ({account, balance, ...rowProps}) => {
  const {label, category} = ACCOUNT_GROUPS[account.group];
  const groupLabel = label === account.name ? ACCOUNT_CATEGORY_LABELS[category] : label;
  const lastDigits = account.bank_account_number.slice(-4);

  return (
    <RecordRow
      recordId={account.id}
      title={account.name}
      subtitle={joinDetails(groupLabel, lastDigits && `Ends in ${lastDigits}`)}
      value={balance && formatBalance(balance)}
      {...rowProps}
    />
  );
};

export default AccountRow;
