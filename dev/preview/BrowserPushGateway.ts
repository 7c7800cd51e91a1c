import { v4 as createUuid } from 'uuid';
import { FakePushGateway } from '../standIns';
import type { PreviewOptions } from './previewOptions';

const PERMISSION_KEY = 'notificationPermission';

/** A FakePushGateway that keeps a granted permission across reloads. */
export class BrowserPushGateway extends FakePushGateway {
  constructor({ platform, notifications, exactAlarms }: PreviewOptions) {
    super();
    const wasGranted = localStorage.getItem(PERMISSION_KEY) === 'granted';
    this.permissions = {
      notifications: wasGranted ? 'granted' : notifications,
      canScheduleExactAlarms: exactAlarms === 'granted',
    };
    if (platform === 'ios') {
      // Each page load has its own token, so that a reload does not replay earlier deliveries.
      this.pushRegistration = {
        token: createUuid().replaceAll('-', ''),
        environment: 'sandbox',
      };
    }
  }

  async requestNotificationPermission() {
    await super.requestNotificationPermission();
    localStorage.setItem(PERMISSION_KEY, this.permissions.notifications);
  }
}
