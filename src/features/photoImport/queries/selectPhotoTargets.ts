import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import type {Attachment} from '@stublight/domain/records/recordTypes';
import {addLocalDays} from '@stublight/domain/time/localDates';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {resolveConcerts} from '../../../database/queries/resolveConcerts';
import {
  excludeDeleted,
  selectRecords,
  selectRows,
  toSqlList,
} from '../../../database/selectRows';

export interface PhotoTargets {
  concerts: ResolvedConcert[];
  attachments: Pick<
    Attachment,
    'concertId' | 'fileName' | 'captureTime' | 'sourceBytes'
  >[];
}

/** Returns the concerts on or next to `nights` that were not missed or cancelled, and their attachments. */
export async function selectPhotoTargets(
  database: Database,
  nights: string[],
  nowMs: number,
): Promise<PhotoTargets> {
  const dates = nights.flatMap(night => [
    addLocalDays(night, -1),
    night,
    addLocalDays(night, 1),
  ]);
  const records = await selectRecords(
    database,
    'concerts',
    sql`localDate in ${toSqlList(dates)} and ${buildConcertCondition({statuses: ['attended', 'upcoming']}, nowMs)}
        order by startAt, id`,
  );
  const [concerts, attachments] = await Promise.all([
    resolveConcerts(database, records, nowMs),
    selectRows<PhotoTargets['attachments'][number]>(
      database,
      sql`select concertId, fileName, captureTime, sourceBytes from attachments
          where concertId in ${toSqlList(records.map(({id}) => id))} and ${excludeDeleted('attachments')}`,
    ),
  ]);
  return {concerts, attachments};
}
