import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from '../networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('the reachability probe is disabled', () => {
  createNetworkMonitor();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('an isConnected value of %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribeToConnectivity(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});
