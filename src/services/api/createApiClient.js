import {ApiError, ErrorKind, buildUnreachableError} from './ApiError';
import {buildRequest} from './requests';
import {buildHeaders, sendRequest} from './sendRequest';

/** @typedef {import('./schema').components['schemas']['TokenPair']} TokenPair */

/**
 * Creates the client of one sign-in. It holds its own tokens, so a request that outlives a
 * sign-out can never be sent as the next user.
 *
 * @param {{connection: object, tokens: TokenPair,
 *   onTokensRotated: (tokens: TokenPair) => Promise<void>, onSessionExpired: () => void}} options
 */
export const createApiClient = ({connection, tokens, onTokensRotated, onSessionExpired}) => {
  let currentTokens = tokens;
  let pendingRefresh = null;

  const getConnection = companyId => ({
    ...connection,
    accessToken: currentTokens.access_token,
    companyId,
  });

  const rotateTokens = async () => {
    const body = {refresh_token: currentTokens.refresh_token};
    const newTokens = await sendRequest(connection, buildRequest('POST', '/auth/refresh', {body}));
    try {
      await onTokensRotated(newTokens);
      currentTokens = newTokens;
    } catch {
      // Using a refresh token that is not stored would void the one that a restart reads.
      currentTokens = {...newTokens, refresh_token: body.refresh_token};
    }
  };

  // Concurrent requests share one refresh, because each refresh invalidates older tokens.
  const refreshTokens = () => {
    pendingRefresh ??= rotateTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  };

  const handleRefreshError = error => {
    if (error.status !== 401) {
      throw error;
    }
    onSessionExpired();
    throw new ApiError(ErrorKind.SESSION_EXPIRED, error.message);
  };

  const sendAfterRefresh = async (request, companyId, refusedTokens) => {
    if (currentTokens === refusedTokens) {
      await refreshTokens().catch(handleRefreshError);
    }
    try {
      return await sendRequest(getConnection(companyId), request);
    } catch (error) {
      // The new token can expire while the app is suspended. Only a refused refresh ends a session.
      throw error.status === 401 ? buildUnreachableError() : error;
    }
  };

  const sendAuthenticatedRequest = async (request, companyId) => {
    const sentTokens = currentTokens;
    try {
      return await sendRequest(getConnection(companyId), request);
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      return sendAfterRefresh(request, companyId, sentTokens);
    }
  };

  return {
    serverUrl: connection.serverUrl,
    sendRequest: sendAuthenticatedRequest,
    getHeaders: companyId => buildHeaders(getConnection(companyId)),
  };
};
