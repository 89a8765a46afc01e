import {compact, takeWhile, without} from 'es-toolkit';
import {hasSubjectCondition} from '@stublight/domain/assistant/historyQuery';
import {sumConcertCounts} from '@stublight/domain/stats/rankings';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {selectCitedIds} from '../queries/selectCitedIds';
import type {Subject, SubjectCount} from '../queries/selectSubjectCounts';
import {selectSubjectItems} from '../queries/selectSubjectItems';
import {
  formatConcertCount,
  formatConditions,
  formatNamedArtists,
  formatPeriod,
  t,
} from './answerFormatters';
import type {Answer, AnswerScope} from './AnswerScope';
import {answerMissingData} from './concertAnswers';

const MAX_LISTED_NAME_COUNT = 10;

export function formatItemNames(items: {name: string}[]): string {
  const names = items
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(({name}) => name)
    .join(', ');
  const count = items.length - MAX_LISTED_NAME_COUNT;
  return count > 0 ? t('answers.moreNames', {names, count}) : names;
}

/** Returns "venues", "support act" or "other artists". */
export function formatSubject(
  scope: AnswerScope,
  subject: Subject,
  count: number,
): string {
  const isOtherArtists =
    subject === 'artists' && formatNamedArtists(scope) !== '';
  const noun =
    scope.query.subjectRole ?? (isOtherArtists ? 'otherArtists' : subject);
  return t(`subjects.${noun}`, {count});
}

export function formatItemCount(
  scope: AnswerScope,
  subject: Subject,
  count: number,
): string {
  return `${scope.formatters.formatNumber(count)} ${formatSubject(scope, subject, count)}`;
}

/** Restates the conditions on the items, as in " at least 3 times, but not in 2024". */
function formatItemConditions(scope: AnswerScope): string {
  const {minTimes, maxTimes, periodRule} = scope.query;
  const isExact = minTimes === maxTimes;
  return compact([
    minTimes &&
      t(isExact ? 'conditions.times' : 'conditions.minTimes', {
        count: minTimes,
      }),
    maxTimes && !isExact && t('conditions.maxTimes', {count: maxTimes}),
    periodRule && t(`conditions.${periodRule}`, {period: formatPeriod(scope)}),
  ]).join('');
}

function selectItemConcertIds(
  scope: AnswerScope,
  items: SubjectCount[],
): Promise<string[]> {
  return selectCitedIds(
    scope,
    items
      .slice(0, MAX_LISTED_NAME_COUNT)
      .map(({filter}) => buildConcertCondition(filter, scope.nowMs)),
  );
}

/** Without a limit, names every item that ties for the top. */
async function answerMostSeen(
  scope: AnswerScope,
  subject: Subject,
  items: SubjectCount[],
): Promise<Answer> {
  const {limit, status} = scope.query;
  const topCount = items[0]?.concertCount ?? 0;
  const topItems =
    limit === null
      ? takeWhile(items, item => item.concertCount === topCount)
      : items.slice(0, limit);
  const conditions = formatConditions(scope);
  const itemConditions = formatItemConditions(scope);
  const values = {
    noun: formatSubject(scope, subject, topItems.length),
    scope: compact([
      itemConditions && t('answers.itemScope', {itemConditions}),
      (conditions || status !== 'attended') &&
        t('answers.scope', {
          noun: t(`concerts.${status}`, {count: 0}),
          conditions,
        }),
    ]).join(''),
  };
  const isTie = topItems.every(item => item.concertCount === topCount);
  const rankedItems = topItems.map(({name, concertCount}) => ({
    name: t('answers.rankedName', {name, concertCount}),
  }));
  return {
    text: isTie
      ? t('answers.top', {
          ...values,
          count: topItems.length,
          names: formatItemNames(topItems),
          concerts:
            subject === 'festivals'
              ? t('answers.visits', {count: topCount})
              : formatConcertCount(scope, topCount),
        })
      : t('answers.ranking', {...values, names: formatItemNames(rankedItems)}),
    citedConcertIds: await selectItemConcertIds(scope, topItems),
  };
}

/** Words the artists who shared a lineup with the one that the question names. Returns undefined for other questions. */
function formatSharedLineup(
  scope: AnswerScope,
  names: string,
): string | undefined {
  const {query, nameGroups} = scope;
  const [group, otherGroup] = nameGroups.filter(
    ({names: [{kind}]}) => kind === 'artist',
  );
  const isPlainList =
    query.intent === 'list' &&
    query.status === 'attended' &&
    formatItemConditions(scope) === '';
  if (
    !isPlainList ||
    !group ||
    otherGroup ||
    group.isExcluded ||
    group.names.length > 1
  )
    return undefined;
  const [{name: artist, role}] = group.names;
  const hasOppositeRole =
    role !== null && query.subjectRole !== null && role !== query.subjectRole;
  if (!hasOppositeRole && (role ?? query.subjectRole) !== null)
    return undefined;
  return t(`answers.sharedLineup.${query.subjectRole ?? 'any'}`, {
    names,
    artist,
    otherConditions: formatConditions({
      ...scope,
      nameGroups: without(nameGroups, group),
    }),
  });
}

function formatItems(
  scope: AnswerScope,
  subject: Subject,
  items: SubjectCount[],
): string {
  const {intent, status} = scope.query;
  const names = formatItemNames(items);
  const sharedLineup =
    subject === 'artists' && formatSharedLineup(scope, names);
  if (sharedLineup) return sharedLineup;

  const total = t(
    status === 'attended'
      ? `answers.totals.${subject}`
      : 'answers.totals.other',
    {
      items: formatItemCount(scope, subject, items.length),
      visits: t('answers.visits', {count: sumConcertCounts(items)}),
      concerts: formatConcertCount(scope, scope.concertCount),
      conditions: formatConditions(scope),
    },
  );
  return `${total}${formatItemConditions(scope)}${intent === 'count' ? '' : `: ${names}`}.`;
}

export async function answerSubject(
  scope: AnswerScope,
  subject: Subject,
): Promise<Answer> {
  const items = await selectSubjectItems(scope, subject);
  if (items.length === 0) {
    const itemConditions = formatItemConditions(scope);
    const noun = formatSubject(scope, subject, 0);
    if (itemConditions === '') return answerMissingData(scope, noun);
    const conditions = formatConditions(scope);
    return {
      text: t('answers.noItems', {noun, conditions, itemConditions}),
      citedConcertIds: [],
    };
  }
  if (scope.query.intent === 'mostSeen')
    return answerMostSeen(scope, subject, items);
  return {
    text: formatItems(scope, subject, items),
    citedConcertIds: await (hasSubjectCondition(scope.query)
      ? selectItemConcertIds(scope, items)
      : selectCitedIds(scope)),
  };
}
