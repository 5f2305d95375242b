import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import DetailLine from '../../../components/DetailLine';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import MissingRecordScreen from '../../../components/MissingRecordScreen';
import OverflowMenu from '../../../components/OverflowMenu';
import QueryResult from '../../../components/QueryResult';
import RecordList from '../../../components/RecordList';
import RecordSyncNotice from '../../../components/RecordSyncNotice';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SearchBar from '../../../components/SearchBar';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {useIsInDetailPane} from '../../../hooks/useDetailPane';
import {useRecordOpener} from '../../../hooks/useMenu';
import {useOlderRecord} from '../../../hooks/useOlderRecords';
import {useSaveOperation} from '../../../hooks/useSaveOperation';
import {createBankMatches, unmatchBankTxn} from '../../../redux/operations/banking';
import {selectBankTxn} from '../../../redux/selectors/banking';
import {buildRequest} from '../../../services/api/requests';
import {sortRecords} from '../../../utils/collections';
import {formatDate} from '../../../utils/dates';
import {sumDecimals, toDecimal} from '../../../utils/decimal';
import {formatMoney} from '../../../utils/numberFormat';
import {createSearch} from '../../../utils/search';
import {describeEntry, describeSource, formatEntryCount, isMoneyIn} from './bankText';
import {useBookActions} from './useBookActions';
import {useEntryPages} from './useEntryPages';
import {useReconciliation} from './useReconciliation';

const NO_ENTRIES = {
  icon: 'book-search-outline',
  title: 'No open entries in your books',
  message: 'Add this as a payment, expense or transfer.',
};

const searchEntries = createSearch(entry => [
  entry.party_name,
  entry.narration,
  entry.ref_number,
  entry.reference,
  entry.amount,
]);

/** Orders by same amount, then same direction, then closeness of date. */
const rankEntries = (entries, txn) =>
  sortRecords(
    sortRecords(entries, entry => Math.abs(Date.parse(entry.date) - Date.parse(txn.date))),
    entry => Number(entry.amount !== txn.amount) + Number(isMoneyIn(entry) !== isMoneyIn(txn)),
  );

const describeScreen = txn => ({
  title: `${formatMoney(toDecimal(txn.amount).abs())} ${isMoneyIn(txn) ? 'in' : 'out'}`,
  subtitle: `Bank entry of ${formatDate(txn.date)}`,
});

const TxnFacts = ({txn}) => (
  <>
    <RecordSyncNotice recordId={txn.id} />
    <Card title={txn.narration || 'No narration'}>
      <DetailLine label="Reference" value={txn.reference} />
      <DetailLine label="Balance after" value={txn.balance && formatMoney(txn.balance)} />
    </Card>
  </>
);

const MatchedTxn = ({txn}) => {
  const getOpener = useRecordOpener();
  const saveOperation = useSaveOperation();

  const handleUnmatch = () => saveOperation(unmatchBankTxn(txn), 'Unmatched');

  return (
    <Screen
      {...describeScreen(txn)}
      footer={
        <Button
          variant="secondary"
          icon="link-variant-off"
          label="Unmatch"
          onPress={handleUnmatch}
        />
      }>
      <ScrollBody>
        <TxnFacts txn={txn} />
        <Section title="Matched to">
          <RowGroup>
            {txn.matches.map(match => (
              <ListRow
                key={match.entry_id ?? match.ref_id}
                icon="link-variant"
                iconTone="success"
                title={describeSource({...match, amount: txn.amount})}
                onPress={getOpener(match.ref_type, match.ref_id)}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
};

const UnmatchedTxn = ({txn, onMatched}) => {
  const reconciliation = useReconciliation(txn.account);
  const bookActions = useBookActions(onMatched)(txn);
  const saveOperation = useSaveOperation();
  const [searchText, setSearchText] = useState('');
  const [checkedEntries, setCheckedEntries] = useState([]);
  const search = searchText.replaceAll(',', '');
  const pages = useEntryPages(reconciliation, {account: txn.account, txn_id: txn.id}, search);
  const {query} = pages ?? reconciliation;
  const {entries, matchedEntryIds} = reconciliation;
  const rankedEntries = useMemo(() => rankEntries(entries, txn), [entries, txn]);
  const selectedEntries = checkedEntries.filter(({id}) =>
    pages ? !matchedEntryIds.has(id) : entries.some(entry => entry.id === id),
  );
  const remainder = toDecimal(txn.amount).minus(
    sumDecimals(selectedEntries.map(entry => entry.amount)),
  );
  const remainderText = `${formatMoney(remainder.abs())} ${remainder.times(txn.amount).gt(0) ? 'short' : 'too much'}`;

  const handleMatch = async () => {
    if (await saveOperation(createBankMatches([{txn, entries: selectedEntries}]), 'Matched')) {
      onMatched?.();
    }
  };

  const listVisibleEntries = () => {
    if (!pages) {
      return searchEntries(rankedEntries, search);
    }
    // An entry that was selected in a search can be on a page that is not loaded.
    const loadedIds = new Set(pages.entries.map(({id}) => id));
    const unloadedEntries = search ? [] : selectedEntries.filter(({id}) => !loadedIds.has(id));
    return [...unloadedEntries, ...pages.entries];
  };

  const renderEntry = entry => {
    const isSelected = selectedEntries.some(({id}) => id === entry.id);
    const otherEntries = selectedEntries.filter(({id}) => id !== entry.id);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => setCheckedEntries(isSelected ? otherEntries : [...otherEntries, entry])}>
        <ListRow
          {...describeEntry(entry)}
          isSelected={isSelected}
          accessory={<Icon name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'} />}
        />
      </Touchable>
    );
  };

  const listHeader = (
    <>
      <TxnFacts txn={txn} />
      {(pages || entries.length > 0) && <Section title="Choose one or more from your books" />}
    </>
  );

  const renderList = () => (
    <RecordList
      records={listVisibleEntries()}
      renderRow={renderEntry}
      header={listHeader}
      footer={
        pages?.loadMore && (
          <Button variant="plain" icon="chevron-down" label="Show more" onPress={pages.loadMore} />
        )
      }
      empty={NO_ENTRIES}
      isFiltered={Boolean(searchText)}
    />
  );

  const footer =
    selectedEntries.length > 0 ? (
      <>
        <Text variant="label" align="center" color={remainder.eq(0) ? 'success' : 'warning'}>
          {remainder.eq(0) ? 'The amounts agree' : remainderText}
        </Text>
        <Button
          label={`Match ${formatEntryCount(selectedEntries.length)}`}
          disabled={!remainder.eq(0)}
          onPress={handleMatch}
        />
      </>
    ) : (
      bookActions[0] && <Button variant="secondary" {...bookActions[0]} />
    );

  return (
    <Screen
      {...describeScreen(txn)}
      actions={<OverflowMenu actions={bookActions} />}
      header={
        <SearchBar
          value={searchText}
          onChangeText={setSearchText}
          placeholder="Party, number or amount"
        />
      }
      footer={footer}>
      {query.data ? (
        <QueryResult query={query}>{renderList}</QueryResult>
      ) : (
        <ScrollBody>
          {listHeader}
          <QueryResult query={query} subject="Entries in your books" isInline />
        </ScrollBody>
      )}
    </Screen>
  );
};

const BankTxnDetailScreen = ({navigation, route}) => {
  const {txnId} = route.params;
  const txn = useSelector(state => selectBankTxn(state, txnId));
  const isInDetailPane = useIsInDetailPane();
  const request = buildRequest('GET', '/bank-txns/{txn_id}', {params: {txn_id: txnId}});
  const status = useOlderRecord('bank_txns', request, Boolean(txn));

  if (!txn) {
    return <MissingRecordScreen title="Bank entry" status={status} />;
  }
  return txn.is_matched ? (
    <MatchedTxn txn={txn} />
  ) : (
    <UnmatchedTxn txn={txn} onMatched={isInDetailPane ? undefined : navigation.goBack} />
  );
};

export default BankTxnDetailScreen;
