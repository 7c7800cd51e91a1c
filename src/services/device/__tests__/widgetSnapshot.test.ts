import {
  advanceTime,
  createTestServices,
  createWatchItem,
  getTimeFromStart,
} from '../../../../test/headless';

function getSnapshotItemIds({ widgetStore }) {
  return widgetStore.snapshot.auctions.map(auction => auction.watchItemId);
}

it('holds the formatted price, the link and times on the device clock', async () => {
  const item = createWatchItem({
    id: 'item-1',
    title: '1952 Mantle',
    currentPrice: '1226.00',
    endTime: '2027-01-11T02:00:00Z',
  });

  const { adapters } = await createTestServices({
    data: { items: [item] },
    prepare: ({ server }) => (server.clockSkewMs = 10_000),
  });

  expect(adapters.widgetStore.snapshot).toEqual({
    formatVersion: 1,
    syncTimeEpochSeconds: Date.parse('2027-01-11T01:00:00Z') / 1000,
    auctions: [
      {
        watchItemId: 'item-1',
        title: '1952 Mantle',
        priceText: '$1,226.00',
        endTimeEpochSeconds: Date.parse('2027-01-11T01:59:50Z') / 1000,
        deepLinkUrl: 'goingtwice://item/item-1',
      },
    ],
  });
});

it('omits fixed-price listings and auctions past their end', async () => {
  const items = [
    createWatchItem({
      id: 'ended',
      endTime: getTimeFromStart({ seconds: -1 }),
    }),
    createWatchItem({ id: 'running' }),
    createWatchItem({ id: 'fixed', listingType: 'fixed', endTime: null }),
  ];

  const { adapters } = await createTestServices({ data: { items } });

  expect(getSnapshotItemIds(adapters)).toEqual(['running']);
});

it('holds the 30 soonest auctions', async () => {
  const items = Array.from({ length: 40 }, (_, index) =>
    createWatchItem({
      id: `item-${index + 1}`,
      endTime: getTimeFromStart({ hours: index + 1 }),
    }),
  );

  const { adapters } = await createTestServices({ data: { items } });

  expect(getSnapshotItemIds(adapters)).toHaveLength(30);
  expect(getSnapshotItemIds(adapters).at(-1)).toBe('item-30');
});

it('gets the current price from the background task', async () => {
  const { adapters, restartApp, server } = await createTestServices();
  await restartApp('background');
  server.data.items = [createWatchItem({ currentPrice: '55.00' })];

  await adapters.backgroundScheduler.runTask();

  expect(adapters.widgetStore.snapshot.auctions).toMatchObject([
    { priceText: '$55.00' },
  ]);
});

it('drops an ended auction in an offline background task', async () => {
  const { adapters, restartApp, server } = await createTestServices({
    data: { items: [createWatchItem()] },
  });
  await restartApp('background');
  server.isReachable = false;
  await advanceTime(30 * 60_000);

  await adapters.backgroundScheduler.runTask();

  expect(getSnapshotItemIds(adapters)).toEqual([]);
});
