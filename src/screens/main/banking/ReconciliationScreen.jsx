import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import ChipGroup from '../../../components/ChipGroup';
import EmptyState from '../../../components/EmptyState';
import HeaderButton from '../../../components/HeaderButton';
import ListDetailLayout from '../../../components/ListDetailLayout';
import QueryResult from '../../../components/QueryResult';
import Screen from '../../../components/Screen';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import SegmentedBar from '../../../components/charts/SegmentedBar';
import {useDetailPane} from '../../../hooks/useDetailPane';
import {useSaveOperation} from '../../../hooks/useSaveOperation';
import {createBankMatches} from '../../../redux/operations/banking';
import {selectAccountByCode} from '../../../redux/selectors/accounts';
import {showSuccessToast} from '../../../services/toasts';
import {chartColors} from '../../../theme';
import {splitIntoBatches} from '../../../utils/collections';
import {toDecimal} from '../../../utils/decimal';
import {formatCount, formatNumber, formatRate} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import BankTxnDetailScreen from './BankTxnDetailScreen';
import {MatchedTxnList, OpenTxnList, OutstandingEntryList} from './ReconciliationLists';
import ReconciliationSummary from './ReconciliationSummary';
import {describeBankAccount, formatEntryCount} from './bankText';
import {useBookActions} from './useBookActions';
import {useReconciliation} from './useReconciliation';

const MAX_MATCHES_PER_OPERATION = 500;

const SECTIONS = {
  open: OpenTxnList,
  matched: MatchedTxnList,
  outstanding: OutstandingEntryList,
  summary: ReconciliationSummary,
};

const MatchProgress = ({summary: {row_count, bank_balance, book_balance}, openCount}) => {
  const rowCount = Math.max(row_count, openCount);
  const matchedCount = rowCount - openCount;
  const difference = toDecimal(bank_balance).minus(book_balance).abs();
  return (
    <Stack gap="xs">
      <Stack isRow style={styles.progressLabels}>
        <Text variant="caption" color="onDarkSecondary">
          {formatNumber(matchedCount)} of {formatNumber(rowCount)} matched
        </Text>
        {bank_balance !== null && (
          <Text variant="caption" color="onDarkSecondary">
            {difference.eq(0) ? 'Books and bank agree' : `Difference ${formatRate(difference)}`}
          </Text>
        )}
      </Stack>
      <SegmentedBar
        isOnDark
        segments={[{fraction: matchedCount / rowCount, color: chartColors.green}]}
      />
    </Stack>
  );
};

const ReconciliationScreen = ({navigation, route}) => {
  const {accountCode} = route.params;
  const account = useSelector(state => selectAccountByCode(state, accountCode));
  const reconciliation = useReconciliation(accountCode);
  const {query, summary, txns, openRows, matchedTxns} = reconciliation;
  const {paneParams, openDetail} = useDetailPane('BankTxnDetail');
  const listBookActions = useBookActions();
  const saveOperation = useSaveOperation();
  const [section, setSection] = useState('open');
  const SectionList = SECTIONS[section];
  const sectionTxnCount = {open: openRows.length, matched: matchedTxns.length}[section];
  const sectionOptions = [
    {value: 'open', label: joinDetails('To match', openRows.length)},
    {value: 'matched', label: 'Matched'},
    {value: 'outstanding', label: 'Not in bank'},
    {value: 'summary', label: 'Balance'},
  ];
  const exactMatches = openRows
    .filter(({suggestion}) => suggestion?.is_exact)
    .map(({txn, suggestion}) => ({txn, entries: suggestion.entries}));

  const handleImport = () => navigation.navigate('BankStatementImport', {accountCode});

  const handleAcceptExact = async () => {
    for (const batch of splitIntoBatches(exactMatches, MAX_MATCHES_PER_OPERATION)) {
      if (!(await saveOperation(createBankMatches(batch)))) {
        return;
      }
    }
    showSuccessToast(`${formatEntryCount(exactMatches.length)} matched`);
  };

  const renderSection = () => (
    <ListDetailLayout
      detailScreen={BankTxnDetailScreen}
      paneParams={paneParams}
      isEmpty={!sectionTxnCount}>
      <SectionList
        {...reconciliation}
        accountCode={accountCode}
        listBookActions={listBookActions}
        selectedTxnId={paneParams?.txnId}
        onOpen={txn => openDetail({txnId: txn.id})}
      />
    </ListDetailLayout>
  );

  const footer = section === 'open' && exactMatches.length > 0 && (
    <Button
      label={`Accept ${formatCount(exactMatches.length, 'exact match', 'exact matches')}`}
      onPress={handleAcceptExact}
    />
  );

  return (
    <Screen
      isWide
      title="Match bank entries"
      subtitle={account && describeBankAccount(account)}
      actions={
        <HeaderButton icon="tray-arrow-up" label="Import statement" onPress={handleImport} />
      }
      header={
        summary &&
        txns.length > 0 && <MatchProgress summary={summary} openCount={openRows.length} />
      }
      footer={footer}>
      {txns.length > 0 || summary ? (
        <>
          <ChipGroup
            isScrollable
            label="Entries"
            options={sectionOptions}
            value={section}
            onChange={setSection}
          />
          <QueryResult query={query}>{renderSection}</QueryResult>
        </>
      ) : (
        <EmptyState
          icon="bank-transfer-in"
          title="No statement yet"
          message="Import a statement to check your books against the bank."
          actionLabel="Import statement"
          onAction={handleImport}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  progressLabels: {flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0},
});

export default ReconciliationScreen;
