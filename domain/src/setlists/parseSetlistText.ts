import type {SetlistItem} from '../records/recordTypes';
import {splitListItems} from '../text/splitListItems';

export type SetlistSong = Pick<SetlistItem, 'title' | 'isEncore' | 'note'>;

const ENCORE_HEADING_PATTERN = /^\W*encore( \d)?\W*$/i;

/** Reads one song a line. The songs after an "Encore" line are encores. */
export function parseSetlistText(text: string): SetlistSong[] {
  const songs: SetlistSong[] = [];
  let isEncore = false;
  for (const title of splitListItems(text)) {
    if (ENCORE_HEADING_PATTERN.test(title)) isEncore = true;
    else songs.push({title, isEncore, note: null});
  }
  return songs;
}
