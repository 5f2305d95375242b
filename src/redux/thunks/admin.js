import {buildRequest} from '../../services/api/requests';
import {requestSync} from './queue';
import {bindServerRequests} from './server';

const LOGO_TIMEOUT_MS = 120_000;

/** Resolves to `{code, expires_at}`. It syncs first, because the user may still be in the queue. */
export const issueAccessCode = userId => async dispatch => {
  const sendRequest = dispatch(bindServerRequests());
  await dispatch(requestSync());
  return sendRequest(
    buildRequest('POST', '/users/{user_id}/access-code', {params: {user_id: userId}}),
  );
};

/** The server shrinks the picture, and the next sync brings the result. */
export const uploadLogo =
  file =>
  async (dispatch, _, {adapters}) => {
    const sendRequest = dispatch(bindServerRequests());
    const body = new FormData();
    body.append('file', await adapters.files.buildFormPart(file));
    await sendRequest(buildRequest('PUT', '/company/logo', {body, timeoutMs: LOGO_TIMEOUT_MS}));
    await dispatch(requestSync());
  };
