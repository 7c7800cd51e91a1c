import { act } from '@testing-library/react-native';
import { renderHookWithServices, setAppState } from '../../../../test/headless';
import { useAlertPermissions } from '../useAlertPermissions';

async function requestPermissions(permissionResponse, canScheduleExactAlarms) {
  const app = await renderHookWithServices(useAlertPermissions, {
    prepare: ({ adapters: { pushGateway } }) => {
      pushGateway.permissions = {
        notifications: 'undetermined',
        canScheduleExactAlarms,
      };
      pushGateway.permissionResponse = permissionResponse;
    },
  });
  await act(() => app.result.current.requestPermissions());
  return app;
}

it('reads the permissions again on return from the system settings', async () => {
  const { adapters, result } =
    await renderHookWithServices(useAlertPermissions);
  await setAppState('background');
  adapters.pushGateway.permissions = {
    notifications: 'denied',
    canScheduleExactAlarms: true,
  };

  await setAppState('active');

  expect(result.current.permissions.notifications).toBe('denied');
});

it.each(['granted', 'denied'])(
  'shows the answer "%s" to the prompt',
  async permissionResponse => {
    const { result } = await requestPermissions(permissionResponse, true);

    expect(result.current.permissions.notifications).toBe(permissionResponse);
  },
);

it.each([
  [
    'granted',
    false,
    ['requestNotificationPermission', 'openExactAlarmSettings'],
  ],
  ['granted', true, ['requestNotificationPermission']],
  ['denied', false, ['requestNotificationPermission']],
])(
  'with the answer "%s" and canScheduleExactAlarms %s calls %j',
  async (permissionResponse, canScheduleExactAlarms, expectedMethods) => {
    const { adapters } = await requestPermissions(
      permissionResponse,
      canScheduleExactAlarms,
    );

    expect(adapters.pushGateway.calls.map(call => call.method)).toEqual(
      expectedMethods,
    );
  },
);
