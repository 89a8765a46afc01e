import type {Database} from '@nozbe/watermelondb';
import {compact, last, mean} from 'es-toolkit';
import sql from 'sql-template-tag';
import type {ConcertDate} from '@stublight/domain/concerts/concertSchedule';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {
  buildAttendanceFilter,
  buildEntityFilter,
} from '../../../database/queries/buildEntityFilter';
import type {MergeableTable} from '../../../database/queries/mergeSql';
import {
  selectConcertPage,
  type Page,
} from '../../../database/queries/pageQueries';
import {selectRows} from '../../../database/selectRows';

export interface EntityHistory {
  attendedCount: number;
  /** Null if no attended concert is rated. */
  averageRating: number | null;
  firstDate: ConcertDate | null;
  lastDate: ConcertDate | null;
  /** Of any status. */
  latestConcerts: Page<ResolvedConcert>;
}

const LATEST_CONCERT_RANGE = {offset: 0, limit: 5};

/** `id` is canonical. */
export async function selectEntityHistory(
  database: Database,
  table: MergeableTable,
  id: string,
  nowMs: number,
): Promise<EntityHistory> {
  const [attendedConcerts, latestConcerts] = await Promise.all([
    selectRows<ConcertDate & {rating: number}>(
      database,
      sql`select localDate, datePrecision, rating from concerts
          where ${buildConcertCondition(buildAttendanceFilter(table, id), nowMs)} order by startAt`,
    ),
    selectConcertPage(
      database,
      {filter: buildEntityFilter(table, id)},
      LATEST_CONCERT_RANGE,
      nowMs,
    ),
  ]);
  const ratings = compact(attendedConcerts.map(concert => concert.rating));
  return {
    attendedCount: attendedConcerts.length,
    averageRating: ratings.length > 0 ? mean(ratings) : null,
    firstDate: attendedConcerts[0] ?? null,
    lastDate: last(attendedConcerts) ?? null,
    latestConcerts,
  };
}
