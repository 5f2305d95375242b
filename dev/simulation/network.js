const {createHmac} = require('node:crypto');
const http = require('node:http');
const readline = require('node:readline');
const {text} = require('node:stream/consumers');
const {setTimeout: delay} = require('node:timers/promises');

const MAX_DELAY_MS = 300;
const MAX_LATE_DELIVERY_MS = 8000;
// The company fits in one page of the default size, and only later pages are columnar and parallel.
const SMALL_PAGE_SIZE = 25;
const PORTAL_RESPONSE = {status: 200, data: '<html\ndata-page="login">\n\nSign in to Wi-Fi</html>'};

const sendHttpRequest = ({url, body, ...options}) =>
  new Promise((resolve, reject) => {
    const request = http.request(url, options, response =>
      text(response).then(
        data => resolve({status: response.statusCode, headers: response.headers, data}),
        reject,
      ),
    );
    request.on('error', reject).on('timeout', () => request.destroy());
    request.end(body);
  });

const failRequest = () => Promise.reject(new Error('simulated network failure'));

/** Each takes `deliver()`, which sends one copy to the server, and returns what the app receives. */
const FAULTS = {
  droppedRequest: failRequest,
  droppedResponse: ({deliver}) => deliver().then(failRequest),
  truncatedResponse: ({deliver}) =>
    deliver().then(({data, ...rest}) => ({...rest, data: data.slice(0, data.length / 2)})),
  delayedRequest: ({deliver, delayMs}) => delay(delayMs).then(deliver),
  delayedResponse: ({deliver, delayMs}) => deliver().then(response => delay(delayMs, response)),
  concurrentDuplicate: ({deliver}) => Promise.any([deliver(), deliver()]),
  sequentialDuplicate: ({deliver}) => deliver().then(deliver),
  lateDuplicate: ({deliver, deliverLate}) => deliver().finally(deliverLate),
  deliveryAfterTimeout: ({deliverLate}) => failRequest().finally(deliverLate),
  gatewayTimeout: ({deliver}) => deliver().then(() => ({status: 504, data: ''})),
  captivePortal: async () => PORTAL_RESPONSE,
};

const buildFaultWeights = cleanWeight => ({
  none: cleanWeight,
  ...Object.fromEntries(Object.keys(FAULTS).map(name => [name, 1])),
});

/** Returns the same token with an `exp` in the past, so that the real server refuses it. */
const expireAuthorization = (authorization, jwtSecret) => {
  const [header, payload] = authorization.replace('Bearer ', '').split('.');
  const claims = {...JSON.parse(Buffer.from(payload, 'base64url')), exp: 1};
  const content = `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}`;
  return `Bearer ${content}.${createHmac('sha256', jwtSecret).update(content).digest('base64url')}`;
};

const limitPageSize = urlText => {
  const url = new URL(urlText);
  url.searchParams.set('limit', SMALL_PAGE_SIZE);
  return url.href;
};

/** One device's faulty path to the server. */
const createNetwork = (simulation, random) => {
  const {backend, journal, profile} = simulation;
  const drawFault = random.createSampler(buildFaultWeights(profile.cleanRequestCount));
  // Refreshes are rare, so most of them get a fault.
  const drawRefreshFault = random.createSampler(buildFaultWeights(3));
  const expiredAuthorizations = new Set();

  const deliverRequest = async request => {
    const response = await simulation.trackTask(sendHttpRequest(request));
    journal.countEvent('HTTP statuses', response.status);
    if (response.status === 500) {
      journal.reportViolation(`status 500 for ${request.url} ${request.body}`);
    }
    return response;
  };

  const applyTokenExpiry = ({Authorization, ...headers}) => {
    if (!Authorization) {
      return headers;
    }
    if (simulation.hasFaults && random.drawBoolean(profile.tokenExpiryProbability)) {
      journal.countEvent('Faults', 'expiredToken');
      expiredAuthorizations.add(Authorization);
    }
    return {
      ...headers,
      Authorization: expiredAuthorizations.has(Authorization)
        ? expireAuthorization(Authorization, backend.jwtSecret)
        : Authorization,
    };
  };

  return {
    sendRequest(appRequest) {
      const request = {...appRequest, headers: applyTokenExpiry(appRequest.headers)};
      const {pathname, searchParams} = new URL(request.url);
      const deliver = () => deliverRequest(request);
      if (!simulation.hasFaults) {
        return deliver();
      }
      if (pathname === '/sync') {
        request.url = limitPageSize(request.url);
        journal.countEvent('Pull formats', searchParams.get('format') ?? 'records');
      }
      const isRefresh = pathname === '/auth/refresh';
      const fault = isRefresh ? drawRefreshFault() : drawFault();
      if (fault === 'none') {
        return pathname.startsWith('/ops') ? simulation.deliverWrite(deliver) : deliver();
      }
      journal.countEvent(isRefresh ? 'Faults of token refreshes' : 'Faults', fault);
      const lateDeliveryMs = random.drawInteger(0, MAX_LATE_DELIVERY_MS);
      return FAULTS[fault]({
        deliver,
        deliverLate() {
          simulation.trackTask(delay(lateDeliveryMs).then(deliver));
        },
        delayMs: random.drawInteger(0, MAX_DELAY_MS),
      });
    },

    /** Implements the `eventSource` adapter. */
    openStream(url, {headers, onMessage, onClosed}) {
      if (simulation.hasFaults && random.drawBoolean(0.1)) {
        journal.countEvent('Faults', 'captivePortalEventStream');
        const timer = setTimeout(onMessage, 0, '-page="login">');
        return () => clearTimeout(timer);
      }
      const request = http.get(url, {headers}, response =>
        readline
          .createInterface(response)
          .on(
            'line',
            line => !request.destroyed && /^data: /.test(line) && onMessage(line.slice(6)),
          )
          .on('error', () => {}),
      );
      // 'close' follows every error.
      request.on('error', () => {}).on('close', onClosed);
      return () => request.off('close', onClosed).destroy();
    },
  };
};

module.exports = {createNetwork};
