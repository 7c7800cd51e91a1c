import { act } from '@testing-library/react-native';
import {
  advanceTime,
  createAlert,
  createMarketplaceLink,
  createWatchItem,
  renderHookWithServices,
} from '../../../../test/headless';
import { useAccount } from '../useAccount';
import { useAlertPrefs } from '../useAlertPrefs';
import { useAlerts } from '../useAlerts';
import { useConnectionStatus } from '../useConnectionStatus';
import { useEndedItems } from '../useEndedItems';

it('useAccount follows a link that the server has revoked', async () => {
  const { result, server } = await renderHookWithServices(useAccount);
  server.data.account.marketplaceLink = createMarketplaceLink({
    status: 'revoked',
  });

  server.publishUpdate('account');
  await advanceTime();

  expect(result.current.data.marketplaceLink.status).toBe('revoked');
});

it('useEndedItems follows an item that has just ended', async () => {
  const { result, server } = await renderHookWithServices(useEndedItems);
  server.data.endedItems = [createWatchItem({ id: 'item-1', state: 'ended' })];

  server.publishUpdate('watchlist');
  await advanceTime();

  expect(result.current.data).toMatchObject([{ id: 'item-1' }]);
});

it('useAlerts follows the alerts with the given statuses', async () => {
  const { result, server } = await renderHookWithServices(() =>
    useAlerts(['dropped']),
  );
  server.data.alerts = [
    createAlert({ id: 'alert-1', status: 'dropped' }),
    createAlert(),
  ];

  server.publishUpdate('alerts');
  await advanceTime();

  expect(result.current.data).toMatchObject([{ id: 'alert-1' }]);
});

it('useAlertPrefs overlays queued edits field by field', async () => {
  const { result, services, setOffline } =
    await renderHookWithServices(useAlertPrefs);
  await setOffline(true);

  act(() => {
    services.editQueue.editPrefs({ enabled: false, maxLiveActivities: 2 });
    services.editQueue.editPrefs({ maxLiveActivities: 3 });
  });
  await advanceTime();

  expect(result.current.data).toMatchObject({
    enabled: false,
    maxLiveActivities: 3,
  });
});

it('useConnectionStatus counts the edits that wait while offline', async () => {
  const { result, services, setOffline } =
    await renderHookWithServices(useConnectionStatus);
  await setOffline(true);

  act(() => services.editQueue.editPrefs({ enabled: false }));
  await advanceTime();

  expect(result.current).toMatchObject({
    isOffline: true,
    pendingEditCount: 1,
  });
});
