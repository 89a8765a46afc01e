export interface DeviceInfo {
  /** Names the device in the account's list of sessions. */
  deviceName: string;
  /** BCP 47 tag for dates and numbers. */
  locale: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  currency: string;
  usesMetricSystem: boolean;
  uses24HourClock: boolean;
}
