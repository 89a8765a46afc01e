import type {Database} from '@nozbe/watermelondb';
import {planDeletion} from '../../database/mutations/recordChanges';
import {writeChanges} from '../../database/mutations/writeChanges';
import {selectUndoPlan} from './queries/selectUndoPlan';

/** Deletes the concerts that are as the import left them and, if there are any, its job. Returns their number. */
export async function undoImport(
  database: Database,
  importJobId: string,
  nowMs: number,
): Promise<number> {
  let deletedCount = 0;
  await writeChanges(database, nowMs, async () => {
    const {deletedConcertIds} = await selectUndoPlan(database, importJobId);
    deletedCount = deletedConcertIds.length;
    if (deletedCount === 0) return [];
    return [
      planDeletion('import_jobs', importJobId, nowMs),
      ...deletedConcertIds.map(concertId =>
        planDeletion('concerts', concertId, nowMs),
      ),
    ];
  });
  return deletedCount;
}
