import { renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { ServicesProvider } from '../src/contexts';
import type { Services } from '../src/services';
import { createTestServices, type TestOptions } from './createTestServices';
import { advanceTime } from './time';

function createWrapper(services: Services) {
  return ({ children }: { children: ReactNode }) => (
    <ServicesProvider services={services}>{children}</ServicesProvider>
  );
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
