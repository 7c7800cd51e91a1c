import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import { setPlatform } from '../../__tests__/support';
import {
  canScheduleExactAlarms,
  getNotificationPermission,
  openNotificationSettings,
  requestNotificationPermission,
} from '../permissions';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const storage = createAsyncStorage('notification-permission-v1');

function setAuthorizationStatus(statusName) {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[statusName],
  });
}

function setAndroidApiLevel(apiLevel) {
  setPlatform('android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

afterEach(() => storage.clear());

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
])('the iOS status %s is "%s"', async (statusName, expected) => {
  setPlatform('ios');
  setAuthorizationStatus(statusName);

  expect(await getNotificationPermission()).toBe(expected);
});

test.each([
  [33, 'undetermined'],
  [32, 'denied'],
])(
  'before any request, DENIED at API level %d is "%s"',
  async (apiLevel, expected) => {
    setAndroidApiLevel(apiLevel);
    setAuthorizationStatus('DENIED');

    expect(await getNotificationPermission()).toBe(expected);
  },
);

test('after a request, DENIED at API level 33 is "denied"', async () => {
  setAndroidApiLevel(33);
  setAuthorizationStatus('DENIED');

  await requestNotificationPermission();

  expect(await getNotificationPermission()).toBe('denied');
});

test('a blocked countdown channel is "denied"', async () => {
  setAuthorizationStatus('AUTHORIZED');
  notifee.isChannelBlocked.mockResolvedValueOnce(true);

  expect(await getNotificationPermission()).toBe('denied');
});

test.each([
  ['ENABLED', true],
  ['NOT_SUPPORTED', true],
  ['DISABLED', false],
])(
  'with the alarm setting %s, canScheduleExactAlarms is %s',
  async (settingName, expected) => {
    notifee.getNotificationSettings.mockResolvedValue({
      android: { alarm: AndroidNotificationSetting[settingName] },
    });

    expect(await canScheduleExactAlarms()).toBe(expected);
  },
);

test.each([
  ['ios', Linking.openSettings],
  ['android', notifee.openNotificationSettings],
])(
  'openNotificationSettings opens the system settings on %s',
  async (platform, openSettings) => {
    setPlatform(platform);

    await openNotificationSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  },
);
