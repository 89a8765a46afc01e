import {compact} from 'es-toolkit';
import type {HistoryQuery} from '@stublight/domain/assistant/historyQuery';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {countConcerts} from '../../../database/queries/concertQueries';
import {applySelection} from '../queries/applySelection';
import {combineNameFilters} from '../queries/combineNameFilters';
import {resolveName} from '../queries/resolveName';
import {t} from './answerFormatters';
import type {Answer, AnswerContext, AnswerScope} from './AnswerScope';
import {
  answerConcerts,
  answerSelection,
  answerSpending,
} from './concertAnswers';
import {answerSubject} from './subjectAnswers';

/** The subjects that the description of one concert already names. */
const DESCRIBED_SUBJECTS: HistoryQuery['subject'][] = [
  'concerts',
  'artists',
  'venues',
  'cities',
  'years',
];

function toConcertFilter(query: HistoryQuery): ConcertFilter {
  return {
    statuses: [query.status],
    fromDate: query.fromDate ?? undefined,
    toDate: query.toDate ?? undefined,
    month: query.month ?? undefined,
    weekday: query.weekday ?? undefined,
    minRating: query.minRating ?? undefined,
    maxRating: query.maxRating ?? undefined,
    favourite: query.isFavouriteOnly || undefined,
  };
}

function answerIntent(scope: AnswerScope): Promise<Answer | null> {
  const {intent, subject} = scope.query;
  if (intent === 'spending') return answerSpending(scope);
  const asksWhereOrWhen =
    intent === 'list' && ['venues', 'cities', 'years'].includes(subject);
  if (
    subject === 'concerts' ||
    intent === 'exists' ||
    (asksWhereOrWhen && scope.concertCount === 1)
  )
    return answerConcerts(scope);
  return answerSubject(scope, subject);
}

async function answerScope(scope: AnswerScope): Promise<Answer | null> {
  const {intent, subject, selection} = scope.query;
  if (selection === null) return answerIntent(scope);
  const concerts = await applySelection(scope, selection);
  if (concerts.length === 0) return null;
  if (
    (intent === 'list' || intent === 'exists') &&
    DESCRIBED_SUBJECTS.includes(subject)
  )
    return answerSelection(scope, selection, concerts);
  const ids = concerts.map(({id}) => id);
  return answerIntent({...scope, filter: {ids}, concertCount: ids.length});
}

/** Runs `query` on the diary and words the result. A null `query` is a question that the provider could not read. */
export async function answerHistoryQuery(
  query: HistoryQuery | null,
  context: AnswerContext,
): Promise<Answer> {
  const unreadableAnswer = {text: t('unreadable'), citedConcertIds: []};
  const noMatchAnswer = {text: t('noMatch'), citedConcertIds: []};
  if (query === null) return unreadableAnswer;

  const {database, nowMs} = context;
  const resolutions = await Promise.all(
    query.names.map(name => resolveName(database, name)),
  );
  const unknownNames = query.names.filter(
    (_, index) => resolutions[index] === null,
  );
  if (unknownNames.length > 0)
    return unknownNames.every(({isGuess}) => isGuess)
      ? unreadableAnswer
      : noMatchAnswer;

  const names = compact(resolutions);
  const filter = {
    ...toConcertFilter(query),
    ...(await combineNameFilters(names, context)),
  };
  const concertCount = await countConcerts(database, filter, nowMs);
  if (concertCount === 0) return noMatchAnswer;
  return (
    (await answerScope({...context, query, names, filter, concertCount})) ??
    noMatchAnswer
  );
}
