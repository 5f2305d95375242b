const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;
const SERVER_TIME_MS = Date.parse('2027-01-08T16:00:00Z');

let clock;
let dates;

const loadModules = () => {
  jest.resetModules();
  clock = require('./clock');
  dates = require('./dates');
};

/** Like a change in the phone's settings, or deep sleep, this leaves `performance.now()` alone. */
const moveDeviceClock = deltaMs => jest.setSystemTime(Date.now() + deltaMs);

const synchronizeWithSkew = skewMs => {
  moveDeviceClock(skewMs);
  clock.synchronizeClock(SERVER_TIME_MS, 0);
};

beforeEach(() => {
  jest.useFakeTimers({now: SERVER_TIME_MS});
  loadModules();
});

test.each([5 * HOUR_MS, -23 * HOUR_MS, 3 * YEAR_MS, -17 * YEAR_MS])(
  "today is the server's date when the device is off by %d ms",
  skewMs => {
    synchronizeWithSkew(skewMs);

    expect(dates.getBusinessDate()).toBe('2027-01-08');
  },
);

test.each([-HOUR_MS, -17 * YEAR_MS, 3 * YEAR_MS])('an offline jump of %d ms is ignored', jumpMs => {
  synchronizeWithSkew(0);
  jest.advanceTimersByTime(60_000);

  moveDeviceClock(jumpMs);

  expect(clock.getCurrentTimestamp()).toBe('2027-01-08T16:01:00.000Z');
});

test('a server timestamp just ahead of the device reads as past', () => {
  synchronizeWithSkew(-1000);

  expect(dates.formatTimeAgo('2027-01-08T16:00:00Z')).toBe('a few seconds ago');
});

test('time in deep sleep counts', () => {
  synchronizeWithSkew(-YEAR_MS);

  moveDeviceClock(10 * HOUR_MS);

  expect(clock.getCurrentTimestamp()).toBe('2027-01-09T02:00:00.000Z');
});

test.each([5 * HOUR_MS, -5 * HOUR_MS, -YEAR_MS])(
  'the offset ends when a skew of %d ms is corrected offline',
  skewMs => {
    synchronizeWithSkew(skewMs);

    moveDeviceClock(-skewMs);

    expect(clock.getClockState()).toEqual({time_ms: SERVER_TIME_MS, offset_ms: 0});
  },
);

test('a slow response does not make a correct clock look wrong', () => {
  jest.advanceTimersByTime(10_000);

  clock.synchronizeClock(SERVER_TIME_MS, 11_000);

  expect(clock.getClockState().offset_ms).toBe(0);
});

test.each([
  ['keeps the offset', HOUR_MS, '2027-01-08T17:00:00.000Z'],
  ['never goes back before the stored time', -YEAR_MS, '2027-01-08T16:00:00.000Z'],
])('a restart %s', (_, deviceClockDeltaMs, expectedTimestamp) => {
  synchronizeWithSkew(3 * YEAR_MS);
  const clockState = clock.getClockState();
  moveDeviceClock(deviceClockDeltaMs);
  loadModules();

  clock.restoreClockState(clockState);

  expect(clock.getCurrentTimestamp()).toBe(expectedTimestamp);
});
