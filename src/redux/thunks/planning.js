import {buildRequest} from '../../services/api/requests';
import {sendBetweenSyncs} from './syncedRequests';

const PLANNING_TIMEOUT_MS = 120_000;

const sendPlanningRequest = request =>
  sendBetweenSyncs({...request, timeoutMs: PLANNING_TIMEOUT_MS});

export const applyMaterialPlan = body =>
  sendPlanningRequest(buildRequest('POST', '/material-plan/apply', {body}));

export const runSchedule = body =>
  sendPlanningRequest(buildRequest('POST', '/schedule/run', {body}));
