import type {
  PullResponse,
  PushResponse,
  RecordsByTable,
} from '@stublight/domain/records/syncSchemas';

export interface SyncTransport {
  pullRecords(since: number): Promise<PullResponse>;
  pushRecords(records: RecordsByTable): Promise<PushResponse>;
}
