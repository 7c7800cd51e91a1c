import { act } from '@testing-library/react-native';
import {
  advanceTime,
  createWatchItem,
  renderHookWithServices,
} from '../../../../test/headless';
import { useWatchlist } from '../useWatchlist';

const FIRST_ITEM = createWatchItem({ id: 'item-1' });
const SECOND_ITEM = createWatchItem({ id: 'item-2' });

async function renderWatchlist() {
  const app = await renderHookWithServices(useWatchlist, {
    data: { items: [FIRST_ITEM, SECOND_ITEM] },
  });

  async function publishItems(items) {
    app.server.data.items = items;
    app.server.publishUpdate('watchlist');
    await advanceTime();
  }

  async function editItem(itemId, changes) {
    act(() => app.services.editQueue.editItem(itemId, changes));
    await advanceTime();
  }

  return { ...app, publishItems, editItem };
}

describe('object identity', () => {
  it('changes only for the item whose price changed', async () => {
    const { publishItems, result } = await renderWatchlist();
    const previousItems = result.current.data;

    await publishItems([{ ...FIRST_ITEM, currentPrice: '55.00' }, SECOND_ITEM]);

    expect(result.current.data[0].currentPrice).toBe('55.00');
    expect(result.current.data[1]).toBe(previousItems[1]);
  });

  it('is kept when rows shift', async () => {
    const { publishItems, result } = await renderWatchlist();
    const previousItems = result.current.data;

    await publishItems([SECOND_ITEM]);

    expect(result.current.data[0]).toBe(previousItems[1]);
  });

  it('is kept for an item with a queued edit when another item is edited', async () => {
    const { editItem, result, setOffline } = await renderWatchlist();
    await setOffline(true);
    await editItem('item-1', { pinned: true });
    const previousItems = result.current.data;

    await editItem('item-2', { alertsEnabled: false });

    expect(result.current.data[0]).toBe(previousItems[0]);
  });
});

describe('an edit', () => {
  it('shows while offline, with the target in the currency of the item', async () => {
    const { editItem, result, setOffline } = await renderWatchlist();
    await setOffline(true);

    await editItem('item-1', { targetPrice: '50.00' });

    expect(result.current.data[0]).toMatchObject({
      targetPrice: '50.00',
      targetCurrency: 'USD',
    });
  });

  it('is not reverted by a refetch while it is queued', async () => {
    const { editItem, publishItems, result, server } = await renderWatchlist();
    server.failRoute('PATCH /items/{id}', { status: 503 });
    await editItem('item-1', { pinned: true });

    await publishItems([{ ...FIRST_ITEM, currentPrice: '55.00' }]);

    expect(result.current.data).toMatchObject([
      { currentPrice: '55.00', pinned: true },
    ]);
  });

  it('is not reverted by a slow response that predates it', async () => {
    const { editItem, publishItems, result, server } = await renderWatchlist();
    server.delayRoute('GET /watchlist', 5000);
    await publishItems([{ ...FIRST_ITEM, currentPrice: '55.00' }]);

    await editItem('item-1', { pinned: true });
    await advanceTime(6000);

    expect(result.current.data).toMatchObject([
      { currentPrice: '55.00', pinned: true },
    ]);
  });

  it('is reverted when the server refuses it', async () => {
    const { editItem, result, server } = await renderWatchlist();
    server.failRoute('PATCH /items/{id}', { status: 409 });

    await editItem('item-1', { pinned: true });

    expect(result.current.data[0].pinned).toBe(false);
  });

  it('is reverted when a later write from another phone wins', async () => {
    const { editItem, result, server } = await renderWatchlist();
    server.delayRoute('PATCH /items/{id}', 1000);
    await editItem('item-1', { pinned: true });

    server.data.items = [FIRST_ITEM, SECOND_ITEM];
    await advanceTime(2000);

    expect(result.current.data[0].pinned).toBe(false);
  });
});

describe('when the first fetch fails', () => {
  function renderFailedWatchlist() {
    return renderHookWithServices(useWatchlist, {
      prepare: ({ server }) =>
        server.failRoute('GET /watchlist', { status: 500 }),
    });
  }

  it('stays in the error state during an automatic retry', async () => {
    const { result, server } = await renderFailedWatchlist();
    server.delayMs = 14_000;

    await advanceTime(17_000);

    expect(result.current).toMatchObject({ data: undefined, isError: true });
  });

  it('returns to the loading state during a refetch', async () => {
    const { result, server } = await renderFailedWatchlist();
    server.delayMs = 1000;

    act(() => {
      result.current.refetch();
    });
    await advanceTime();

    expect(result.current).toMatchObject({ data: undefined, isError: false });
  });

  it('recovers by itself when the server does', async () => {
    const { result, server } = await renderFailedWatchlist();

    server.restoreRoute('GET /watchlist');
    await advanceTime(31_000);

    expect(result.current).toMatchObject({ data: [], isError: false });
  });
});
