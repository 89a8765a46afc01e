import type {Database} from '@nozbe/watermelondb';
import {planCompanionRenames} from '../../database/mutations/planCompanionRenames';
import {writeChanges} from '../../database/mutations/writeChanges';

export function renameCompanion(
  database: Database,
  currentName: string,
  newName: string,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, () =>
    planCompanionRenames(database, [{currentName, newName}], nowMs),
  );
}
