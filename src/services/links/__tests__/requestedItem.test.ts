import { createTestServices } from '../../../../test/headless';

function getRequestedItemId({ requestedItem }) {
  return requestedItem.store.getState().itemId;
}

describe.each([
  [
    'a notification press',
    ({ pushGateway }) =>
      pushGateway.pressAlert({ id: 'alert-1', watchItemId: 'item-1' }),
  ],
  [
    'a deep link',
    ({ linkHandler }) => linkHandler.openDeepLink('goingtwice://item/item-1'),
  ],
])('%s', (_, openItem) => {
  it('requests its item while the app runs', async () => {
    const { adapters, services } = await createTestServices();

    await openItem(adapters);

    expect(getRequestedItemId(services)).toBe('item-1');
  });

  it('requests its item from a cold start', async () => {
    const { services } = await createTestServices({
      prepare: ({ adapters }) => openItem(adapters),
    });

    expect(getRequestedItemId(services)).toBe('item-1');
  });

  it('is ignored while signed out', async () => {
    const { adapters, services } = await createTestServices({
      isSignedIn: false,
    });

    await openItem(adapters);

    expect(getRequestedItemId(services)).toBeNull();
  });

  it('is discarded at sign-out', async () => {
    const { adapters, services } = await createTestServices();
    await openItem(adapters);

    await services.session.signOut();

    expect(getRequestedItemId(services)).toBeNull();
  });
});
