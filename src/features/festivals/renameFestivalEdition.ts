import type {Database} from '@nozbe/watermelondb';
import type {FestivalEdition} from '@stublight/domain/concerts/festivalEditions';
import {planUserEdit} from '../../database/mutations/recordChanges';
import {writeChanges} from '../../database/mutations/writeChanges';

export function renameFestivalEdition(
  database: Database,
  {concertIds}: FestivalEdition,
  festivalName: string,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, () =>
    concertIds.map(id => planUserEdit('concerts', id, {festivalName})),
  );
}
