// The enums and validators are notifee's own. Only its native calls are replaced.
jest.mock('@notifee/react-native', () => {
  const requireSource = path => jest.requireActual(`@notifee/react-native/dist/${path}`);
  const triggers = new Map();
  return {
    __esModule: true,
    ...requireSource('types/Notification'),
    ...requireSource('types/NotificationAndroid'),
    ...requireSource('types/Trigger'),
    triggers,
    default: {
      createChannel: jest.fn(requireSource('validators/validateAndroidChannel').default),
      async createTriggerNotification(notification, trigger) {
        requireSource('validators/validateAndroidNotification').default(notification.android);
        triggers.set(notification.id, {
          notification: requireSource('validators/validateNotification').default(notification),
          trigger: requireSource('validators/validateTrigger').default(trigger),
        });
      },
      getTriggerNotificationIds: async () => [...triggers.keys()],
      cancelTriggerNotifications: async ids => ids.forEach(id => triggers.delete(id)),
      cancelAllNotifications: async () => triggers.clear(),
      getInitialNotification: jest.fn(async () => null),
      getNotificationSettings: jest.fn(),
      onBackgroundEvent: jest.fn(),
      onForegroundEvent: jest.fn(),
      requestPermission: jest.fn(),
    },
  };
});

const NOW_MS = Date.parse('2026-06-15T04:00:00Z');
const MINUTE_MS = 60000;
const PRESSED_NOTIFICATION = {id: 'pressed', data: {refType: 'lead', refId: 'lead-1'}};

let library;
let notifications;

const buildNotification = (id, minuteOffset, overrides) => ({
  id,
  timestampMs: NOW_MS + minuteOffset * MINUTE_MS,
  title: 'Follow up',
  body: 'Call',
  data: {refId: id},
  ...overrides,
});

const listScheduledIds = () => [...library.triggers.keys()];

const emitEvent = (registration, type) =>
  registration.mock.lastCall[0]({type, detail: {notification: PRESSED_NOTIFICATION}});

beforeEach(() => {
  jest.resetModules();
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  library = require('@notifee/react-native');
  const adapterModule = require('./notifications');
  adapterModule.registerNotificationHandlers();
  notifications = adapterModule.notifications;
});

afterEach(() => jest.restoreAllMocks());

test('a notification is scheduled with an inexact alarm', async () => {
  await notifications.replaceNotifications([buildNotification('a', 30)]);

  expect(library.triggers.get('a').trigger).toMatchObject({
    timestamp: Date.parse('2026-06-15T04:30:00Z'),
    alarmManager: {type: library.AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
});

test('only the nearest 50 future notifications are scheduled', async () => {
  const minuteOffsets = Array.from({length: 70}, (_, index) => 60 - index);

  await notifications.replaceNotifications(
    minuteOffsets.map(offset => buildNotification(String(offset), offset)),
  );

  const ids = listScheduledIds();
  expect(ids.length).toBe(50);
  expect(ids[0]).toBe('1');
  expect(ids.at(-1)).toBe('50');
});

test('a replacement cancels the triggers that it omits', async () => {
  await notifications.replaceNotifications([buildNotification('a', 5), buildNotification('b', 6)]);

  await notifications.replaceNotifications([buildNotification('b', 6)]);

  expect(listScheduledIds()).toEqual(['b']);
});

test('an alarm that is late is not cancelled', async () => {
  await notifications.replaceNotifications([buildNotification('a', 5)]);
  Date.now.mockReturnValue(NOW_MS + 10 * MINUTE_MS);

  await notifications.replaceNotifications([buildNotification('a', 5)]);

  expect(listScheduledIds()).toEqual(['a']);
});

test('clearing waits for a replacement in progress', async () => {
  await Promise.all([
    notifications.replaceNotifications([buildNotification('a', 5)]),
    notifications.clearNotifications(),
  ]);

  expect(listScheduledIds()).toEqual([]);
});

test('permission is requested once, when there is something to schedule', async () => {
  const {requestPermission} = library.default;
  await notifications.replaceNotifications([]);
  expect(requestPermission).not.toHaveBeenCalled();

  await notifications.replaceNotifications([buildNotification('a', 5)]);
  await notifications.replaceNotifications([buildNotification('b', 5)]);

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test.each([
  ['android', 'A &amp; &lt;b&gt;'],
  ['ios', 'A & <b>'],
])('markup in a title stays text on %s', async (platform, expectedTitle) => {
  jest.replaceProperty(require('react-native').Platform, 'OS', platform);

  await notifications.replaceNotifications([buildNotification('a', 5, {title: 'A & <b>'})]);

  expect(library.triggers.get('a').notification.title).toBe(expectedTitle);
});

test('a press that launches the app reaches a later subscriber once', async () => {
  const listener = jest.fn();
  const initialNotification = Promise.resolve({notification: PRESSED_NOTIFICATION});
  library.default.getInitialNotification.mockReturnValue(initialNotification);
  await emitEvent(library.default.onBackgroundEvent, library.EventType.PRESS);

  notifications.subscribeToPresses(listener);
  await initialNotification;

  expect(listener.mock.calls).toEqual([[{refType: 'lead', refId: 'lead-1'}]]);
});

test('a delivery is not reported as a press', async () => {
  const listener = jest.fn();
  notifications.subscribeToPresses(listener);

  await emitEvent(library.default.onForegroundEvent, library.EventType.DELIVERED);

  expect(listener).not.toHaveBeenCalled();
});

test('a denied permission is reported', async () => {
  const authorizationStatus = library.AuthorizationStatus.DENIED;
  library.default.getNotificationSettings.mockResolvedValue({authorizationStatus});

  expect(await notifications.isPermissionDenied()).toBe(true);
});
