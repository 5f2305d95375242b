import {buildRequest} from '../../services/api/requests';
import {openCompany} from './company';
import {sendServerRequest} from './server';
import {refreshProfile} from './session';

const enterCompany = companyId => async dispatch => {
  await dispatch(refreshProfile());
  await dispatch(openCompany(companyId));
};

/** `body.id` is the same on a retry, so a lost response cannot create the company twice. */
export const createCompany = body => async dispatch => {
  try {
    await dispatch(sendServerRequest(buildRequest('POST', '/companies', {body})));
  } catch (error) {
    if (error.code !== 'duplicate') {
      throw error;
    }
  }
  await dispatch(enterCompany(body.id));
};

export const acceptInvitation = body => async dispatch => {
  const membership = await dispatch(
    sendServerRequest(buildRequest('POST', '/auth/memberships', {body})),
  );
  await dispatch(enterCompany(membership.company_id));
};

export const changePassword = body => async dispatch => {
  await dispatch(sendServerRequest(buildRequest('POST', '/auth/password/change', {body})));
  await dispatch(refreshProfile());
};

/** Resolves to `{is_sent}`, which is false on a server that cannot reach `body.identifier`. */
export const requestContactCode = body =>
  sendServerRequest(buildRequest('POST', '/auth/contact/code', {body}));

export const changeContact = body => async dispatch => {
  await dispatch(sendServerRequest(buildRequest('POST', '/auth/contact/change', {body})));
  await dispatch(refreshProfile());
};

export const signOutDevice = sessionId =>
  sendServerRequest(
    buildRequest('DELETE', '/auth/sessions/{session_id}', {params: {session_id: sessionId}}),
  );
