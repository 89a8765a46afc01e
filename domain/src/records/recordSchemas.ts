import {z} from 'zod';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_CHAT_MESSAGE_LENGTH,
  MAX_CITED_CONCERT_COUNT,
  MAX_COMPANION_COUNT,
  MAX_COMPANION_TOGGLE_COUNT,
  MAX_FORMER_NAME_COUNT,
  MAX_IMPORT_ROW_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_NOTES_VERSION_COUNT,
  MAX_PRICE_MINOR_UNITS,
  MAX_RATING,
  MAX_SHORT_NOTE_LENGTH,
  MAX_URL_LENGTH,
} from '../limits';
import {createTextSchema} from '../text/storableText';
import {isKnownTimezone} from '../time/timezones';

const MAX_EPOCH_MS = Date.UTC(3000, 0);

// PostgreSQL returns uuids in lower case, so no other spelling is accepted.
export const idSchema = z.uuid().lowercase();
const epochMsSchema = z.int().min(Date.UTC(1900, 0)).max(MAX_EPOCH_MS);
const countSchema = z.int32().nonnegative();
const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
const nameSchema = shortTextSchema.min(1);
/** The names before each rename, which Search still finds. */
const formerNamesSchema = z
  .array(nameSchema)
  .max(MAX_FORMER_NAME_COUNT)
  .default([]);
const shortNoteSchema = createTextSchema(MAX_SHORT_NOTE_LENGTH);
const httpUrlSchema =
  createTextSchema(MAX_URL_LENGTH).regex(/^https?:\/\/\S+$/);
const timezoneSchema = z
  .string()
  .refine(isKnownTimezone, 'Must be an IANA timezone name');

const syncMetadataSchema = z.object({
  id: idSchema,
  createdAt: epochMsSchema,
  updatedAt: epochMsSchema,
  deletedAt: epochMsSchema.nullable(),
  /** The last write of each field group, keyed by the group's first field. */
  fieldTimestamps: z.record(z.string().regex(/^\w{1,40}$/), epochMsSchema),
});

const preferencesSchema = syncMetadataSchema.extend({
  /** Null turns the default reminder off. */
  reminderDefaultHours: countSchema.nullable(),
});

const artistSchema = syncMetadataSchema.extend({
  name: nameSchema,
  formerNames: formerNamesSchema,
  catalogId: nameSchema.nullable(),
  imageUrl: httpUrlSchema.nullable(),
  /** True after "Not interested" in Discover. */
  isDismissed: z.boolean(),
  mergedIntoId: idSchema.nullable(),
});

const venueSchema = syncMetadataSchema
  .extend({
    name: nameSchema,
    formerNames: formerNamesSchema,
    city: shortTextSchema,
    region: shortTextSchema,
    country: shortTextSchema,
    lat: z.number().min(-90).max(90).nullable(),
    lng: z.number().min(-180).max(180).nullable(),
    locationPrecision: z.enum(['exact', 'city', 'none']),
    timezone: timezoneSchema.nullable(),
    placeId: nameSchema.nullable(),
    mergedIntoId: idSchema.nullable(),
    /** The dataset's name of `city`: "Köln" for "Cologne". Set when a location is applied or confirmed. */
    canonicalCity: shortTextSchema.nullable().default(null),
  })
  .refine(
    ({lat, lng, locationPrecision}) =>
      [lat, lng].every(
        coordinate => (coordinate === null) === (locationPrecision === 'none'),
      ),
    {
      path: ['locationPrecision'],
      error: 'Must be "none" exactly when lat and lng are null',
    },
  );

const importJobSchema = syncMetadataSchema.extend({
  fileName: nameSchema,
  rowsTotal: countSchema,
  rowsImported: countSchema,
  rowsSkipped: countSchema,
  errors: z
    .array(z.object({rowNumber: countSchema, reason: nameSchema}))
    .max(MAX_IMPORT_ROW_COUNT),
});

const notesVersionSchema = z.object({
  id: z.string().regex(/^[\w-]{1,40}$/),
  /** Null once a user who saw the text has replaced or discarded it. */
  text: createTextSchema(MAX_NOTES_LENGTH).min(1).nullable(),
});

const companionToggleSchema = z.object({
  name: nameSchema,
  /** How often the name was added or removed: odd while it is in the list. */
  count: countSchema,
});

const concertSchema = syncMetadataSchema.extend({
  venueId: idSchema,
  startAt: epochMsSchema,
  endAt: epochMsSchema.nullable(),
  timezone: timezoneSchema,
  /** The calendar date at the venue. An unknown day or month is the first. */
  localDate: z.iso.date(),
  datePrecision: z.enum(['time', 'day', 'month', 'year']),
  durationMinutes: countSchema,
  status: z.enum(['upcoming', 'attended', 'missed', 'cancelled']),
  rating: z.int().min(0).max(MAX_RATING),
  favourite: z.boolean(),
  tourName: nameSchema.nullable(),
  festivalName: nameSchema.nullable(),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  seat: nameSchema.nullable(),
  priceMinorUnits: z.int().min(0).max(MAX_PRICE_MINOR_UNITS).nullable(),
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .nullable(),
  companions: z.array(nameSchema).max(MAX_COMPANION_COUNT),
  coverAttachmentId: idSchema.nullable(),
  playlistId: nameSchema.nullable(),
  importJobId: idSchema.nullable(),
  shareToken: nameSchema.nullable(),
  /** `HH:mm` on the venue's wall clock. */
  doorsTime: z.iso.time({precision: -1}).nullable().default(null),
  notesVersions: z
    .array(notesVersionSchema)
    .max(MAX_NOTES_VERSION_COUNT)
    .nullable()
    .default(null),
  companionToggles: z
    .array(companionToggleSchema)
    .max(MAX_COMPANION_TOGGLE_COUNT)
    .nullable()
    .default(null),
});

const concertArtistSchema = syncMetadataSchema.extend({
  concertId: idSchema,
  artistId: idSchema,
  role: z.enum(['headliner', 'support']),
  position: countSchema,
  wasSeen: z.boolean(),
});

const setlistItemSchema = syncMetadataSchema.extend({
  concertId: idSchema,
  artistId: idSchema,
  position: countSchema,
  title: nameSchema,
  isEncore: z.boolean(),
  note: shortNoteSchema.nullable(),
});

const attachmentSchema = syncMetadataSchema.extend({
  concertId: idSchema,
  kind: z.enum(['photo', 'ticket', 'document']),
  fileName: nameSchema,
  /** A uuid, so that no key can name a path outside its directory. */
  storageKey: idSchema,
  mime: nameSchema,
  bytes: z.int().min(0).max(MAX_ATTACHMENT_BYTES),
  uploadState: z.enum(['pending', 'uploaded', 'failed']),
  /** `YYYY-MM-DDTHH:mm:ss` on the camera's wall clock. */
  captureTime: z.iso
    .datetime({local: true})
    .length(19)
    .nullable()
    .default(null),
  /** The size of a photo before it was encoded again. */
  sourceBytes: countSchema.nullable().default(null),
});

const playlistTrackSchema = syncMetadataSchema.extend({
  concertId: idSchema,
  position: countSchema,
  catalogId: nameSchema,
  title: nameSchema,
  artistName: nameSchema,
  durationMs: countSchema,
  artworkUrl: httpUrlSchema.nullable(),
  previewUrl: httpUrlSchema.nullable(),
  songUrl: httpUrlSchema.nullable(),
});

const reminderSchema = syncMetadataSchema.extend({
  concertId: idSchema,
  /** Minutes before the concert's `startAt`. */
  offsetMinutes: countSchema,
});

const wishlistItemSchema = syncMetadataSchema.extend({
  artistId: idSchema,
  note: shortNoteSchema.nullable(),
});

const chatMessageSchema = syncMetadataSchema.extend({
  role: z.enum(['user', 'assistant']),
  text: createTextSchema(MAX_CHAT_MESSAGE_LENGTH),
  citedConcertIds: z.array(idSchema).max(MAX_CITED_CONCERT_COUNT),
});

const skippedSuggestionSchema = syncMetadataSchema.extend({
  /** A key of a Tidy up suggestion. */
  suggestionKey: shortNoteSchema,
});

/**
 * Every synced table, each after the tables that it references. A field added to
 * a released table needs a `.default()`.
 */
export const recordSchemas = {
  preferences: preferencesSchema,
  artists: artistSchema,
  venues: venueSchema,
  import_jobs: importJobSchema,
  concerts: concertSchema,
  concert_artists: concertArtistSchema,
  setlist_items: setlistItemSchema,
  attachments: attachmentSchema,
  playlist_tracks: playlistTrackSchema,
  reminders: reminderSchema,
  wishlist_items: wishlistItemSchema,
  chat_messages: chatMessageSchema,
  skipped_suggestions: skippedSuggestionSchema,
};

export type SyncMetadata = z.infer<typeof syncMetadataSchema>;
