// The helpers that load no screen, which keeps the tests of services and data hooks fast.
export { setAppState } from './appState';
export { createTestServices, type TestOptions } from './createTestServices';
export * from './factories';
export { renderHookWithServices } from './renderHookWithServices';
export { advanceTime, getTimeFromStart } from './time';
