import {takeWhile} from 'es-toolkit';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {selectCitedIds} from '../queries/selectCitedIds';
import {
  selectSubjectCounts,
  type Subject,
  type SubjectCount,
} from '../queries/selectSubjectCounts';
import {
  formatConcertCount,
  formatConditions,
  formatNamedArtists,
  t,
} from './answerFormatters';
import type {Answer, AnswerScope} from './AnswerScope';

/** Names of the maximum length stay within `MAX_CHAT_MESSAGE_LENGTH`. */
const MAX_LISTED_NAME_COUNT = 10;

function formatNames(names: string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const count = names.length - MAX_LISTED_NAME_COUNT;
  return count > 0
    ? t('answers.moreNames', {names: listedNames, count})
    : listedNames;
}

/** Without a limit, names every item that ties for the top. */
async function answerMostSeen(
  scope: AnswerScope,
  subject: Subject,
  items: SubjectCount[],
): Promise<Answer> {
  const {limit} = scope.query;
  const topCount = items[0]?.concertCount ?? 0;
  const topItems =
    limit === null
      ? takeWhile(items, item => item.concertCount === topCount)
      : items.slice(0, limit);
  const conditions = formatConditions(scope);
  const values = {
    noun: t(`subjects.${subject}`, {count: topItems.length}),
    scope: conditions && t('answers.scope', {conditions}),
  };
  const isTie = topItems.every(item => item.concertCount === topCount);
  const itemConditions = topItems
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(({filter}) => buildConcertCondition(filter, scope.nowMs));
  return {
    text: isTie
      ? t('answers.top', {
          ...values,
          count: topItems.length,
          names: formatNames(topItems.map(({name}) => name)),
          concerts: formatConcertCount(scope, topCount),
        })
      : t('answers.ranking', {
          ...values,
          names: formatNames(
            topItems.map(({name, concertCount}) =>
              t('answers.rankedName', {name, concertCount}),
            ),
          ),
        }),
    citedConcertIds: await selectCitedIds(scope, itemConditions),
  };
}

function formatItems(
  scope: AnswerScope,
  subject: Subject,
  items: SubjectCount[],
): string {
  const {intent, status} = scope.query;
  const names = formatNames(items.map(({name}) => name));
  const artist = formatNamedArtists(scope);
  if (
    subject === 'artists' &&
    artist &&
    intent === 'list' &&
    status === 'attended'
  )
    return t('answers.playedWith', {
      names,
      artist,
      otherConditions: formatConditions(scope, 'artist'),
    });

  const conditions = formatConditions(scope);
  const total = t(
    status === 'attended'
      ? `answers.totals.${subject}`
      : 'answers.totals.other',
    {
      items: `${items.length} ${t(`subjects.${subject}`, {count: items.length})}`,
      concerts: formatConcertCount(scope, scope.concertCount),
      conditions,
    },
  );
  return intent === 'count' ? `${total}.` : `${total}: ${names}.`;
}

/** Returns null if the scope's concerts have no item of `subject`. */
export async function answerSubject(
  scope: AnswerScope,
  subject: Subject,
): Promise<Answer | null> {
  const items = await selectSubjectCounts(scope, subject);
  if (items.length === 0) return null;
  if (scope.query.intent === 'mostSeen')
    return answerMostSeen(scope, subject, items);
  return {
    text: formatItems(scope, subject, items),
    citedConcertIds: await selectCitedIds(scope),
  };
}
