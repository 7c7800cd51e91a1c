import { getTimeZone } from 'react-native-localize';
import { regionalSettingsReader } from '../regionalSettingsReader';

jest.mock('react-native-localize', () =>
  require('react-native-localize/mock/jest'),
);

test("the settings hold the device's first locale, zone and clock format", () => {
  expect(regionalSettingsReader.getRegionalSettings()).toEqual({
    locale: 'en-US',
    timeZone: 'Europe/Paris',
    uses24HourClock: true,
  });
});

test('a changed zone is returned by the next read', () => {
  regionalSettingsReader.getRegionalSettings();

  getTimeZone.mockReturnValueOnce('Asia/Tokyo');

  expect(regionalSettingsReader.getRegionalSettings().timeZone).toBe(
    'Asia/Tokyo',
  );
});
