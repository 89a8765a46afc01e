import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {selectRows} from '../../../database/selectRows';

export async function selectConcertIds(
  database: Database,
  filter: ConcertFilter,
  nowMs: number,
): Promise<string[]> {
  const rows = await selectRows<{id: string}>(
    database,
    sql`select id from concerts where ${buildConcertCondition(filter, nowMs)}`,
  );
  return rows.map(row => row.id);
}
