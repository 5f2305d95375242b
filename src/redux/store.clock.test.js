import {
  adapters,
  getPendingOps,
  listAppliedQuantities,
  queueMove,
  restartApp,
  server,
  store,
  waitForQueueLength,
} from '../../dev/testing/signedInStore';
import {waitForState} from '../../dev/testing/waitForState';
import {getCurrentTimestamp} from '../utils/clock';
import {getIdTimestamp} from '../utils/ids';
import {selectClockOffsetMs, selectIsOffline} from './selectors/session';
import {requestSync} from './thunks/queue';

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;

const getRealTimeMs = Date.now;

/** The stand-in server shares `Date`, so its own offset cancels the skew. */
const skewDeviceClock = skewMs => {
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTimeMs() + skewMs);
  server.clockOffsetMs = -skewMs;
};

const getErrorHours = timestamp =>
  Math.abs(Math.round((Date.parse(timestamp) - getRealTimeMs()) / HOUR_MS));

test.each([5 * HOUR_MS, -5 * HOUR_MS, 3 * YEAR_MS, -17 * YEAR_MS])(
  "a clock that is off by %d ms is reported, and work gets the server's time",
  async skewMs => {
    skewDeviceClock(skewMs);
    await store.dispatch(requestSync());
    adapters.network.setConnected(false);

    await queueMove('5');

    const [{created_at, client_op_id}] = getPendingOps();
    expect([created_at, getIdTimestamp(client_op_id)].map(getErrorHours)).toEqual([0, 0]);
    expect(Math.round(selectClockOffsetMs(store.getState()) / HOUR_MS)).toBe(-skewMs / HOUR_MS);
  },
);

test('a clock set back between two operations keeps their order across a restart and a 401', async () => {
  adapters.network.setConnected(false);
  await queueMove('5');
  skewDeviceClock(-YEAR_MS);
  await queueMove('-3');
  await restartApp();
  server.tokenGeneration += 1;

  adapters.network.setConnected(true);
  await waitForQueueLength(0);

  expect(listAppliedQuantities()).toEqual(['5', '-3']);
});

test('a clock set back during a backoff does not postpone the retry', async () => {
  server.opFaults.push('unavailable');
  await queueMove('5');
  await waitForState(store, selectIsOffline);

  skewDeviceClock(-YEAR_MS);
  await waitForQueueLength(0);

  expect(listAppliedQuantities()).toEqual(['5']);
});

test('a heartbeat measures a clock that has jumped forward', async () => {
  skewDeviceClock(5 * HOUR_MS);

  adapters.eventSource.announceRevision(0);
  await waitForState(store, selectClockOffsetMs);

  expect(getErrorHours(getCurrentTimestamp())).toBe(0);
});
