import type { ApiSchemas, ScheduledAlert } from '../../types';
import type { Unsubscribe } from './unsubscribe';

export type AlertContent = Pick<
  ScheduledAlert,
  | 'id'
  | 'watchItemId'
  | 'kind'
  | 'offsetMinutes'
  | 'title'
  | 'body'
  | 'isSilent'
  | 'threadId'
>;

export interface LocalAlert extends AlertContent {
  /** Epoch milliseconds on the device clock, already corrected for skew. */
  triggerTimeMs: number;
}

export interface PushRegistration {
  token: string;
  environment: ApiSchemas['PushEnvironment'];
}

export interface AlertPermissions {
  notifications: 'granted' | 'denied' | 'undetermined';
  /** Always true on iOS, which has no such permission. */
  canScheduleExactAlarms: boolean;
}

export interface AlertEvent {
  type: 'delivered' | 'pressed';
  alertId: string;
  watchItemId: string | null;
}

/** Remote and local notifications on this phone. */
export interface PushGateway {
  /** Resolves to null where remote push is unavailable, as on Android. */
  requestPushToken(): Promise<PushRegistration | null>;
  /** Starts accepting pushes for `token`, once the server has stored it. */
  register(token: string): Promise<void>;
  /** Stops accepting pushes and removes every scheduled and displayed alert. Works offline. */
  unregister(): Promise<void>;

  /** Schedules `alert`, replacing a scheduled alert with the same id. */
  schedule(alert: LocalAlert): Promise<void>;
  listScheduledAlertIds(): Promise<string[]>;
  cancelScheduledAlerts(alertIds: string[]): Promise<void>;

  /** Does nothing when a push has already presented `alert`. */
  displayAlert(alert: AlertContent): Promise<void>;
  /** Android only: replaces the text of a displayed alert, with no sound and no event. */
  updateDisplayedAlert(alert: AlertContent): Promise<void>;
  removeDisplayedAlert(alertId: string): Promise<void>;

  getPermissions(): Promise<AlertPermissions>;
  requestNotificationPermission(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;

  /**
   * Reports foreground and background events, and the press that launched the app, once each.
   * A background process stays alive until the promise of `listener` settles.
   */
  subscribeToEvents(
    listener: (event: AlertEvent) => Promise<void>,
  ): Unsubscribe;
}
