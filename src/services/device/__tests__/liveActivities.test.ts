import {
  advanceTime,
  createLiveActivity,
  createTestServices,
  createWatchItem,
  setAppState,
} from '../../../../test/headless';
import { LIMIT_REACHED_NOTICE } from '../../runtime';

async function startScenario(platform = 'ios') {
  const app = await createTestServices({
    data: {
      items: [
        createWatchItem({ id: 'item-1' }),
        createWatchItem({ id: 'item-2' }),
      ],
    },
    prepare: ({ adapters }) => (adapters.config.platform = platform),
  });
  const controller = app.adapters.liveActivityController;

  /** Makes the item the server's selection, and refreshes the app. */
  async function selectItem(watchItemId, overrides) {
    app.server.data.liveActivities = [
      createLiveActivity({ watchItemId, ...overrides }),
    ];
    await app.services.refreshDeviceState();
  }

  return {
    ...app,
    controller,
    selectItem,
    getRunningItemIds: () =>
      controller.activities.map(activity => activity.watchItemId),
  };
}

it('starts an activity with the end time on the device clock', async () => {
  const { controller, selectItem, server } = await startScenario();
  server.clockSkewMs = 10_000;

  await selectItem('item-1');

  expect(controller.activities).toEqual([
    {
      watchItemId: 'item-1',
      title: '1989 Rookie Card PSA 9',
      priceText: '$40.00',
      bidCountText: '3 bids',
      endTimeEpochSeconds: Date.parse('2027-01-11T01:19:50Z') / 1000,
    },
  ]);
});

it('updates the price of a running activity', async () => {
  const { controller, selectItem } = await startScenario();
  await selectItem('item-1');

  await selectItem('item-1', { priceText: '$55.00' });

  expect(controller.activities).toMatchObject([{ priceText: '$55.00' }]);
});

it('ends a deselected activity before it starts the next', async () => {
  const { controller, getRunningItemIds, selectItem } = await startScenario();
  controller.activityLimit = 1;
  await selectItem('item-1');

  await selectItem('item-2');

  expect(getRunningItemIds()).toEqual(['item-2']);
});

it.each([
  ['ios', []],
  ['android', ['item-1']],
])('in the background on %s starts %j', async (platform, expectedItemIds) => {
  const { getRunningItemIds, selectItem } = await startScenario(platform);
  await setAppState('background');

  await selectItem('item-1');

  expect(getRunningItemIds()).toEqual(expectedItemIds);
});

describe('on Android before notifications are permitted', () => {
  async function selectWithoutPermission() {
    const scenario = await startScenario('android');
    scenario.adapters.pushGateway.permissions.notifications = 'undetermined';
    await scenario.selectItem('item-1');
    return scenario;
  }

  it('starts no activity', async () => {
    const { getRunningItemIds } = await selectWithoutPermission();

    expect(getRunningItemIds()).toEqual([]);
  });

  it('starts the activity when the user permits them', async () => {
    const { getRunningItemIds, services } = await selectWithoutPermission();

    await services.alertPermissions.actions.requestPermissions();
    await advanceTime();

    expect(getRunningItemIds()).toEqual(['item-1']);
  });
});

describe('while offline', () => {
  it('keeps an activity that a push has started', async () => {
    const { controller, getRunningItemIds, services, setOffline } =
      await startScenario();
    await setOffline(true);
    await controller.startActivity({ watchItemId: 'item-2' });

    await services.refreshDeviceState();

    expect(getRunningItemIds()).toEqual(['item-2']);
  });

  it('ends an activity whose auction has ended', async () => {
    const { getRunningItemIds, selectItem, setOffline } = await startScenario();
    await selectItem('item-1');
    await setOffline(true);

    await advanceTime(21 * 60_000);

    expect(getRunningItemIds()).toEqual([]);
  });
});

describe('a dismissed activity', () => {
  async function dismissActivity() {
    const scenario = await startScenario();
    await scenario.selectItem('item-1');
    await scenario.controller.dismissActivity('item-1');
    return scenario;
  }

  it('stays dismissed after a restart', async () => {
    const { getRunningItemIds, restartApp } = await dismissActivity();

    await restartApp();

    expect(getRunningItemIds()).toEqual([]);
  });

  it('is reported to the server', async () => {
    const { server } = await dismissActivity();

    expect(server.getRequests('PUT /device').at(-1).body).toMatchObject({
      runningActivities: [],
      dismissedItemIds: ['item-1'],
    });
  });

  it('starts again when the user pins its item', async () => {
    const { getRunningItemIds, services } = await dismissActivity();

    services.editQueue.editItem('item-1', { pinned: true });
    await advanceTime();

    expect(getRunningItemIds()).toEqual(['item-1']);
  });

  it('is cleared when its item leaves the selection', async () => {
    const { controller, selectItem } = await dismissActivity();

    await selectItem('item-2');

    expect(controller.dismissedItemIds).toEqual([]);
  });
});

describe('a refusal by the OS', () => {
  async function refuseActivity() {
    const scenario = await startScenario();
    scenario.controller.activityLimit = 0;
    await scenario.selectItem('item-1');
    return {
      ...scenario,
      firstNotice: scenario.services.notices.dequeueNotice(),
    };
  }

  it('publishes "Limit reached"', async () => {
    const { firstNotice } = await refuseActivity();

    expect(firstNotice).toBe(LIMIT_REACHED_NOTICE);
  });

  it('is not published again after a restart', async () => {
    const { restartApp } = await refuseActivity();

    const services = await restartApp();

    expect(services.notices.store.getState().messages).toEqual([]);
  });

  it('is not published again for the next auction', async () => {
    const { selectItem, services } = await refuseActivity();

    await selectItem('item-2');

    expect(services.notices.store.getState().messages).toEqual([]);
  });

  it.each(['item-1', 'item-2'])(
    'is published again when the user pins %s',
    async itemId => {
      const { selectItem, services } = await refuseActivity();

      services.editQueue.editItem(itemId, { pinned: true });
      await selectItem(itemId);

      expect(services.notices.store.getState().messages).toEqual([
        LIMIT_REACHED_NOTICE,
      ]);
    },
  );

  it('is followed by a start when the OS is below its activity limit', async () => {
    const { controller, getRunningItemIds, services } = await refuseActivity();
    controller.activityLimit = 1;

    await services.refreshDeviceState();

    expect(getRunningItemIds()).toEqual(['item-1']);
  });
});
