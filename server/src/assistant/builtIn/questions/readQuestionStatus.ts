import {
  hasSubjectCondition,
  type HistoryQuery,
} from '@stublight/domain/assistant/historyQuery';
import type {Meaning, Tense} from './questionPhrases';
import {listValues} from './readQuestionForm';

type Query = Omit<HistoryQuery, 'status'>;

/** "Have I booked" is future, and "who is the last band I saw" is past. */
const TENSES_BY_PRIORITY: Tense[] = ['future', 'past', 'present'];

/** In other intents and selections the present tense is habitual: "which venue do I visit most". */
const TENSED_INTENTS: Query['intent'][] = [
  'list',
  'exists',
  'count',
  'spending',
];
const TENSED_SELECTIONS: Query['selection'][] = [null, 'first', 'last'];

export function readTense(meanings: Meaning[]): Tense | undefined {
  const tenses = listValues(meanings, 'tense');
  return TENSES_BY_PRIORITY.find(tense => tenses.includes(tense));
}

function isAboutHistory(query: Query): boolean {
  return (
    !TENSED_INTENTS.includes(query.intent) ||
    !TENSED_SELECTIONS.includes(query.selection) ||
    hasSubjectCondition({...query, subjectRole: null}) ||
    query.isFavouriteOnly ||
    (query.minRating ?? query.maxRating) !== null
  );
}

/** Returns null if the question has no single status. */
export function readQuestionStatus(
  meanings: Meaning[],
  query: Query,
  today: string,
): HistoryQuery['status'] | null {
  const [status, otherStatus] = listValues(meanings, 'status');
  if (status !== undefined) return otherStatus ? null : status;

  const {intent, selection, fromDate, toDate} = query;
  const tense = readTense(meanings);
  // "What was my next gig after 2019?" is not about the future.
  if (selection === 'next' && toDate === null && (fromDate ?? today) < today)
    return null;
  // Tonight's concert may have started.
  if (fromDate === today && toDate === today) return 'attendedOrUpcoming';
  if (tense === 'future') return 'upcoming';
  if (tense === 'past') return 'attended';
  if (fromDate !== null && fromDate >= today) return 'upcoming';
  if (isAboutHistory(query)) return 'attended';
  if (tense === 'present')
    return toDate !== null && toDate < today ? 'attended' : 'upcoming';
  const isList = (intent === 'list' || intent === 'exists') && !selection;
  return isList ? 'attendedOrUpcoming' : 'attended';
}
