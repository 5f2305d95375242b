import Button from '../../../components/Button';
import ListRow from '../../../components/ListRow';
import QueryResult from '../../../components/QueryResult';
import RecordList from '../../../components/RecordList';
import {useRecordOpener} from '../../../hooks/useMenu';
import {useOlderRecords} from '../../../hooks/useOlderRecords';
import {buildRequest} from '../../../services/api/requests';
import {formatRelativeDate} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';
import OpenTxnCard from './OpenTxnCard';
import {describeEntry, describeSource, describeTxn} from './bankText';
import {useEntryPages} from './useEntryPages';

const ALL_MATCHED = {
  icon: 'check-circle-outline',
  title: 'Everything is matched',
  message: 'Import the next statement when you have it.',
};

const NONE_MATCHED = {
  icon: 'link-variant',
  title: 'Nothing matched yet',
  message: 'Bank entries move here as you match them.',
};

const NONE_OUTSTANDING = {
  icon: 'bank-check',
  title: 'The bank has everything',
  message: 'Cheques and deposits that have not cleared are listed here.',
};

export const OpenTxnList = ({openRows, listBookActions, selectedTxnId, onOpen}) => (
  <RecordList
    hasSeparateCards
    records={openRows}
    renderRow={row => (
      <OpenTxnCard
        row={row}
        bookAction={listBookActions(row.txn)[0]}
        isSelected={row.txn.id === selectedTxnId}
        onFind={() => onOpen(row.txn)}
      />
    )}
    empty={ALL_MATCHED}
  />
);

export const MatchedTxnList = ({accountCode, matchedTxns, selectedTxnId, onOpen}) => {
  const olderRecords = useOlderRecords(
    'bank_txns',
    buildRequest('GET', '/bank-txns', {query: {account: accountCode, is_matched: true}}),
  );

  const renderTxn = txn => {
    const sources = txn.matches.map(match => describeSource({...match, amount: txn.amount}));
    return (
      <ListRow
        {...describeTxn(txn)}
        subtitle={`${formatRelativeDate(txn.date)}\n${joinDetails(...sources)}`}
        isSelected={txn.id === selectedTxnId}
        onPress={() => onOpen(txn)}
      />
    );
  };

  return (
    <RecordList
      records={matchedTxns}
      renderRow={renderTxn}
      empty={NONE_MATCHED}
      olderRecords={olderRecords}
    />
  );
};

/** Entries before the first statement can be matched, but are not known to be outstanding. */
export const OutstandingEntryList = ({accountCode, ...reconciliation}) => {
  const {entries, openRows, summary} = reconciliation;
  const getOpener = useRecordOpener();
  const pages = useEntryPages(reconciliation, {account: accountCode, is_outstanding: true});
  const suggestedIds = new Set(openRows.flatMap(row => row.suggestion?.entry_ids ?? []));
  const isOutstanding = entry =>
    !entry.is_cancelled && !suggestedIds.has(entry.id) && entry.date >= summary.first_date;

  const renderList = () => (
    <RecordList
      records={pages?.entries ?? entries.filter(isOutstanding)}
      renderRow={entry => (
        <ListRow {...describeEntry(entry)} onPress={getOpener(entry.ref_type, entry.ref_id)} />
      )}
      footer={
        pages?.loadMore && (
          <Button variant="plain" icon="chevron-down" label="Show more" onPress={pages.loadMore} />
        )
      }
      empty={NONE_OUTSTANDING}
    />
  );

  return pages ? <QueryResult query={pages.query}>{renderList}</QueryResult> : renderList();
};
