import notifee from '@notifee/react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { getGenericPassword } from 'react-native-keychain';
import { prepareTestPhone } from '../../../test/createTestServices';
import { createLocalAlert, createWatchItem } from '../../../test/headless';
import { createServices } from '../../services';
import { createNativeAdapters } from '../nativeAdapters';
import { NativeDeviceModule } from '../specs';

jest.mock('../specs', () => require('./specsMock'));
jest.mock('../timePicker', () => ({}));
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => {}),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-config', () => ({ API_URL: 'https://api.test' }));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-inappbrowser-reborn', () => ({}));
jest.mock('react-native-keychain', () => ({ getGenericPassword: jest.fn() }));
jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);

describe('a headless task in a new process with the native adapters', () => {
  beforeEach(async () => {
    const { server } = await prepareTestPhone({
      data: {
        items: [createWatchItem({ id: 'item-1' })],
        localAlerts: [
          createLocalAlert({ id: 'alert-1', watchItemId: 'item-1' }),
        ],
      },
    });
    getGenericPassword.mockImplementation(
      async ({ service }) =>
        service === 'com.goingtwice.app.session' && {
          password: server.data.sessionTokens[0],
        },
    );
    NativeDeviceModule.getActivityStateJson.mockResolvedValue(
      '{"runningActivities":[],"dismissedItemIds":[]}',
    );
    createServices(createNativeAdapters());

    const [runTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
    // The fake timers never advance, as in a background process.
    await runTask({ taskId: 'task-1', timeout: false });
  });

  afterEach(() => jest.clearAllMocks());

  test('schedules the local alerts', () => {
    expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
      { id: 'alert-1' },
      { timestamp: Date.parse('2027-01-11T01:05:00Z') },
    ]);
  });

  test('writes the widget snapshot', () => {
    const [snapshotJson] = NativeDeviceModule.writeWidgetSnapshot.mock.lastCall;

    expect(JSON.parse(snapshotJson).auctions).toMatchObject([
      { watchItemId: 'item-1', priceText: '$40.00' },
    ]);
  });
});
