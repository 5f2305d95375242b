import {createSelector} from '@reduxjs/toolkit';
import {selectClockOffsetMs, selectSyncStatus} from '../../../redux/selectors/session';
import {SyncStatus} from '../../../services/sync/syncStatus';
import {formatApproximateDuration} from '../../../utils/dates';

const MIN_REPORTED_CLOCK_OFFSET_MS = 5 * 60_000;

const PROBLEMS_BY_STATUS = {
  [SyncStatus.OFFLINE]: {
    tone: 'warning',
    icon: 'cloud-off-outline',
    title: 'You are offline',
    advice: 'Your changes go out by themselves when the network is back.',
  },
  [SyncStatus.SERVER_UNAVAILABLE]: {
    tone: 'warning',
    icon: 'server-off',
    title: 'The server is not available',
    advice: 'Your changes are safe on this phone, and go out by themselves when it is back.',
  },
  [SyncStatus.CAPTIVE_PORTAL]: {
    tone: 'warning',
    icon: 'wifi-lock',
    title: 'This Wi-Fi needs a sign-in',
    advice: 'Sign in to it in a browser, or use mobile data. Your changes are safe on this phone.',
    action: 'Sign in to it, or use mobile data',
  },
  [SyncStatus.STORAGE_FAILED]: {
    tone: 'danger',
    icon: 'alert-circle-outline',
    title: "The phone's storage is full",
    advice: 'Syncing has paused until you free up some space. Nothing is lost.',
    action: 'Free up some space to save and sync',
  },
};

const describeClockProblem = offsetMs => ({
  tone: 'warning',
  icon: 'clock-alert-outline',
  title: `The phone's clock is ${formatApproximateDuration(offsetMs)} ${offsetMs > 0 ? 'behind' : 'ahead'}`,
  advice:
    "Dhuri dates your work by the server's time. Turn on automatic date and time in the phone's settings, or reminders and syncing can fail.",
  action: 'Turn on automatic date and time',
});

/** Selects `{tone, icon, title, advice}` of each problem. One that the user can fix has `action`. */
export const selectSyncProblems = createSelector(
  [selectSyncStatus, selectClockOffsetMs],
  (status, offsetMs) =>
    [
      PROBLEMS_BY_STATUS[status],
      Math.abs(offsetMs) >= MIN_REPORTED_CLOCK_OFFSET_MS && describeClockProblem(offsetMs),
    ].filter(Boolean),
);
