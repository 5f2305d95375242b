// What a user does with a device, and what happens to the device meanwhile.
const {setTimeout: delay} = require('node:timers/promises');

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;
const CLOCK_SKEWS_MS = [0, 5 * HOUR_MS, -5 * HOUR_MS, 3 * YEAR_MS, -17 * YEAR_MS];
const MAX_INPUT_DELAY_MS = 30;

/** Enters up to `maxCount` operations, skipping the turns in which the company is not open. */
const enterOperations = async (device, maxCount) => {
  const {journal, random} = device;
  for (let count = random.drawInteger(1, maxCount); count > 0; count -= 1) {
    await delay(random.drawInteger(0, MAX_INPUT_DELAY_MS));
    if (await device.advanceStartup()) {
      const draft = device.app.buildRandomDraft(random);
      if (await device.saveDraft(draft)) {
        journal.countEvent('Operations', draft.editor.screen);
      }
    }
  }
};

/** The buttons of the sync queue. Each resolves to whether it changed the queue. */
const QUEUE_ACTIONS = {
  retry: (device, {client_op_id}) => device.runAction(app => app.retryOperation(client_op_id)),
  edit(device, operation) {
    const draft = device.app.buildReplacementDraft(operation, device.random);
    return draft && device.saveDraft(draft, operation.client_op_id);
  },
  fallback: (device, {client_op_id, fallback, editor}) =>
    fallback && device.saveDraft({...fallback.operation, editor: {...editor}}, client_op_id),
  async discard(device, {client_op_id}) {
    const ids = device.app.collectDiscardedIds(client_op_id);
    const isDiscarded = await device.runAction(app => app.discardOperation(client_op_id));
    if (isDiscarded) {
      ids.forEach(id => device.journal.recordOutcome(id, 'discarded'));
    }
    return isDiscarded;
  },
};

const applyQueueAction = async (device, id, actionNames) => {
  const operation = device.state.pendingOps.find(({client_op_id}) => client_op_id === id);
  // A corrupt operation has no editor, and the sync queue offers only Discard for it.
  const name = operation?.editor ? device.random.drawElement(actionNames) : 'discard';
  if (
    operation &&
    device.state.sync.isCacheReady &&
    (await QUEUE_ACTIONS[name](device, operation))
  ) {
    device.journal.countEvent('Queue actions', name);
  }
};

const listOperationIds = (device, state) =>
  device.state.pendingOps
    .filter(operation => operation.state === state)
    .map(operation => operation.client_op_id);

const resolveFailedOperations = async device => {
  for (const id of listOperationIds(device, 'failed')) {
    await applyQueueAction(device, id, ['retry', 'edit', 'fallback', 'discard', 'discard']);
  }
};

const reviseUnsentOperation = device =>
  applyQueueAction(device, device.random.drawElement(listOperationIds(device, 'queued')), [
    'edit',
    'discard',
  ]);

const changeClock = device => {
  device.clockSkewMs = device.random.drawElement(
    CLOCK_SKEWS_MS.filter(skewMs => skewMs !== device.clockSkewMs),
  );
  device.journal.countEvent('Faults', 'clockChange');
};

/** Corrupts a value whose key starts with `prefix`, with work queued. Resolves to its key. */
const corruptStoredValue = async (device, prefix) => {
  const {random} = device;
  const {values} = device.adapters.storage;
  device.setConnected(false);
  await enterOperations(device, 8);
  await device.killApp();
  const key = random.drawElement([...values.keys()].filter(other => other.startsWith(prefix)));
  if (key) {
    const text = values.get(key);
    const truncatedText = text.slice(0, random.drawInteger(0, text.length - 1));
    values.set(key, random.drawElement([truncatedText, truncatedText, 'null', '[]', '{}']));
    device.journal.countEvent('Faults', `corrupt ${prefix} entry`);
  }
  device.setConnected(true);
  return key;
};

const SCENARIOS = {
  workOnline: {weight: 6, run: device => enterOperations(device, 8)},
  workOffline: {
    weight: 4,
    async run(device) {
      device.setConnected(false);
      await enterOperations(device, device.simulation.profile.maxOfflineOperationCount);
      await reviseUnsentOperation(device);
      device.setConnected(true);
      await enterOperations(device, 2);
      await reviseUnsentOperation(device);
    },
  },
  changeClock: {
    weight: 2,
    async run(device) {
      changeClock(device);
      await enterOperations(device, 3);
      device.setConnected(false);
      changeClock(device);
      await enterOperations(device, 3);
      device.setConnected(true);
    },
  },
  fillStorage: {
    weight: 2,
    async run(device) {
      device.writeCountUntilFull = device.random.drawInteger(0, 20);
      await enterOperations(device, 8);
      await device.runAction(app => app.requestSync());
      await resolveFailedOperations(device);
      device.writeCountUntilFull = Infinity;
    },
  },
  reopenCompany: {
    weight: 1,
    async run(device) {
      await enterOperations(device, 5);
      await device.openApp();
      await device.runAction(app => app.openCompany(device.simulation.companyId));
      device.journal.countEvent('Faults', 'companyReopenedDuringSync');
    },
  },
  signOut: {
    weight: 1,
    async run(device) {
      await enterOperations(device, 5);
      await device.openApp();
      device.isSignOutExpected = true;
      await device.runAction(app => app.signOut());
      device.journal.countEvent('Faults', 'signOutDuringSync');
    },
  },
  corruptCache: {weight: 1, run: device => corruptStoredValue(device, 'cache')},
  corruptQueue: {
    weight: 1,
    async run(device) {
      const key = await corruptStoredValue(device, 'queue');
      if (key) {
        device.journal.recordOutcome(key.split('|').at(-1), 'corrupted');
      }
    },
  },
};

/** Runs random scenarios on `device` until `isFinished()`. */
const runScenarios = async (device, isFinished) => {
  const {random} = device;
  const drawScenarioName = random.createSampler(
    Object.fromEntries(Object.entries(SCENARIOS).map(([name, {weight}]) => [name, weight])),
  );
  // An exception of the app fails the run, but the remaining checks are still worth having.
  const reportError = error => {
    device.journal.reportViolation(error.stack);
    device.writeCountUntilFull = Infinity;
    device.setConnected(true);
  };
  while (!isFinished()) {
    if (random.drawBoolean(0.3)) {
      device.writeCountUntilKill = random.drawInteger(0, 40);
    }
    await SCENARIOS[drawScenarioName()].run(device).catch(reportError);
    await device.waitForDrainedQueue();
    await resolveFailedOperations(device).catch(reportError);
  }
  device.writeCountUntilKill = Infinity;
};

module.exports = {runScenarios};
