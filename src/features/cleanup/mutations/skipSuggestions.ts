import type {Database} from '@nozbe/watermelondb';
import {deriveId} from '@stublight/domain/records/recordIds';
import {
  planCreation,
  planDeletion,
  type RecordChange,
} from '../../../database/mutations/recordChanges';
import {
  writeUndoableChanges,
  type AppliedChange,
} from '../../../database/mutations/undoableChanges';
import {writeChanges} from '../../../database/mutations/writeChanges';
import {selectSkippedKeys} from '../queries/selectSkippedKeys';
import type {Suggestion} from '../suggestionKinds';

const TABLE = 'skipped_suggestions';

export function planSkip(suggestionKey: string): RecordChange {
  return planCreation(TABLE, deriveId(TABLE, suggestionKey), {suggestionKey});
}

export function skipSuggestion(
  database: Database,
  {keys}: Suggestion,
  nowMs: number,
): Promise<AppliedChange[]> {
  return writeUndoableChanges(database, nowMs, () => keys.map(planSkip));
}

export function restoreSkippedSuggestions(
  database: Database,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, async () =>
    [...(await selectSkippedKeys(database))].map(key =>
      planDeletion(TABLE, deriveId(TABLE, key), nowMs),
    ),
  );
}
