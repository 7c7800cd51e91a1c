import { fireEvent, screen } from '@testing-library/react-native';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  renderAlertsTab,
} from '../../../test';

const QUIET_HOURS = { quietStart: '22:00', quietEnd: '07:00' };

async function addReminder(text: string, unitLabel: string) {
  await pressButton('Add a reminder');
  await enterText('Time before the end', text);
  await pressControl('radio', unitLabel);
  await pressButton('Add reminder');
}

describe('the alert preferences', () => {
  it.each([
    ['switch', 'Allow alerts', { enabled: false }],
    ['switch', 'Alert on newly watched items', { newItemAlertsEnabled: false }],
    ['switch', 'Group back-to-back endings', { alertGroupingEnabled: false }],
    ['switch', 'Limit last-minute sounds', { finalAlertLimitEnabled: true }],
    ['switch', 'Quiet hours', QUIET_HOURS],
    ['radio', '3 auctions', { maxLiveActivities: 3 }],
    ['button', 'Remove 3 hours', { offsetsMinutes: [15, 2] }],
  ])('save the %s "%s" as %j', async (role, name, changes) => {
    const { server } = await renderAlertsTab();

    await pressControl(role, name);

    expect(server.getRequests('PUT /prefs')).toMatchObject([{ body: changes }]);
  });

  it('show a change at once while offline', async () => {
    const { setOffline } = await renderAlertsTab();
    await setOffline(true);

    await pressControl('switch', 'Allow alerts');

    expect(
      screen.getByRole('switch', { name: 'Allow alerts' }),
    ).not.toBeChecked();
    expect(
      screen.getByText('You’re offline. 1 change will sync later.'),
    ).toBeOnTheScreen();
  });
});

describe('adding a default reminder', () => {
  it.each([
    ['1', 'minutes', [180, 15, 2, 1]],
    ['48', 'hours', [2880, 180, 15, 2]],
  ])('accepts %s %s', async (text, unitLabel, expectedOffsets) => {
    const { server } = await renderAlertsTab();

    await addReminder(text, unitLabel);

    expect(server.data.prefs.offsetsMinutes).toEqual(expectedOffsets);
  });

  it.each([
    ['49', 'hours', 'Choose between 1 minute and 48 hours.'],
    ['180', 'minutes', 'You already have this reminder.'],
  ])(
    'rejects %s %s with an inline error',
    async (text, unitLabel, errorMessage) => {
      const { server } = await renderAlertsTab();

      await addReminder(text, unitLabel);

      expect(screen.getByRole('alert')).toHaveTextContent(errorMessage);
      expect(server.getRequests('PUT /prefs')).toEqual([]);
    },
  );

  it('names the limit when there are five', async () => {
    await renderAlertsTab({ offsetsMinutes: [180, 60, 15, 5, 2] });

    await pressButton('Add a reminder');

    expect(
      screen.getByText('You can have up to 5 reminders. Remove one first.'),
    ).toBeOnTheScreen();
  });
});

describe('quiet hours', () => {
  it.each([
    [
      'From 10:00 PM',
      'Quiet hours start',
      { quietStart: '23:30', quietEnd: '07:00' },
    ],
    [
      'Until 7:00 AM',
      'Quiet hours end',
      { quietStart: '22:00', quietEnd: '23:30' },
    ],
  ])(
    'save the time picked for "%s"',
    async (buttonName, pickerTitle, expected) => {
      const { server } = await renderAlertsTab(QUIET_HOURS);
      await pressButton(buttonName);

      await enterText(pickerTitle, '23:30');

      expect(server.data.prefs).toMatchObject(expected);
    },
  );

  it('reject an end that equals the start', async () => {
    const { server } = await renderAlertsTab(QUIET_HOURS);
    await pressButton('Until 7:00 AM');

    await enterText('Quiet hours end', '22:00');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Quiet hours must start and end at different times.',
    );
    expect(server.getRequests('PUT /prefs')).toEqual([]);
  });

  it('close the picker when it is cancelled', async () => {
    await renderAlertsTab(QUIET_HOURS);
    await pressButton('From 10:00 PM');

    fireEvent(screen.getByTestId('time-picker'), 'blur');

    expect(screen.queryByTestId('time-picker')).toBeNull();
  });

  it('clear both times when turned off', async () => {
    const { server } = await renderAlertsTab(QUIET_HOURS);

    await pressControl('switch', 'Quiet hours');

    expect(server.data.prefs).toMatchObject({
      quietStart: null,
      quietEnd: null,
    });
  });

  it('restore the chosen times when switched on again after a restart', async () => {
    const chosenTimes = { quietStart: '23:30', quietEnd: '06:15' };
    const { restartApp, server } = await renderAlertsTab(chosenTimes);
    await pressControl('switch', 'Quiet hours');
    await restartApp();
    await openTab('Alerts');

    await pressControl('switch', 'Quiet hours');

    expect(server.data.prefs).toMatchObject(chosenTimes);
  });
});
