import axios from 'axios';
import { advanceTime, createTestServices } from '../../../../test/headless';

const FEEDBACK = {
  category: 'idea',
  message: 'Add a sound picker.',
  appVersion: '1.0.0',
};

describe('errors', () => {
  it('carries the code, message and field errors of a refusal', async () => {
    const { server, services } = await createTestServices();
    const failure = {
      status: 422,
      code: 'validation_error',
      message: 'Check the form.',
      fieldErrors: { email: 'Enter a valid e-mail address.' },
    };
    server.failRoute('POST /auth/forgot', failure);

    await expect(
      services.api.auth.requestResetCode({ email: 'collector' }),
    ).rejects.toMatchObject(failure);
  });

  it('has a readable message for the HTML error page of a proxy', async () => {
    const response = { status: 502, headers: {}, data: '<h1>Bad Gateway</h1>' };
    const proxyError = new axios.AxiosError(
      'Bad Gateway',
      undefined,
      undefined,
      null,
      response,
    );
    const { services } = await createTestServices({
      prepare: () =>
        (axios.defaults.adapter = () => Promise.reject(proxyError)),
    });

    await expect(services.api.prefs.fetchPrefs()).rejects.toThrow(
      'Something went wrong on our side. Try again in a moment.',
    );
  });

  it('has no status when the server is unreachable', async () => {
    const { server, services } = await createTestServices();
    server.isReachable = false;

    await expect(services.api.prefs.fetchPrefs()).rejects.toMatchObject({
      status: null,
      message: 'You’re offline. Check your connection and try again.',
    });
  });
});

describe('offline state', () => {
  it.each([
    [14_999, false],
    [15_000, true],
  ])('after %d ms without a response is %s', async (elapsedMs, isOffline) => {
    const { server, services } = await createTestServices();
    server.delayMs = 60_000;

    services.refreshDeviceState();
    await advanceTime(elapsedMs);

    expect(services.connectionStore.getState()).toEqual({ isOffline });
  });

  it('begins when the network disconnects', async () => {
    const { services, setOffline } = await createTestServices();

    await setOffline(true);

    expect(services.connectionStore.getState()).toEqual({ isOffline: true });
  });

  it.each([
    [502, '<h1>Bad Gateway</h1>', true],
    [503, { message: 'No healthy upstream' }, true],
    [504, '', true],
    [500, '', false],
    [502, { code: 'marketplace_unavailable' }, false],
  ])(
    'after status %d with the body %j is %s',
    async (status, body, isOffline) => {
      const { server, services } = await createTestServices();
      jest
        .spyOn(server, 'handleRequest')
        .mockReturnValue({ status, headers: {}, body });

      await services.refreshDeviceState();

      expect(services.connectionStore.getState()).toEqual({ isOffline });
    },
  );

  it('ends by itself when the server answers again', async () => {
    const { server, services } = await createTestServices();
    server.isReachable = false;
    await services.sendTestAlert().catch(() => {});

    server.isReachable = true;
    await advanceTime(2000);

    expect(services.connectionStore.getState()).toEqual({ isOffline: false });
  });
});

describe('requests', () => {
  it('repeats the key of an array parameter', async () => {
    const adapter = jest.fn(async () => ({
      status: 200,
      headers: {},
      data: { alerts: [] },
    }));
    const { services } = await createTestServices({
      isSignedIn: false,
      prepare: () => (axios.defaults.adapter = adapter),
    });

    await services.api.alerts.fetchAlerts(['sent', 'failed']);

    expect(axios.getUri(adapter.mock.lastCall[0])).toBe(
      'https://api.test/alerts?status=sent&status=failed',
    );
  });

  it('sends feedback and its screenshot as form fields', async () => {
    const { server, services } = await createTestServices();
    const screenshot = {
      uri: 'file:///screen.png',
      name: 'screen.png',
      type: 'image/png',
      size: 2048,
    };

    await services.api.feedback.sendFeedback({ ...FEEDBACK, screenshot });

    expect(server.getRequests('POST /feedback')[0].body).toEqual({
      ...FEEDBACK,
      screenshot,
    });
  });

  it('times out feedback without a screenshot after 15 s', async () => {
    const { server, services } = await createTestServices();
    const handleError = jest.fn();
    server.delayRoute('POST /feedback', 20_000);

    services.api.feedback
      .sendFeedback({ ...FEEDBACK, screenshot: null })
      .catch(handleError);
    await advanceTime(15_000);

    expect(handleError).toHaveBeenCalledWith(
      expect.objectContaining({ code: 'unreachable' }),
    );
  });
});
