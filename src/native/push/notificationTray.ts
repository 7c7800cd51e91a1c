import notifee from '@notifee/react-native';
import type { Notification } from '@notifee/react-native';
import { isAlertChannel } from './channels';
import { buildGroupSummary } from './notification';

/**
 * Android discards an app's new notifications while 50 are displayed, or 24 on some devices.
 * The margin is for the ongoing countdowns and for alerts that are due together.
 */
const MAXIMUM_DISPLAYED_ALERT_COUNT = 16;

async function removeOldestAlerts(): Promise<void> {
  const excessIds = (await notifee.getDisplayedNotifications())
    .filter(({ notification }) =>
      isAlertChannel(notification.android?.channelId),
    )
    .sort((first, second) => Number(second.date) - Number(first.date))
    .slice(MAXIMUM_DISPLAYED_ALERT_COUNT)
    .flatMap(({ notification }) => notification.id ?? []);
  await notifee.cancelDisplayedNotifications(excessIds);
}

/** Android only: frees capacity for the next alerts, and stacks `deliveredNotification` in its group. */
export async function updateNotificationTray(
  deliveredNotification: Notification,
): Promise<void> {
  await removeOldestAlerts();
  const groupId = deliveredNotification.android?.groupId;
  if (groupId) {
    await notifee.displayNotification(buildGroupSummary(groupId));
  }
}
