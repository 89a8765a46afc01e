import type {Database} from '@nozbe/watermelondb';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {
  buildAttendanceFilter,
  buildEntityFilter,
} from '../../../database/queries/buildEntityFilter';
import type {MergeableTable} from '../../../database/queries/mergeSql';
import {
  selectConcertPage,
  type Page,
} from '../../../database/queries/pageQueries';
import {
  selectAttendance,
  type Attendance,
} from '../../../database/queries/selectAttendance';

export interface EntityHistory extends Attendance {
  /** Of any status. */
  latestConcerts: Page<ResolvedConcert>;
}

const LATEST_CONCERT_RANGE = {offset: 0, limit: 10};

/** `id` is canonical. */
export async function selectEntityHistory(
  database: Database,
  table: MergeableTable,
  id: string,
  nowMs: number,
): Promise<EntityHistory> {
  const [attendance, latestConcerts] = await Promise.all([
    selectAttendance(database, buildAttendanceFilter(table, id), nowMs),
    selectConcertPage(
      database,
      {filter: buildEntityFilter(table, id)},
      LATEST_CONCERT_RANGE,
      nowMs,
    ),
  ]);
  return {...attendance, latestConcerts};
}
