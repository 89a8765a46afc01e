import type {z} from 'zod';
import {
  isConcertDateInRange,
  MIN_CONCERT_DATE,
} from '@stublight/domain/concerts/concertSchedule';
import {MAX_YEARS_AHEAD} from '@stublight/domain/limits';
import {resetAbsentFields} from '@stublight/domain/records/fieldDefaults';
import {recordSchemas} from '@stublight/domain/records/recordSchemas';
import type {
  SyncedRecord,
  TableName,
} from '@stublight/domain/records/recordTypes';
import type {
  PushRequest,
  RecordRejection,
  RecordsByTable,
} from '@stublight/domain/records/syncSchemas';
import {TABLE_NAMES} from '@stublight/domain/records/tables';
import {addLocalDays} from '@stublight/domain/time/localDates';

/** A device's date can lead the server's through its timezone and a fast clock. */
const DATE_TOLERANCE_DAYS = 2;

function getLatestDeviceDate(): string {
  return addLocalDays(
    new Date().toISOString().slice(0, 10),
    DATE_TOLERANCE_DAYS,
  );
}

const pushedRecordSchemas: Record<TableName, z.ZodType<SyncedRecord>> = {
  ...recordSchemas,
  concerts: recordSchemas.concerts
    .refine(
      concert => isConcertDateInRange(concert.localDate, getLatestDeviceDate()),
      {
        path: ['localDate'],
        error: `Must be between ${MIN_CONCERT_DATE} and ${MAX_YEARS_AHEAD} years ahead`,
      },
    )
    .overwrite(concert => ({...concert, shareToken: null})),
};

export function parsePushedRecords(pushedRecords: PushRequest['records']): {
  records: RecordsByTable;
  rejections: RecordRejection[];
} {
  const records: RecordsByTable = {};
  const rejections: RecordRejection[] = [];
  for (const table of TABLE_NAMES) {
    for (const pushedRecord of pushedRecords[table] ?? []) {
      const result = pushedRecordSchemas[table].safeParse(pushedRecord);
      if (result.success) {
        (records[table] ??= []).push(
          resetAbsentFields(table, result.data, pushedRecord),
        );
      } else {
        const [issue] = result.error.issues;
        rejections.push({
          table,
          id: pushedRecord.id,
          code: 'invalid_record',
          message: `${issue?.path.join('.')}: ${issue?.message}`,
        });
      }
    }
  }
  return {records, rejections};
}
