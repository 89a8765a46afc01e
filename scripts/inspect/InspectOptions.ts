export interface InspectOptions {
  /** `YYYY-MM-DD` */
  today: string;
  /** The path of a CSV file. */
  diary?: string;
  /** The IANA timezone of the simulated device. */
  timezone: string;
  /** The BCP 47 tag of the simulated device. */
  locale: string;
}
