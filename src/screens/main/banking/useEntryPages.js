import {useEffect, useMemo, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useServerQuery} from '../../../hooks/useServerQuery';
import {sendServerRequest} from '../../../redux/thunks/server';
import {buildRequest} from '../../../services/api/requests';
import {showErrorToast} from '../../../services/toasts';

const PAGE_SIZE = 100;
const MAX_SEARCH_LENGTH = 120;
const SEARCH_DEBOUNCE_MS = 300;

const buildPageRequest = query =>
  buildRequest('GET', '/bank-reconciliation/entries', {query: {...query, limit: PAGE_SIZE}});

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
 * dropped when the first page changes.
 */
export const useEntryPages = ({hasOmittedEntries, matchedEntryIds}, filters, searchText = '') => {
  const dispatch = useDispatch();
  const pageQuery = {...filters, search: useDebouncedSearch(searchText)};
  const query = useServerQuery(hasOmittedEntries ? buildPageRequest(pageQuery) : null, {
    isStored: false,
  });
  const firstPageJson = useMemo(() => JSON.stringify(query.data), [query.data]);
  const resultKey = JSON.stringify(pageQuery) + firstPageJson;
  const [extended, setExtended] = useState(null);
  const {items = [], next_cursor} =
    (extended?.resultKey === resultKey ? extended : query.data) ?? {};

  const loadMore = async () => {
    try {
      const request = buildPageRequest({...pageQuery, cursor: next_cursor});
      const page = await dispatch(sendServerRequest(request));
      setExtended({...page, resultKey, items: [...items, ...page.items]});
    } catch (error) {
      showErrorToast(error.message);
    }
  };

  const entries = items.filter(entry => !matchedEntryIds.has(entry.id));
  return hasOmittedEntries ? {query, entries, loadMore: next_cursor && loadMore} : null;
};
