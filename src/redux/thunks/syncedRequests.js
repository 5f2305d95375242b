import {requestSync} from './queue';
import {sendServerRequest} from './server';

/** Sends queued work first, so that the server calculates with it, and pulls the result after. */
export const sendBetweenSyncs = request => async dispatch => {
  await dispatch(requestSync());
  const result = await dispatch(sendServerRequest(request));
  await dispatch(requestSync());
  return result;
};
