import {groupBy, orderBy} from 'es-toolkit';
import type {SetlistItem} from '../records/recordTypes';
import {normalizeText} from '../text/normalizeText';

export function filterByTitle(
  items: SetlistItem[],
  title: string,
): SetlistItem[] {
  const normalizedTitle = normalizeText(title);
  return items.filter(item => normalizeText(item.title) === normalizedTitle);
}

/**
 * `items` are one setlist, stored under artists that are now merged. Of a title that
 * several of them have, only one artist's items stay: the most, so a reprise does.
 */
export function omitDoubledSongs(items: SetlistItem[]): SetlistItem[] {
  const artistSetlists = Object.values(groupBy(items, item => item.artistId));
  if (artistSetlists.length <= 1) return items;
  return items.filter(item => {
    const [keptItems] = orderBy(
      artistSetlists.map(setlist => filterByTitle(setlist, item.title)),
      [copies => copies.length, copies => copies.some(copy => copy.note)],
      ['desc'],
    );
    return keptItems?.includes(item);
  });
}
