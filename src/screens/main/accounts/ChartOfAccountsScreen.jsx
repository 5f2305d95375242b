import {useState} from 'react';
import {useSelector} from 'react-redux';
import ChipGroup from '../../../components/ChipGroup';
import ListDetailLayout from '../../../components/ListDetailLayout';
import RecordList from '../../../components/RecordList';
import Screen from '../../../components/Screen';
import SearchBar from '../../../components/SearchBar';
import SyncBadge from '../../../components/SyncBadge';
import {useDetailPane} from '../../../hooks/useDetailPane';
import {usePermission} from '../../../hooks/usePermission';
import {selectAllAccounts} from '../../../redux/selectors/accounts';
import {ACCOUNT_CATEGORY_LABELS, ACCOUNT_GROUPS, MONEY_GROUPS} from '../../../utils/accounts';
import {sortRecords, toOptions} from '../../../utils/collections';
import {formatCount} from '../../../utils/numberFormat';
import {searchByName} from '../../../utils/search';
import AccountRow from './AccountRow';
import BalancesErrorNotice from './BalancesErrorNotice';
import LedgerAccountDetailScreen from './LedgerAccountDetailScreen';
import {useAccountBalances} from './useAccountBalances';

const VIEW_OPTIONS = toOptions({
  money: 'Cash and bank',
  all: 'All',
  ...ACCOUNT_CATEGORY_LABELS,
  archived: 'Archived',
});
const GROUP_ORDER = Object.keys(ACCOUNT_GROUPS);

const isInView = (account, view) => {
  if (account.archived) {
    return view === 'archived';
  }
  if (view === 'money') {
    return MONEY_GROUPS.includes(account.group);
  }
  return view === 'all' || view === ACCOUNT_GROUPS[account.group].category;
};

const ChartOfAccountsScreen = ({navigation, route}) => {
  const allAccounts = useSelector(selectAllAccounts);
  const canManageAccounts = usePermission('account.manage');
  const {balances, query: balancesQuery} = useAccountBalances();
  const {paneParams, openDetail} = useDetailPane('LedgerAccountDetail');
  const [query, setQuery] = useState('');
  const [view, setView] = useState(route.params?.view ?? 'all');
  const accounts = sortRecords(
    searchByName(allAccounts, query).filter(account => isInView(account, view)),
    account => GROUP_ORDER.indexOf(account.group),
  );

  const handleCreate = () =>
    navigation.navigate('AccountForm', {initialValues: view === 'money' ? {group: 'bank'} : {}});

  const renderRow = account => (
    <AccountRow
      account={account}
      balance={balances?.[account.code]}
      isSelected={account.id === paneParams?.accountId}
      onPress={() => openDetail({accountId: account.id})}
    />
  );

  return (
    <Screen
      title="Chart of accounts"
      subtitle={formatCount(accounts.length, 'account')}
      actions={<SyncBadge />}
      header={<SearchBar value={query} onChangeText={setQuery} placeholder="Account name" />}
      isWide>
      <ChipGroup
        label="Kind of account"
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
        isScrollable
      />
      <ListDetailLayout detailScreen={LedgerAccountDetailScreen} paneParams={paneParams}>
        <RecordList
          records={accounts}
          renderRow={renderRow}
          header={balancesQuery.error && <BalancesErrorNotice query={balancesQuery} />}
          isFiltered
          createLabel="New account"
          onCreate={canManageAccounts ? handleCreate : undefined}
        />
      </ListDetailLayout>
    </Screen>
  );
};

export default ChartOfAccountsScreen;
