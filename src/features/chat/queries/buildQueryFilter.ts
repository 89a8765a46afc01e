import {compact} from 'es-toolkit';
import sql, {join, type Sql} from 'sql-template-tag';
import type {HistoryQuery} from '@stublight/domain/assistant/historyQuery';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {addLocalDays} from '@stublight/domain/time/localDates';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {LINEUP_SQL} from '../../../database/queries/lineupSql';
import {buildMergedIdsSql} from '../../../database/queries/mergeSql';
import type {ResolvedQuery} from '../answers/AnswerScope';
import {isPlainName, type NameGroup, type ResolvedName} from './resolveNames';
import {selectIds} from './selectIds';
import {buildUnknownLocationCondition} from './unlocatedConcerts';

function buildNameCondition({filter, role}: ResolvedName, nowMs: number): Sql {
  if (role === null) return sql`(${buildConcertCondition(filter, nowMs)})`;
  return sql`concerts.id in (select concertId from ${LINEUP_SQL}
    where role = ${role} and storedArtistId in ${buildMergedIdsSql('artists', filter.seenArtistIds ?? [])})
    and ${buildConcertCondition(filter, nowMs)}`;
}

/** A concert without a country is not "outside the UK". */
function buildGroupCondition(
  {names, isExcluded}: NameGroup,
  nowMs: number,
): Sql {
  const matchesAny = join(
    names.map(name => buildNameCondition(name, nowMs)),
    ' or ',
  );
  if (!isExcluded) return sql`(${matchesAny})`;
  const isUnknown = join(
    names.map(({kind}) => buildUnknownLocationCondition(kind)),
    ' or ',
  );
  return sql`not (${matchesAny} or ${isUnknown})`;
}

export function getPeriodFilter({
  fromDate,
  toDate,
}: HistoryQuery): ConcertFilter {
  return {fromDate: fromDate ?? undefined, toDate: toDate ?? undefined};
}

/** Selects the dates before the period of `query`. */
export function getEarlierFilter({fromDate}: HistoryQuery): ConcertFilter {
  return fromDate === null ? {ids: []} : {toDate: addLocalDays(fromDate, -1)};
}

/** Returns the conditions that `ConcertFilter` has no field for. */
function listExtraConditions({query, nowMs}: ResolvedQuery): Sql[] {
  const periods = [getPeriodFilter(query), ...query.otherPeriods].map(period =>
    buildConcertCondition(period, nowMs),
  );
  return compact([
    query.isFestivalOnly && sql`concerts.festivalKey > ''`,
    periods.length > 1 && sql`(${join(periods, ' or ')})`,
  ]);
}

/** Conditions that one `ConcertFilter` cannot hold combine through concert ids. */
async function buildNameFilter(
  resolvedQuery: ResolvedQuery,
): Promise<ConcertFilter> {
  const {database, query, nowMs} = resolvedQuery;
  // "Most seen apart from Blur" leaves out the artist, not the concerts.
  const groups = resolvedQuery.nameGroups.filter(
    ({names, isExcluded}) =>
      !(
        isExcluded &&
        names[0].kind === 'artist' &&
        query.subject === 'artists' &&
        query.selection === null
      ),
  );
  const conditions = [
    ...groups.map(group => buildGroupCondition(group, nowMs)),
    ...listExtraConditions(resolvedQuery),
  ];
  if (conditions.length === 0) return {};
  const [group] = groups;
  if (conditions.length === 1 && group && isPlainName(group))
    return group.names[0].filter;
  return {
    ids: await selectIds(
      database,
      sql`select id from concerts where ${join(conditions, ' and ')}`,
    ),
  };
}

function getDateFilter(query: HistoryQuery): ConcertFilter {
  if (query.periodRule === 'notSeen') return getEarlierFilter(query);
  return query.otherPeriods.length === 0 ? getPeriodFilter(query) : {};
}

/** Returns the filter of every condition but the status. */
export async function buildQueryFilter(
  resolvedQuery: ResolvedQuery,
): Promise<ConcertFilter> {
  const {query} = resolvedQuery;
  return {
    ...getDateFilter(query),
    ...(await buildNameFilter(resolvedQuery)),
    month: query.month ?? undefined,
    monthDay: query.monthDay ?? undefined,
    weekday: query.weekday ?? undefined,
    minRating: query.minRating ?? undefined,
    maxRating: query.maxRating ?? undefined,
    favourite: query.isFavouriteOnly || undefined,
  };
}
