import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import {excludeDeleted, selectRows} from '../../../database/selectRows';

export async function selectSkippedKeys(
  database: Database,
): Promise<Set<string>> {
  const rows = await selectRows<{suggestionKey: string}>(
    database,
    sql`select suggestionKey from skipped_suggestions where ${excludeDeleted('skipped_suggestions')}`,
  );
  return new Set(rows.map(row => row.suggestionKey));
}
