import type {
  PullResponse,
  PushResponse,
  RecordsByTable,
} from '@stublight/domain/records/syncSchemas';

export interface SyncTransport {
  pullRecords(since: number): Promise<PullResponse>;
  /** The size that the link can carry now, as JSON before compression. */
  getMaxPushBytes(): number;
  pushRecords(records: RecordsByTable): Promise<PushResponse>;
}
