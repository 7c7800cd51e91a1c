import notifee from '@notifee/react-native';
import type {
  AlertContent,
  LocalAlert,
  PushGateway,
} from '../../services/adapters';
import type { ErrorReporter } from '../../services/runtime';
import { NativeDeviceModule } from '../specs';
import { subscribeToAlertEvents } from './alertEvents';
import { createChannels } from './channels';
import { buildNotification } from './notification';
import {
  canScheduleExactAlarms,
  getNotificationPermission,
  openNotificationSettings,
  requestNotificationPermission,
} from './permissions';
import { buildTrigger } from './trigger';

async function scheduleAlert(alert: LocalAlert): Promise<void> {
  await createChannels();
  const trigger = buildTrigger(alert, await canScheduleExactAlarms());
  const isRecorded = await NativeDeviceModule.recordScheduledAlert(
    alert.id,
    trigger.timestamp,
  );
  if (!isRecorded) {
    return;
  }

  // An alert keeps its id when its time moves, and must sound although its earlier copy is displayed.
  const notification = buildNotification(alert, { onlyAlertOnce: false });
  try {
    await notifee.createTriggerNotification(notification, trigger);
  } catch (error) {
    // A record without a trigger would count as shown, and silence the alert's other copies.
    await NativeDeviceModule.deleteAlertRecords([alert.id]);
    throw error;
  }
}

async function cancelScheduledAlerts(alertIds: string[]): Promise<void> {
  const pendingIds = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(alertIds);
  // An alert that has fired keeps its record, so that its late push stays silent.
  await NativeDeviceModule.deleteAlertRecords(
    alertIds.filter(alertId => pendingIds.includes(alertId)),
  );
}

async function displayAlert(alert: AlertContent): Promise<void> {
  await createChannels();
  if (await NativeDeviceModule.recordDisplayedAlert(alert.id)) {
    await notifee.displayNotification(buildNotification(alert));
  }
}

async function updateDisplayedAlert(alert: AlertContent): Promise<void> {
  const displayedNotifications = await notifee.getDisplayedNotifications();
  if (displayedNotifications.some(({ id }) => id === alert.id)) {
    const notification = buildNotification(alert);
    await notifee.displayNotification({
      ...notification,
      data: { ...notification.data, isUpdate: 'true' },
    });
  }
}

async function unregisterDevice(): Promise<void> {
  await NativeDeviceModule.setPushAccepted(false);
  const pendingIds = await notifee.getTriggerNotificationIds();
  await notifee.cancelAllNotifications();
  await NativeDeviceModule.deleteAlertRecords(pendingIds);
}

export function createPushGateway(reportError: ErrorReporter): PushGateway {
  return {
    requestPushToken: async () =>
      JSON.parse(await NativeDeviceModule.requestPushRegistrationJson()),
    register: () => NativeDeviceModule.setPushAccepted(true),
    unregister: unregisterDevice,

    schedule: scheduleAlert,
    listScheduledAlertIds: () => notifee.getTriggerNotificationIds(),
    cancelScheduledAlerts,

    displayAlert,
    updateDisplayedAlert,
    removeDisplayedAlert: alertId =>
      notifee.cancelDisplayedNotification(alertId),

    getPermissions: async () => ({
      notifications: await getNotificationPermission(),
      canScheduleExactAlarms: await canScheduleExactAlarms(),
    }),
    requestNotificationPermission,
    openNotificationSettings,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    subscribeToEvents: listener =>
      subscribeToAlertEvents(listener, reportError),
  };
}
