import notifee, { EventType } from '@notifee/react-native';
import { flushPromises, setPlatform } from '../../__tests__/support';
import { subscribeToAlertEvents } from '../alertEvents';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOTIFICATION = { data: { alertId: 'alert-1', watchItemId: 'item-1' } };

const listener = jest.fn();
const reportError = jest.fn();

async function subscribeListener({ initialNotification = null } = {}) {
  notifee.getInitialNotification.mockResolvedValue(
    initialNotification && { notification: initialNotification },
  );
  const unsubscribe = subscribeToAlertEvents(listener, reportError);
  await flushPromises();
  return unsubscribe;
}

function emitEvent(type, notification, source = 'onBackgroundEvent') {
  const [handleEvent] = notifee[source].mock.lastCall;
  return handleEvent({ type, detail: { notification } });
}

afterEach(() => jest.clearAllMocks());

test.each([
  ['onForegroundEvent', 'DELIVERED', 'delivered'],
  ['onForegroundEvent', 'PRESS', 'pressed'],
  ['onBackgroundEvent', 'DELIVERED', 'delivered'],
  ['onBackgroundEvent', 'PRESS', 'pressed'],
])('%s reports %s as "%s"', async (source, typeName, expectedType) => {
  await subscribeListener();

  await emitEvent(EventType[typeName], NOTIFICATION, source);

  expect(listener.mock.calls).toEqual([
    [{ type: expectedType, alertId: 'alert-1', watchItemId: 'item-1' }],
  ]);
});

test('the press that launched the app is reported', async () => {
  await subscribeListener({ initialNotification: NOTIFICATION });

  expect(listener).toHaveBeenCalledWith({
    type: 'pressed',
    alertId: 'alert-1',
    watchItemId: 'item-1',
  });
});

test('a launch press that also arrives as an event is reported once', async () => {
  await subscribeListener({ initialNotification: NOTIFICATION });

  await emitEvent(EventType.PRESS, NOTIFICATION);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a press is reported again after the same alert was delivered again', async () => {
  await subscribeListener({ initialNotification: NOTIFICATION });
  await emitEvent(EventType.DELIVERED, NOTIFICATION);

  await emitEvent(EventType.PRESS, NOTIFICATION);

  expect(listener.mock.lastCall).toMatchObject([{ type: 'pressed' }]);
});

test('an alert without an item has a null watchItemId', async () => {
  await subscribeListener();

  await emitEvent(EventType.PRESS, { data: { alertId: 'alert-1' } });

  expect(listener.mock.lastCall).toMatchObject([{ watchItemId: null }]);
});

test.each([
  [
    'a text update',
    'DELIVERED',
    { data: { alertId: 'alert-1', isUpdate: 'true' } },
  ],
  ['a group summary', 'DELIVERED', { id: 'summary-thread-1' }],
  ['a dismissal', 'DISMISSED', NOTIFICATION],
  ['a blocked channel', 'CHANNEL_BLOCKED', undefined],
])('%s is not reported', async (_description, typeName, notification) => {
  await subscribeListener();

  await emitEvent(EventType[typeName], notification);

  expect(listener).not.toHaveBeenCalled();
});

test('a delivery is reported when the tray update fails', async () => {
  setPlatform('android');
  notifee.getDisplayedNotifications.mockRejectedValueOnce(new Error('Failed'));
  await subscribeListener();

  await emitEvent(EventType.DELIVERED, NOTIFICATION);

  expect(listener).toHaveBeenCalledTimes(1);
});

test("a listener's error goes to reportError", async () => {
  listener.mockRejectedValueOnce(new Error('Listener failed'));
  await subscribeListener();

  await emitEvent(EventType.PRESS, NOTIFICATION);

  expect(reportError).toHaveBeenCalledWith(new Error('Listener failed'));
});

test('a background event is not reported after unsubscribing', async () => {
  const unsubscribe = await subscribeListener();

  unsubscribe();
  await emitEvent(EventType.PRESS, NOTIFICATION);

  expect(listener).not.toHaveBeenCalled();
});
