import type {Database} from '@nozbe/watermelondb';
import {millisecondsInDay} from 'date-fns/constants';
import sql from 'sql-template-tag';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {
  selectConcertPageWhere,
  type Page,
  type PageRange,
} from '../../../database/queries/pageQueries';

export interface DeletedConcert {
  concert: ResolvedConcert;
  /** Rounded up: 1 on the last day. After that it is 0: the server counts from when it received the deletion. */
  remainingDayCount: number;
}

/** Returns every deleted concert that is not yet purged, the latest deletion first. */
export async function selectDeletedConcertPage(
  database: Database,
  {retentionDayCount}: {retentionDayCount: number},
  range: PageRange,
  nowMs: number,
): Promise<Page<DeletedConcert>> {
  const cutoffMs = nowMs - retentionDayCount * millisecondsInDay;
  const page = await selectConcertPageWhere(
    database,
    sql`deletedAt is not null`,
    sql`deletedAt desc, startAt desc, id`,
    range,
    nowMs,
  );
  const items = page.items.map(concert => {
    // `deletedAt` can be ahead of `nowMs`, as it is when another device's clock is fast.
    const deletedAt = Math.min(concert.deletedAt ?? nowMs, nowMs);
    return {
      concert,
      remainingDayCount: Math.max(
        0,
        Math.ceil((deletedAt - cutoffMs) / millisecondsInDay),
      ),
    };
  });
  return {...page, items};
}
