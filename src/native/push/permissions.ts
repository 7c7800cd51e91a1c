import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import type { AlertPermissions } from '../../services/adapters';
import { createChannels, isCountdownChannelBlocked } from './channels';

const FIRST_API_LEVEL_WITH_PERMISSION_PROMPT = 33;
const HAS_PROMPTED_KEY = 'hasPrompted';

const storage = createAsyncStorage('notification-permission-v1');

/** Android reports a permission that was never requested as denied. */
async function canPromptOnAndroid(): Promise<boolean> {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= FIRST_API_LEVEL_WITH_PERMISSION_PROMPT &&
    (await storage.getItem(HAS_PROMPTED_KEY)) === null
  );
}

export async function getNotificationPermission(): Promise<
  AlertPermissions['notifications']
> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return (await canPromptOnAndroid()) ? 'undetermined' : 'denied';
    default:
      return (await isCountdownChannelBlocked()) ? 'denied' : 'granted';
  }
}

export async function canScheduleExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

export async function requestNotificationPermission(): Promise<void> {
  await createChannels();
  await notifee.requestPermission();
  await storage.setItem(HAS_PROMPTED_KEY, 'true');
}

export function openNotificationSettings(): Promise<void> {
  // Notifee's method does nothing on iOS.
  return Platform.OS === 'ios'
    ? Linking.openSettings()
    : notifee.openNotificationSettings();
}
