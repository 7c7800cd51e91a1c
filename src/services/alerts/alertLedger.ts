import type { LocalScheduleEntry, ScheduledAlert } from '../../types';
import type { LocalAlert } from '../adapters';
import type { Persistence } from '../storage';

// Well above the 200 alerts that the server lists, so that no listed alert is evicted.
const MAX_SHOWN_ALERT_COUNT = 1000;

/** An alert at one time. The server keeps an alert's id when it moves its `fireAt`. */
export interface AlertOccurrence {
  id: string;
  fireAt: string;
  // A stored record can lack these, and only a local trigger has an `endTime`.
  kind?: ScheduledAlert['kind'];
  status?: ScheduledAlert['status'];
  watchItemId?: string | null;
  endTime?: string;
}

export type Trigger = LocalAlert & LocalScheduleEntry;

interface LedgerState {
  triggers: Trigger[];
  shownAlerts: AlertOccurrence[];
}

export type AlertLedger = ReturnType<typeof createAlertLedger>;

/** Records which alerts this phone has scheduled and which it has shown. */
export function createAlertLedger(persistence: Persistence) {
  const store = persistence.createPersistedStore<LedgerState>('alertLedger', {
    triggers: [],
    shownAlerts: [],
  });

  function getTriggers(): Trigger[] {
    return store.getState().triggers;
  }

  function findTrigger(alertId: string): Trigger | undefined {
    return getTriggers().find(trigger => trigger.id === alertId);
  }

  function getShownAlerts(): AlertOccurrence[] {
    return store.getState().shownAlerts;
  }

  function findShownAlert(alertId: string): AlertOccurrence | undefined {
    return getShownAlerts().find(alert => alert.id === alertId);
  }

  function getTriggersExcept(alertIds: string[]): Trigger[] {
    return getTriggers().filter(trigger => !alertIds.includes(trigger.id));
  }

  async function recordTrigger(trigger: Trigger): Promise<void> {
    await store.setState({
      triggers: [...getTriggersExcept([trigger.id]), trigger],
    });
  }

  async function removeTriggers(alertIds: string[]): Promise<void> {
    await store.setState({ triggers: getTriggersExcept(alertIds) });
  }

  /** Also removes the alert's trigger. */
  async function recordShownAlert({
    id,
    fireAt,
    kind,
    status,
    watchItemId,
    endTime,
  }: AlertOccurrence): Promise<void> {
    await store.setState(({ shownAlerts }) => ({
      triggers: getTriggersExcept([id]),
      shownAlerts: [
        { id, fireAt, kind, status, watchItemId, endTime },
        ...shownAlerts,
      ].slice(0, MAX_SHOWN_ALERT_COUNT),
    }));
  }

  async function clearLedger(): Promise<void> {
    await store.setState(store.getInitialState());
  }

  return {
    getTriggers,
    findTrigger,
    getShownAlerts,
    findShownAlert,
    recordTrigger,
    removeTriggers,
    recordShownAlert,
    clearLedger,
  };
}
