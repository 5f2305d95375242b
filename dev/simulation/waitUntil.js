const {setTimeout: delay} = require('node:timers/promises');

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 600_000;

/** Polls `isExpected`, which may be async. The timeout only turns a deadlock into an error. */
const waitUntil = async (description, isExpected) => {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (!(await isExpected())) {
    if (performance.now() > deadlineMs) {
      throw new Error(`timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
};

module.exports = {waitUntil};
