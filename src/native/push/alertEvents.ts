import notifee, { EventType } from '@notifee/react-native';
import type { Event, Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { AlertEvent, Unsubscribe } from '../../services/adapters';
import type { ErrorReporter } from '../../services/runtime';
import { updateNotificationTray } from './notificationTray';

/** Returns null for a notification that is not an alert, such as a group summary. */
function readAlertIds({ data }: Notification): Omit<AlertEvent, 'type'> | null {
  if (typeof data?.alertId !== 'string') {
    return null;
  }
  return {
    alertId: data.alertId,
    watchItemId: typeof data.watchItemId === 'string' ? data.watchItemId : null,
  };
}

export function subscribeToAlertEvents(
  listener: (event: AlertEvent) => Promise<void>,
  reportError: ErrorReporter,
): Unsubscribe {
  // The press that launches the app can arrive both as an event and as the initial notification.
  const pressedAlertIds = new Set<string>();
  let isSubscribed = true;

  async function forwardEvent({
    type,
    detail: { notification = {} },
  }: Event): Promise<void> {
    const ids = readAlertIds(notification);
    if (!isSubscribed || ids === null) {
      return;
    }

    if (type === EventType.PRESS && !pressedAlertIds.has(ids.alertId)) {
      pressedAlertIds.add(ids.alertId);
      await listener({ type: 'pressed', ...ids });
    } else if (type === EventType.DELIVERED && !notification.data?.isUpdate) {
      pressedAlertIds.delete(ids.alertId);
      if (Platform.OS === 'android') {
        await updateNotificationTray(notification).catch(reportError);
      }
      await listener({ type: 'delivered', ...ids });
    }
  }

  function handleEvent(event: Event): Promise<void> {
    return forwardEvent(event).catch(reportError);
  }

  notifee.onBackgroundEvent(handleEvent);
  const unsubscribeFromForeground = notifee.onForegroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then(detail => detail && forwardEvent({ type: EventType.PRESS, detail }))
    .catch(reportError);

  return () => {
    isSubscribed = false;
    unsubscribeFromForeground();
  };
}
