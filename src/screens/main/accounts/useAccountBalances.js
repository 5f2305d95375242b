import {useSelector} from 'react-redux';
import {usePermission} from '../../../hooks/usePermission';
import {useServerQuery} from '../../../hooks/useServerQuery';
import {selectMoneyAccounts} from '../../../redux/selectors/accounts';
import {describeLoadFailure} from '../../../services/api/ApiError';
import {buildRequest} from '../../../services/api/requests';
import {formatTimestamp} from '../../../utils/dates';
import {sumDecimals} from '../../../utils/decimal';

const BALANCES_REQUEST = buildRequest('GET', '/account-balances');

/**
 * Returns `balances` (debit minus credit by account code) and `moneyTotal` (cash and bank), which
 * are undefined until the server has answered once. `staleMessage` is set while it cannot answer.
 * `withheldAccounts` are the codes of the accounts whose balance would reveal pay to this user.
 */
export const useAccountBalances = () => {
  const canViewLedger = usePermission('ledger.view');
  const moneyAccounts = useSelector(selectMoneyAccounts);
  const {data, error, fetchedAt} = useServerQuery(canViewLedger ? BALANCES_REQUEST : null);
  const balances = data?.balances;
  const withheldAccounts = data?.withheld_accounts ?? [];
  const hasMoneyTotal = balances && withheldAccounts.length === 0;
  const describeError = () =>
    data
      ? `Balances last fetched: ${formatTimestamp(fetchedAt)}`
      : describeLoadFailure('Balances', error);

  return {
    balances,
    withheldAccounts,
    moneyTotal: hasMoneyTotal
      ? sumDecimals(moneyAccounts.map(account => balances[account.code]))
      : undefined,
    staleMessage: error && describeError(),
  };
};
