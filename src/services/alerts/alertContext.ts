import type { PushGateway } from '../adapters';
import type { EditedData, UnscheduledChanges } from '../edits';
import type { ErrorReporter, ServerClock } from '../runtime';
import type { AlertLedger } from './alertLedger';

/** What each step of one alert reconciliation works with. */
export interface AlertContext {
  clock: ServerClock;
  data: EditedData;
  ledger: AlertLedger;
  pushGateway: PushGateway;
  reportError: ErrorReporter;
  unscheduledChanges: UnscheduledChanges;
}
