import {pick, pull, uniq} from 'es-toolkit';
import {MAX_SHORT_NOTE_LENGTH} from '@stublight/domain/limits';
import type {
  RecordFields,
  SetlistItem,
} from '@stublight/domain/records/recordTypes';
import {joinNotes} from '@stublight/domain/setlists/songNotes';
import {toNameKey} from '@stublight/domain/text/nameKey';
import {
  planUserEdit,
  type RecordChange,
} from '../../../database/mutations/recordChanges';
import {planSetlistItemCreations} from '../../../database/mutations/setlistChanges';

function isSameSong(first: SetlistItem, second: SetlistItem): boolean {
  return (
    first.artistId === second.artistId &&
    toNameKey(first.title) === toNameKey(second.title)
  );
}

/**
 * Copies the songs that the first setlist lacks to its end, since a song's id derives from its
 * concert. A song in several setlists stays once, with all its notes, and a reprise stays a reprise.
 */
export function planSetlistMerge(
  concertId: string,
  [keptSongs = [], ...otherSetlists]: SetlistItem[][],
): RecordChange[] {
  const songs = keptSongs.map(song => ({...song}));
  for (const otherSongs of otherSetlists) {
    const unmatchedSongs = [...songs];
    for (const otherSong of otherSongs) {
      const match = unmatchedSongs.find(song => isSameSong(song, otherSong));
      if (match) {
        pull(unmatchedSongs, [match]);
        match.isEncore ||= otherSong.isEncore;
        match.note = joinNotes(uniq([match.note, otherSong.note]));
      } else {
        const position = Math.max(-1, ...songs.map(song => song.position)) + 1;
        songs.push({...otherSong, position});
      }
    }
  }
  const toFields = (song: SetlistItem): RecordFields<'setlist_items'> => ({
    ...pick(song, ['artistId', 'title', 'position', 'isEncore']),
    concertId,
    note: song.note?.slice(0, MAX_SHORT_NOTE_LENGTH) ?? null,
  });
  return [
    ...songs
      .slice(0, keptSongs.length)
      .map(song => planUserEdit('setlist_items', song.id, toFields(song))),
    ...planSetlistItemCreations(
      songs.slice(keptSongs.length).map(toFields),
      keptSongs.map(song => song.id),
    ),
  ];
}
