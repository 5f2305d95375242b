import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import FigureRow from '../../../components/FigureRow';
import MenuSections from '../../../components/MenuSections';
import MissingRecordScreen from '../../../components/MissingRecordScreen';
import Notice from '../../../components/Notice';
import OverflowMenu from '../../../components/OverflowMenu';
import RecordSyncNotice from '../../../components/RecordSyncNotice';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import {useArchiveAction} from '../../../hooks/useArchiveAction';
import {usePermission} from '../../../hooks/usePermission';
import {updateAccount} from '../../../redux/operations/accounts';
import {selectAccount} from '../../../redux/selectors/accounts';
import {
  ACCOUNT_GROUPS,
  JOURNAL_KINDS,
  MONEY_GROUPS,
  acceptsOpeningBalance,
  formatBalance,
  isAddedAccount,
} from '../../../utils/accounts';
import BalancesErrorNotice from './BalancesErrorNotice';
import LedgerSection from './LedgerSection';
import {useAccountBalances} from './useAccountBalances';

const LedgerAccountDetailScreen = ({navigation, route}) => {
  const {accountId} = route.params;
  const account = useSelector(state => selectAccount(state, accountId));
  const canManageAccounts = usePermission('account.manage');
  const canCreateJournal = usePermission('journal.create');
  const canViewLedger = usePermission('ledger.view');
  const archiveAction = useArchiveAction(account, updateAccount, 'account');
  const {balances, query: balancesQuery} = useAccountBalances();

  if (!account) {
    return <MissingRecordScreen title="Account" recordId={accountId} />;
  }

  const balance = balances?.[account.code];
  const canPost = canCreateJournal && !account.archived;
  const actions = [
    canManageAccounts && {
      label: 'Edit account',
      icon: 'pencil-outline',
      onPress: () => navigation.push('AccountForm', {accountId}),
    },
    canPost &&
      acceptsOpeningBalance(account) && {
        label: 'Add opening balance',
        icon: JOURNAL_KINDS.opening_balance.icon,
        onPress: () => navigation.push('OpeningBalanceForm', {accountCode: account.code}),
      },
    canManageAccounts && isAddedAccount(account) && archiveAction,
  ];

  const handleTransfer = () =>
    navigation.push('MoneyTransferForm', {
      initialValues: {from_account: account.code, to_account: ''},
    });

  return (
    <Screen
      title={account.name}
      subtitle={ACCOUNT_GROUPS[account.group].label}
      actions={<OverflowMenu actions={actions} />}
      header={
        balance && (
          <FigureRow figures={[{label: 'Balance today', value: formatBalance(balance)}]} isOnDark />
        )
      }
      footer={
        canPost &&
        MONEY_GROUPS.includes(account.group) && (
          <Button label="Transfer money" onPress={handleTransfer} />
        )
      }>
      <ScrollBody>
        <BalancesErrorNotice query={balancesQuery} />
        <RecordSyncNotice recordId={accountId} />
        {account.archived && (
          <Notice tone="warning" icon="archive-outline" message="This account is archived." />
        )}
        {account.bank_account_number || account.bank_ifsc ? (
          <Card title="Bank details">
            <DetailLine label="Account number" value={account.bank_account_number} />
            <DetailLine label="IFSC" value={account.bank_ifsc} />
          </Card>
        ) : null}
        {canViewLedger && (
          <LedgerSection report="account-ledger" filters={{account: account.code}} rowCount={20} />
        )}
        <MenuSections menu="recordSections" entity="accounts" refType="account" record={account} />
      </ScrollBody>
    </Screen>
  );
};

export default LedgerAccountDetailScreen;
