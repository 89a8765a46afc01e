export interface InspectOptions {
  /** `YYYY-MM-DD` */
  today: string;
  /** The path of a CSV file. */
  diary?: string;
}
