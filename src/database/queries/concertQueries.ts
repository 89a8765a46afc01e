import type {Database} from '@nozbe/watermelondb';
import sql, {type Sql} from 'sql-template-tag';
import type {
  ConcertFilter,
  ConcertOrder,
} from '@stublight/domain/concerts/concertFilter';
import {
  toConcertInput,
  type ConcertInput,
} from '@stublight/domain/concerts/concertInput';
import {parsePartialDate} from '@stublight/domain/concerts/concertSchedule';
import {getDuplicateKey} from '@stublight/domain/concerts/duplicateKey';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {
  NO_LIMIT,
  selectCount,
  selectRecords,
  excludeDeleted,
} from '../selectRows';
import {buildConcertCondition} from './buildConcertCondition';
import {resolveConcerts} from './resolveConcerts';

export interface ConcertQuery {
  filter: ConcertFilter;
  order?: ConcertOrder;
  limit?: number;
  offset?: number;
}

export const CONCERT_ORDER_SQL: Record<ConcertOrder, Sql> = {
  newest: sql`startAt desc, id`,
  oldest: sql`startAt, id`,
  rating: sql`rating * (status in ('upcoming', 'attended')) desc, startAt desc, id`,
};

export async function selectConcerts(
  database: Database,
  {filter, order = 'newest', limit = NO_LIMIT, offset = 0}: ConcertQuery,
  nowMs: number,
): Promise<ResolvedConcert[]> {
  const concerts = await selectRecords(
    database,
    'concerts',
    sql`${buildConcertCondition(filter, nowMs)} order by ${CONCERT_ORDER_SQL[order]} limit ${limit} offset ${offset}`,
  );
  return resolveConcerts(database, concerts, nowMs);
}

export function countConcerts(
  database: Database,
  filter: ConcertFilter,
  nowMs: number,
): Promise<number> {
  return selectCount(
    database,
    sql`select count(*) as count from concerts where ${buildConcertCondition(filter, nowMs)}`,
  );
}

/** Returns null for an unknown or deleted concert. */
export async function selectConcert(
  database: Database,
  concertId: string,
  nowMs: number,
): Promise<ResolvedConcert | null> {
  const [concert] = await selectConcerts(
    database,
    {filter: {ids: [concertId]}},
    nowMs,
  );
  return concert ?? null;
}

/** Returns the concerts with the date, venue and headliner of `input`. */
export async function selectDuplicateConcerts(
  database: Database,
  input: ConcertInput,
  nowMs: number,
): Promise<ResolvedConcert[]> {
  const {localDate} = parsePartialDate(input.date);
  const sameDateConcerts = await selectRecords(
    database,
    'concerts',
    sql`localDate = ${localDate} and ${excludeDeleted('concerts')}`,
  );
  const candidates = await resolveConcerts(database, sameDateConcerts, nowMs);
  return candidates.filter(
    concert =>
      getDuplicateKey(toConcertInput(concert)) === getDuplicateKey(input),
  );
}
