import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {VISIBLE_AFTER_START_MS} from '@stublight/domain/reminders/countdownWindow';
import {selectRecords} from '../selectRows';
import {buildConcertCondition} from './buildConcertCondition';
import {resolveConcerts} from './resolveConcerts';

/** Selects the concerts that are upcoming or have only just started, in `startAt` order. */
export async function selectCurrentConcerts(
  database: Database,
  limit: number,
  nowMs: number,
): Promise<ResolvedConcert[]> {
  const concerts = await selectRecords(
    database,
    'concerts',
    sql`startAt > ${nowMs - VISIBLE_AFTER_START_MS}
        and ${buildConcertCondition({statuses: ['upcoming', 'attended']}, nowMs)}
        order by startAt, id limit ${limit}`,
  );
  return resolveConcerts(database, concerts, nowMs);
}
