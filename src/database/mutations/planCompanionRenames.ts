import type {Database} from '@nozbe/watermelondb';
import {uniqBy} from 'es-toolkit';
import {normalizeText} from '@stublight/domain/text/normalizeText';
import {selectConcerts} from '../queries/concertQueries';
import {planUserEdit, type RecordChange} from './recordChanges';

export interface CompanionRename {
  currentName: string;
  newName: string;
}

/** Renames each companion in all of their concerts, whatever the case and accents. */
export async function planCompanionRenames(
  database: Database,
  renames: CompanionRename[],
  nowMs: number,
): Promise<RecordChange[]> {
  const newNamesByKey = new Map(
    renames.map(({currentName, newName}) => [
      normalizeText(currentName),
      newName,
    ]),
  );
  const concertLists = await Promise.all(
    renames.map(({currentName}) =>
      selectConcerts(database, {filter: {companion: currentName}}, nowMs),
    ),
  );
  return concertLists.flat().map(({id, companions}) => {
    const names = companions.map(
      name => newNamesByKey.get(normalizeText(name)) ?? name,
    );
    return planUserEdit('concerts', id, {
      companions: uniqBy(names, normalizeText),
    });
  });
}
