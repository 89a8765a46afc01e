import {z} from 'zod';
import {MAX_CITED_CONCERT_COUNT, MAX_NAME_LENGTH, MAX_RATING} from '../limits';
import {createTextSchema} from '../text/storableText';

export const MAX_QUESTION_LENGTH = 300;
export const MAX_PREVIOUS_QUESTION_COUNT = 3;
export const MAX_DIARY_NAME_COUNT = 100;

export const NAME_KINDS = [
  'artist',
  'city',
  'country',
  'region',
  'festival',
  'venue',
  'companion',
  'song',
] as const;

const nameKindSchema = z.enum(NAME_KINDS);
const ratingSchema = z.int().min(1).max(MAX_RATING);
const questionSchema = createTextSchema(MAX_QUESTION_LENGTH).trim().min(1);

const nameConditionSchema = z.object({
  /** The name as typed, then any synonyms. */
  spellings: z.array(z.string()).min(1),
  /** What the name can refer to, the most likely first. */
  kinds: z.array(nameKindSchema).min(1),
  /** The words may be no name at all: if the diary lacks them, the question is unreadable. */
  isGuess: z.boolean(),
});

/** A question about the diary. A concert must meet every condition that is not null. */
export const historyQuerySchema = z.object({
  intent: z.enum(['list', 'count', 'exists', 'mostSeen', 'spending']),
  /** What `intent` lists, counts or ranks. */
  subject: z.enum([
    'concerts',
    'artists',
    'venues',
    'cities',
    'countries',
    'songs',
    'companions',
    'years',
  ]),
  /** Narrows the matching concerts before `intent` applies. */
  selection: z
    .enum([
      'first',
      'last',
      'next',
      'bestRated',
      'worstRated',
      'mostExpensive',
      'cheapest',
    ])
    .nullable(),
  /** The 3 of "last 3 shows" and "top 3 artists". */
  limit: z.int().min(1).max(MAX_CITED_CONCERT_COUNT).nullable(),
  status: z.enum(['attended', 'upcoming', 'missed', 'cancelled']),
  names: z.array(nameConditionSchema).max(6),
  fromDate: z.iso.date().nullable(),
  toDate: z.iso.date().nullable(),
  /** In any year. */
  month: z.int().min(1).max(12).nullable(),
  /** 0 is Sunday. */
  weekday: z.int().min(0).max(6).nullable(),
  minRating: ratingSchema.nullable(),
  maxRating: ratingSchema.nullable(),
  isFavouriteOnly: z.boolean(),
});

const diaryNameSchema = z.object({
  kind: nameKindSchema,
  name: createTextSchema(MAX_NAME_LENGTH),
});

export const questionRequestSchema = z.object({
  question: questionSchema,
  today: z.iso.date(),
  /** The names in the diary that occur in `question`, so that "First Aid Kit" is not read as "first". */
  diaryNames: z.array(diaryNameSchema).max(MAX_DIARY_NAME_COUNT),
  /** Oldest first. */
  previousQuestions: z.array(questionSchema).max(MAX_PREVIOUS_QUESTION_COUNT),
});

export const questionResponseSchema = z.object({
  /** Null if any part of the question has no equivalent in a `HistoryQuery`. */
  query: historyQuerySchema.nullable(),
});

export type NameKind = z.infer<typeof nameKindSchema>;
export type NameCondition = z.infer<typeof nameConditionSchema>;
export type HistoryQuery = z.infer<typeof historyQuerySchema>;
export type DiaryName = z.infer<typeof diaryNameSchema>;
export type QuestionRequest = z.infer<typeof questionRequestSchema>;
export type QuestionResponse = z.infer<typeof questionResponseSchema>;
