export interface RegionalSettings {
  /** BCP 47 language tag. */
  locale: string;
  /** IANA zone. Pass it to every date formatter, because Hermes caches the zone of `Date`. */
  timeZone: string;
  uses24HourClock: boolean;
}
