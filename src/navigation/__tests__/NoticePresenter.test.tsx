import { act, screen } from '@testing-library/react-native';
import { advanceTime, renderApp, setAppState } from '../../../test';

async function publishNoticesInAppState(appState) {
  const { services } = await renderApp();
  await setAppState(appState);
  act(() => {
    services.notices.publishNotice('First notice');
    services.notices.publishNotice('Second notice');
  });
}

function getShownNotices() {
  return screen.queryAllByText(/ notice$/).map(text => text.props.children);
}

it('shows the oldest notice first', async () => {
  await publishNoticesInAppState('active');

  expect(getShownNotices()).toEqual(['First notice']);
});

it('shows the next notice when the toast has closed', async () => {
  await publishNoticesInAppState('active');

  await advanceTime(4000);

  expect(getShownNotices()).toEqual(['Second notice']);
});

it('shows each notice once', async () => {
  await publishNoticesInAppState('active');

  await advanceTime(4000);
  await advanceTime(4000);

  expect(getShownNotices()).toEqual([]);
});

it('keeps a notice from the background until the next foreground', async () => {
  await publishNoticesInAppState('background');
  await advanceTime(60_000);

  await setAppState('active');

  expect(getShownNotices()).toEqual(['First notice']);
});
