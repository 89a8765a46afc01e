import {compact} from 'es-toolkit';
import sql, {join} from 'sql-template-tag';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {
  countConcerts,
  selectConcerts,
} from '../../../database/queries/concertQueries';
import {selectRows} from '../../../database/selectRows';
import type {Answer, AnswerContext, AnswerScope} from './AnswerScope';
import {
  answerConcerts,
  answerSelection,
  answerSpending,
  type Selection,
} from './concertAnswers';
import {resolveName, type ResolvedName} from './resolveName';
import {selectIds} from './selectIds';
import {answerSubject} from './subjectAnswers';
import {t} from './wording';
import type {HistoryQuery} from '@stublight/domain/assistant/historyQuery';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {ResolvedConcert} from '@stublight/domain/concerts/resolvedConcert';
import {MAX_CITED_CONCERT_COUNT} from '@stublight/domain/limits';

/** The subjects that the description of one concert already names. */
const DESCRIBED_SUBJECTS: HistoryQuery['subject'][] = [
  'concerts',
  'artists',
  'venues',
  'cities',
  'years',
];

/** Several names can need the same filter field, so they combine through concert ids. */
async function combineNameFilters(
  names: ResolvedName[],
  {database, nowMs}: AnswerContext,
): Promise<ConcertFilter> {
  if (names.length < 2) return names[0]?.filter ?? {};
  const conditions = names.map(({filter}) =>
    buildConcertCondition(filter, nowMs),
  );
  return {
    ids: await selectIds(
      database,
      sql`select id from concerts where ${join(conditions, ' and ')}`,
    ),
  };
}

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

/** Without a limit, a rating selection keeps every concert that ties. */
async function applySelection(
  {database, filter, nowMs, query: {limit}}: AnswerScope,
  selection: Selection,
): Promise<ResolvedConcert[]> {
  if (selection !== 'bestRated' && selection !== 'worstRated') {
    const order = selection === 'last' ? 'newest' : 'oldest';
    return selectConcerts(database, {filter, order, limit: limit ?? 1}, nowMs);
  }
  const rows = await selectRows<{id: string; rating: number}>(
    database,
    sql`select id, rating from concerts where rating > 0 and ${buildConcertCondition(filter, nowMs)}
        order by rating ${selection === 'bestRated' ? sql`desc` : sql`asc`}, startAt desc
        limit ${limit ?? MAX_CITED_CONCERT_COUNT}`,
  );
  const ids = rows
    .filter(({rating}) => limit !== null || rating === rows[0]?.rating)
    .map(({id}) => id);
  return selectConcerts(database, {filter: {ids}, order: 'rating'}, nowMs);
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
