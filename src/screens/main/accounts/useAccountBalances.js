import {useSelector} from 'react-redux';
import {usePermission} from '../../../hooks/usePermission';
import {useServerQuery} from '../../../hooks/useServerQuery';
import {selectMoneyAccounts} from '../../../redux/selectors/accounts';
import {buildRequest} from '../../../services/api/requests';
import {sumDecimals} from '../../../utils/decimal';

const BALANCES_REQUEST = buildRequest('GET', '/account-balances');

/**
 * Returns `balances` (debit minus credit by account code) and `moneyTotal` (cash and bank), which
 * are undefined until the server has answered once. Pass `query` to `<BalancesErrorNotice>`.
 * `withheldAccounts` are the codes of the accounts whose balance would reveal pay to this user.
 */
export const useAccountBalances = () => {
  const canViewLedger = usePermission('ledger.view');
  const moneyAccounts = useSelector(selectMoneyAccounts);
  const query = useServerQuery(canViewLedger ? BALANCES_REQUEST : null);
  const balances = query.data?.balances;
  const withheldAccounts = query.data?.withheld_accounts ?? [];
  const hasMoneyTotal = balances && withheldAccounts.length === 0;

  return {
    balances,
    withheldAccounts,
    moneyTotal: hasMoneyTotal
      ? sumDecimals(moneyAccounts.map(account => balances[account.code]))
      : undefined,
    query,
  };
};
