import {once} from 'node:events';
import {createServer} from 'node:http';
import {json} from 'node:stream/consumers';
import {deriveStockBalanceId, generateId} from '../../src/utils/ids';

export const COMPANY_ID = generateId();

const buildError = (status, code, message) => [status, {code, message, field_errors: {}}];

const UNAUTHENTICATED = buildError(401, 'not_authenticated', 'Sign in again.');
const SERVER_ERROR = buildError(500, 'server_error', 'Server error.');

/** Keeps operations by `client_op_id`, and refuses negative stock. Handlers return [status, body]. */
const createApi = state => {
  const issueTokens = user => ({
    access_token: `${user}:${state.tokenGeneration}`,
    refresh_token: `${user}:${state.tokenGeneration}`,
  });

  const applyOperation = (user, {client_op_id, path, body}) => {
    if (state.appliedOps.some(operation => operation.client_op_id === client_op_id)) {
      return [201, body];
    }
    if (path === '/items' && body.sku === state.duplicateSku) {
      return buildError(409, 'duplicate', 'Another item already has this SKU.');
    }
    if (body?.qty === state.serverErrorQty) {
      return SERVER_ERROR;
    }
    if (path === '/stock-moves') {
      const {item_id, location_id} = body;
      const id = deriveStockBalanceId(item_id, location_id);
      const qty = Number(state.balances.get(id)?.qty ?? 0) + Number(body.qty);
      if (qty < 0) {
        return buildError(409, 'not_enough_stock', 'Not enough stock.');
      }
      state.balances.set(id, {id, item_id, location_id, holder_id: null, qty: String(qty)});
    }
    state.appliedOps.push({client_op_id, user, path, body});
    return [201, body];
  };

  const applyBatch = (user, {operations}) => {
    const failedIndex = operations.findIndex(
      operation => applyOperation(user, operation)[0] >= 400,
    );
    const has_failed = failedIndex !== -1;
    return [200, {applied_count: has_failed ? failedIndex : operations.length, has_failed}];
  };

  const buildSyncPage = since => ({
    changes: {...state.recordsByEntity, stock_balances: [...state.balances.values()]},
    deletions: {},
    applied_op_ids: state.appliedOps.slice(Number(since)).map(operation => operation.client_op_id),
    cursor: String(state.appliedOps.length),
    has_more: false,
    is_reset: since === null || Number(since) > state.appliedOps.length,
    revision: state.appliedOps.length,
    access: {permissions: state.permissions, role_ids: [], branch_ids: null},
    server_time: new Date(Date.now() + state.clockOffsetMs).toISOString(),
  });

  return (url, authorization = '', body) => {
    if (url.pathname === '/health') {
      return [200, {service: 'dhuri'}];
    }
    if (url.pathname === '/auth/login') {
      return [200, issueTokens(body.identifier)];
    }
    if (url.pathname === '/auth/refresh') {
      return state.isRefreshAllowed
        ? [200, issueTokens(body.refresh_token.split(':')[0])]
        : UNAUTHENTICATED;
    }
    const [user, generation] = authorization.replace('Bearer ', '').split(':');
    if (Number(generation) !== state.tokenGeneration) {
      return UNAUTHENTICATED;
    }
    if (state.isAccessDenied) {
      return buildError(403, 'company_access_denied', 'You no longer have access.');
    }
    if (url.pathname === '/ops') {
      return applyOperation(user, body);
    }
    if (url.pathname === '/ops/batch') {
      return applyBatch(user, body);
    }
    if (url.pathname === '/sync') {
      return [200, buildSyncPage(url.searchParams.get('since'))];
    }
    if (url.pathname === '/auth/sessions') {
      return [200, {items: []}];
    }
    return url.pathname.startsWith('/auth/')
      ? [200, {auth_subject: user, memberships: [{company_id: COMPANY_ID}]}]
      : buildError(404, 'not_found', 'Not found.');
  };
};

const sendJson = (response, [status, body]) =>
  response
    .writeHead(status, {'Content-Type': 'application/json', 'X-Request-Id': generateId()})
    .end(JSON.stringify(body));

/** Each receives the response, and the function that would handle the request normally. */
const FAULTS = {
  none: (response, handleRequest) => sendJson(response, handleRequest()),
  droppedRequest: response => response.destroy(),
  droppedResponse(response, handleRequest) {
    handleRequest();
    response.destroy();
  },
  noResponse: (_, handleRequest) => handleRequest(),
  serverError: response => sendJson(response, SERVER_ERROR),
  unavailable: response => sendJson(response, buildError(503, 'unavailable', 'Server busy.')),
  invalidInput: response =>
    sendJson(response, buildError(422, 'invalid_input', 'Check the fields.')),
  rateLimit: response => sendJson(response, buildError(429, 'rate_limited', 'Too many requests.')),
  captivePortal: response => response.writeHead(200).end('<html>Sign in to Wi-Fi</html>'),
  jsonCaptivePortal: response => response.writeHead(200).end('{"captive": true}'),
  networkAuthentication: response => response.writeHead(511).end(),
  expiredToken: response => sendJson(response, UNAUTHENTICATED),
  badGateway: response => response.writeHead(502).end(),
  superseded: response => sendJson(response, buildError(409, 'attempt_superseded', 'Send again.')),
  proxyRefusal: response => response.writeHead(403).end('<html>Forbidden</html>'),
};

/**
 * A small HTTP server on loopback. Each name pushed to `opFaults` disturbs one push request, and a
 * name in `faultByPath` disturbs every request to that path.
 */
export const startStandInServer = async () => {
  const state = {
    appliedOps: [],
    requests: [],
    balances: new Map(),
    recordsByEntity: {},
    permissions: [],
    isAccessDenied: false,
    opFaults: [],
    faultByPath: {},
    tokenGeneration: 0,
    isRefreshAllowed: true,
    duplicateSku: null,
    serverErrorQty: null,
    clockOffsetMs: 0,
  };
  const callApi = createApi(state);
  const server = createServer(async (request, response) => {
    const url = new URL(request.url, 'http://localhost');
    const body = Number(request.headers['content-length']) ? await json(request) : undefined;
    const opFault = url.pathname.startsWith('/ops') && state.opFaults.shift();
    const fault = opFault || state.faultByPath[url.pathname] || 'none';
    state.requests.push({path: url.pathname, body});
    FAULTS[fault](response, () => callApi(url, request.headers.authorization, body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(state, {
    url: `http://127.0.0.1:${server.address().port}`,
    stopServer() {
      server.close();
      server.closeAllConnections();
    },
  });
};
