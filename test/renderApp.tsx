import { render, screen } from '@testing-library/react-native';
import { App } from '../App';
import type { Services } from '../src/services';
import type { AlertPrefs } from '../src/types';
import { prepareTestPhone, type TestOptions } from './createTestServices';
import { createAlertPrefs } from './factories';
import { openTab } from './interactions';
import { advanceTime } from './time';

/** Launches the whole app against the in-memory server. */
export async function renderApp(options?: TestOptions) {
  const phone = await prepareTestPhone(options);

  async function launchApp(): Promise<Services> {
    const services = phone.startProcess();
    render(<App services={services} />);
    await advanceTime();
    return services;
  }

  /** Resolves to the services of the new process. */
  function restartApp(): Promise<Services> {
    screen.unmount();
    phone.killProcess();
    return launchApp();
  }

  return { ...phone, services: await launchApp(), restartApp };
}

export async function renderAlertsTab(
  prefs: Partial<AlertPrefs> = {},
  options: TestOptions = {},
) {
  const app = await renderApp({
    ...options,
    data: { prefs: createAlertPrefs(prefs), ...options.data },
  });
  await openTab('Alerts');
  return app;
}
