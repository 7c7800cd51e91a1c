import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { RegionalSettingsReader } from '../adapters';
import { isPermanentError, type Api } from '../api';

export type RegionalSettingsTracker = ReturnType<
  typeof createRegionalSettingsTracker
>;

/** Follows the phone's zone and locale, which the server needs for quiet hours and alert text. */
export function createRegionalSettingsTracker(
  reader: RegionalSettingsReader,
  api: Api,
) {
  const store = createStore(() => reader.getRegionalSettings());
  let isReportPending = false;

  function readSettings(): void {
    const settings = reader.getRegionalSettings();
    if (!shallow(settings, store.getState())) {
      store.setState(settings);
      isReportPending = true;
    }
  }

  function requestReport(): void {
    readSettings();
    isReportPending = true;
  }

  /** Rejects, and keeps the report pending, on a temporary failure. */
  async function sendPendingReport(): Promise<void> {
    readSettings();
    if (!isReportPending) {
      return;
    }
    isReportPending = false;
    const { timeZone, locale } = store.getState();
    try {
      await api.account.updateAccount({ timezone: timeZone, locale });
    } catch (error) {
      if (!isPermanentError(error)) {
        isReportPending = true;
        throw error;
      }
    }
  }

  return { store, requestReport, sendPendingReport };
}
