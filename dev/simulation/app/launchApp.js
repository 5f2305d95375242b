// The entry point of a simulated device's bundle: the app's real store, without its screens.
import axios from 'axios';
import {omitPendingOp, selectBlockedOpIds} from '../../../src/redux/selectors/queue';
import {createStore} from '../../../src/redux/store';
import {openCompany} from '../../../src/redux/thunks/company';
import {
  discardOperation,
  enqueueOperation,
  replaceOperation,
  requestSync,
  retryOperation,
} from '../../../src/redux/thunks/queue';
import {signIn, signOut} from '../../../src/redux/thunks/session';
import {buildRequest} from '../../../src/services/api/requests';
import {OperationAlreadySentError} from '../../../src/services/sync/createOperationQueue';
import {collectDiscardedIds} from '../../../src/services/sync/pendingOps';
import {buildDraft, buildRandomDraft} from './workload';

/** `sendRequest` replaces only the socket: it takes raw HTTP, and resolves to `{status, data}`. */
export const launchApp = ({adapters, serverUrl, sendRequest}) => {
  axios.defaults.adapter = config =>
    sendRequest({
      url: axios.getUri(config),
      method: config.method,
      headers: config.headers.toJSON(),
      body: config.data,
      timeout: config.timeout,
    });
  const {store, persistor} = createStore(adapters, serverUrl);
  const {dispatch, getState, subscribe} = store;

  return {
    getState,
    subscribe,
    isRehydrated: () => persistor.getState().bootstrapped,
    isAlreadySentError: error => error instanceof OperationAlreadySentError,
    countSendableOperations: () =>
      getState().pendingOps.length - selectBlockedOpIds(getState()).size,
    collectDiscardedIds: id => collectDiscardedIds(getState().pendingOps, id),
    buildRandomDraft: random => buildRandomDraft(getState(), random),
    buildReplacementDraft: (operation, random) =>
      buildDraft(operation.editor.screen, omitPendingOp(getState(), operation), random),
    signIn: body => dispatch(signIn(buildRequest('POST', '/auth/login', {body}))),
    signOut: () => dispatch(signOut()),
    openCompany: companyId => dispatch(openCompany(companyId)),
    requestSync: () => dispatch(requestSync()),
    enqueueOperation: draft => dispatch(enqueueOperation(draft)),
    replaceOperation: (id, draft) => dispatch(replaceOperation(id, draft)),
    retryOperation: id => dispatch(retryOperation(id)),
    discardOperation: id => dispatch(discardOperation(id)),
  };
};
