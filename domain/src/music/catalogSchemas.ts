import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../limits';
import {createTextSchema} from '../text/storableText';

export const MAX_CATALOG_BATCH_SIZE = 20;

/** Becomes a path segment of a provider request, so it cannot be `.` or `..`. */
export const catalogIdSchema = z.string().regex(/^\w[\w.-]{0,63}$/);

export const catalogNameSchema = createTextSchema(MAX_NAME_LENGTH)
  .trim()
  .min(1);

export const catalogArtistSchema = z.object({
  catalogId: z.string(),
  name: z.string(),
  imageUrl: z.string().nullable(),
  genre: z.string().nullable(),
});

/** The same fields as a stored playlist track. */
export const songSchema = z.object({
  catalogId: z.string(),
  title: z.string(),
  artistName: z.string(),
  durationMs: z.int(),
  artworkUrl: z.string().nullable(),
  previewUrl: z.string().nullable(),
  songUrl: z.string().nullable(),
});

const albumSummarySchema = z.object({
  catalogId: z.string(),
  title: z.string(),
  artistName: z.string(),
  releaseYear: z.int().nullable(),
  artworkUrl: z.string().nullable(),
  albumUrl: z.string().nullable(),
});

export const albumSchema = albumSummarySchema.extend({
  songs: z.array(songSchema),
});

export const artistMusicSchema = z.object({
  topSongs: z.array(songSchema),
  albums: z.array(albumSummarySchema),
});

export const artistMatchRequestSchema = z.object({
  names: z.array(catalogNameSchema).max(MAX_CATALOG_BATCH_SIZE),
});

export type CatalogArtist = z.infer<typeof catalogArtistSchema>;
export type Song = z.infer<typeof songSchema>;
export type AlbumSummary = z.infer<typeof albumSummarySchema>;
export type Album = z.infer<typeof albumSchema>;
export type ArtistMusic = z.infer<typeof artistMusicSchema>;
