import { liveActivityController } from '../liveActivityController';
import { NativeDeviceModule } from '../specs';

jest.mock('../specs', () => require('./specsMock'));

const CONTENT = {
  watchItemId: 'item-1',
  title: 'Rookie card',
  priceText: '$412.00',
  bidCountText: '31 bids',
  endTimeEpochSeconds: 1799632800,
};

test.each([
  [true, 'started'],
  [false, 'refused'],
])(
  'startActivity maps the native result %s to "%s"',
  async (isStarted, expected) => {
    NativeDeviceModule.startActivity.mockResolvedValue(isStarted);

    expect(await liveActivityController.startActivity(CONTENT)).toBe(expected);
  },
);

test('getState returns null for the tokens that iOS omits', async () => {
  NativeDeviceModule.getActivityStateJson.mockResolvedValue(
    '{"runningActivities":[{"watchItemId":"item-1"}],"dismissedItemIds":["item-2"]}',
  );

  expect(await liveActivityController.getState()).toStrictEqual({
    startToken: null,
    runningActivities: [{ watchItemId: 'item-1', pushToken: null }],
    dismissedItemIds: ['item-2'],
  });
});

test('a listener receives the change that is emitted when observation starts', () => {
  const listener = jest.fn();
  NativeDeviceModule.observeActivityState.mockImplementation(() =>
    NativeDeviceModule.onActivityStateChange.mock.calls.forEach(
      ([emitChange]) => emitChange(),
    ),
  );

  liveActivityController.subscribeToState(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
