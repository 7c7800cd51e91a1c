import { screen } from '@testing-library/react-native';
import {
  createAlertPrefs,
  enterText,
  pressButton,
  pressControl,
} from '../../../test';
import { getRow, renderItemDetail } from './watchlistHelpers';

const TARGET_FIELD_LABEL = 'Alert me at or under (USD)';
const TARGET = { targetPrice: '50.00', targetCurrency: 'USD' };

async function saveTarget(text: string) {
  await pressButton(/Target price/);
  await enterText(TARGET_FIELD_LABEL, text);
  await pressButton('Save');
}

function getCheckedReminders() {
  return screen
    .getAllByRole('checkbox', { checked: true })
    .map(chip => chip.props.accessibilityLabel.replace(' before the end', ''));
}

describe('the target price', () => {
  it('is saved as a decimal string', async () => {
    const { server } = await renderItemDetail();

    await saveTarget(' $1,226.5 ');

    expect(server.data.items).toMatchObject([{ targetPrice: '1226.50' }]);
    expect(screen.getByText('$1,226.50')).toBeOnTheScreen();
  });

  it.each([
    ['-5', 'Enter a price greater than 0.'],
    ['1.226', 'Use at most 2 decimals.'],
  ])(
    'is not saved for %j, which shows an inline error',
    async (text, errorMessage) => {
      const { server } = await renderItemDetail();

      await saveTarget(text);

      expect(screen.getByRole('alert')).toHaveTextContent(errorMessage);
      expect(server.getRequests('PATCH /items/{id}')).toEqual([]);
    },
  );

  it.each([
    ['60', true],
    ['50', false],
    ['', false],
  ])(
    'changed offline from 50 to %j shows a muted item with alertsEnabled: %s',
    async (text, checked) => {
      const { setOffline } = await renderItemDetail({
        ...TARGET,
        alertsEnabled: false,
      });
      await setOffline(true);

      await saveTarget(text);

      expect(
        screen.getByRole('switch', { name: 'Alerts', checked }),
      ).toBeOnTheScreen();
    },
  );

  it('clears its error when the text changes', async () => {
    await renderItemDetail();
    await saveTarget('-5');

    await enterText(TARGET_FIELD_LABEL, '5');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('is cleared by an empty field', async () => {
    const { server } = await renderItemDetail(TARGET);

    await saveTarget('');

    expect(server.data.items).toMatchObject([{ targetPrice: null }]);
  });

  it('is cleared by Remove', async () => {
    const { server } = await renderItemDetail(TARGET);
    await pressButton(/Target price/);

    await pressButton('Remove');

    expect(server.data.items).toMatchObject([{ targetPrice: null }]);
  });

  it('keeps unsaved text when the sheet is closed and reopened', async () => {
    await renderItemDetail(TARGET);
    await pressButton(/Target price/);
    await enterText(TARGET_FIELD_LABEL, '75');

    await pressButton('Close');
    await pressButton(/Target price/);

    expect(screen.getByLabelText(TARGET_FIELD_LABEL)).toHaveDisplayValue('75');
  });

  it('appears on the row after being saved offline', async () => {
    const { setOffline } = await renderItemDetail({ currentPrice: '40.00' });
    await setOffline(true);
    await saveTarget('50');

    await pressButton('Back');

    expect(getRow('Chrome Rookie')).toHaveTextContent(/Under \$50/);
  });
});

describe('the reminders of an item', () => {
  it('follow the defaults', async () => {
    await renderItemDetail(
      {},
      { data: { prefs: createAlertPrefs({ offsetsMinutes: [45, 2] }) } },
    );

    expect(getCheckedReminders()).toEqual(['45 min', '2 min']);
  });

  it.each([
    ['1 hour before the end', [180, 60, 15, 2]],
    ['3 hours before the end', [15, 2]],
  ])('change with the chip "%s" to %j', async (chipName, offsetsMinutes) => {
    const { server } = await renderItemDetail();

    await pressControl('checkbox', chipName);

    expect(server.data.items).toMatchObject([{ offsetsMinutes }]);
  });

  it('accept a custom offset', async () => {
    await renderItemDetail({ offsetsMinutes: [2] });
    await pressButton('Add a reminder');
    await enterText('Time before the end', '7');

    await pressButton('Add reminder');

    expect(getCheckedReminders()).toEqual(['7 min', '2 min']);
  });

  it('refuse a sixth offset', async () => {
    const { server } = await renderItemDetail({
      offsetsMinutes: [180, 30, 15, 5, 2],
    });

    await pressControl('checkbox', '1 hour before the end');

    expect(
      screen.getByText('You can have up to 5 reminders. Remove one first.'),
    ).toBeOnTheScreen();
    expect(server.getRequests('PATCH /items/{id}')).toEqual([]);
  });

  it('are reported as absent when none is selected', async () => {
    await renderItemDetail({ offsetsMinutes: [] });

    expect(screen.getByText('No reminders before the end')).toBeOnTheScreen();
  });

  it('return to the defaults', async () => {
    const { server } = await renderItemDetail({ offsetsMinutes: [7] });

    await pressButton('Use my default reminders');

    expect(server.data.items).toMatchObject([{ offsetsMinutes: null }]);
  });
});

describe('the switches of an item', () => {
  it.each([
    ['Alerts', { alertsEnabled: false }],
    ['Pin to lock screen', { pinned: true }],
  ])('save "%s" as %j', async (switchName, changes) => {
    const { server } = await renderItemDetail();

    await pressControl('switch', switchName);

    expect(server.data.items).toMatchObject([changes]);
  });

  it('revert a pin beyond the maximum with "Limit reached"', async () => {
    const { server } = await renderItemDetail();
    server.failRoute('PATCH /items/{id}', {
      status: 409,
      code: 'pin_limit_reached',
      message: 'Limit reached',
    });

    await pressControl('switch', 'Pin to lock screen');

    expect(screen.getByText('Limit reached')).toBeOnTheScreen();
    expect(screen.getByText(/^Unpin another item/)).toBeOnTheScreen();
    expect(
      screen.getByRole('switch', { name: 'Pin to lock screen' }),
    ).not.toBeChecked();
  });

  it.each([
    ['Set a target price to get an alert', {}],
    ['When the price meets your target', TARGET],
  ])('say "%s" for a fixed-price item with %j', async (text, target) => {
    await renderItemDetail({ listingType: 'fixed', endTime: null, ...target });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('say when a pin appears', async () => {
    await renderItemDetail();

    expect(
      screen.getByText('Shown from 8 hours before the end'),
    ).toBeOnTheScreen();
  });

  it('say when all alerts are off', async () => {
    await renderItemDetail(
      {},
      { data: { prefs: createAlertPrefs({ enabled: false }) } },
    );

    expect(
      screen.getByText('All alerts are off in the Alerts tab'),
    ).toBeOnTheScreen();
  });
});
