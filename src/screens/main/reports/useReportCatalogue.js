import {useServerQuery} from '../../../hooks/useServerQuery';
import {buildRequest} from '../../../services/api/requests';

/** Queries the reports that the user may run, with their filters. */
export const useReportCatalogue = () => useServerQuery(buildRequest('GET', '/reports'));
