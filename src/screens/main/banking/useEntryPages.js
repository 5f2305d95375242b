import {useEffect, useMemo, useState} from 'react';
import {usePages} from '../../../hooks/usePages';
import {useServerQuery} from '../../../hooks/useServerQuery';
import {buildRequest} from '../../../services/api/requests';

const PAGE_SIZE = 100;
const MAX_SEARCH_LENGTH = 120;
const SEARCH_DEBOUNCE_MS = 300;

const useDebouncedSearch = searchText => {
  const [search, setSearch] = useState(searchText);
  useEffect(() => {
    const timer = setTimeout(() => setSearch(searchText), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [searchText]);
  return search.slice(0, MAX_SEARCH_LENGTH);
};

/**
 * Pages the unmatched ledger entries that match `filters` and `searchText` from the server. Returns
 * `{query, entries, loadMore}`, or null if `reconciliation` holds every entry. Later pages are
 * fetched again when the first page or `omittedEntryCount` changes.
 */
export const useEntryPages = ({omittedEntryCount, matchedEntryIds}, filters, searchText = '') => {
  const isPaged = omittedEntryCount > 0;
  const search = useDebouncedSearch(searchText);
  const request = isPaged
    ? buildRequest('GET', '/bank-reconciliation/entries', {
        query: {...filters, search, limit: PAGE_SIZE},
      })
    : null;
  const query = useServerQuery(request, {isStored: false});
  const refetchKey = useMemo(
    () => JSON.stringify([omittedEntryCount, query.data]),
    [omittedEntryCount, query.data],
  );
  const {pages, loadMore} = usePages(request, query.data, {refetchKey});
  const entries = pages.flatMap(page => page.items).filter(({id}) => !matchedEntryIds.has(id));

  return isPaged ? {query, entries, loadMore} : null;
};
