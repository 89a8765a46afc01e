import type {Database} from '@nozbe/watermelondb';
import {chunk, delay} from 'es-toolkit';
import {
  listSkippedRows,
  type ImportPlan,
} from '@stublight/domain/csvImport/plan/planImport';
import {truncateText} from '@stublight/domain/csvImport/values/truncateText';
import {MAX_NAME_LENGTH} from '@stublight/domain/limits';
import {createRandomId} from '@stublight/domain/records/recordIds';
import {loadConcertPlanner} from '../../database/mutations/createConcert';
import {
  planCreation,
  type RecordChange,
} from '../../database/mutations/recordChanges';
import {writeChanges} from '../../database/mutations/writeChanges';

const SLICE_CONCERT_COUNT = 250;

interface CommitOptions {
  fileName: string;
  nowMs: number;
  signal?: AbortSignal;
  /** Receives the number of concerts prepared. After the last, the commit cannot be cancelled. */
  onProgress?: (preparedCount: number) => void;
}

function planImportJob(
  importJobId: string,
  fileName: string,
  plan: ImportPlan,
): RecordChange {
  const skippedRows = listSkippedRows(plan);
  return planCreation('import_jobs', importJobId, {
    fileName: truncateText(fileName, MAX_NAME_LENGTH),
    rowsTotal: plan.rowResults.length,
    rowsImported: plan.rowResults.length - skippedRows.length,
    rowsSkipped: skippedRows.length,
    errors: skippedRows,
  });
}

/** Writes all of the plan's concerts in one batch and returns the import job's id, or writes nothing and returns null if `signal` aborts. */
export async function commitImport(
  database: Database,
  plan: ImportPlan,
  {fileName, nowMs, signal, onProgress}: CommitOptions,
): Promise<string | null> {
  const importJobId = createRandomId();
  let isCancelled = false;
  await writeChanges(database, nowMs, async () => {
    const planConcert = await loadConcertPlanner(
      database,
      plan.concerts,
      nowMs,
    );
    const changes = [planImportJob(importJobId, fileName, plan)];
    let preparedCount = 0;
    for (const inputs of chunk(plan.concerts, SLICE_CONCERT_COUNT)) {
      isCancelled = signal?.aborted ?? false;
      if (isCancelled) return [];
      for (const input of inputs)
        changes.push(...planConcert(input, importJobId).changes);
      preparedCount += inputs.length;
      onProgress?.(preparedCount);
      // Lets the screen draw the progress and handle Cancel.
      await delay(0);
    }
    isCancelled = signal?.aborted ?? false;
    return isCancelled ? [] : changes;
  });
  return isCancelled ? null : importJobId;
}
