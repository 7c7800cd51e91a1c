import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  createAccount,
  createAlertPrefs,
  createMarketplaceLink,
  createPermissionOptions,
  getPermissionCalls,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test';
import { getRow, renderWatchlist } from './watchlistHelpers';

const BELL_NAME = 'Alerts for Card A';

async function fireRowEvent(eventName: string, event?: object) {
  fireEvent(getRow('Card A'), eventName, event);
  await advanceTime();
}

describe.each([
  ['the bell', () => pressControl('switch', BELL_NAME)],
  ['a swipe', () => fireRowEvent('swipeableWillOpen')],
  [
    'the accessibility action',
    () =>
      fireRowEvent('accessibilityAction', {
        nativeEvent: { actionName: 'toggleAlerts' },
      }),
  ],
])('toggling alerts with %s', (_description, toggleAlerts) => {
  it.each([true, false])('inverts alertsEnabled: %s', async alertsEnabled => {
    const { server } = await renderWatchlist([
      { title: 'Card A', alertsEnabled },
    ]);

    await toggleAlerts();

    expect(
      screen.getByRole('switch', { name: BELL_NAME, checked: !alertsEnabled }),
    ).toBeOnTheScreen();
    expect(server.data.items).toMatchObject([
      { alertsEnabled: !alertsEnabled },
    ]);
  });
});

describe('after alerts were toggled', () => {
  it('confirms with a haptic', async () => {
    const { adapters } = await renderWatchlist([{ title: 'Card A' }]);

    await pressControl('switch', BELL_NAME);

    expect(adapters.haptics.impactCount).toBe(1);
  });

  it('confirms with a toast', async () => {
    await renderWatchlist([{ title: 'Card A' }]);

    await pressControl('switch', BELL_NAME);

    expect(screen.getByText('Alerts off for this item')).toBeOnTheScreen();
  });

  it('hides the toast when another tab opens', async () => {
    await renderWatchlist([{ title: 'Card A' }]);
    await pressControl('switch', BELL_NAME);

    await openTab('Settings');

    expect(screen.queryByText('Alerts off for this item')).toBeNull();
  });

  it('restores the setting with Undo', async () => {
    const { server } = await renderWatchlist([{ title: 'Card A' }]);
    await pressControl('switch', BELL_NAME);

    await pressButton('Undo');

    expect(screen.getByRole('switch', { name: BELL_NAME })).toBeChecked();
    expect(server.data.items).toMatchObject([{ alertsEnabled: true }]);
  });
});

describe('the permission request', () => {
  const PROMPT_TITLE = 'Never miss an ending';

  it('explains itself before the system asks', async () => {
    const app = await renderApp(createPermissionOptions('undetermined'));

    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
    expect(getPermissionCalls(app)).toEqual([]);
  });

  it('waits for the first sync', async () => {
    await renderWatchlist([], {
      data: {
        account: createAccount({
          marketplaceLink: createMarketplaceLink({ lastSyncAt: null }),
        }),
      },
      prepare: ({ adapters, server }) => {
        adapters.pushGateway.permissions = {
          notifications: 'undetermined',
          canScheduleExactAlarms: true,
        };
        server.failRoute('POST /sync', { status: 502 });
      },
    });

    expect(screen.getByText('Not synced yet')).toBeOnTheScreen();
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  it.each(['granted', 'denied'] as const)(
    'is absent once notifications are %s',
    async notifications => {
      await renderApp(createPermissionOptions(notifications));

      expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    },
  );

  it.each([
    [true, ['requestNotificationPermission']],
    [false, ['requestNotificationPermission', 'openExactAlarmSettings']],
  ])(
    'with canScheduleExactAlarms: %s, calls %j',
    async (canScheduleExactAlarms, expectedCalls) => {
      const app = await renderApp(
        createPermissionOptions('undetermined', canScheduleExactAlarms),
      );

      await pressButton('Turn on notifications');

      expect(getPermissionCalls(app)).toEqual(expectedCalls);
    },
  );

  it('leaves a banner after "Not now"', async () => {
    await renderApp(createPermissionOptions('undetermined'));

    await pressButton('Not now');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  it('closes without a request on "Not now"', async () => {
    const app = await renderApp(createPermissionOptions('undetermined'));

    await pressButton('Not now');

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    expect(getPermissionCalls(app)).toEqual([]);
  });
});

describe.each([
  ['granted', 'Alerts may arrive late', 'Allow', 'openExactAlarmSettings'],
  [
    'denied',
    'Notifications are blocked',
    'Open system settings',
    'openNotificationSettings',
  ],
] as const)(
  'without exact alarms and with notifications %s',
  (notifications, bannerTitle, buttonName, expectedCall) => {
    it(`shows only the banner "${bannerTitle}"`, async () => {
      await renderApp(createPermissionOptions(notifications, false));

      expect(screen.getByText(/arrive late|are blocked/)).toHaveTextContent(
        bannerTitle,
      );
    });

    it(`opens the settings with "${buttonName}"`, async () => {
      const app = await renderApp(
        createPermissionOptions(notifications, false),
      );

      await pressButton(buttonName);

      expect(getPermissionCalls(app)).toEqual([expectedCall]);
    });
  },
);

describe('with "Allow alerts" off', () => {
  const createData = () => ({ prefs: createAlertPrefs({ enabled: false }) });

  it.each([
    ['Alerts are off', 'granted'],
    ['Notifications are blocked', 'denied'],
  ] as const)(
    'shows only the banner "%s" with notifications %s',
    async (bannerTitle, notifications) => {
      await renderApp({
        ...createPermissionOptions(notifications, false),
        data: createData(),
      });

      expect(
        screen.getByText(/are off|are blocked|arrive late/),
      ).toHaveTextContent(bannerTitle);
    },
  );

  it('enables alerts with "Turn on"', async () => {
    const { server } = await renderApp({ data: createData() });

    await pressButton('Turn on');

    expect(server.data.prefs.enabled).toBe(true);
  });
});
