const path = require('node:path');
const vm = require('node:vm');

// The app's timers run this many times faster, which shortens its backoff.
const TIMER_SPEED = 5;
// As on a phone, even a small cache is then still loading when the first actions arrive.
const IDLE_DELAY_MS = 50;
const REPLACED_GLOBAL_NAMES = ['Date', 'requestIdleCallback', 'setTimeout'];

/** Returns `evaluateModule(globals)`, which evaluates the bundle afresh and returns its exports. */
const compileModule = async entryPath => {
  const {build} = await import('vite');
  const [{output}] = await build({
    configFile: false,
    logLevel: 'error',
    define: {'process.env.NODE_ENV': '"production"'},
    resolve: {alias: [{find: /^.*\/toasts$/, replacement: path.join(__dirname, 'app/toasts.js')}]},
    build: {
      lib: {entry: path.join(__dirname, entryPath), formats: ['cjs']},
      minify: false,
      write: false,
    },
  });
  const runBundle = vm.compileFunction(output[0].code, ['exports', ...REPLACED_GLOBAL_NAMES]);
  return globals => {
    const moduleExports = {};
    runBundle(moduleExports, ...REPLACED_GLOBAL_NAMES.map(name => globals[name]));
    return moduleExports;
  };
};

const compileApp = async () => ({
  evaluateApp: await compileModule('app/launchApp.js'),
  ...(await compileModule('../testing/createFakeAdapters.js'))(globalThis),
});

const createSkewedDate = getSkewMs =>
  class SkewedDate extends Date {
    static now = () => Date.now() + getSkewMs();

    constructor(...args) {
      super(...(args.length > 0 ? args : [SkewedDate.now()]));
    }
  };

/**
 * Launches the app with its own modules, clock and timers. After `killProcess`, none of its timers
 * fires, and none of its storage or network calls starts or returns.
 */
const startAppProcess = ({evaluateApp, getClockSkewMs, adapters, network, ...options}) => {
  const cleanups = new Set();
  let isAlive = true;
  let resolveExit;
  const exit = new Promise(resolve => (resolveExit = resolve));

  const guardCall =
    callback =>
    (...args) =>
      isAlive ? callback(...args) : new Promise(() => {});

  const guardMethods = methods =>
    Object.fromEntries(Object.entries(methods).map(([name, method]) => [name, guardCall(method)]));

  const guardSubscription =
    subscribe =>
    (...args) => {
      const unsubscribe = isAlive ? subscribe(...args) : () => {};
      cleanups.add(unsubscribe);
      return () => cleanups.delete(unsubscribe) && unsubscribe();
    };

  const {launchApp} = evaluateApp({
    Date: createSkewedDate(getClockSkewMs),
    requestIdleCallback: callback => setTimeout(guardCall(callback), IDLE_DELAY_MS),
    setTimeout: (callback, delayMs = 0) => setTimeout(guardCall(callback), delayMs / TIMER_SPEED),
  });
  const app = launchApp({
    ...options,
    adapters: {
      ...adapters,
      storage: guardMethods(adapters.storage),
      tokenStore: guardMethods(adapters.tokenStore),
      eventSource: {openStream: guardSubscription(network.openStream)},
      network: {subscribeToConnection: guardSubscription(adapters.network.subscribeToConnection)},
    },
    sendRequest: guardCall(request => network.sendRequest(request).finally(guardCall(() => {}))),
  });

  return {
    app,
    /** Resolves after `killProcess`, once the promises of completed writes have settled. */
    exit,
    isAlive: () => isAlive,
    killProcess() {
      isAlive = false;
      cleanups.forEach(cleanUp => cleanUp());
      setImmediate(resolveExit);
    },
  };
};

module.exports = {compileApp, startAppProcess};
