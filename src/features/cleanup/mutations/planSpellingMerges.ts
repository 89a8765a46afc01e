import type {Database} from '@nozbe/watermelondb';
import {uniq} from 'es-toolkit';
import type {MergeSuggestion} from '@stublight/domain/cleanup/cleanupTypes';
import {planEntityMerge} from '../../../database/mutations/entityMutations';
import {
  planUserEdit,
  type RecordChange,
} from '../../../database/mutations/recordChanges';
import {selectConcerts} from '../../../database/queries/concertQueries';

async function planCompanionRenames(
  database: Database,
  newNames: Map<string, string>,
  nowMs: number,
): Promise<RecordChange[]> {
  const concertLists = await Promise.all(
    [...newNames.keys()].map(companion =>
      selectConcerts(database, {filter: {companion}}, nowMs),
    ),
  );
  return concertLists.flat().map(({id, companions}) =>
    planUserEdit('concerts', id, {
      companions: uniq(companions.map(name => newNames.get(name) ?? name)),
    }),
  );
}

export async function planSpellingMerges(
  database: Database,
  suggestions: MergeSuggestion[],
  nowMs: number,
): Promise<RecordChange[]> {
  const changes: RecordChange[] = [];
  const companionNames = new Map<string, string>();
  for (const {subject, sources, target} of suggestions) {
    for (const source of sources) {
      if (subject === 'companions')
        companionNames.set(source.name, target.name);
      else
        changes.push(
          ...(await planEntityMerge(database, subject, source.id, target.id)),
        );
    }
  }
  return [
    ...changes,
    ...(await planCompanionRenames(database, companionNames, nowMs)),
  ];
}
