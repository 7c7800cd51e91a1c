import {
  advanceTime,
  createLiveActivity,
  createLocalAlert,
  createTestServices,
  TEST_LOGIN,
} from '../../../../test/headless';

const PUSH_REGISTRATION = { token: 'push-token', environment: 'production' };

function enablePush({ adapters }) {
  adapters.config.platform = 'ios';
  adapters.pushGateway.pushRegistration = PUSH_REGISTRATION;
  adapters.liveActivityController.startToken = 'start-token';
}

function delayPushToken({ adapters }) {
  adapters.pushGateway.requestPushToken = () =>
    new Promise(resolve => setTimeout(resolve, 5000, PUSH_REGISTRATION));
}

it('reports the tokens and the running activities', async () => {
  const { server } = await createTestServices({
    data: { liveActivities: [createLiveActivity({ watchItemId: 'item-1' })] },
    prepare: enablePush,
  });

  expect(server.getRequests('PUT /device').at(-1).body).toEqual({
    platform: 'ios',
    pushToken: 'push-token',
    pushEnvironment: 'production',
    liveActivityStartToken: 'start-token',
    runningActivities: [{ watchItemId: 'item-1', pushToken: null }],
    dismissedItemIds: [],
  });
});

it('does not repeat an unchanged report', async () => {
  const { server, services } = await createTestServices({
    prepare: enablePush,
  });

  await services.refreshDeviceState();

  expect(server.getRequests('PUT /device')).toHaveLength(1);
});

it('registers again for the next user', async () => {
  const { adapters, services } = await createTestServices({
    prepare: enablePush,
  });
  await services.session.signOut();

  await services.session.signIn(TEST_LOGIN);
  await advanceTime();

  expect(adapters.pushGateway.registeredToken).toBe('push-token');
});

it('refetches the local schedule after it registers a push token', async () => {
  const app = await createTestServices();
  enablePush(app);
  app.server.requests = [];

  await app.services.registerDevice();

  expect(app.server.getRequests('GET /alerts/local-schedule')).toHaveLength(1);
});

describe('when the report fails', () => {
  function startWithFailure() {
    return createTestServices({
      prepare: phone => {
        enablePush(phone);
        phone.server.failRoute('PUT /device', { status: 503 });
      },
    });
  }

  it('does not accept pushes', async () => {
    const { adapters } = await startWithFailure();

    expect(adapters.pushGateway.registeredToken).toBeNull();
  });

  it('registers at the next refresh', async () => {
    const { adapters, server, services } = await startWithFailure();
    server.restoreRoute('PUT /device');

    await services.refreshDeviceState();

    expect(adapters.pushGateway.registeredToken).toBe('push-token');
  });
});

describe('while the push token is outstanding', () => {
  it('schedules local alerts', async () => {
    const { adapters } = await createTestServices({
      data: { localAlerts: [createLocalAlert()] },
      prepare: delayPushToken,
    });

    expect(adapters.pushGateway.scheduledAlerts).toHaveLength(1);
  });

  it('a sign-out cancels the report', async () => {
    const { server, services } = await createTestServices({
      prepare: delayPushToken,
    });

    await services.session.signOut();
    await advanceTime(10_000);

    expect(server.getRequests('PUT /device')).toEqual([]);
  });
});
