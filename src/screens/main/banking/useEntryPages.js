import {useEffect, useMemo, useState} from 'react';
import {useDispatch} from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import {useServerQuery} from '../../../hooks/useServerQuery';
import {sendServerRequest} from '../../../redux/thunks/server';
import {buildRequest} from '../../../services/api/requests';
import {showErrorToast} from '../../../services/toasts';

const PAGE_SIZE = 100;
const MAX_SEARCH_LENGTH = 120;
const SEARCH_DEBOUNCE_MS = 300;
const EMPTY_PAGE = {items: [], next_cursor: null};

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
 * fetched again when the first page or `omittedEntryCount` changes.
 */
export const useEntryPages = ({omittedEntryCount, matchedEntryIds}, filters, searchText = '') => {
  const dispatch = useDispatch();
  const isPaged = omittedEntryCount > 0;
  const pageQuery = {...filters, search: useDebouncedSearch(searchText)};
  const query = useServerQuery(isPaged ? buildPageRequest(pageQuery) : null, {isStored: false});
  const firstPage = query.data ?? EMPTY_PAGE;
  const queryKey = JSON.stringify(pageQuery);
  const resultKey = useMemo(
    () => JSON.stringify([omittedEntryCount, firstPage]),
    [omittedEntryCount, firstPage],
  );
  const [extended, setExtended] = useState(null);
  const isExtended = extended?.queryKey === queryKey;
  const isStale = isExtended && extended.resultKey !== resultKey;
  const pages = isExtended ? extended.pages : [firstPage];

  const loadPages = async pageCount => {
    const loadedPages = isStale ? [firstPage] : [...pages];
    while (loadedPages.length < pageCount && loadedPages.at(-1).next_cursor) {
      const request = buildPageRequest({...pageQuery, cursor: loadedPages.at(-1).next_cursor});
      loadedPages.push(await dispatch(sendServerRequest(request)));
    }
    setExtended({queryKey, resultKey, pages: loadedPages});
  };

  const loadMore = () => loadPages(pages.length + 1).catch(error => showErrorToast(error.message));

  const reloadPages = useLatestCallback(() =>
    loadPages(pages.length).catch(() => setExtended(null)),
  );

  useEffect(() => {
    if (isStale) {
      reloadPages();
    }
  }, [isStale, resultKey, reloadPages]);

  const entries = pages.flatMap(page => page.items).filter(({id}) => !matchedEntryIds.has(id));
  return isPaged ? {query, entries, loadMore: pages.at(-1).next_cursor && loadMore} : null;
};
