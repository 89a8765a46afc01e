import {range} from 'es-toolkit';
import {normalizeText} from '../text/normalizeText';
import {deriveId} from './recordIds';
import type {SetlistItem} from './recordTypes';

const MAX_SEARCHED_OCCURRENCE_COUNT = 4;

/** Two devices that add one song derive one id. `occurrence` is 0, or higher for a reprise. */
export function deriveSetlistItemId(
  {
    concertId,
    artistId,
    title,
  }: Pick<SetlistItem, 'concertId' | 'artistId' | 'title'>,
  occurrence: number,
): string {
  return deriveId(
    concertId,
    artistId,
    normalizeText(title),
    String(occurrence),
  );
}

/** Returns the `occurrence` that the item's id derives from, or undefined for any other id. */
export function findOccurrence(item: SetlistItem): number | undefined {
  return range(MAX_SEARCHED_OCCURRENCE_COUNT).find(
    candidate => deriveSetlistItemId(item, candidate) === item.id,
  );
}

/** Returns the id that the song would have had in `concertId`, if its own id derives from its title. */
export function deriveMovedSetlistItemId(
  item: SetlistItem,
  concertId: string,
): string {
  const occurrence = findOccurrence(item);
  return occurrence === undefined
    ? deriveId(concertId, item.id)
    : deriveSetlistItemId({...item, concertId}, occurrence);
}
