import type { Adapters } from './adapters';
import { composeServices, type Services } from './composeServices';
import { subscribeToAppLifecycle, subscribeToDeviceEvents } from './lifecycle';

/** Creates and starts the services, once per process. They run with or without a UI. */
export function createServices(adapters: Adapters): Services {
  const services = composeServices(adapters);
  subscribeToAppLifecycle(services);
  subscribeToDeviceEvents(services);
  services.session.restoreSession();
  return services;
}
