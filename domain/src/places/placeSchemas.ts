import {z} from 'zod';
import {MAX_NAME_LENGTH} from '../limits';
import {createTextSchema} from '../text/storableText';
import {coordinatesSchema} from './coordinates';

export const MIN_PLACE_SEARCH_LENGTH = 2;
export const MAX_LOCATE_BATCH_SIZE = 200;
export const MAX_DIARY_CITY_COUNT = 500;

const textSchema = createTextSchema(MAX_NAME_LENGTH);

/** A venue or a city of the places dataset. */
const placeSchema = coordinatesSchema.extend({
  /** Null for a city. */
  placeId: z.string().nullable(),
  name: z.string(),
  city: z.string(),
  region: z.string(),
  /** The English name. */
  country: z.string(),
  /** ISO 3166-1 alpha-2. */
  countryCode: z.string(),
  timezone: z.string(),
  /** `city` is approximate: a city's centre, or a bundled venue's model-written position. */
  locationPrecision: z.enum(['exact', 'city']),
});

export const placeSearchQuerySchema = z.object({
  text: textSchema,
  kind: z.enum(['venue', 'city', 'any']).default('any'),
});
export const placeSearchResponseSchema = z.object({
  places: z.array(placeSchema),
});

/** A venue as the user typed or imported it. An unknown part is empty. */
const typedVenueSchema = z.object({
  name: textSchema,
  city: textSchema,
  region: textSchema,
  country: textSchema,
  coordinates: coordinatesSchema.optional(),
});

const diaryCitySchema = coordinatesSchema.extend({
  city: textSchema,
  region: textSchema,
  country: textSchema,
  concertCount: z.int().nonnegative(),
});
const locateDiarySchema = z.object({
  cities: z.array(diaryCitySchema).max(MAX_DIARY_CITY_COUNT),
  /** The number of concerts whose venue has no checked pin. */
  unlocatedConcertCount: z.int().nonnegative(),
});

export const locateRequestSchema = z.object({
  venues: z
    .array(
      typedVenueSchema.extend({
        /** The number of concerts that locating the venue adds to its country. Defaults to 1. */
        concertCount: z.int().nonnegative().optional(),
      }),
    )
    .max(MAX_LOCATE_BATCH_SIZE),
  /** The device's IANA timezone, whose country counts as home. An unknown name is ignored. */
  timezone: textSchema.optional(),
  /** The device's diary. It replaces the stored one, which depends on how far sync has got. */
  diary: locateDiarySchema.optional(),
});
const locateResultSchema = z.object({
  /** Null for an unknown or ambiguous place. */
  place: placeSchema.nullable(),
  /** Places for the user to confirm, the best first. Empty when `place` is set. */
  suggestions: z.array(placeSchema),
  /** True if there is one suggestion, and it may be confirmed in bulk. */
  isConfident: z.boolean(),
  /** The English name of the typed country, which can be known without `place`. */
  country: z.string().nullable(),
});
export const locateResponseSchema = z.object({
  /** In the order of the request's `venues`. */
  results: z.array(locateResultSchema),
});

export type Place = z.infer<typeof placeSchema>;
export type PlaceSearchQuery = z.infer<typeof placeSearchQuerySchema>;
export type PlaceSearchResponse = z.infer<typeof placeSearchResponseSchema>;
export type TypedVenue = z.infer<typeof typedVenueSchema>;
export type DiaryCity = z.infer<typeof diaryCitySchema>;
export type LocateDiary = z.infer<typeof locateDiarySchema>;
export type LocateRequest = z.infer<typeof locateRequestSchema>;
export type LocateResult = z.infer<typeof locateResultSchema>;
export type LocateResponse = z.infer<typeof locateResponseSchema>;
