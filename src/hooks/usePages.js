import {useEffect, useMemo, useState} from 'react';
import {useDispatch} from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import {sendServerRequest} from '../redux/thunks/server';
import {showErrorToast} from '../services/toasts';

/**
 * Follows the `next_cursor` of `firstPage`, which is the `useServerQuery` data of `request`. Returns
 * the loaded `pages`, and `loadMore` while others remain.
 *
 * After `loadMore`, a newer `firstPage` is ignored, because it may not adjoin the second page. A
 * change of `request` or `resetKey` returns to `firstPage` alone, and a change of `refetchKey`
 * fetches the later pages again.
 */
export const usePages = (request, firstPage, {resetKey = '', refetchKey} = {}) => {
  const dispatch = useDispatch();
  const [snapshot, setSnapshot] = useState(null);
  const listKey = JSON.stringify(request) + resetKey;
  const hasSnapshot = snapshot?.listKey === listKey;
  const isStale = hasSnapshot && snapshot.refetchKey !== refetchKey;
  const initialPages = useMemo(() => (firstPage ? [firstPage] : []), [firstPage]);
  const pages = hasSnapshot ? snapshot.pages : initialPages;

  const loadPages = async pageCount => {
    const loadedPages = isStale ? [firstPage] : [...pages];
    while (loadedPages.length < pageCount && loadedPages.at(-1).next_cursor) {
      const query = {...request.query, cursor: loadedPages.at(-1).next_cursor};
      loadedPages.push(await dispatch(sendServerRequest({...request, query})));
    }
    setSnapshot({listKey, refetchKey, pages: loadedPages});
  };

  const loadMore = () => loadPages(pages.length + 1).catch(error => showErrorToast(error.message));

  const refetchPages = useLatestCallback(() =>
    loadPages(pages.length).catch(() => setSnapshot(null)),
  );

  useEffect(() => {
    if (isStale) {
      refetchPages();
    }
  }, [isStale, refetchKey, refetchPages]);

  return {pages, loadMore: pages.at(-1)?.next_cursor ? loadMore : undefined};
};
