import type {Database} from '@nozbe/watermelondb';
import {millisecondsInDay} from 'date-fns/constants';
import sql from 'sql-template-tag';
import {
  buildPage,
  type Page,
  type PageRange,
} from '../../database/queries/pageQueries';
import {resolveConcerts} from '../../database/queries/resolveConcerts';
import {selectCount, selectRecords} from '../../database/selectRows';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';

export interface DeletedConcert {
  concert: ResolvedConcert;
  /** Rounded up: 1 on the last day. */
  remainingDayCount: number;
}

/** Returns the concerts deleted in the last `retentionDayCount` days, the latest deletion first. */
export async function selectDeletedConcertPage(
  database: Database,
  {retentionDayCount}: {retentionDayCount: number},
  range: PageRange,
  nowMs: number,
): Promise<Page<DeletedConcert>> {
  const cutoffMs = nowMs - retentionDayCount * millisecondsInDay;
  const records = await selectRecords(
    database,
    'concerts',
    sql`deletedAt > ${cutoffMs} order by deletedAt desc, startAt desc, id limit ${range.limit} offset ${range.offset}`,
  );
  const concerts = await resolveConcerts(database, records, nowMs);
  const items = concerts.map(concert => {
    // `deletedAt` can be ahead of `nowMs`, as it is when another device's clock is fast.
    const deletedAt = Math.min(concert.deletedAt ?? nowMs, nowMs);
    return {
      concert,
      remainingDayCount: Math.ceil((deletedAt - cutoffMs) / millisecondsInDay),
    };
  });
  return buildPage(items, range, () =>
    selectCount(
      database,
      sql`select count(*) as count from concerts where deletedAt > ${cutoffMs}`,
    ),
  );
}
