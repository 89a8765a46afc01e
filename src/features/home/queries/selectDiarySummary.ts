import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {selectRows} from '../../../database/selectRows';

interface DiarySummary {
  attendedCount: number;
  firstYear: string | null;
}

export async function selectDiarySummary(
  database: Database,
  nowMs: number,
): Promise<DiarySummary | undefined> {
  const [summary] = await selectRows<DiarySummary>(
    database,
    sql`select count(*) as attendedCount, substr(min(localDate), 1, 4) as firstYear
        from concerts where ${buildConcertCondition({statuses: ['attended']}, nowMs)}`,
  );
  return summary;
}
