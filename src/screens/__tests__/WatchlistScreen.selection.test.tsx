import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  mockHardwareBack,
  pressButton,
  pressControl,
} from '../../../test';
import { getRow, renderWatchlist } from './watchlistHelpers';

const ITEMS = [
  { id: 'item-1', title: 'Chrome Rookie', alertsEnabled: true },
  { id: 'item-2', title: 'Chrome Auto', alertsEnabled: false },
  { id: 'item-3', title: 'Prizm Rookie', alertsEnabled: true },
];

async function longPressRow(title: string) {
  fireEvent(getRow(title), 'longPress');
  await advanceTime();
}

afterEach(() => jest.restoreAllMocks());

describe('selecting items', () => {
  it('starts with the row that was long-pressed', async () => {
    await renderWatchlist(ITEMS);

    await longPressRow('Chrome Auto');

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
    expect(getRow('Chrome Auto')).toBeChecked();
    expect(getRow('Prizm Rookie')).not.toBeChecked();
  });

  it('starts empty with "Select"', async () => {
    await renderWatchlist(ITEMS);

    await pressButton('Select');

    expect(screen.getByText('Select items')).toBeOnTheScreen();
  });

  it('starts with the accessibility action', async () => {
    await renderWatchlist(ITEMS);

    fireEvent(getRow('Chrome Auto'), 'accessibilityAction', {
      nativeEvent: { actionName: 'select' },
    });

    expect(getRow('Chrome Auto')).toBeChecked();
  });

  it('adds a pressed row', async () => {
    await renderWatchlist(ITEMS);
    await longPressRow('Chrome Auto');

    await pressControl('checkbox', /^Prizm Rookie/);

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  it('disables the actions when the last row is deselected', async () => {
    await renderWatchlist(ITEMS);
    await longPressRow('Chrome Auto');

    await pressControl('checkbox', /^Chrome Auto/);

    expect(screen.getByRole('button', { name: 'Alerts off' })).toBeDisabled();
  });

  it('clears with "Deselect all"', async () => {
    await renderWatchlist(ITEMS);
    await longPressRow('Chrome Auto');
    await pressButton('Select all');

    await pressButton('Deselect all');

    expect(screen.getByText('Select items')).toBeOnTheScreen();
  });

  it('excludes rows that a filter hides', async () => {
    await renderWatchlist(ITEMS);
    await longPressRow('Chrome Auto');
    await pressButton('Select all');

    await pressControl('radio', 'Alerting');

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  it.each(['Cancel selection', 'Done'])('ends with "%s"', async buttonName => {
    await renderWatchlist(ITEMS);
    await longPressRow('Chrome Auto');

    await pressButton(buttonName);

    expect(screen.queryByText(/selected$/)).toBeNull();
  });

  it('ends with the hardware back button, before the search does', async () => {
    await renderWatchlist(ITEMS);
    const pressHardwareBack = mockHardwareBack();
    await pressButton('Search');
    await longPressRow('Chrome Auto');

    await pressHardwareBack();

    expect(screen.queryByText(/selected$/)).toBeNull();
    expect(screen.getByLabelText('Search by title')).toBeOnTheScreen();
  });
});

describe('a bulk edit', () => {
  it.each([
    ['Alerts on', true],
    ['Alerts off', false],
  ])(
    'sends "%s" for all search results in one request',
    async (buttonName, alertsEnabled) => {
      const { server } = await renderWatchlist(ITEMS);
      await pressButton('Search');
      await enterText('Search by title', 'chrome');
      await longPressRow('Chrome Auto');
      await pressButton('Select all');

      await pressButton(buttonName);

      expect(server.getRequests('PATCH /items')).toMatchObject([
        { body: { itemIds: ['item-1', 'item-2'], alertsEnabled } },
      ]);
      expect(screen.getByText(`${buttonName} for 2 items`)).toBeOnTheScreen();
    },
  );

  it('restores the previous setting of each item with Undo', async () => {
    const { server } = await renderWatchlist(ITEMS);
    await longPressRow('Chrome Auto');
    await pressButton('Select all');
    await pressButton('Alerts off');

    await pressButton('Undo');

    expect(server.data.items.map(item => item.alertsEnabled)).toEqual([
      true,
      false,
      true,
    ]);
  });

  it('reaches the server after being made offline', async () => {
    const { server, setOffline } = await renderWatchlist(ITEMS);
    await setOffline(true);
    await longPressRow('Chrome Auto');
    await pressButton('Alerts on');

    await setOffline(false);

    expect(server.data.items.map(item => item.alertsEnabled)).toEqual([
      true,
      true,
      true,
    ]);
  });
});
