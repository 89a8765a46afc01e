import {z} from 'zod';
import {MAX_DESCRIPTION_LENGTH} from '../limits';
import {recordSchemas} from '../records/recordSchemas';
import {createTextSchema} from '../text/storableText';
import {isKnownTimezone} from '../time/timezones';
import {assistantOptionsSchema} from './assistantOptions';

export const MAX_SCAN_BYTES = 10 * 1024 * 1024;
/** The longer side of a scanned image, after resizing. */
export const MAX_SCAN_PIXELS = 2_000;

export const MAX_PDF_PAGE_COUNT = 20;
export const MAX_BOOKING_TEXT_LENGTH = 20_000;

const extractionOptionsSchema = assistantOptionsSchema.extend({
  /** The user's calendar date, on which relative dates depend. */
  today: z.iso.date(),
  /** The device's IANA timezone. It names the home country, and serves for a UTC time at a venue that is not located. */
  timezone: z.string().refine(isKnownTimezone).default('UTC'),
});

export const scanQuerySchema = extractionOptionsSchema.extend({
  hasModelConsent: z.stringbool().optional(),
});

export const bookingTextRequestSchema = extractionOptionsSchema.extend({
  text: createTextSchema(MAX_BOOKING_TEXT_LENGTH).trim().min(1),
});

export const descriptionRequestSchema = extractionOptionsSchema.extend({
  text: createTextSchema(MAX_DESCRIPTION_LENGTH).trim().min(1),
});

export const uncertainFieldSchema = z.enum([
  'lineup',
  'venue',
  'date',
  'startTime',
  'tourName',
  'festivalName',
  'priceMinorUnits',
  'seat',
]);

const lineupEntrySchema = recordSchemas.concert_artists
  .pick({role: true, wasSeen: true})
  .extend({
    artist: recordSchemas.artists
      .pick({name: true, catalogId: true, imageUrl: true})
      .partial({catalogId: true, imageUrl: true}),
  });

const venueSchema = z
  .object(recordSchemas.venues.shape)
  .pick({
    city: true,
    region: true,
    country: true,
    lat: true,
    lng: true,
    locationPrecision: true,
    timezone: true,
    placeId: true,
  })
  .partial()
  // Empty if only the city is known.
  .extend({name: z.string()});

export const extractionSchema = z.object({
  /** Holds only the fields that were read. */
  values: recordSchemas.concerts
    .pick({
      status: true,
      notes: true,
      tourName: true,
      festivalName: true,
      seat: true,
      priceMinorUnits: true,
      currency: true,
      rating: true,
      companions: true,
    })
    .extend({
      lineup: z.array(lineupEntrySchema),
      venue: venueSchema,
      date: z.string(),
      startTime: z.string(),
      doorsTime: z.string(),
    })
    .partial(),
  uncertainFields: z.array(uncertainFieldSchema),
});

export const ticketExtractionSchema = extractionSchema.extend({
  /** The recognised text of an image, in which the app looks for the names of its diary. */
  printedText: z.string().optional(),
  /** The tickets inside an email, or the image of a pass. */
  attachments: z
    .array(z.object({fileName: z.string(), base64: z.string()}))
    .optional(),
});

export const extractionQuotaSchema = z.object({
  /** Null for a premium account, which has no limit. */
  remainingCount: z.int().nullable(),
});

export type ExtractionOptions = z.infer<typeof extractionOptionsSchema>;
export type DescriptionRequest = z.infer<typeof descriptionRequestSchema>;
export type BookingTextRequest = z.infer<typeof bookingTextRequestSchema>;
export type TicketExtraction = z.infer<typeof ticketExtractionSchema>;
export type UncertainField = z.infer<typeof uncertainFieldSchema>;
export type Extraction = z.infer<typeof extractionSchema>;
export type ExtractionQuota = z.infer<typeof extractionQuotaSchema>;
