import { Linking } from 'react-native';
import { createLinkHandler } from '../linkHandler';
import { NativeDeviceModule } from '../specs';
import { flushPromises, setPlatform } from './support';

jest.mock('../specs', () => require('./specsMock'));

const linkHandler = createLinkHandler(jest.fn());

function subscribeListener() {
  const listener = jest.fn();
  linkHandler.subscribeToDeepLinks(listener);
  return listener;
}

function emitLink(url) {
  const [, handleEvent] = Linking.addEventListener.mock.lastCall;
  handleEvent({ url });
}

describe.each([
  ['ios', NativeDeviceModule.getSceneUrl],
  ['android', Linking.getInitialURL],
])('after a launch by link on %s', (platform, getLaunchUrl) => {
  beforeEach(() => {
    setPlatform(platform);
    getLaunchUrl.mockResolvedValueOnce('goingtwice://item/1');
  });

  test('the launch link is reported', async () => {
    const listener = subscribeListener();

    await flushPromises();

    expect(listener.mock.calls).toEqual([['goingtwice://item/1']]);
  });

  test('a launch link that also arrives as an event is reported once', async () => {
    const listener = subscribeListener();

    emitLink('goingtwice://item/1');
    await flushPromises();

    expect(listener.mock.calls).toEqual([['goingtwice://item/1']]);
  });

  test('a later link is reported', async () => {
    const listener = subscribeListener();
    await flushPromises();

    emitLink('goingtwice://item/2');

    expect(listener).toHaveBeenLastCalledWith('goingtwice://item/2');
  });
});

test('openExternalUrl rejects when no app can open the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No handler'));

  await expect(
    linkHandler.openExternalUrl('https://example.com'),
  ).rejects.toThrow('No handler');
});
