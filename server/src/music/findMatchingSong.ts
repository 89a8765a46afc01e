import type {Song} from '@stublight/domain/music/catalogSchemas';
import type {SongQuery} from '@stublight/domain/music/playlistSchemas';
import {toNameKey} from '@stublight/domain/text/nameKey';

/** Matches " (Live)", " [Demo]" and " - 2011 Remaster". */
const VERSION_SUFFIX_PATTERN = / (?:[([]|- ).*$/;
const CREDIT_SEPARATOR_PATTERN = /, | (?:&|and|x|with|feat\.) /i;

function isSameText(first: string, second: string): boolean {
  return toNameKey(first) === toNameKey(second);
}

function removeVersionSuffix(title: string): string {
  return title.replace(VERSION_SUFFIX_PATTERN, '');
}

function isCreditedTo(song: Song, artistName: string): boolean {
  return [
    song.artistName,
    ...song.artistName.split(CREDIT_SEPARATOR_PATTERN),
  ].some(credit => isSameText(credit, artistName));
}

/** Returns the artist's song with exactly that title, or else another version of it. */
export function findMatchingSong(
  candidates: Song[],
  {artistName, title}: SongQuery,
): Song | null {
  const songs = candidates.filter(song => isCreditedTo(song, artistName));
  return (
    songs.find(song => isSameText(song.title, title)) ??
    songs.find(song =>
      isSameText(removeVersionSuffix(song.title), removeVersionSuffix(title)),
    ) ??
    null
  );
}
