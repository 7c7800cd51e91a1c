import axios from 'axios';
import { inspect } from 'node:util';
import { advanceTime, createTestServices } from '../../../../test/headless';
import { sanitizeError } from '../errorReporter';

describe('reportError with an axios error', () => {
  async function reportAxiosError() {
    const { adapters, server, services } = await createTestServices();
    server.failRoute('PATCH /items', { status: 500, message: '1952 Mantle' });
    const axiosError = await axios
      .patch(
        '/items',
        { email: 'collector@example.com' },
        { headers: { Authorization: 'Bearer secret-token' } },
      )
      .catch(error => error);

    services.reportError(axiosError);
    return { axiosError, report: adapters.crashReporter.errors[0] };
  }

  it.each(['collector@example.com', 'secret-token', '1952 Mantle'])(
    'removes "%s"',
    async privateText => {
      const { axiosError, report } = await reportAxiosError();

      const options = { depth: null, showHidden: true };
      expect(inspect(axiosError, options)).toContain(privateText);
      expect(inspect(report, options)).not.toContain(privateText);
    },
  );

  it('keeps the type, code and status', async () => {
    const { report } = await reportAxiosError();

    expect(report.message).toBe('AxiosError ERR_BAD_RESPONSE 500');
  });
});

it('reports an unreadable keychain once per process', async () => {
  const { adapters, restartApp } = await createTestServices();
  jest
    .spyOn(adapters.tokenStore, 'readToken')
    .mockRejectedValue(new Error('Keychain unavailable'));

  await restartApp();
  await advanceTime(60_000);

  expect(adapters.crashReporter.errors).toHaveLength(1);
});

it('reports each of two different errors', async () => {
  const { adapters, services } = await createTestServices();

  services.reportError(new TypeError());
  services.reportError(new RangeError());

  expect(adapters.crashReporter.errors).toHaveLength(2);
});

describe('sanitizeError', () => {
  it('keeps the stack frames without the message', () => {
    const error = new TypeError('1952 Mantle');
    error.stack =
      'TypeError: 1952 Mantle\n    at renderRow (index.bundle:1:200)';

    expect(sanitizeError(error).stack).toBe(
      'Error: TypeError\n    at renderRow (index.bundle:1:200)',
    );
  });

  it('removes a message line that resembles a stack frame', () => {
    const error = new Error('Invalid title\n    at the 1952 World Series');

    expect(sanitizeError(error).stack).not.toContain('World Series');
  });

  it('removes a code that is not an identifier', () => {
    const error = Object.assign(new Error(), { code: 'collector@example.com' });

    expect(sanitizeError(error).message).toBe('Error');
  });

  it.each([
    ['collector@example.com', 'A value of type string was thrown'],
    [{ title: '1952 Mantle' }, 'A value of type object was thrown'],
  ])('keeps only the type of the thrown value %j', (value, expectedMessage) => {
    expect(sanitizeError(value).message).toBe(expectedMessage);
  });
});
