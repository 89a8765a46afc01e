import {z} from 'zod';
import {MAX_SHORT_NOTE_LENGTH} from '../limits';
import {idSchema} from '../records/recordSchemas';
import {createTextSchema} from '../text/storableText';
import {
  catalogIdSchema,
  catalogNameSchema,
  MAX_CATALOG_BATCH_SIZE,
} from './catalogSchemas';

export const MAX_PLAYLIST_SONG_COUNT = 300;

const songQuerySchema = z.object({
  artistName: catalogNameSchema,
  title: catalogNameSchema,
});

export const songMatchRequestSchema = z.object({
  songs: z.array(songQuerySchema).max(MAX_CATALOG_BATCH_SIZE),
});

export const topSongsRequestSchema = z.object({
  catalogIds: z.array(catalogIdSchema).max(MAX_CATALOG_BATCH_SIZE),
});

export const libraryPlaylistSchema = z.object({
  concertId: idSchema,
  name: createTextSchema(MAX_SHORT_NOTE_LENGTH).min(1),
  description: createTextSchema(MAX_SHORT_NOTE_LENGTH),
  songIds: z.array(catalogIdSchema).min(1).max(MAX_PLAYLIST_SONG_COUNT),
});

export type SongQuery = z.infer<typeof songQuerySchema>;
export type LibraryPlaylist = z.infer<typeof libraryPlaylistSchema>;
