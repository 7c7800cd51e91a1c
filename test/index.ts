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
export {
  enterText,
  mockHardwareBack,
  openTab,
  pressButton,
  pressControl,
  pullToRefresh,
} from './interactions';
export { getListTexts } from './listTexts';
export { createPermissionOptions, getPermissionCalls } from './permissions';
export { renderAlertsTab, renderApp } from './renderApp';
export { renderHookWithServices } from './renderHookWithServices';
export { TestTimePicker } from './TestTimePicker';
export { START_TIME_MS, advanceTime, getTimeFromStart } from './time';
