import { AlarmType } from '@notifee/react-native';
import { buildTrigger } from '../trigger';
import { buildLocalAlert } from './factories';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.useFakeTimers({ now: 10_000 });

test.each([
  [2, 'SET_ALARM_CLOCK'],
  [15, 'SET_ALARM_CLOCK'],
  [16, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
])(
  'an offset of %d minutes uses the alarm type %s',
  (offsetMinutes, expectedType) => {
    const trigger = buildTrigger(buildLocalAlert({ offsetMinutes }), true);

    expect(AlarmType[trigger.alarmManager.type]).toBe(expectedType);
  },
);

test('the alarm is inexact without the exact-alarm permission', () => {
  const trigger = buildTrigger(buildLocalAlert(), false);

  expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
});

test('the timestamp is rounded up to a whole second', () => {
  const trigger = buildTrigger(
    buildLocalAlert({ triggerTimeMs: 60_001 }),
    true,
  );

  expect(trigger.timestamp).toBe(61_000);
});

test('a time that has passed fires in one second', () => {
  const trigger = buildTrigger(buildLocalAlert({ triggerTimeMs: 9_990 }), true);

  expect(trigger.timestamp).toBe(11_000);
});
