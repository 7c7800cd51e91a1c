import type { AlertPermissions } from '../src/services';
import type { TestOptions, TestPhone } from './createTestServices';

export function createPermissionOptions(
  notifications: AlertPermissions['notifications'],
  canScheduleExactAlarms = true,
): TestOptions {
  return {
    prepare: ({ adapters }) => {
      adapters.pushGateway.permissions = {
        notifications,
        canScheduleExactAlarms,
      };
    },
  };
}

/** The calls that showed a system prompt or a system settings page. */
export function getPermissionCalls({ adapters }: TestPhone): string[] {
  return adapters.pushGateway.calls
    .map(call => call.method)
    .filter(method => /^(requestNotification|open)/.test(method));
}
