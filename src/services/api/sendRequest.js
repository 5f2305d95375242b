import axios from 'axios';
import {buildCaptivePortalError, buildResponseError, buildUnreachableError} from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

/** A Wi-Fi sign-in page answers 511 as RFC 6585 asks, or 200 without the server's request id. */
const isCaptivePortalResponse = ({status, headers, data}) => {
  const isHtml = typeof data === 'string' && /^\s*</.test(data);
  return status === 511 || (status < 400 && (isHtml || !headers['x-request-id']));
};

/**
 * Sends one request and resolves to its JSON body. Rejects with an ApiError.
 *
 * @param {{serverUrl: string, deviceId: string, accessToken?: string, companyId?: string,
 *   timeoutMs?: number}} connection
 * @param {import('./requests').ApiRequest} request
 */
export const sendRequest = async (connection, request) => {
  let response;
  try {
    response = await axios.request({
      baseURL: connection.serverUrl,
      url: request.path,
      method: request.method,
      params: request.query,
      data: request.body,
      headers: {...buildHeaders(connection), ...request.headers},
      timeout: request.timeoutMs ?? connection.timeoutMs ?? REQUEST_TIMEOUT_MS,
      validateStatus: null,
    });
  } catch {
    throw buildUnreachableError();
  }
  if (isCaptivePortalResponse(response)) {
    throw buildCaptivePortalError();
  }
  if (response.status >= 300) {
    throw buildResponseError(response);
  }
  // axios returns an empty or truncated body as a string.
  if (typeof response.data !== 'object') {
    throw buildUnreachableError();
  }
  return response.data;
};

export const buildHeaders = ({deviceId, accessToken, companyId}) => ({
  'X-Device-Id': deviceId,
  ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
  ...(companyId && {'X-Company-Id': companyId}),
});
