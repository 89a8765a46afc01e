import {z} from 'zod';
import {MAX_NAME_LENGTH, MAX_URL_LENGTH} from '@stublight/domain/limits';
import {
  catalogIdSchema,
  type AlbumSummary,
  type CatalogArtist,
  type Song,
} from '@stublight/domain/music/catalogSchemas';
import {removeUnstorableCharacters} from '@stublight/domain/text/storableText';

const ARTIST_IMAGE_PIXELS = 900;
const COVER_PIXELS = 600;

// The app stores these values in synced records, so they keep to the records' limits.
const nameSchema = z
  .string()
  .min(1)
  .transform(name =>
    removeUnstorableCharacters(name.slice(0, MAX_NAME_LENGTH)),
  );
const urlSchema = z
  .string()
  .max(MAX_URL_LENGTH)
  .regex(/^https?:\/\/\S+$/)
  .nullable()
  .catch(null);
const artworkSchema = z.object({url: urlSchema}).optional();

function toImageUrl(
  artwork: z.infer<typeof artworkSchema>,
  sidePixels: number,
): string | null {
  return artwork?.url?.replace(/\{[wh]\}/g, String(sidePixels)) ?? null;
}

export const artistResourceSchema = z
  .object({
    id: catalogIdSchema,
    attributes: z.object({
      name: nameSchema,
      genreNames: z.array(z.string()).default([]),
      artwork: artworkSchema,
    }),
  })
  .transform(({id, attributes}): CatalogArtist => ({
    catalogId: id,
    name: attributes.name,
    imageUrl: toImageUrl(attributes.artwork, ARTIST_IMAGE_PIXELS),
    genre: attributes.genreNames[0] ?? null,
  }));

export const songResourceSchema = z
  .object({
    id: catalogIdSchema,
    type: z.literal('songs'),
    attributes: z.object({
      name: nameSchema,
      artistName: nameSchema,
      durationInMillis: z.int32().nonnegative().default(0),
      url: urlSchema,
      artwork: artworkSchema,
      previews: z.array(z.object({url: urlSchema})).default([]),
    }),
  })
  .transform(({id, attributes}): Song => ({
    catalogId: id,
    title: attributes.name,
    artistName: attributes.artistName,
    durationMs: attributes.durationInMillis,
    artworkUrl: toImageUrl(attributes.artwork, COVER_PIXELS),
    previewUrl: attributes.previews[0]?.url ?? null,
    songUrl: attributes.url,
  }));

export const albumResourceSchema = z
  .object({
    id: catalogIdSchema,
    attributes: z.object({
      name: nameSchema,
      artistName: nameSchema,
      /** `YYYY-MM-DD` or `YYYY`. */
      releaseDate: z
        .string()
        .regex(/^\d{4}/)
        .optional(),
      url: urlSchema,
      artwork: artworkSchema,
    }),
  })
  .transform(
    ({id, attributes: {releaseDate, ...attributes}}): AlbumSummary => ({
      catalogId: id,
      title: attributes.name,
      artistName: attributes.artistName,
      releaseYear: releaseDate ? Number(releaseDate.slice(0, 4)) : null,
      artworkUrl: toImageUrl(attributes.artwork, COVER_PIXELS),
      albumUrl: attributes.url,
    }),
  );
