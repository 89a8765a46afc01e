import {z} from 'zod';
import {MAX_CITED_CONCERT_COUNT, MAX_NAME_LENGTH, MAX_RATING} from '../limits';
import {createTextSchema} from '../text/storableText';
import {assistantOptionsSchema} from './assistantOptions';

/** Raised when `HistoryQuery` gains a field or a value. */
export const HISTORY_QUERY_VERSION = 3;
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
const countSchema = z.int().min(1).max(100_000);
const roleSchema = z.enum(['headliner', 'support']);
const questionSchema = createTextSchema(MAX_QUESTION_LENGTH).trim().min(1);

const nameConditionSchema = z.object({
  /** The name as typed, then any synonyms. */
  spellings: z.array(z.string()).min(1),
  /** What the name can refer to, the most likely first. */
  kinds: z.array(nameKindSchema).min(1),
  /** The words may be no name at all: if the diary lacks them, the question is unreadable. */
  isGuess: z.boolean(),
  /** "Outside London", "without Sam". It also applies to the name's alternatives. */
  isExcluded: z.boolean(),
  /** "Or" joins the name to the one before it. */
  isAlternative: z.boolean(),
  /** The lineup role that the name must have, if it is an artist. */
  role: roleSchema.nullable(),
});

/** A question about the diary. A concert must meet every condition that is not null. */
export const historyQuerySchema = z.object({
  intent: z.enum([
    'list',
    'count',
    'exists',
    'mostSeen',
    'spending',
    'averagePrice',
    'averageRating',
    'averagePerYear',
    'averagePerMonth',
    'hours',
    'longestGap',
    'daysAway',
  ]),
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
    'months',
    'weekdays',
    'festivals',
  ]),
  /** Keeps the artists of `subject` that had this lineup role. */
  subjectRole: roleSchema.nullable(),
  /** Keep the items of `subject` by their number of concerts. */
  minTimes: countSchema.nullable(),
  maxTimes: countSchema.nullable(),
  /** Keeps the items of `subject` that were first seen in the period, or seen before it and not in it. */
  periodRule: z.enum(['firstSeen', 'notSeen']).nullable(),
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
  /** The 3 of "my 3rd show", counted from the end that `selection` names. */
  position: countSchema.nullable(),
  status: z.enum([
    'attended',
    'upcoming',
    'attendedOrUpcoming',
    'missed',
    'cancelled',
  ]),
  names: z.array(nameConditionSchema).max(6),
  fromDate: z.iso.date().nullable(),
  toDate: z.iso.date().nullable(),
  /** Alternatives to the period above: "in 2016 or 2019". */
  otherPeriods: z
    .array(z.object({fromDate: z.iso.date(), toDate: z.iso.date()}))
    .max(5),
  /** In any year. */
  month: z.int().min(1).max(12).nullable(),
  /** `MM-DD`, in any year. */
  monthDay: z
    .string()
    .regex(/^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/)
    .nullable(),
  /** 0 is Sunday. */
  weekday: z.int().min(0).max(6).nullable(),
  minRating: ratingSchema.nullable(),
  maxRating: ratingSchema.nullable(),
  isFavouriteOnly: z.boolean(),
  isFestivalOnly: z.boolean(),
});

const diaryNameSchema = z.object({
  kind: nameKindSchema,
  name: createTextSchema(MAX_NAME_LENGTH),
});

export const questionRequestSchema = assistantOptionsSchema.extend({
  question: questionSchema,
  today: z.iso.date(),
  /** The names in the diary that occur in `question`, so that "First Aid Kit" is not read as "first". */
  diaryNames: z.array(diaryNameSchema).max(MAX_DIARY_NAME_COUNT),
  /** Oldest first. */
  previousQuestions: z.array(questionSchema).max(MAX_PREVIOUS_QUESTION_COUNT),
  /** The `HISTORY_QUERY_VERSION` that the device can run. Without it, 1. */
  queryVersion: z.int().min(1).optional(),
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

/** True if `query` keeps only some of the artists, venues or other items of its concerts. */
export function hasSubjectCondition({
  subjectRole,
  minTimes,
  maxTimes,
  periodRule,
}: Omit<HistoryQuery, 'status'>): boolean {
  return (subjectRole ?? minTimes ?? maxTimes ?? periodRule) !== null;
}
