export { resetAppState, setAppState } from './appState';
export {
  createTestServices,
  prepareTestPhone,
  type TestOptions,
  type TestPhone,
} from './createTestServices';
export {
  TEST_LOGIN,
  createAccount,
  createAlert,
  createAlertPrefs,
  createLiveActivity,
  createLocalAlert,
  createMarketplaceLink,
  createWatchItem,
} from './factories';
export { enterText, openTab, pressButton } from './interactions';
export { renderApp } from './renderApp';
export {
  renderHookWithServices,
  renderWithServices,
} from './renderWithServices';
export { TestTimePicker } from './TestTimePicker';
export { START_TIME_MS, advanceTime, getTimeFromStart } from './time';
