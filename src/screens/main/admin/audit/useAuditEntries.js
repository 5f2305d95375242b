import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {useServerQuery} from '../../../../hooks/useServerQuery';
import {sendServerRequest} from '../../../../redux/thunks/server';
import {buildRequest} from '../../../../services/api/requests';

const PAGE_SIZE = 40;

const buildPageRequest = query =>
  buildRequest('GET', '/audit-logs/descriptions', {query: {...query, limit: PAGE_SIZE}});

/**
 * Returns a server query for the entries that match `filters`, and the `olderRecords` prop of its
 * list. The list stops following new entries once older pages are loaded, so that it has no gap.
 */
export const useAuditEntries = filters => {
  const dispatch = useDispatch();
  const query = useServerQuery(buildPageRequest(filters));
  const filtersJson = JSON.stringify(filters);
  const [paging, setPaging] = useState({});
  const {data = query.data, status = 'idle'} = paging.filtersJson === filtersJson ? paging : {};

  const loadMore = async () => {
    try {
      const page = await dispatch(
        sendServerRequest(buildPageRequest({...filters, cursor: data.next_cursor})),
      );
      setPaging({filtersJson, data: {...page, items: [...data.items, ...page.items]}});
    } catch {
      setPaging({filtersJson, data, status: 'failed'});
    }
  };

  return {
    query: {...query, data},
    olderRecords: {status: data?.next_cursor ? status : 'complete', loadMore},
  };
};
