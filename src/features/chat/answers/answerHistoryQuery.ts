import {sumBy} from 'es-toolkit';
import {
  hasSubjectCondition,
  type HistoryQuery,
} from '@stublight/domain/assistant/historyQuery';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {MAX_CHAT_MESSAGE_LENGTH} from '@stublight/domain/limits';
import type {ConcertStatus} from '@stublight/domain/records/recordTypes';
import {countConcerts} from '../../../database/queries/concertQueries';
import {buildQueryFilter} from '../queries/buildQueryFilter';
import {resolveNames} from '../queries/resolveNames';
import {joinSentences, t} from './answerFormatters';
import type {
  Answer,
  AnswerContext,
  AnswerScope,
  ResolvedQuery,
} from './AnswerScope';
import {answerConcerts, formatCount} from './concertAnswers';
import {formatUnlocatedNote} from './formatUnlocatedNote';
import {
  answerAverageRating,
  answerFrequency,
  answerHours,
  answerLongestGap,
  answerSpending,
} from './measureAnswers';
import {answerSelection, DESCRIBED_SUBJECTS} from './selectionAnswers';
import {answerSubject} from './subjectAnswers';

interface StatusCount {
  status: ConcertStatus;
  count: number;
}

const ALL_STATUSES: ConcertStatus[] = [
  'attended',
  'upcoming',
  'missed',
  'cancelled',
];

function answerIntent(scope: AnswerScope): Promise<Answer> {
  const {query, concertCount} = scope;
  const {intent, subject, selection} = query;
  if (selection !== null) return answerSelection(scope, selection);
  switch (intent) {
    case 'spending':
    case 'averagePrice':
      return answerSpending(scope, intent);
    case 'averageRating':
      return answerAverageRating(scope);
    case 'averagePerYear':
      return answerFrequency(scope, 'year');
    case 'averagePerMonth':
      return answerFrequency(scope, 'month');
    case 'hours':
      return answerHours(scope);
    case 'longestGap':
      return answerLongestGap(scope);
    default: {
      const describesOneConcert =
        intent === 'list' &&
        concertCount === 1 &&
        DESCRIBED_SUBJECTS.includes(subject) &&
        !hasSubjectCondition(query);
      return subject === 'concerts' ||
        intent === 'exists' ||
        describesOneConcert
        ? answerConcerts(scope)
        : answerSubject(scope, subject);
    }
  }
}

/** Leaves out the statuses without a concert. */
async function countByStatus(
  {database, nowMs}: AnswerContext,
  filter: ConcertFilter,
  statuses: ConcertStatus[],
): Promise<StatusCount[]> {
  const counts = await Promise.all(
    statuses.map(async status => ({
      status,
      count: await countConcerts(
        database,
        {...filter, statuses: [status]},
        nowMs,
      ),
    })),
  );
  return counts.filter(({count}) => count > 0);
}

/** Also counts the concerts that only their status rules out, so that the answer denies none. */
async function answerNoMatch(
  resolvedQuery: ResolvedQuery,
  filter: ConcertFilter,
): Promise<Answer> {
  const otherCounts = hasSubjectCondition(resolvedQuery.query)
    ? []
    : await countByStatus(resolvedQuery, filter, ALL_STATUSES);
  const notes = otherCounts.map(({status, count}) =>
    formatCount({
      ...resolvedQuery,
      query: {...resolvedQuery.query, status},
      filter,
      concertCount: count,
    }),
  );
  return {text: joinSentences(t('noMatch'), ...notes), citedConcertIds: []};
}

async function answerResolvedQuery(
  resolvedQuery: ResolvedQuery,
  statuses: ConcertStatus[],
): Promise<Answer> {
  const {query} = resolvedQuery;
  const filter = await buildQueryFilter(resolvedQuery);
  const counts = await countByStatus(resolvedQuery, filter, statuses);
  const [first, second] = counts;
  if (first === undefined) return answerNoMatch(resolvedQuery, filter);
  return answerIntent({
    ...resolvedQuery,
    query: second ? query : {...query, status: first.status},
    filter: {...filter, statuses},
    concertCount: sumBy(counts, ({count}) => count),
  });
}

/** Runs `query` on the diary and words the result. A null `query` is a question that the provider could not read. */
export async function answerHistoryQuery(
  query: HistoryQuery | null,
  context: AnswerContext,
): Promise<Answer> {
  const nameGroups =
    query && (await resolveNames(context.database, query.names));
  if (query === null || nameGroups === null)
    return {text: t('unreadable'), citedConcertIds: []};

  const resolvedQuery = {...context, query, nameGroups};
  const statuses: ConcertStatus[] =
    query.status === 'attendedOrUpcoming'
      ? ['attended', 'upcoming']
      : [query.status];
  const {text, citedConcertIds} = await answerResolvedQuery(
    resolvedQuery,
    statuses,
  );
  const note = await formatUnlocatedNote(resolvedQuery, statuses);
  return {
    text: joinSentences(text, note).slice(0, MAX_CHAT_MESSAGE_LENGTH),
    citedConcertIds,
  };
}
