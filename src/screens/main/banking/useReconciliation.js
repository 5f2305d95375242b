import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useServerQuery} from '../../../hooks/useServerQuery';
import {selectAccountTxns} from '../../../redux/selectors/banking';
import {buildRequest} from '../../../services/api/requests';

const ENTRY_LIMIT = 1000;
const NO_RESULT = {entries: [], suggestions: [], checked_txn_ids: []};

const applyCachedMatches = (result, txns) => {
  const matchedEntryIds = new Set(txns.flatMap(txn => txn.matches).map(match => match.entry_id));
  const entries = result.entries.filter(entry => !matchedEntryIds.has(entry.id));
  const entriesById = new Map(entries.map(entry => [entry.id, entry]));
  const suggestions = result.suggestions
    .map(suggestion => ({
      ...suggestion,
      entries: suggestion.entry_ids.map(id => entriesById.get(id)),
    }))
    .filter(suggestion => suggestion.entries.every(Boolean));
  const suggestionsByTxnId = new Map(
    suggestions.map(suggestion => [suggestion.bank_txn_id, suggestion]),
  );
  const checkedTxnIds = new Set(result.checked_txn_ids);
  const openAmounts = new Set([
    ...entries.map(entry => entry.amount),
    ...(result.omitted_amounts ?? []),
  ]);

  const openRows = txns
    .filter(txn => !txn.is_matched)
    .map(txn => ({
      id: txn.id,
      txn,
      suggestion: suggestionsByTxnId.get(txn.id),
      isMissingFromBooks: checkedTxnIds.has(txn.id) && !openAmounts.has(txn.amount),
    }));
  return {
    entries,
    omittedEntryCount: result.omitted_entry_count,
    matchedEntryIds,
    openRows,
    matchedTxns: txns.filter(txn => txn.is_matched).reverse(),
  };
};

/**
 * Joins the cached statement rows, which include pending matches, with the server's unmatched
 * ledger `entries` and suggestions. With an `omittedEntryCount`, `entries` holds only the
 * suggested ones, and `useEntryPages` lists the rest.
 */
export const useReconciliation = accountCode => {
  const txns = useSelector(state => selectAccountTxns(state, accountCode));
  const query = useServerQuery(
    buildRequest('GET', '/bank-reconciliation', {
      query: {account: accountCode, entry_limit: ENTRY_LIMIT},
    }),
  );
  const lists = useMemo(
    () => applyCachedMatches(query.data ?? NO_RESULT, txns),
    [query.data, txns],
  );
  return {...lists, txns, query, summary: query.data?.summary};
};
