import {differenceBy, range, uniq} from 'es-toolkit';
import {DEMO_HEADLINERS, DEMO_SUPPORT_ARTISTS} from '../../demo/demoArtists';
import {
  ARTIST_NAMES_BY_GENRE,
  TITLE_WORDS,
  TOP_SONG_TITLES_BY_ARTIST,
} from './catalogNames';

const SONGS_PER_ALBUM = 8;
const DEFAULT_ALBUM_COUNT = 4;

/** One artist needs a second page of albums, and one has empty views. */
const ALBUM_COUNTS: Record<string, number> = {'Bob Dylan': 30, 'Sky Larkin': 0};

export interface FakeArtist {
  id: string;
  name: string;
  genre: string;
}

export interface FakeAlbum {
  id: string;
  name: string;
  releaseYear: number;
  artist: FakeArtist;
}

export interface FakeSong {
  id: string;
  name: string;
  durationMs: number;
  /** False for the last song of each album. */
  hasPreview: boolean;
  album: FakeAlbum;
}

/** The list lengths are coprime, so consecutive seeds give different titles. */
function generateTitle(seed: number): string {
  const {adjectives, nouns} = TITLE_WORDS;
  return `${adjectives[seed % adjectives.length]} ${nouns[seed % nouns.length]}`;
}

function buildAlbums(artist: FakeArtist): FakeAlbum[] {
  return range(ALBUM_COUNTS[artist.name] ?? DEFAULT_ALBUM_COUNT).map(index => ({
    id: `${artist.id}${10 + index}`,
    name: generateTitle(Number(artist.id) * 11 + index * 17),
    releaseYear: 2025 - index * 2,
    artist,
  }));
}

/** Returns the artist's songs by rank, dealt to the albums in turn. */
function buildSongs(artist: FakeArtist): FakeSong[] {
  const albums = buildAlbums(artist);
  const knownTitles = uniq([
    ...(TOP_SONG_TITLES_BY_ARTIST[artist.name] ?? []),
    ...(DEMO_HEADLINERS.find(({name}) => name === artist.name)?.songs ?? []),
  ]);
  return range(SONGS_PER_ALBUM).flatMap(trackIndex =>
    albums.map((album, albumIndex) => {
      const rank = trackIndex * albums.length + albumIndex;
      const seed = Number(artist.id) * 37 + rank;
      return {
        id: `${album.id}${trackIndex}`,
        name: knownTitles[rank] ?? generateTitle(seed),
        durationMs: 165_000 + ((seed * 47) % 130) * 1_000,
        hasPreview: trackIndex < SONGS_PER_ALBUM - 1,
        album,
      };
    }),
  );
}

const LISTED_ARTISTS = Object.entries(ARTIST_NAMES_BY_GENRE).flatMap(
  ([genre, names]) => names.map(name => ({name, genre})),
);
const UNLISTED_DEMO_ARTISTS = differenceBy(
  [...DEMO_HEADLINERS, ...DEMO_SUPPORT_ARTISTS],
  LISTED_ARTISTS,
  artist => artist.name,
).map(({name}) => ({name, genre: 'Indie Pop'}));

export const FAKE_ARTISTS: FakeArtist[] = [
  ...LISTED_ARTISTS,
  ...UNLISTED_DEMO_ARTISTS,
].map((artist, index) => ({...artist, id: String(1_000 + index)}));

export const FAKE_ALBUMS = FAKE_ARTISTS.flatMap(buildAlbums);
export const FAKE_SONGS = FAKE_ARTISTS.flatMap(buildSongs);
