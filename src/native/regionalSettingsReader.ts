import {
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import type { RegionalSettingsReader } from '../services/adapters';

export const regionalSettingsReader: RegionalSettingsReader = {
  getRegionalSettings: () => ({
    locale: getLocales()[0]?.languageTag ?? 'en-US',
    timeZone: getTimeZone(),
    uses24HourClock: uses24HourClock(),
  }),
};
