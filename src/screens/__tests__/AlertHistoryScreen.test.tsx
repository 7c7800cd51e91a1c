import { screen } from '@testing-library/react-native';
import {
  createAlert,
  createWatchItem,
  getListTexts,
  openTab,
  pressButton,
  renderApp,
} from '../../../test';
import type { ScheduledAlert } from '../../types';
import { getRowQueries } from './watchlistHelpers';

const ITEM = createWatchItem({ title: 'Chrome Rookie' });
const ENDED_ITEM = createWatchItem({ title: 'Prizm Auto', state: 'ended' });

async function renderAlertHistory(alerts: Partial<ScheduledAlert>[]) {
  await renderApp({
    data: {
      items: [ITEM],
      endedItems: [ENDED_ITEM],
      alerts: alerts.map(alert =>
        createAlert({
          title: 'Alert A',
          status: 'sent',
          watchItemId: ITEM.id,
          ...alert,
        }),
      ),
    },
  });
  await openTab('Alerts');
  await pressButton('Alert history');
}

describe('the alert history', () => {
  it.each([
    ['Sent', { status: 'sent' }],
    ['Sent silently', { status: 'sent', isSilent: true }],
    ['Not delivered', { status: 'failed' }],
    ['Skipped in quiet hours', { status: 'dropped' }],
    ['6:45 PM', { sentAt: '2027-01-11T00:45:00Z' }],
  ] as const)('shows "%s" for %j', async (text, alert) => {
    await renderAlertHistory([alert]);

    expect(getRowQueries(ITEM.title).getByText(text)).toBeOnTheScreen();
  });

  it.each([ITEM, ENDED_ITEM])(
    'shows the name of an $state item in place of the body',
    async ({ id, title }) => {
      await renderAlertHistory([{ watchItemId: id, body: 'Body A' }]);

      expect(getRowQueries(title).getByText('Alert A')).toBeOnTheScreen();
      expect(screen.queryByText('Body A')).toBeNull();
    },
  );

  it('shows the body for an unknown item', async () => {
    await renderAlertHistory([{ watchItemId: 'removed-item', body: 'Body A' }]);

    expect(getRowQueries('Alert A').getByText('Body A')).toBeOnTheScreen();
  });

  it('groups alerts by local day', async () => {
    await renderAlertHistory([
      { sentAt: '2027-01-11T00:45:00Z' },
      {
        title: 'Alert B',
        status: 'dropped',
        sentAt: null,
        fireAt: '2027-01-10T05:00:00Z',
      },
    ]);

    expect(getListTexts(/^(Alert .|Today|Yesterday)$/)).toEqual([
      'Today',
      'Alert A',
      'Yesterday',
      'Alert B',
    ]);
  });

  it('opens the item of an alert', async () => {
    await renderAlertHistory([{}]);

    await pressButton(/Alert A/);

    expect(
      screen.getByRole('heading', { name: 'Chrome Rookie' }),
    ).toBeOnTheScreen();
  });

  it('has no button for an alert without an item', async () => {
    await renderAlertHistory([{ kind: 'test', watchItemId: null }]);

    expect(screen.getByText('Alert A')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Alert A/ })).toBeNull();
  });

  it('is empty while alerts are only pending or cancelled', async () => {
    await renderAlertHistory([{ status: 'pending' }, { status: 'cancelled' }]);

    expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
  });

  it('has an error state', async () => {
    const { server } = await renderApp();
    await openTab('Alerts');
    server.failRoute('GET /alerts', { status: 500 });

    await pressButton('Alert history');

    expect(
      screen.getByText('Couldn’t load your alert history'),
    ).toBeOnTheScreen();
  });
});
