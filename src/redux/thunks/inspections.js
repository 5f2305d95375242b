import {buildRequest} from '../../services/api/requests';
import {sendBetweenSyncs} from './syncedRequests';

/** Only the server has the original stock moves, so a reversal is not queued. */
export const reverseInspection = (inspection, reason) =>
  sendBetweenSyncs(
    buildRequest('POST', '/qc-inspections/{inspection_id}/reverse', {
      params: {inspection_id: inspection.id},
      body: {reason},
    }),
  );
