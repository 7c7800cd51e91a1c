import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import type { PushGateway } from '../../services/adapters';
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

export function createPushGateway(reportError: ErrorReporter): PushGateway {
  return {
    requestPushToken: async () =>
      JSON.parse(await NativeDeviceModule.requestPushRegistrationJson()),

    register: () => NativeDeviceModule.setPushAccepted(true),

    async unregister() {
      await NativeDeviceModule.setPushAccepted(false);
      await notifee.cancelAllNotifications();
    },

    async schedule(alert) {
      await createChannels();
      const trigger = buildTrigger(alert, await canScheduleExactAlarms());
      if (
        await NativeDeviceModule.recordScheduledAlert(
          alert.id,
          trigger.timestamp,
        )
      ) {
        await notifee.createTriggerNotification(
          buildNotification(alert),
          trigger,
        );
      }
    },

    listScheduledAlertIds: () => notifee.getTriggerNotificationIds(),

    async cancelScheduledAlerts(alertIds) {
      const pendingIds = await notifee.getTriggerNotificationIds();
      await notifee.cancelTriggerNotifications(alertIds);
      // An alert that has fired keeps its record, so that its late push stays silent.
      await NativeDeviceModule.deleteAlertRecords(
        alertIds.filter(alertId => pendingIds.includes(alertId)),
      );
    },

    async displayAlert(alert) {
      await createChannels();
      if (await NativeDeviceModule.recordDisplayedAlert(alert.id)) {
        await notifee.displayNotification(buildNotification(alert));
      }
    },

    async updateDisplayedAlert(alert) {
      const displayedNotifications = await notifee.getDisplayedNotifications();
      if (!displayedNotifications.some(({ id }) => id === alert.id)) {
        return;
      }
      // iOS alerts again for a replaced notification. Android has `onlyAlertOnce`, and must keep the channel.
      const notification = buildNotification(
        Platform.OS === 'ios' ? { ...alert, isSilent: true } : alert,
      );
      await notifee.displayNotification({
        ...notification,
        data: { ...notification.data, isUpdate: 'true' },
      });
    },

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
