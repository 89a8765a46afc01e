import {clamp, uniqBy} from 'es-toolkit';
import type {LineupRole} from '../records/recordTypes';
import type {Song} from './catalogSchemas';

const TARGET_SONG_COUNT = 100;
const MAX_TOP_SONG_COUNTS: Record<LineupRole, number> = {
  headliner: 10,
  support: 5,
};

/** What the catalogue returned for one artist or one setlist title. */
interface SongLookup {
  name: string;
  songs: Song[];
}

export interface PlaylistDraft {
  songs: Song[];
  /** The artists or titles for which the catalogue has no song. */
  missingNames: string[];
}

/** Shrinks each artist's share on a long lineup, but never below one song. */
export function getTopSongCount(role: LineupRole, lineupSize: number): number {
  return clamp(
    Math.floor(TARGET_SONG_COUNT / lineupSize),
    1,
    MAX_TOP_SONG_COUNTS[role],
  );
}

/** Keeps the order of `lookups`, and the first occurrence of a repeated song. */
export function buildPlaylistDraft(lookups: SongLookup[]): PlaylistDraft {
  return {
    songs: uniqBy(
      lookups.flatMap(lookup => lookup.songs),
      song => song.catalogId,
    ),
    missingNames: lookups
      .filter(lookup => lookup.songs.length === 0)
      .map(lookup => lookup.name),
  };
}
