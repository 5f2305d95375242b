import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {sortRecords} from '../../utils/collections';
import {html} from '../pdf/html';

/**
 * @typedef {object} LocalNotification
 * @property {string} id
 * @property {number} timestampMs
 * @property {string} title
 * @property {string} body
 * @property {Record<string, string>} data Passed to the press listener.
 */

// Android keeps 50 timestamp triggers, and iOS 64.
const MAX_SCHEDULED_COUNT = 50;
// notifee throws for a timestamp that has passed when it validates the trigger.
const MIN_LEAD_TIME_MS = 1000;
const CHANNEL = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

let lastTask = Promise.resolve();
let hasRequestedPermission = false;
let pressListener = null;
let undeliveredPress = null;
let lastPressedId = null;

/** Serializes changes, so that a sign-out cannot be overtaken by an earlier replacement. */
const enqueueTask = task => {
  lastTask = lastTask.then(task, task);
  return lastTask;
};

// On Android, notifee parses the title and the body as HTML.
const escapeText = text => (Platform.OS === 'android' ? String(html`${text}`) : text);

const createTrigger = ({id, timestampMs, title, body, data}) =>
  notifee.createTriggerNotification(
    {
      id,
      title: escapeText(title),
      body: escapeText(body),
      data,
      android: {channelId: CHANNEL.id, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(timestampMs, Date.now() + MIN_LEAD_TIME_MS),
      // An exact type is dropped without SCHEDULE_EXACT_ALARM, which the manifest removes.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );

const replaceTriggers = async localNotifications => {
  const scheduledIds = await notifee.getTriggerNotificationIds();
  // An inexact alarm can still be waiting after its timestamp.
  const keptNotifications = sortRecords(localNotifications, ({timestampMs}) => timestampMs)
    .filter(({id, timestampMs}) => timestampMs > Date.now() || scheduledIds.includes(id))
    .slice(0, MAX_SCHEDULED_COUNT);
  const futureNotifications = keptNotifications.filter(({timestampMs}) => timestampMs > Date.now());
  const obsoleteIds = scheduledIds.filter(id => !keptNotifications.some(kept => kept.id === id));

  if (obsoleteIds.length > 0) {
    await notifee.cancelTriggerNotifications(obsoleteIds);
  }
  if (futureNotifications.length > 0 && !hasRequestedPermission) {
    await notifee.createChannel(CHANNEL);
    hasRequestedPermission = true;
    await notifee.requestPermission();
  }
  await Promise.all(futureNotifications.map(createTrigger));
};

const deliverPress = () => {
  if (pressListener && undeliveredPress) {
    pressListener(undeliveredPress);
    undeliveredPress = null;
  }
};

/** A press that launches the app can arrive both as an event and as the initial notification. */
const handlePress = notification => {
  if (notification && notification.id !== lastPressedId) {
    lastPressedId = notification.id;
    undeliveredPress = notification.data;
    deliverPress();
  }
};

const handleEvent = async ({type, detail}) => {
  if (type === EventType.PRESS) {
    handlePress(detail.notification);
  }
};

/** Call it from the entry point: Android delivers background events with no React tree. */
export const registerNotificationHandlers = () => {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
};

export const notifications = {
  /**
   * Schedules the nearest of `localNotifications`, and cancels every other trigger.
   * @param {LocalNotification[]} localNotifications
   */
  replaceNotifications: localNotifications =>
    enqueueTask(() => replaceTriggers(localNotifications)),

  /** Removes scheduled and displayed notifications. */
  clearNotifications: () => enqueueTask(() => notifee.cancelAllNotifications()),

  async isPermissionDenied() {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    return authorizationStatus === AuthorizationStatus.DENIED;
  },

  /** `listener(data)` also receives a press from before the subscription. */
  subscribeToPresses(listener) {
    pressListener = listener;
    deliverPress();
    notifee.getInitialNotification().then(initial => handlePress(initial?.notification));
    return () => {
      pressListener = null;
    };
  },
};
