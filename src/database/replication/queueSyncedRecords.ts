import {Q, type Database} from '@nozbe/watermelondb';
import type {TableName} from '@stublight/domain/records/recordTypes';

/** Makes the next sync push the matching records unchanged. Call it inside `database.write`. */
export async function queueSyncedRecords(
  database: Database,
  table: TableName,
  ...clauses: Q.Clause[]
): Promise<void> {
  const models = await database
    .get(table)
    .query(Q.where('_status', 'synced'), ...clauses)
    .fetch();
  await database.batch(
    models.map(model =>
      model.prepareUpdate(() => {
        model._raw._status = 'updated';
      }),
    ),
  );
}

/**
 * The server sets a pushed attachment whose file it lacks back to pending, and a
 * device that has the file then uploads it. Call it inside `database.write`.
 */
export function queueFileChecks(
  database: Database,
  attachments: {storageKey: string}[],
): Promise<void> {
  return queueSyncedRecords(
    database,
    'attachments',
    Q.where('uploadState', 'uploaded'),
    Q.where(
      'storageKey',
      Q.oneOf(attachments.map(({storageKey}) => storageKey)),
    ),
  );
}
