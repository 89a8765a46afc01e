import type {Database} from '@nozbe/watermelondb';
import type {ConcertInput} from '@stublight/domain/concerts/concertInput';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {createConcert} from '../../database/mutations/createConcert';
import {
  restoreConcert,
  updateConcert,
} from '../../database/mutations/updateConcert';
import {selectRecordsByIds} from '../../database/selectRows';

/** Also brings back a concert that was deleted or purged while its form was open. Returns the concert's id. */
export async function saveEditedConcert(
  database: Database,
  concert: ResolvedConcert,
  input: ConcertInput,
  nowMs: number,
): Promise<string> {
  const records = await selectRecordsByIds(database, 'concerts', [concert.id]);
  if (records.length === 0) return createConcert(database, input, nowMs);
  await updateConcert(database, concert, input, nowMs);
  await restoreConcert(database, concert.id, nowMs);
  return concert.id;
}
