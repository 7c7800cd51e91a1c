import { setPlatform } from '../../__tests__/support';
import { buildNotification } from '../notification';
import { buildLocalAlert } from './factories';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

test('an alert without an item has no watchItemId in its data', () => {
  const notification = buildNotification(
    buildLocalAlert({ watchItemId: null }),
  );

  expect(notification.data).toStrictEqual({ alertId: 'alert-1' });
});

describe('on Android', () => {
  beforeEach(() => setPlatform('android'));

  test.each([
    ['countdown', 'countdown-alerts'],
    ['test', 'countdown-alerts'],
    ['target', 'price-alerts'],
    ['outbid', 'price-alerts'],
    ['reconnect', 'account-alerts'],
  ])('the kind %s uses the channel %s', (kind, expectedChannelId) => {
    const { android } = buildNotification(buildLocalAlert({ kind }));

    expect(android.channelId).toBe(expectedChannelId);
  });

  test('a silent alert joins its group on the silent channel', () => {
    const { android } = buildNotification(
      buildLocalAlert({ isSilent: true, threadId: 'thread-1' }),
    );

    expect(android).toMatchObject({
      channelId: 'silent-alerts',
      groupId: 'thread-1',
    });
  });

  test('a press opens the app', () => {
    const { android } = buildNotification(buildLocalAlert());

    expect(android.pressAction).toEqual({ id: 'default' });
  });

  test('markup in a listing title is escaped', () => {
    const { body } = buildNotification(buildLocalAlert({ body: '<b>A & B' }));

    expect(body).toBe('&lt;b&gt;A &amp; B');
  });
});

describe('on iOS', () => {
  beforeEach(() => setPlatform('ios'));

  test('an alert sounds at the time-sensitive level', () => {
    const { ios } = buildNotification(buildLocalAlert());

    expect(ios).toMatchObject({
      sound: 'default',
      interruptionLevel: 'timeSensitive',
    });
  });

  test('a silent alert joins its thread with no sound or banner', () => {
    const { ios } = buildNotification(
      buildLocalAlert({ isSilent: true, threadId: 'thread-1' }),
    );

    expect(ios).toStrictEqual({
      threadId: 'thread-1',
      interruptionLevel: 'passive',
      foregroundPresentationOptions: { banner: false, list: true },
    });
  });

  test('markup in a listing title is unchanged', () => {
    const { body } = buildNotification(buildLocalAlert({ body: '<b>A & B' }));

    expect(body).toBe('<b>A & B');
  });
});
