import notifee from '@notifee/react-native';
import { updateNotificationTray } from '../notificationTray';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

/** Oldest first. */
function setDisplayedNotifications(count, channelId) {
  notifee.getDisplayedNotifications.mockResolvedValueOnce(
    Array.from({ length: count }, (_value, index) => ({
      date: String(index * 1000),
      notification: { id: `notification-${index}`, android: { channelId } },
    })),
  );
}

afterEach(() => jest.clearAllMocks());

test('alerts older than the newest 16 are removed', async () => {
  setDisplayedNotifications(18, 'countdown-alerts');

  await updateNotificationTray({});

  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith([
    'notification-1',
    'notification-0',
  ]);
});

test('ongoing countdowns are never removed', async () => {
  setDisplayedNotifications(18, 'ongoing-countdowns');

  await updateNotificationTray({});

  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith([]);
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
