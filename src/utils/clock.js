// The app's one source of the current time: the device clock, corrected to the server's.
// `performance.now()` ignores changes of the device clock but pauses in deep sleep, so between two
// pulls it gives only a lower bound. A jump backward is always detected; a jump forward is not.

// Network delay makes a smaller difference noise.
const TOLERANCE_MS = 2000;
// A longer gap between two readings is taken for a jump of the device clock.
const MAX_READING_GAP_MS = 180 * 24 * 3_600_000;
// A jump that leaves at most this fraction of the offset means that the device clock was corrected.
const CORRECTED_OFFSET_RATIO = 0.05;

let offsetMs = 0;
let latestReading = null;
let monotonicOriginAtSyncMs = null;

const getMonotonicOriginMs = () => Date.now() - performance.now();

const recordReading = timeMs => {
  latestReading = {timeMs, monotonicMs: performance.now()};
  return timeMs;
};

export const getCurrentTimeMs = () => {
  const deviceTimeMs = Date.now();
  if (!latestReading) {
    return deviceTimeMs;
  }
  const minTimeMs = latestReading.timeMs + performance.now() - latestReading.monotonicMs;
  const minOffsetMs = Math.round(minTimeMs - deviceTimeMs);
  const gapMs = offsetMs - minOffsetMs;
  if (Math.abs(minOffsetMs) < Math.abs(offsetMs) * CORRECTED_OFFSET_RATIO) {
    offsetMs = 0;
  } else if (gapMs < -TOLERANCE_MS || gapMs > MAX_READING_GAP_MS) {
    offsetMs = minOffsetMs;
  }
  return recordReading(deviceTimeMs + offsetMs);
};

export const getCurrentTimestamp = () => new Date(getCurrentTimeMs()).toISOString();

/** The server read `serverTimeMs` at an unknown point of a request that took `roundTripMs`. */
export const synchronizeClock = (serverTimeMs, roundTripMs) => {
  const minOffsetMs = serverTimeMs - Date.now();
  const isConsistent = candidateMs =>
    candidateMs > minOffsetMs - TOLERANCE_MS &&
    candidateMs < minOffsetMs + roundTripMs + TOLERANCE_MS;
  offsetMs = [0, offsetMs].find(isConsistent) ?? minOffsetMs;
  monotonicOriginAtSyncMs = getMonotonicOriginMs();
  recordReading(Date.now() + offsetMs);
};

/** Returns whether the device has slept, or its clock has changed, since `synchronizeClock`. */
export const isClockSyncStale = () =>
  Math.abs(getMonotonicOriginMs() - monotonicOriginAtSyncMs) > TOLERANCE_MS;

/** `offset_ms` is positive when the device clock is behind. */
export const getClockState = () => ({time_ms: getCurrentTimeMs(), offset_ms: offsetMs});

/** Continues from an earlier process's `getClockState()`, unless this process has a newer reading. */
export const restoreClockState = ({time_ms, offset_ms}) => {
  if (!latestReading && [time_ms, offset_ms].every(Number.isSafeInteger)) {
    offsetMs = offset_ms;
    recordReading(time_ms);
  }
};
