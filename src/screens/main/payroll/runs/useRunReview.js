import {useServerQuery} from '../../../../hooks/useServerQuery';
import {buildRequest} from '../../../../services/api/requests';
import {isDraft} from '../../../../utils/payroll';

/** Queries the exceptions of a draft, and whether its figures are stale. */
export const useRunReview = run =>
  useServerQuery(
    isDraft(run)
      ? buildRequest('GET', '/payroll-runs/{run_id}/review', {params: {run_id: run.id}})
      : null,
  );
