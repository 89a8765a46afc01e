import {z} from 'zod';
import {uncertainFieldSchema} from '@stublight/domain/assistant/extractionSchemas';
import type {
  HistoryQuery,
  QuestionRequest,
} from '@stublight/domain/assistant/historyQuery';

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
  tourName: z.string().nullable(),
  festivalName: z.string().nullable(),
  seat: z.string().nullable(),
  price: z.object({amount: z.number(), currency: z.string()}).nullable(),
  rating: z.int().nullable(),
  companions: z.array(z.string()),
  uncertainFields: z.array(uncertainFieldSchema),
});

export type ConcertFacts = z.infer<typeof concertFactsSchema>;

export interface ExtractionContext {
  userId: string;
  /** `YYYY-MM-DD` */
  today: string;
}

export interface AssistantProvider {
  readDescription(
    text: string,
    context: ExtractionContext,
  ): Promise<ConcertFacts>;
  readImage(jpeg: Buffer, context: ExtractionContext): Promise<ConcertFacts>;
  /** Resolves with null unless a `HistoryQuery` expresses the whole question. */
  readQuestion(request: QuestionRequest): Promise<HistoryQuery | null>;
}
