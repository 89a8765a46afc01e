import type {Database} from '@nozbe/watermelondb';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {
  selectConcertPage,
  type Page,
} from '../../../database/queries/pageQueries';
import {
  selectAttendance,
  type Attendance,
} from '../../../database/queries/selectAttendance';

const CONCERT_RANGE = {offset: 0, limit: 20};

export interface Performances {
  attendance: Attendance;
  concerts: Page<ResolvedConcert>;
}

/** Returns the totals and the latest concerts of a song or a tour. */
export async function selectPerformances(
  database: Database,
  filter: ConcertFilter,
  nowMs: number,
): Promise<Performances> {
  const [attendance, concerts] = await Promise.all([
    selectAttendance(database, filter, nowMs),
    selectConcertPage(database, {filter}, CONCERT_RANGE, nowMs),
  ]);
  return {attendance, concerts};
}
