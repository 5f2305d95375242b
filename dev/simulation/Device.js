const {startAppProcess} = require('./appProcess');
const {createNetwork} = require('./network');
const {waitUntil} = require('./waitUntil');

const STORAGE_READ_NAMES = ['getAllKeys', 'getItem', 'getMany'];
const STORAGE_WRITE_NAMES = ['setItem', 'setMany', 'removeItem', 'removeMany'];

class StorageFullError extends Error {}

/** One phone: storage, keychain, clock and network, which outlive each process of its app. */
class Device {
  clockSkewMs = 0;
  isConnected = true;
  isSignOutExpected = true;
  /** Writes that succeed before storage is full, and before the app is killed. */
  writeCountUntilFull = Infinity;
  writeCountUntilKill = Infinity;
  shownPendingIds = new Set();

  constructor(simulation, {name, credentials}) {
    this.simulation = simulation;
    this.journal = simulation.journal;
    this.name = name;
    this.credentials = credentials;
    this.random = simulation.random.forkRandom(name);
    this.network = createNetwork(simulation, this.random.forkRandom('network'));
    this.adapters = simulation.createFakeAdapters();
  }

  get app() {
    return this.process.app;
  }

  get state() {
    return this.app.getState();
  }

  async performWrite(write) {
    if (this.writeCountUntilFull <= 0) {
      this.journal.countEvent('Faults', 'refusedStorageWrite');
      throw new StorageFullError('SQLITE_FULL');
    }
    this.writeCountUntilFull -= 1;
    this.writeCountUntilKill -= 1;
    if (this.writeCountUntilKill >= 0) {
      return write();
    }
    const isWritten = this.random.drawBoolean(0.5);
    this.journal.countEvent('Faults', isWritten ? 'appKilledAfterWrite' : 'appKilledBeforeWrite');
    this.writeCountUntilKill = Infinity;
    this.process.killProcess();
    return isWritten ? write() : new Promise(() => {});
  }

  wrapAdapter(adapter, readNames, writeNames) {
    return Object.fromEntries([
      ...readNames.map(name => [name, adapter[name]]),
      ...writeNames.map(name => [
        name,
        (...args) => this.performWrite(() => adapter[name](...args)),
      ]),
    ]);
  }

  launchApp() {
    const {adapters, network, simulation} = this;
    const appProcess = startAppProcess({
      evaluateApp: simulation.evaluateApp,
      serverUrl: simulation.backend.url,
      getClockSkewMs: () => this.clockSkewMs,
      adapters: {
        ...adapters,
        device: {...adapters.device, getDeviceId: () => this.name},
        storage: this.wrapAdapter(adapters.storage, STORAGE_READ_NAMES, STORAGE_WRITE_NAMES),
        tokenStore: this.wrapAdapter(
          adapters.tokenStore,
          ['readTokens'],
          ['writeTokens', 'clearTokens'],
        ),
      },
      network: {
        ...network,
        sendRequest: request =>
          this.isConnected ? network.sendRequest(request) : Promise.reject(new Error('offline')),
      },
    });
    appProcess.app.subscribe(() => this.process === appProcess && this.observeState());
    this.process = appProcess;
    this.wasSignedIn = false;
  }

  observeState() {
    const {pendingOps, session, sync} = this.state;
    if (this.wasSignedIn && !session.profile && !this.isSignOutExpected) {
      this.journal.reportViolation(`${this.name} was signed out by a fault`);
    }
    this.wasSignedIn = Boolean(session.profile);
    if (!sync.isCacheReady) {
      return;
    }
    // The queue copies a draft's fields by reference, so `editor` identifies the draft being saved.
    const savedOperation = pendingOps.find(({editor}) => editor && editor === this.savingEditor);
    if (savedOperation) {
      this.savingEditor = undefined;
      this.journal.recordSave(this.name, savedOperation);
    }
    const pendingIds = new Set(pendingOps.map(operation => operation.client_op_id));
    this.journal.recordShownQueue(sync.revision, pendingIds, this.shownPendingIds);
    this.shownPendingIds = pendingIds;
  }

  setConnected(isConnected) {
    this.isConnected = isConnected;
    this.adapters.network.setConnected(isConnected);
  }

  async killApp() {
    this.process.killProcess();
    await this.process.exit;
  }

  /** Resolves to whether `action(app)` succeeded. It rejects only for an error that is no fault. */
  async runAction(action) {
    const {app, exit} = this.process;
    try {
      return await Promise.race([action(app).then(() => true), exit.then(() => false)]);
    } catch (error) {
      if (
        error instanceof StorageFullError ||
        error.name === 'ApiError' ||
        app.isAlreadySentError(error)
      ) {
        return false;
      }
      throw error;
    }
  }

  /** Queues `draft`, in place of the operation `replacedId` if that is given. */
  async saveDraft(draft, replacedId) {
    this.savingEditor = draft.editor;
    const isSaved = await this.runAction(app =>
      replacedId ? app.replaceOperation(replacedId, draft) : app.enqueueOperation(draft),
    );
    if (isSaved && this.savingEditor) {
      this.journal.reportViolation(`${this.name} confirmed a save that its queue never showed`);
    }
    return isSaved;
  }

  /** Takes the next step towards an open company, and resolves to whether the company is open. */
  async advanceStartup() {
    if (!this.process?.isAlive()) {
      await this.process?.exit;
      this.launchApp();
    }
    const {session, sync} = this.state;
    if (sync.isCacheReady || !this.app.isRehydrated() || session.companyId) {
      return sync.isCacheReady;
    }
    if (session.profile) {
      await this.runAction(app => app.openCompany(this.simulation.companyId));
      return false;
    }
    if (await this.runAction(app => app.signIn(this.credentials))) {
      this.isSignOutExpected = false;
    }
    return false;
  }

  openApp() {
    return waitUntil(`${this.name} has opened its company`, () => this.advanceStartup());
  }

  /** Waits, without prompting a sync, until only failed operations and their dependants remain. */
  waitForDrainedQueue() {
    return waitUntil(
      `${this.name} has sent its queue`,
      async () => (await this.advanceStartup()) && this.app.countSendableOperations() === 0,
    );
  }
}

module.exports = {Device};
