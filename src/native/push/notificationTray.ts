import notifee from '@notifee/react-native';
import type { Notification } from '@notifee/react-native';
import { isAlertChannel } from './channels';
import { buildGroupSummary } from './notification';

/**
 * Android discards an app's new notifications while 50 are displayed, or 24 on some devices.
 * The margin is for the ongoing countdowns and for alerts that are due together.
 */
const MAXIMUM_DISPLAYED_ALERT_COUNT = 16;

/** Returns the alerts and their group summaries, newest first. */
async function listDisplayedNotifications(): Promise<Notification[]> {
  return (await notifee.getDisplayedNotifications())
    .sort((first, second) => Number(second.date) - Number(first.date))
    .map(({ notification }) => notification)
    .filter(({ android }) => isAlertChannel(android?.channelId));
}

async function removeOldestAlerts(): Promise<void> {
  const notifications = await listDisplayedNotifications();
  const alerts = notifications.filter(({ android }) => !android?.groupSummary);
  const excessAlerts = alerts.slice(MAXIMUM_DISPLAYED_ALERT_COUNT);

  // Android removes a summary's alerts with it, so only an empty group's summary is removed.
  const remainingGroupIds = alerts
    .slice(0, MAXIMUM_DISPLAYED_ALERT_COUNT)
    .map(({ android }) => android?.groupId);
  const emptySummaries = notifications.filter(
    ({ android }) =>
      android?.groupSummary && !remainingGroupIds.includes(android.groupId),
  );

  await notifee.cancelDisplayedNotifications(
    [...excessAlerts, ...emptySummaries].flatMap(({ id }) => id ?? []),
  );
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
