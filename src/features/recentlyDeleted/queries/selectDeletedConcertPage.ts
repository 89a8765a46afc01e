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
  const page = await selectConcertPageWhere(
    database,
    sql`deletedAt > ${cutoffMs}`,
    sql`deletedAt desc, startAt desc, id`,
    range,
    nowMs,
  );
  const items = page.items.map(concert => {
    // `deletedAt` can be ahead of `nowMs`, as it is when another device's clock is fast.
    const deletedAt = Math.min(concert.deletedAt ?? nowMs, nowMs);
    return {
      concert,
      remainingDayCount: Math.ceil((deletedAt - cutoffMs) / millisecondsInDay),
    };
  });
  return {...page, items};
}
