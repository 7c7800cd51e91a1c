import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createAlert,
  createPermissionOptions,
  getPermissionCalls,
  getTimeFromStart,
  pressButton,
  renderAlertsTab,
  setAppState,
} from '../../../test';

const PENDING_ALERTS = [{ seconds: 2 }, { minutes: 59 }].map(delay =>
  createAlert({ status: 'pending', fireAt: getTimeFromStart(delay) }),
);

describe('the alert status', () => {
  it('names the time of the next alert', async () => {
    await renderAlertsTab({}, { data: { alerts: PENDING_ALERTS } });

    expect(screen.getByText('Alerts are ready')).toBeOnTheScreen();
    expect(screen.getByText('Next alert: 7:00 PM')).toBeOnTheScreen();
  });

  it('skips a cached alert whose time has passed', async () => {
    await renderAlertsTab({}, { data: { alerts: PENDING_ALERTS } });

    await advanceTime(3000);

    expect(screen.getByText('Next alert: 7:59 PM')).toBeOnTheScreen();
  });

  it.each([
    ['None scheduled right now', true],
    ['Alerts are off', false],
  ])(
    'says "%s" without pending alerts and with enabled: %s',
    async (text, enabled) => {
      await renderAlertsTab({ enabled });

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('does not claim readiness while exact alarms are denied', async () => {
    await renderAlertsTab({}, createPermissionOptions('granted', false));

    expect(screen.getByText(/^Alerts are/)).toHaveTextContent('Alerts are on');
  });

  it('follows the warning about exact alarms', async () => {
    await renderAlertsTab({}, createPermissionOptions('granted', false));

    const [firstTitle] = screen.getAllByText(/^Alerts (are|may)/);
    expect(firstTitle).toHaveTextContent('Alerts may arrive late');
  });

  it('sends a test alert', async () => {
    const { adapters } = await renderAlertsTab();

    await pressButton('Send a test');

    expect(adapters.pushGateway.presentedAlerts).toMatchObject([
      { kind: 'test' },
    ]);
    expect(screen.getByText('Test alert sent')).toBeOnTheScreen();
  });

  it('reports a test alert that the server refuses', async () => {
    const { server } = await renderAlertsTab();
    server.failRoute('POST /alerts/test', {
      status: 429,
      message: 'Too many attempts.',
    });

    await pressButton('Send a test');

    expect(screen.getByText('Too many attempts.')).toBeOnTheScreen();
  });
});

describe('a missing permission', () => {
  it.each([
    [
      'Open system settings',
      'openNotificationSettings',
      createPermissionOptions('denied'),
    ],
    [
      'Turn on',
      'requestNotificationPermission',
      createPermissionOptions('undetermined'),
    ],
    [
      'Allow',
      'openExactAlarmSettings',
      createPermissionOptions('granted', false),
    ],
  ])('offers "%s", which calls %s', async (buttonName, method, options) => {
    const app = await renderAlertsTab({}, options);

    await pressButton(buttonName);

    expect(getPermissionCalls(app)).toEqual([method]);
  });

  it('shows no banner after it was granted in the system settings', async () => {
    const { adapters } = await renderAlertsTab(
      {},
      createPermissionOptions('denied'),
    );
    await setAppState('background');
    adapters.pushGateway.permissions = {
      notifications: 'granted',
      canScheduleExactAlarms: true,
    };

    await setAppState('active');

    expect(screen.getByText('Alerts are ready')).toBeOnTheScreen();
  });
});

describe('the Alerts tab without preferences', () => {
  it('shows a skeleton during the first load', async () => {
    await renderAlertsTab(
      {},
      { prepare: ({ server }) => server.delayRoute('GET /prefs', 5000) },
    );

    expect(
      screen.getByLabelText('Loading your alert settings'),
    ).toBeOnTheScreen();
  });

  it('recovers from a failed first load with "Try again"', async () => {
    const app = await renderAlertsTab(
      {},
      {
        prepare: ({ server }) =>
          server.failRoute('GET /prefs', { status: 500 }),
      },
    );
    app.server.restoreRoute('GET /prefs');

    await pressButton('Try again');

    expect(screen.getByRole('switch', { name: 'Allow alerts' })).toBeChecked();
  });
});
