import {useServerQuery} from '../../../../hooks/useServerQuery';
import {buildRequest} from '../../../../services/api/requests';

/** Queries the entities and fields that the user may report on. */
export const useDatasets = () => useServerQuery(buildRequest('GET', '/report-datasets'));
