import {useSelector} from 'react-redux';
import EmptyState from '../../../components/EmptyState';
import Notice from '../../../components/Notice';
import RecordList from '../../../components/RecordList';
import RecordRow from '../../../components/RecordRow';
import Screen from '../../../components/Screen';
import {usePermission} from '../../../hooks/usePermission';
import {selectAccountTxns, selectBankAccounts} from '../../../redux/selectors/banking';
import {selectHasEveryBranch} from '../../../redux/selectors/company';
import {formatDate} from '../../../utils/dates';
import {describeBankAccount} from './bankText';

const NO_ACCOUNTS = {
  icon: 'bank-outline',
  title: 'No bank accounts yet',
  message: 'Add a bank account to import its statements.',
};

const BankAccountRow = ({account, onPress}) => {
  const txns = useSelector(state => selectAccountTxns(state, account.code));
  const lastTxn = txns.at(-1);
  const openCount = txns.filter(txn => !txn.is_matched).length;
  const badge = openCount
    ? {label: `${openCount} to match`, tone: 'warning'}
    : {label: 'All matched', tone: 'success'};
  return (
    <RecordRow
      recordId={account.id}
      icon="bank-outline"
      title={describeBankAccount(account)}
      subtitle={lastTxn ? `Up to ${formatDate(lastTxn.date)}` : 'No statement yet'}
      badge={lastTxn && badge}
      onPress={onPress}
    />
  );
};

const BankAccountListScreen = ({navigation}) => {
  const accounts = useSelector(selectBankAccounts);
  const hasEveryBranch = useSelector(selectHasEveryBranch);
  const canManageAccounts = usePermission('account.manage');

  const handleCreate = () => navigation.navigate('AccountForm', {initialValues: {group: 'bank'}});

  if (!hasEveryBranch) {
    return (
      <Screen title="Bank reconciliation">
        <EmptyState
          icon="source-branch"
          title="A bank statement covers every branch"
          message="Ask the owner for access to all branches. The bank account's ledger shows the entries of your own."
        />
      </Screen>
    );
  }

  return (
    <Screen title="Bank reconciliation" subtitle="Choose an account">
      <RecordList
        records={accounts}
        renderRow={account => (
          <BankAccountRow
            account={account}
            onPress={() => navigation.navigate('BankReconciliation', {accountCode: account.code})}
          />
        )}
        header={
          <Notice
            tone="info"
            icon="information-outline"
            message="Download the statement from net banking as Excel or CSV. Dhuri finds each entry in your books."
          />
        }
        empty={NO_ACCOUNTS}
        createLabel="New bank account"
        onCreate={canManageAccounts ? handleCreate : undefined}
      />
    </Screen>
  );
};

export default BankAccountListScreen;
