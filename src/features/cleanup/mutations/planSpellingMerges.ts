import type {Database} from '@nozbe/watermelondb';
import type {MergeSuggestion} from '@stublight/domain/cleanup/cleanupTypes';
import {planEntityMerge} from '../../../database/mutations/entityMutations';
import {
  planCompanionRenames,
  type CompanionRename,
} from '../../../database/mutations/planCompanionRenames';
import type {RecordChange} from '../../../database/mutations/recordChanges';

export async function planSpellingMerges(
  database: Database,
  suggestions: MergeSuggestion[],
  nowMs: number,
): Promise<RecordChange[]> {
  const changes: RecordChange[] = [];
  const companionRenames: CompanionRename[] = [];
  for (const {subject, sources, target} of suggestions) {
    for (const source of sources) {
      if (subject === 'companions')
        companionRenames.push({currentName: source.name, newName: target.name});
      else
        changes.push(
          ...(await planEntityMerge(database, subject, source.id, target.id)),
        );
    }
  }
  return [
    ...changes,
    ...(await planCompanionRenames(database, companionRenames, nowMs)),
  ];
}
