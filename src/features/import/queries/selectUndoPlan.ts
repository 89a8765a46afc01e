import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import {selectImportedConcerts} from '../../../database/queries/selectImportedConcerts';
import {excludeDeleted} from '../../../database/selectRows';

export interface UndoPlan {
  deletedConcertIds: string[];
  /** The number of the import's concerts that were edited or shared since. */
  keptConcertCount: number;
}

export async function selectUndoPlan(
  database: Database,
  importJobId: string,
): Promise<UndoPlan> {
  const concerts = await selectImportedConcerts(
    database,
    sql`importJobId = ${importJobId} and ${excludeDeleted('concerts')}`,
  );
  const deletedConcertIds = concerts
    .filter(concert => !concert.isChanged)
    .map(concert => concert.id);
  return {
    deletedConcertIds,
    keptConcertCount: concerts.length - deletedConcertIds.length,
  };
}
