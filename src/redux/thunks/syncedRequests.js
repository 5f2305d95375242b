import {requestSync} from './queue';
import {bindServerRequests} from './server';

/** Sends queued work first, so that the server calculates with it, and pulls the result after. */
export const sendBetweenSyncs = request => async dispatch => {
  const sendRequest = dispatch(bindServerRequests());
  await dispatch(requestSync());
  const result = await sendRequest(request);
  await dispatch(requestSync());
  return result;
};
