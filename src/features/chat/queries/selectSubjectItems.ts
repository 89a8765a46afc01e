import {differenceBy} from 'es-toolkit';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {toNameKey} from '@stublight/domain/text/nameKey';
import type {AnswerScope} from '../answers/AnswerScope';
import {getEarlierFilter, getPeriodFilter} from './buildQueryFilter';
import type {NameGroup} from './resolveNames';
import {
  selectSubjectCounts,
  type Subject,
  type SubjectCount,
} from './selectSubjectCounts';

/** "Who played with Blur?" asks for the other artists, but "Who have I seen most, Blur or Pulp?" for those two. */
function isAskedFor(
  {id}: SubjectCount,
  {names, isExcluded}: NameGroup,
): boolean {
  if (names[0].kind !== 'artist') return true;
  const isNamed = names.some(({filter}) =>
    filter.seenArtistIds?.some(artistId => artistId === id),
  );
  const isChoice = names.length > 1 && !isExcluded && names[0].role === null;
  return isNamed === isChoice;
}

/** Selects the concerts whose items `periodRule` leaves out. */
function getRuledOutFilter(
  {query, filter}: AnswerScope,
  subject: Subject,
): ConcertFilter | undefined {
  if (query.periodRule === 'notSeen')
    return {...filter, ...getPeriodFilter(query)};
  // The artists' query applies this rule itself.
  if (query.periodRule === 'firstSeen' && subject !== 'artists')
    return {statuses: ['attended'], ...getEarlierFilter(query)};
  return undefined;
}

/** Returns the items of `subject` that meet the query's subject conditions, the most frequent first. */
export async function selectSubjectItems(
  scope: AnswerScope,
  subject: Subject,
): Promise<SubjectCount[]> {
  const {minTimes, maxTimes, subjectRole} = scope.query;
  const ruledOutFilter = getRuledOutFilter(scope, subject);
  const ruledOutItems = ruledOutFilter
    ? await selectSubjectCounts({...scope, filter: ruledOutFilter}, subject)
    : [];
  const artistGroups =
    subject === 'artists' && subjectRole !== 'headliner'
      ? scope.nameGroups
      : [];
  return differenceBy(
    await selectSubjectCounts(scope, subject),
    ruledOutItems,
    ({id, name}) => id ?? toNameKey(name),
  ).filter(
    item =>
      item.concertCount >= (minTimes ?? 0) &&
      item.concertCount <= (maxTimes ?? Infinity) &&
      artistGroups.every(group => isAskedFor(item, group)),
  );
}
