import type {
  AlertContent,
  AlertEvent,
  AlertPermissions,
  LocalAlert,
  PushGateway,
  PushRegistration,
} from '../../src/services';
import { Emitter } from './Emitter';

export interface PushGatewayCall {
  method: keyof PushGateway;
  args: unknown[];
}

function omitAlerts<Alert extends AlertContent>(
  alerts: Alert[],
  alertIds: string[],
): Alert[] {
  return alerts.filter(alert => !alertIds.includes(alert.id));
}

/** Records each call that has an effect, and fires deliveries and presses on demand. */
export class FakePushGateway implements PushGateway {
  permissions: AlertPermissions = {
    notifications: 'granted',
    canScheduleExactAlarms: true,
  };
  /** The user's answer to the permission prompt. */
  permissionResponse: 'granted' | 'denied' = 'granted';
  pushRegistration: PushRegistration | null = null;
  registeredToken: string | null = null;

  calls: PushGatewayCall[] = [];
  scheduledAlerts: LocalAlert[] = [];
  /** The notification tray. */
  displayedAlerts: AlertContent[] = [];
  /** One entry for each time that an alert reached the user. */
  presentedAlerts: AlertContent[] = [];

  readonly events = new Emitter<AlertEvent>();
  private readonly changes = new Emitter();
  private readonly pushedAlertIds = new Set<string>();

  async requestPushToken() {
    return this.pushRegistration;
  }

  async register(token: string) {
    this.registeredToken = token;
    this.recordCall('register', token);
  }

  async unregister() {
    this.registeredToken = null;
    this.scheduledAlerts = [];
    this.displayedAlerts = [];
    this.recordCall('unregister');
  }

  async schedule(alert: LocalAlert) {
    this.scheduledAlerts = [
      ...omitAlerts(this.scheduledAlerts, [alert.id]),
      alert,
    ];
    this.recordCall('schedule', alert);
  }

  async listScheduledAlertIds() {
    return this.scheduledAlerts.map(alert => alert.id);
  }

  async cancelScheduledAlerts(alertIds: string[]) {
    this.scheduledAlerts = omitAlerts(this.scheduledAlerts, alertIds);
    this.recordCall('cancelScheduledAlerts', alertIds);
  }

  async displayAlert(alert: AlertContent) {
    this.recordCall('displayAlert', alert);
    if (this.pushedAlertIds.has(alert.id)) {
      return;
    }
    this.presentAlert(alert);
    // As on a phone, the call does not wait for the listeners of the delivery event.
    this.emitDelivery(alert);
  }

  async updateDisplayedAlert(alert: AlertContent) {
    this.displayedAlerts = this.displayedAlerts.map(displayedAlert =>
      displayedAlert.id === alert.id ? alert : displayedAlert,
    );
    this.recordCall('updateDisplayedAlert', alert);
  }

  async removeDisplayedAlert(alertId: string) {
    this.displayedAlerts = omitAlerts(this.displayedAlerts, [alertId]);
    this.recordCall('removeDisplayedAlert', alertId);
  }

  async getPermissions() {
    return this.permissions;
  }

  async requestNotificationPermission() {
    if (this.permissions.notifications === 'undetermined') {
      this.permissions = {
        ...this.permissions,
        notifications: this.permissionResponse,
      };
    }
    this.recordCall('requestNotificationPermission');
  }

  async openNotificationSettings() {
    this.recordCall('openNotificationSettings');
  }

  async openExactAlarmSettings() {
    this.recordCall('openExactAlarmSettings');
  }

  subscribeToEvents(listener: (event: AlertEvent) => Promise<void>) {
    return this.events.addListener(listener);
  }

  /** Calls `listener` when an alert list or the registered token may have changed. */
  subscribeToChanges = (listener: () => void) =>
    this.changes.addListener(listener);

  /** Acts as the iOS extension: cancels the local copy, and stays silent for an id already shown. */
  deliverPush(alert: AlertContent): void {
    this.scheduledAlerts = omitAlerts(this.scheduledAlerts, [alert.id]);
    const isShown = this.presentedAlerts.some(({ id }) => id === alert.id);
    if (this.registeredToken !== null && !isShown) {
      this.pushedAlertIds.add(alert.id);
      this.presentAlert(alert);
    }
  }

  /** Fires a local trigger, and resolves when the app has handled the delivery. */
  async fireScheduledAlert(alertId: string): Promise<void> {
    const alert = this.scheduledAlerts.find(({ id }) => id === alertId);
    if (!alert) {
      throw new Error(`No alert with id "${alertId}" is scheduled`);
    }
    this.scheduledAlerts = omitAlerts(this.scheduledAlerts, [alertId]);
    this.presentAlert(alert);
    await this.emitDelivery(alert);
  }

  async fireDueAlerts(): Promise<void> {
    await Promise.all(
      this.scheduledAlerts
        .filter(alert => alert.triggerTimeMs <= Date.now())
        .map(alert => this.fireScheduledAlert(alert.id)),
    );
  }

  async pressAlert({
    id,
    watchItemId,
  }: Pick<AlertContent, 'id' | 'watchItemId'>): Promise<void> {
    this.displayedAlerts = omitAlerts(this.displayedAlerts, [id]);
    this.changes.emit();
    await this.events.emitOrQueue({
      type: 'pressed',
      alertId: id,
      watchItemId,
    });
  }

  private presentAlert(alert: AlertContent): void {
    this.displayedAlerts = [
      ...omitAlerts(this.displayedAlerts, [alert.id]),
      alert,
    ];
    this.presentedAlerts = [...this.presentedAlerts, alert];
    this.changes.emit();
  }

  private emitDelivery({ id, watchItemId }: AlertContent): Promise<void> {
    return this.events.emit({ type: 'delivered', alertId: id, watchItemId });
  }

  private recordCall(method: keyof PushGateway, ...args: unknown[]): void {
    this.calls.push({ method, args });
    this.changes.emit();
  }
}
