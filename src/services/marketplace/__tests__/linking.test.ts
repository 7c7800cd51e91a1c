import {
  advanceTime,
  createAccount,
  createLiveActivity,
  createLocalAlert,
  createTestServices,
  createWatchItem,
} from '../../../../test/headless';

const RESULT_URL =
  'goingtwice://marketplace?code=v%5E1.1%23abc==&state=authorization-state';

function startUnlinked() {
  return createTestServices({
    data: { account: createAccount({ marketplaceLink: null }) },
  });
}

function getLinkingState({ marketplace }) {
  return marketplace.store.getState();
}

describe('linkAccount', () => {
  it('advances from authorization through the first sync', async () => {
    const { services } = await startUnlinked();
    const statuses = [];
    services.marketplace.store.subscribe(({ status }) => statuses.push(status));

    await services.marketplace.linkAccount();

    expect(statuses).toEqual(['authorizing', 'linking', 'syncing', 'linked']);
  });

  it('sends the decoded code and the state', async () => {
    const { adapters, server, services } = await startUnlinked();
    adapters.authBrowser.resultUrl = RESULT_URL;

    await services.marketplace.linkAccount();

    expect(server.getRequests('POST /marketplace/link')).toMatchObject([
      { body: { code: 'v^1.1#abc==', state: 'authorization-state' } },
    ]);
  });

  it('opens one browser for a double press', async () => {
    const { adapters, services } = await startUnlinked();

    await Promise.all([
      services.marketplace.linkAccount(),
      services.marketplace.linkAccount(),
    ]);

    expect(adapters.authBrowser.openedUrls).toEqual([
      'https://marketplace.test/authorize',
    ]);
  });

  it.each([
    [null, 'cancelled'],
    ['goingtwice://marketplace?error=access_denied', 'refused'],
  ])(
    'with the browser result %s ends as "%s"',
    async (resultUrl, expectedStatus) => {
      const { adapters, services } = await startUnlinked();
      adapters.authBrowser.resultUrl = resultUrl;

      await services.marketplace.linkAccount();

      expect(getLinkingState(services).status).toBe(expectedStatus);
    },
  );

  it.each([
    ['POST /marketplace/authorization', 'service_unavailable', 'failed', 503],
    ['POST /marketplace/link', 'invalid_state', 'failed', 400],
    ['POST /marketplace/link', 'authorization_refused', 'refused', 400],
    ['POST /sync', 'marketplace_unavailable', 'syncFailed', 502],
  ])(
    'when %s answers %s ends as "%s"',
    async (route, code, expectedStatus, status) => {
      const { server, services } = await startUnlinked();
      server.failRoute(route, { status, code, message: 'Try again.' });

      await services.marketplace.linkAccount();

      expect(getLinkingState(services)).toEqual({
        status: expectedStatus,
        errorMessage: 'Try again.',
      });
    },
  );
});

describe('an authorization result that arrives as a deep link', () => {
  it('completes the link after process death', async () => {
    const { adapters, killProcess, restartApp, services } =
      await startUnlinked();
    jest
      .spyOn(adapters.authBrowser, 'openAuthorization')
      .mockReturnValue(new Promise(() => {}));
    services.marketplace.linkAccount();
    await advanceTime();

    killProcess();
    await adapters.linkHandler.openDeepLink(RESULT_URL);

    expect(getLinkingState(await restartApp()).status).toBe('linked');
  });

  it('completes the link after the browser reported that it closed', async () => {
    const { adapters, services } = await startUnlinked();
    adapters.authBrowser.resultUrl = null;
    await services.marketplace.linkAccount();

    await adapters.linkHandler.openDeepLink(RESULT_URL);

    expect(getLinkingState(services).status).toBe('linked');
  });

  it('is ignored when the browser has already reported it', async () => {
    const { adapters, server, services } = await startUnlinked();
    await services.marketplace.linkAccount();

    await adapters.linkHandler.openDeepLink(RESULT_URL);

    expect(server.getRequests('POST /marketplace/link')).toHaveLength(1);
  });

  it('is ignored when no authorization was started', async () => {
    const { adapters, server } = await startUnlinked();

    await adapters.linkHandler.openDeepLink(RESULT_URL);

    expect(server.getRequests('POST /marketplace/link')).toEqual([]);
  });
});

describe('unlinkAccount, also when the refresh fails,', () => {
  async function unlinkWithFailingRefresh() {
    const { adapters, server, services } = await createTestServices({
      data: {
        items: [createWatchItem({ id: 'item-1' })],
        localAlerts: [createLocalAlert({ watchItemId: 'item-1' })],
        liveActivities: [createLiveActivity({ watchItemId: 'item-1' })],
      },
    });
    for (const route of [
      'GET /watchlist',
      'GET /alerts/local-schedule',
      'GET /live-activities',
    ]) {
      server.failRoute(route, { status: 503 });
    }

    await services.marketplace.unlinkAccount();
    return adapters;
  }

  it('cancels the local alerts', async () => {
    const { pushGateway } = await unlinkWithFailingRefresh();

    expect(pushGateway.scheduledAlerts).toEqual([]);
  });

  it('clears the widgets', async () => {
    const { widgetStore } = await unlinkWithFailingRefresh();

    expect(widgetStore.snapshot.auctions).toEqual([]);
  });

  it('ends the live activities', async () => {
    const { liveActivityController } = await unlinkWithFailingRefresh();

    expect(liveActivityController.activities).toEqual([]);
  });
});
