import notifee from '@notifee/react-native';
import { setPlatform } from '../../__tests__/support';
import { NativeDeviceModule } from '../../specs';
import { createPushGateway } from '../pushGateway';
import { buildLocalAlert } from './factories';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('../../specs', () => require('../../__tests__/specsMock'));
jest.useFakeTimers({ now: 0 });

const gateway = createPushGateway(jest.fn());

afterEach(() => jest.clearAllMocks());

test.each([
  [
    '{"token":"a1b2","environment":"sandbox"}',
    { token: 'a1b2', environment: 'sandbox' },
  ],
  ['null', null],
])('requestPushToken parses the registration %s', async (json, expected) => {
  NativeDeviceModule.requestPushRegistrationJson.mockResolvedValueOnce(json);

  expect(await gateway.requestPushToken()).toEqual(expected);
});

test('register makes the phone accept pushes', async () => {
  await gateway.register('a1b2');

  expect(NativeDeviceModule.setPushAccepted).toHaveBeenCalledWith(true);
});

test('unregister rejects pushes before it removes the notifications', async () => {
  const steps = [];
  NativeDeviceModule.setPushAccepted.mockImplementationOnce(isAccepted =>
    steps.push(`accepted: ${isAccepted}`),
  );
  notifee.cancelAllNotifications.mockImplementationOnce(() =>
    steps.push('removed'),
  );

  await gateway.unregister();

  expect(steps).toEqual(['accepted: false', 'removed']);
});

test('unregister deletes the records of the triggers that it cancels', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValueOnce(['pending']);

  await gateway.unregister();

  expect(NativeDeviceModule.deleteAlertRecords).toHaveBeenCalledWith([
    'pending',
  ]);
});

test("schedule creates a trigger with the alert's id and time", async () => {
  await gateway.schedule(buildLocalAlert({ triggerTimeMs: 90_000 }));

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'alert-1' }),
    expect.objectContaining({ timestamp: 90_000 }),
  );
});

test('schedule records the trigger time for the notification extension', async () => {
  await gateway.schedule(buildLocalAlert({ triggerTimeMs: 89_500 }));

  expect(NativeDeviceModule.recordScheduledAlert).toHaveBeenCalledWith(
    'alert-1',
    90_000,
  );
});

test('schedule skips an alert that a push has shown', async () => {
  NativeDeviceModule.recordScheduledAlert.mockResolvedValueOnce(false);

  await gateway.schedule(buildLocalAlert());

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('schedule deletes the record of a trigger that the OS rejects', async () => {
  notifee.createTriggerNotification.mockRejectedValueOnce(
    new Error('Not authorized'),
  );

  await expect(gateway.schedule(buildLocalAlert())).rejects.toThrow(
    'Not authorized',
  );

  expect(NativeDeviceModule.deleteAlertRecords).toHaveBeenCalledWith([
    'alert-1',
  ]);
});

test('a moved alert sounds on Android while its earlier copy is still displayed', async () => {
  setPlatform('android');

  await gateway.schedule(buildLocalAlert());

  const [notification] = notifee.createTriggerNotification.mock.lastCall;
  expect(notification.android.onlyAlertOnce).toBe(false);
});

test('cancelScheduledAlerts keeps the record of an alert that has fired', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValueOnce(['pending', 'other']);

  await gateway.cancelScheduledAlerts(['pending', 'fired']);

  expect(NativeDeviceModule.deleteAlertRecords).toHaveBeenCalledWith([
    'pending',
  ]);
});

test("displayAlert displays a notification with the alert's id and title", async () => {
  await gateway.displayAlert(buildLocalAlert({ title: 'Outbid' }));

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'alert-1', title: 'Outbid' }),
  );
});

test('displayAlert skips an alert that a push has shown', async () => {
  NativeDeviceModule.recordDisplayedAlert.mockResolvedValueOnce(false);

  await gateway.displayAlert(buildLocalAlert());

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('updateDisplayedAlert replaces the text without alerting again', async () => {
  setPlatform('android');
  notifee.getDisplayedNotifications.mockResolvedValueOnce([{ id: 'alert-1' }]);

  await gateway.updateDisplayedAlert(buildLocalAlert({ title: '$450.00' }));

  expect(notifee.displayNotification.mock.lastCall).toMatchObject([
    {
      title: '$450.00',
      data: { isUpdate: 'true' },
      android: { onlyAlertOnce: true, channelId: 'countdown-alerts' },
    },
  ]);
});

test('updateDisplayedAlert does not restore a dismissed alert', async () => {
  notifee.getDisplayedNotifications.mockResolvedValueOnce([]);

  await gateway.updateDisplayedAlert(buildLocalAlert());

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
