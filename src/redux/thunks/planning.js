import {buildRequest} from '../../services/api/requests';
import {requestSync} from './queue';
import {sendServerRequest} from './server';

const PLANNING_TIMEOUT_MS = 120_000;

/** Sends queued work first, so that the server plans with it, and pulls the result afterwards. */
const sendBetweenSyncs = request => async dispatch => {
  await dispatch(requestSync());
  const result = await dispatch(sendServerRequest({...request, timeoutMs: PLANNING_TIMEOUT_MS}));
  await dispatch(requestSync());
  return result;
};

export const applyMaterialPlan = body =>
  sendBetweenSyncs(buildRequest('POST', '/material-plan/apply', {body}));

export const runSchedule = body => sendBetweenSyncs(buildRequest('POST', '/schedule/run', {body}));
