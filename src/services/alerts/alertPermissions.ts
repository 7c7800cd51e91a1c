import { createStore } from 'zustand';
import type { Adapters, AlertPermissions } from '../adapters';
import type { ErrorReporter } from '../runtime';
import type { AlertReconciler } from './alertReconciler';

interface Dependencies {
  adapters: Adapters;
  alertReconciler: AlertReconciler;
  reportError: ErrorReporter;
  onPermissionRequested: () => void;
}

export function createAlertPermissions({
  adapters: { pushGateway },
  alertReconciler,
  reportError,
  onPermissionRequested,
}: Dependencies) {
  const store = createStore<{ permissions?: AlertPermissions }>(() => ({}));

  async function refreshPermissions(): Promise<AlertPermissions> {
    const permissions = await pushGateway.getPermissions();
    store.setState({ permissions });
    await alertReconciler.reconcileAlerts();
    return permissions;
  }

  /** Asks for notifications and then, on Android, for exact alarms. */
  async function requestPermissions(): Promise<void> {
    await pushGateway.requestNotificationPermission();
    const { notifications, canScheduleExactAlarms } =
      await refreshPermissions();
    onPermissionRequested();
    if (notifications === 'granted' && !canScheduleExactAlarms) {
      await pushGateway.openExactAlarmSettings();
    }
  }

  return {
    store,
    refreshPermissions,
    actions: {
      requestPermissions: () => requestPermissions().catch(reportError),
      openNotificationSettings: () =>
        pushGateway.openNotificationSettings().catch(reportError),
      openExactAlarmSettings: () =>
        pushGateway.openExactAlarmSettings().catch(reportError),
    },
  };
}
