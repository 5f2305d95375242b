import {useMemo} from 'react';
import {usePages} from '../../../../hooks/usePages';
import {useServerQuery} from '../../../../hooks/useServerQuery';
import {buildRequest} from '../../../../services/api/requests';

const PAGE_SIZE = 40;

/**
 * Returns a server query for the entries that match `filters`, and the `olderRecords` prop of its
 * list. The list stops following new entries once older pages are loaded, so that it has no gap.
 */
export const useAuditEntries = filters => {
  const request = buildRequest('GET', '/audit-logs/descriptions', {
    query: {...filters, limit: PAGE_SIZE},
  });
  const query = useServerQuery(request);
  const {pages, loadMore} = usePages(request, query.data);
  const items = useMemo(() => pages.flatMap(page => page.items), [pages]);

  return {
    query: {...query, data: query.data && {items}},
    olderRecords: {status: loadMore ? 'idle' : 'complete', loadMore},
  };
};
