import {
  AndroidCategory,
  AndroidDefaults,
  AndroidGroupAlertBehavior,
  AndroidStyle,
} from '@notifee/react-native';
import type { Notification, NotificationAndroid } from '@notifee/react-native';
import { Platform } from 'react-native';
import { colors } from '../../config';
import type { AlertContent } from '../../services/adapters';
import { selectChannel, SILENT_CHANNEL } from './channels';

const ANDROID_DEFAULTS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: colors.accentFill,
  // Without a press action, Notifee does not open the app.
  pressAction: { id: 'default' },
  groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN,
};

/** Notifee parses the title and body as HTML on Android. */
function escapeHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

function buildAndroidContent(
  alert: AlertContent,
  onlyAlertOnce: boolean,
): Notification {
  const channel = selectChannel(alert);
  const body = escapeHtml(alert.body);
  return {
    title: escapeHtml(alert.title),
    body,
    android: {
      ...ANDROID_DEFAULTS,
      channelId: channel.id,
      onlyAlertOnce,
      category: AndroidCategory.REMINDER,
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      ...(alert.threadId !== null && { groupId: alert.threadId }),
      // Android 7 has no channels, and reads these two from the notification.
      importance: channel.importance,
      defaults: [alert.isSilent ? AndroidDefaults.LIGHTS : AndroidDefaults.ALL],
    },
  };
}

function buildIosContent(alert: AlertContent): Notification {
  return {
    title: alert.title,
    body: alert.body,
    ios: {
      interruptionLevel: alert.isSilent ? 'passive' : 'timeSensitive',
      foregroundPresentationOptions: { banner: !alert.isSilent, list: true },
      ...(alert.threadId !== null && { threadId: alert.threadId }),
      ...(!alert.isSilent && { sound: 'default' }),
    },
  };
}

/**
 * With `onlyAlertOnce`, Android makes no sound when it replaces a displayed copy of `alert`.
 * Optional keys are omitted, because Notifee's validators reject undefined values.
 */
export function buildNotification(
  alert: AlertContent,
  { onlyAlertOnce = true } = {},
): Notification {
  const { id, watchItemId } = alert;
  return {
    id,
    // The keys of the APNs payload, so that one function reads local and remote events.
    data: { alertId: id, ...(watchItemId !== null && { watchItemId }) },
    ...(Platform.OS === 'android'
      ? buildAndroidContent(alert, onlyAlertOnce)
      : buildIosContent(alert)),
  };
}

/** Android stacks the notifications of a group only under a summary. */
export function buildGroupSummary(groupId: string): Notification {
  return {
    id: `summary-${groupId}`,
    android: {
      ...ANDROID_DEFAULTS,
      channelId: SILENT_CHANNEL.id,
      groupId,
      groupSummary: true,
    },
  };
}
