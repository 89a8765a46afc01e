import type {Database} from '@nozbe/watermelondb';
import {planDeletion} from '../../database/mutations/recordChanges';
import {writeChanges} from '../../database/mutations/writeChanges';
import {selectUndoPlan} from './queries/selectUndoPlan';

/** Deletes the import job, and those of its concerts that are as it left them. */
export function undoImport(
  database: Database,
  importJobId: string,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, async () => {
    const {deletedConcertIds} = await selectUndoPlan(database, importJobId);
    return [
      planDeletion('import_jobs', importJobId, nowMs),
      ...deletedConcertIds.map(concertId =>
        planDeletion('concerts', concertId, nowMs),
      ),
    ];
  });
}
