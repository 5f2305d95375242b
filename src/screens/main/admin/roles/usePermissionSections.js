import {useServerQuery} from '../../../../hooks/useServerQuery';
import {buildRequest} from '../../../../services/api/requests';
import {groupRecords, sortRecords} from '../../../../utils/collections';

/** Returns a server query whose `data` holds `[section label, permissions]` entries. */
export const usePermissionSections = () => {
  const query = useServerQuery(buildRequest('GET', '/permissions'));
  const sections = query.data && groupRecords(query.data.items, permission => permission.section);
  return {...query, data: sections && sortRecords([...sections], ([label]) => label)};
};
