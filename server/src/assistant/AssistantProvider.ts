import {z} from 'zod';
import {
  uncertainFieldSchema,
  type TicketExtraction,
} from '@stublight/domain/assistant/extractionSchemas';
import type {
  HistoryQuery,
  QuestionRequest,
} from '@stublight/domain/assistant/historyQuery';
import type {TextBox} from './tickets/TextBox';

/** What a description or an image states. `buildExtraction` checks each value's format and range. */
export const concertFactsSchema = z.object({
  /** Headliner first. */
  artists: z.array(z.string()),
  venue: z.string().nullable(),
  city: z.string().nullable(),
  /** The state or country that tells same-name cities apart. */
  area: z.string().nullable(),
  /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD` */
  date: z.string().nullable(),
  /** `HH:mm` */
  startTime: z.string().nullable(),
  /** `HH:mm` */
  doorsTime: z.string().nullable(),
  tourName: z.string().nullable(),
  festivalName: z.string().nullable(),
  seat: z.string().nullable(),
  price: z.object({amount: z.number(), currency: z.string()}).nullable(),
  rating: z.int().nullable(),
  companions: z.array(z.string()),
  uncertainFields: z.array(uncertainFieldSchema),
});

export const descriptionFactsSchema = concertFactsSchema.extend({
  status: z.enum(['missed', 'cancelled']).nullable(),
  /** The sentences about the night, in the user's words. */
  notes: z.string().nullable(),
});

export type DescriptionFacts = z.infer<typeof descriptionFactsSchema>;
export type ConcertFacts = z.infer<typeof concertFactsSchema> &
  Partial<DescriptionFacts> &
  Pick<TicketExtraction, 'printedText'> & {
    /** The artists and the venue that are uncertain unless the catalogue, the diary or the places dataset has them. */
    unconfirmedNames?: string[];
  };

export interface ExtractionContext {
  userId: string;
  /** `YYYY-MM-DD` */
  today: string;
  /** The device's IANA timezone. */
  timezone?: string;
  /** The device's BCP 47 tag. */
  locale?: string;
  /** Aborts when the client disconnects. */
  signal?: AbortSignal;
}

export interface AssistantProvider {
  readDescription(
    text: string,
    context: ExtractionContext,
  ): Promise<ConcertFacts>;
  readImage(jpeg: Buffer, context: ExtractionContext): Promise<ConcertFacts>;
  /** Reads the text of a PDF, an email, a pass or a calendar event. */
  readBooking(
    boxes: TextBox[],
    context: ExtractionContext,
  ): Promise<ConcertFacts>;
  /** Resolves with null unless a `HistoryQuery` expresses the whole question. */
  readQuestion(request: QuestionRequest): Promise<HistoryQuery | null>;
}
