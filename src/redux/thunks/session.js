import {createApiClient} from '../../services/api/createApiClient';
import {buildRequest} from '../../services/api/requests';
import {sendRequest} from '../../services/api/sendRequest';
import {clearAllCaches, deleteCacheKeys} from '../../services/storage/createCacheStorage';
import {buildKeyPrefixes} from '../../services/storage/keys';
import {profileLoaded, serverChanged, signedOut} from '../sessionSlice';
import {closeCompany, openCompany} from './company';

const getConnection = (state, {adapters}) => ({
  serverUrl: state.session.serverUrl,
  deviceId: adapters.device.getDeviceId(),
});

/**
 * Deletes every cache, because a phone may be shared or lost. The queue stays in storage, and is
 * sent when the same user signs in again.
 */
const endSession =
  ({isSessionExpired}) =>
  (dispatch, _, services) => {
    services.apiClient = null;
    dispatch(signedOut({isSessionExpired}));
    dispatch(closeCompany());
    const {files, notifications, storage, tokenStore} = services.adapters;
    return Promise.all([
      clearAllCaches(storage),
      files.clearCachedFiles(),
      tokenStore.clearTokens(),
      notifications.clearNotifications(),
    ]);
  };

/** `tokens` is a token pair with the `auth_subject` of its user. */
const connectApiClient = tokens => (dispatch, getState, services) => {
  const isCurrentClient = () => services.apiClient === apiClient;
  const apiClient = createApiClient({
    connection: getConnection(getState(), services),
    tokens,
    onTokensRotated: rotatedTokens =>
      isCurrentClient() && services.adapters.tokenStore.writeTokens({...tokens, ...rotatedTokens}),
    onSessionExpired: () => isCurrentClient() && dispatch(endSession({isSessionExpired: true})),
  });
  services.apiClient = apiClient;
};

/** Sends a request that needs no sign-in. */
export const sendPublicRequest = request => (_, getState, services) =>
  sendRequest(getConnection(getState(), services), request);

/** Resolves to false, and keeps the current address, unless a Dhuri server answers at the new one. */
export const connectToServer = serverUrl => async (dispatch, getState, services) => {
  const connection = {...getConnection(getState(), services), serverUrl};
  const health = await sendRequest(connection, buildRequest('GET', '/health')).catch(() => null);
  const isDhuriServer = health?.service === 'dhuri';
  if (isDhuriServer) {
    dispatch(serverChanged(serverUrl));
  }
  return isDhuriServer;
};

export const requestOneTimeCode = identifier =>
  sendPublicRequest(buildRequest('POST', '/auth/otp/request', {body: {identifier}}));

/** Deletes what is stored of each company that `newProfile` lacks. The open one's sync does that. */
const clearLostCompanies =
  newProfile =>
  async (_, getState, {adapters}) => {
    const {serverUrl, profile, companyId: openCompanyId} = getState().session;
    const keptIds = [openCompanyId, ...newProfile.memberships.map(({company_id}) => company_id)];
    for (const {company_id: companyId} of profile.memberships) {
      if (!keptIds.includes(companyId)) {
        const {cache} = buildKeyPrefixes({serverUrl, authSubject: profile.auth_subject, companyId});
        await deleteCacheKeys(adapters.storage, cache);
        await adapters.files.clearCachedFiles();
      }
    }
  };

export const refreshProfile = () => async (dispatch, _, services) => {
  const {apiClient} = services;
  const profile = await apiClient.sendRequest(buildRequest('GET', '/auth/profile'));
  if (services.apiClient === apiClient) {
    const deletion = dispatch(clearLostCompanies(profile));
    dispatch(profileLoaded(profile));
    // Signing out repeats a deletion that storage refuses.
    await deletion.catch(() => {});
  }
  return profile;
};

/** Signs in with any request that returns a token pair, and opens the user's only company. */
export const signIn = request => async (dispatch, getState, services) => {
  const body = {...request.body, device_name: services.adapters.device.getDeviceName()};
  const tokenPair = await dispatch(sendPublicRequest({...request, body}));
  const connection = {...getConnection(getState(), services), accessToken: tokenPair.access_token};
  const profile = await sendRequest(connection, buildRequest('GET', '/auth/profile'));
  const {auth_subject, memberships} = profile;
  const tokens = {...tokenPair, auth_subject};
  await services.adapters.tokenStore.writeTokens(tokens);
  dispatch(connectApiClient(tokens));
  dispatch(profileLoaded(profile));
  if (memberships.length === 1) {
    await dispatch(openCompany(memberships[0].company_id));
  }
};

/** Reopens the stored session without waiting for the network. */
export const restoreSession = () => async (dispatch, getState, services) => {
  const {profile, companyId} = getState().session;
  if (!profile) {
    return;
  }
  const tokens = await services.adapters.tokenStore.readTokens().catch(() => null);
  // Full storage can keep an earlier user's profile, whose queue these tokens must not send.
  // Tokens stored by version 0.1.0 have no `auth_subject`.
  if (!tokens || (tokens.auth_subject ?? profile.auth_subject) !== profile.auth_subject) {
    await dispatch(endSession({isSessionExpired: true}));
    return;
  }
  dispatch(connectApiClient(tokens));
  if (companyId) {
    await dispatch(openCompany(companyId));
  }
  if (profile.memberships.length > 1) {
    // Only the profile reveals the loss of a company that is not open.
    dispatch(refreshProfile()).catch(() => {});
  }
};

export const signOut =
  () =>
  async (dispatch, _, {apiClient}) => {
    // Signing out must work offline, where the server's session is left to expire.
    apiClient.sendRequest(buildRequest('POST', '/auth/logout')).catch(() => {});
    await dispatch(endSession({isSessionExpired: false}));
  };
