/** A fake of an external service that speaks its real protocol on loopback. */
export interface FakeService {
  /** The base URL of the fake's HTTP interface. */
  url: string;
  /** The variables that point the API at the fake. */
  environment: Record<string, string>;
  close(): Promise<void>;
}
