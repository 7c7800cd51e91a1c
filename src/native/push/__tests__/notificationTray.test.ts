import notifee from '@notifee/react-native';
import { updateNotificationTray } from '../notificationTray';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const SUMMARY = {
  id: 'summary-thread-1',
  android: {
    channelId: 'silent-alerts',
    groupId: 'thread-1',
    groupSummary: true,
  },
};

function buildNotifications(count, android) {
  return Array.from({ length: count }, (_value, index) => ({
    id: `notification-${index}`,
    android,
  }));
}

/** `notifications` is oldest first. */
function setDisplayedNotifications(notifications) {
  notifee.getDisplayedNotifications.mockResolvedValueOnce(
    notifications.map((notification, index) => ({
      date: String(index * 1000),
      notification,
    })),
  );
}

afterEach(() => jest.clearAllMocks());

test('alerts older than the newest 16 are removed', async () => {
  setDisplayedNotifications(
    buildNotifications(18, { channelId: 'countdown-alerts' }),
  );

  await updateNotificationTray({});

  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith([
    'notification-1',
    'notification-0',
  ]);
});

test('ongoing countdowns are never removed', async () => {
  setDisplayedNotifications(
    buildNotifications(18, { channelId: 'ongoing-countdowns' }),
  );

  await updateNotificationTray({});

  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith([]);
});

test('an old summary is kept, because Android would remove its alerts with it', async () => {
  setDisplayedNotifications([
    SUMMARY,
    ...buildNotifications(17, {
      channelId: 'countdown-alerts',
      groupId: 'thread-1',
    }),
  ]);

  await updateNotificationTray({});

  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith([
    'notification-0',
  ]);
});

test('a summary with no remaining alert is removed', async () => {
  setDisplayedNotifications([SUMMARY]);

  await updateNotificationTray({});

  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith([
    'summary-thread-1',
  ]);
});

test('a grouped alert gets a silent summary', async () => {
  await updateNotificationTray({ android: { groupId: 'thread-1' } });

  expect(notifee.displayNotification.mock.lastCall).toMatchObject([
    {
      android: {
        groupId: 'thread-1',
        groupSummary: true,
        channelId: 'silent-alerts',
      },
    },
  ]);
});

test('an ungrouped alert gets no summary', async () => {
  await updateNotificationTray({ android: {} });

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
