const {setTimeout: delay} = require('node:timers/promises');
const {Device} = require('./Device');
const {Journal} = require('./Journal');
const {createCompany} = require('./company');
const {checkCache, checkOperations} = require('./oracle');
const {createRandom} = require('./random');
const {runScenarios} = require('./scenarios');
const {waitUntil} = require('./waitUntil');

const SHORT_RUN_OPERATION_COUNT = 150;

/** A short run needs dense faults to meet each kind. A long one spaces them out, for longer queues. */
const buildProfile = operationCount => {
  const spacing = Math.ceil(Math.cbrt(operationCount / SHORT_RUN_OPERATION_COUNT));
  return {
    cleanRequestCount: 60 * spacing,
    cleanWriteCount: 80 * spacing,
    maxOfflineOperationCount: 20 * spacing,
    tokenExpiryProbability: 0.04 / spacing,
  };
};

/** Runs devices under faults, lets them settle without faults, and then checks the result. */
class Simulation {
  journal = new Journal();
  hasFaults = false;
  hasServerFault = false;
  pendingTasks = new Set();
  lastWriteDurationMs = 0;

  constructor({seed, operationCount, backend, evaluateApp, createFakeAdapters}) {
    Object.assign(this, {operationCount, backend, evaluateApp, createFakeAdapters});
    this.random = createRandom(seed);
    this.profile = buildProfile(operationCount);
    this.drawServerFault = this.random.createSampler({
      none: this.profile.cleanWriteCount,
      serverKilled: 1,
      databaseConnectionsKilled: 1,
    });
  }

  /** Returns `task`, a promise that must settle before the checks start. */
  trackTask(task) {
    const untrackTask = () => this.pendingTasks.delete(task);
    this.pendingTasks.add(task);
    task.then(untrackTask, untrackTask);
    return task;
  }

  async injectServerFault(fault) {
    const {backend, random} = this;
    this.hasServerFault = true;
    await delay(random.drawInteger(0, this.lastWriteDurationMs));
    this.journal.countEvent('Faults', fault);
    await (fault === 'serverKilled'
      ? backend.killAndRestartServer()
      : backend.callMethod('kill_database_connections'));
    this.hasServerFault = false;
  }

  /** Delivers a write, and sometimes breaks the server at a random point of its handling. */
  async deliverWrite(deliver) {
    const fault = this.hasServerFault ? 'none' : this.drawServerFault();
    if (fault !== 'none') {
      this.trackTask(this.injectServerFault(fault));
    }
    const startedAtMs = performance.now();
    const response = await deliver();
    this.lastWriteDurationMs = Math.round(performance.now() - startedAtMs);
    return response;
  }

  fetchLatestRevision() {
    return this.backend.callMethod('get_latest_revision', {company_id: this.companyId});
  }

  async settleDevices(devices) {
    await waitUntil('every late request is delivered', () => this.pendingTasks.size === 0);
    await Promise.all(devices.map(device => device.waitForDrainedQueue()));
    const revision = await this.fetchLatestRevision();
    await waitUntil(`every device has pulled revision ${revision}`, () =>
      devices.every(device => device.state.sync.revision === revision),
    );
    for (const {client_op_id} of devices.flatMap(device => device.state.pendingOps)) {
      this.journal.recordOutcome(client_op_id, 'failed');
    }
  }

  /** Compares the device's store, and then its storage, with a new device's full pull. */
  async checkConvergence(device) {
    const {name, credentials} = device;
    const newDevice = new Device(this, {name: `new-${name}`, credentials});
    await newDevice.openApp();
    await newDevice.killApp();
    const expectedEntities = newDevice.state.entities;
    checkCache(this.journal, `${name} in memory`, device.state.entities, expectedEntities);
    device.setConnected(false);
    await device.killApp();
    await device.openApp();
    await waitUntil(`${name} has loaded its whole cache`, () => !device.state.sync.isCachePartial);
    checkCache(this.journal, `${name} in storage`, device.state.entities, expectedEntities);
  }

  async runOperations() {
    const {backend, journal, operationCount} = this;
    const {companyId, deviceUsers} = await createCompany(backend.url);
    this.companyId = companyId;
    const firstRevision = await this.fetchLatestRevision();
    const devices = deviceUsers.map(user => new Device(this, user));
    await Promise.all(devices.map(device => device.openApp()));

    this.hasFaults = true;
    const isFinished = () => journal.entries.size >= operationCount;
    await Promise.all(devices.map(device => runScenarios(device, isFinished)));
    this.hasFaults = false;

    await this.settleDevices(devices);
    await checkOperations(this, (await this.fetchLatestRevision()) - firstRevision);
    for (const device of devices) {
      await this.checkConvergence(device);
    }
    const violations = await backend.callMethod('find_invariant_violations', {
      company_id: companyId,
    });
    violations.forEach(violation => journal.reportViolation(violation));
  }
}

module.exports = {Simulation};
