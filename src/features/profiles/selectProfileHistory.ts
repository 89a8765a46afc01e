import type {Database} from '@nozbe/watermelondb';
import sql, {type Sql} from 'sql-template-tag';
import {buildConcertCondition} from '../../database/queries/buildConcertCondition';
import type {MergeableTable} from '../../database/queries/mergeSql';
import {selectConcertPage, type Page} from '../../database/queries/pageQueries';
import {selectRows} from '../../database/selectRows';
import {buildAttendanceFilter, buildProfileFilter} from './buildProfileFilter';
import type {ConcertDate} from '@stublight/domain/concerts/concertSchedule';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';

export interface ProfileHistory {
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
export async function selectProfileHistory(
  database: Database,
  table: MergeableTable,
  id: string,
  nowMs: number,
): Promise<ProfileHistory> {
  const attendedSql = sql`from concerts where ${buildConcertCondition(buildAttendanceFilter(table, id), nowMs)}`;
  const selectDate = (direction: Sql): Promise<ConcertDate[]> =>
    selectRows(
      database,
      sql`select localDate, datePrecision ${attendedSql} order by startAt ${direction} limit 1`,
    );

  const [[totals], [firstDate], [lastDate], latestConcerts] = await Promise.all(
    [
      selectRows<Pick<ProfileHistory, 'attendedCount' | 'averageRating'>>(
        database,
        sql`select count(*) as attendedCount, avg(nullif(rating, 0)) as averageRating ${attendedSql}`,
      ),
      selectDate(sql`asc`),
      selectDate(sql`desc`),
      selectConcertPage(
        database,
        {filter: buildProfileFilter(table, id)},
        LATEST_CONCERT_RANGE,
        nowMs,
      ),
    ],
  );
  return {
    attendedCount: totals?.attendedCount ?? 0,
    averageRating: totals?.averageRating ?? null,
    firstDate: firstDate ?? null,
    lastDate: lastDate ?? null,
    latestConcerts,
  };
}
