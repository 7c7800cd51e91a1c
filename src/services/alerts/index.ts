export type { AlertContext } from './alertContext';
export {
  createAlertLedger,
  type AlertLedger,
  type AlertOccurrence,
  type Trigger,
} from './alertLedger';
export { createAlertPermissions } from './alertPermissions';
export { createAlertReconciler, type AlertReconciler } from './alertReconciler';
export {
  hasEnded,
  isPublishedAlertRelevant,
  isTriggerDisabled,
  isTriggerDue,
  isTriggerRelevant,
} from './alertRules';
export { correctTimeLeft } from './alertText';
export { getNextCheckDelayMs, settleDueTriggers } from './dueTriggers';
export { displayPublishedAlerts } from './publishedAlerts';
export { createTriggerScheduler } from './triggerScheduler';
