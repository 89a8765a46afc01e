import type {Database} from '@nozbe/watermelondb';
import {compact, last, mean} from 'es-toolkit';
import sql from 'sql-template-tag';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {ConcertDate} from '@stublight/domain/concerts/concertSchedule';
import {selectRows} from '../selectRows';
import {buildConcertCondition} from './buildConcertCondition';

export interface Attendance {
  attendedCount: number;
  /** Null if no attended concert is rated. */
  averageRating: number | null;
  firstDate: ConcertDate | null;
  lastDate: ConcertDate | null;
}

/** Summarises the attended concerts that match `filter`. */
export async function selectAttendance(
  database: Database,
  filter: ConcertFilter,
  nowMs: number,
): Promise<Attendance> {
  const concerts = await selectRows<ConcertDate & {rating: number}>(
    database,
    sql`select localDate, datePrecision, rating from concerts
        where ${buildConcertCondition({...filter, statuses: ['attended']}, nowMs)} order by startAt`,
  );
  const ratings = compact(concerts.map(concert => concert.rating));
  return {
    attendedCount: concerts.length,
    averageRating: ratings.length > 0 ? mean(ratings) : null,
    firstDate: concerts[0] ?? null,
    lastDate: last(concerts) ?? null,
  };
}
