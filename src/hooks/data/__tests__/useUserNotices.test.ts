import { act } from '@testing-library/react-native';
import { renderHookWithServices, setAppState } from '../../../../test/headless';
import { useUserNotices } from '../useUserNotices';

async function publishNoticeInAppState(appState) {
  const handleNotice = jest.fn();
  const { services } = await renderHookWithServices(() =>
    useUserNotices(handleNotice),
  );
  await setAppState(appState);
  act(() => services.notices.publishNotice('Limit reached'));
  return handleNotice;
}

it('delivers a notice once', async () => {
  const handleNotice = await publishNoticeInAppState('active');

  expect(handleNotice.mock.calls).toEqual([['Limit reached']]);
});

it('delivers no notice in the background', async () => {
  const handleNotice = await publishNoticeInAppState('background');

  expect(handleNotice).not.toHaveBeenCalled();
});

it('delivers a notice from the background on the next foreground', async () => {
  const handleNotice = await publishNoticeInAppState('background');

  await setAppState('active');

  expect(handleNotice.mock.calls).toEqual([['Limit reached']]);
});
