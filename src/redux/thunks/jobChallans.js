import {buildRequest} from '../../services/api/requests';
import {sendBetweenSyncs} from './syncedRequests';

/** Only the server has the original stock moves, so a reversal is not queued. */
export const reverseJobChallan = (card, challan, reason) =>
  sendBetweenSyncs(
    buildRequest('POST', '/job-cards/{job_card_id}/challans/{challan_id}/reverse', {
      params: {job_card_id: card.id, challan_id: challan.id},
      body: {reason},
    }),
  );
