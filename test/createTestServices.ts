import { act } from '@testing-library/react-native';
import { Platform, type AppStateStatus } from 'react-native';
import { createStandIns } from '../dev/standIns';
import { createServices, type AppConfig, type Services } from '../src/services';
import { database } from '../src/services/storage';
import { resetAppState } from './appState';
import { TEST_LOGIN } from './factories';
import { InMemoryServer, installServer, type ServerData } from './server';
import { TestTimePicker } from './TestTimePicker';
import { advanceTime, START_TIME_MS } from './time';

const TEST_CONFIG: AppConfig = {
  apiUrl: 'https://api.test',
  appVersion: '1.0.0',
  platform: Platform.OS === 'android' ? 'android' : 'ios',
};

export interface TestOptions {
  /** Whether the phone holds a session when the app starts. The default is true. */
  isSignedIn?: boolean;
  data?: Partial<ServerData>;
  /** Runs before the app starts. */
  prepare?: (phone: TestPhone) => unknown;
}

export type TestPhone = ReturnType<typeof createTestPhone>;

/** A phone and its server, which outlive the app's process. */
function createTestPhone(data?: Partial<ServerData>) {
  const server = new InMemoryServer(data);
  const adapters = {
    ...createStandIns(),
    config: { ...TEST_CONFIG },
    TimePicker: TestTimePicker,
  };
  installServer(server);

  function startProcess(appState: AppStateStatus = 'active'): Services {
    resetAppState(appState);
    return createServices(adapters);
  }

  /** Ends the app's timers, listeners and sockets. Storage and the OS's state remain. */
  function killProcess(): void {
    // Unlike `clearAllTimers`, this keeps the current time.
    jest.useFakeTimers({ now: Date.now() });
    server.sockets = [];
    for (const adapter of Object.values(adapters)) {
      if ('events' in adapter) {
        adapter.events.removeAllListeners();
      }
    }
  }

  async function setOffline(isOffline: boolean): Promise<void> {
    server.isReachable = !isOffline;
    server.closeSockets();
    await act(async () => adapters.networkMonitor.setConnected(!isOffline));
    await advanceTime();
  }

  return { server, adapters, startProcess, killProcess, setOffline };
}

/** Starts the fake timers and returns a phone on which the app is not running. */
export async function prepareTestPhone({
  isSignedIn = true,
  data,
  prepare,
}: TestOptions = {}) {
  jest.useFakeTimers({ now: START_TIME_MS });
  await database.clear();
  const phone = createTestPhone(data);

  if (isSignedIn) {
    const { session } = phone.startProcess('background');
    await session.restoreSession();
    const { account, password } = phone.server.data;
    await session.signIn({
      email: account?.email ?? TEST_LOGIN.email,
      password,
    });
    phone.killProcess();
    phone.server.requests = [];
    phone.adapters.pushGateway.calls = [];
  }
  await prepare?.(phone);
  return phone;
}

/** Starts the services in the foreground with no UI, and lets the first refresh finish. */
export async function createTestServices(options?: TestOptions) {
  const phone = await prepareTestPhone(options);

  /** Resolves to the services of the new process. */
  async function restartApp(appState?: AppStateStatus): Promise<Services> {
    phone.killProcess();
    const services = phone.startProcess(appState);
    await advanceTime();
    return services;
  }

  return { ...phone, services: await restartApp(), restartApp };
}
