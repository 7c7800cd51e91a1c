import { render, renderHook, screen } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { ServicesProvider } from '../src/contexts';
import type { Services } from '../src/services';
import {
  createTestServices,
  prepareTestPhone,
  type TestOptions,
} from './createTestServices';
import { advanceTime } from './time';

function createWrapper(services: Services) {
  return ({ children }: { children: ReactNode }) => (
    <ServicesProvider services={services}>{children}</ServicesProvider>
  );
}

/** Launches the whole app against the in-memory server. */
export async function renderApp(options?: TestOptions) {
  // Loaded here, so that tests of the services do not load every screen.
  const { App }: typeof import('../App') = require('../App');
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

export async function renderWithServices(
  element: ReactElement,
  options?: TestOptions,
) {
  const testServices = await createTestServices(options);
  render(element, { wrapper: createWrapper(testServices.services) });
  await advanceTime();
  return testServices;
}

export async function renderHookWithServices<Result>(
  useResult: () => Result,
  options?: TestOptions,
) {
  const testServices = await createTestServices(options);
  const { result } = renderHook(useResult, {
    wrapper: createWrapper(testServices.services),
  });
  await advanceTime();
  return { ...testServices, result };
}
