import type {Database} from '@nozbe/watermelondb';
import {uniqBy} from 'es-toolkit';
import {normalizeText} from '@stublight/domain/text/normalizeText';
import {planUserEdit} from '../../database/mutations/recordChanges';
import {writeChanges} from '../../database/mutations/writeChanges';
import {selectConcerts} from '../../database/queries/concertQueries';

export function renameCompanion(
  database: Database,
  currentName: string,
  newName: string,
  nowMs: number,
): Promise<void> {
  const currentKey = normalizeText(currentName);
  return writeChanges(database, nowMs, async () => {
    const concerts = await selectConcerts(
      database,
      {filter: {companion: currentName}},
      nowMs,
    );
    return concerts.map(({id, companions}) => {
      const names = companions.map(name =>
        normalizeText(name) === currentKey ? newName : name,
      );
      return planUserEdit('concerts', id, {
        companions: uniqBy(names, normalizeText),
      });
    });
  });
}
