import {groupBy, orderBy} from 'es-toolkit';
import sql from 'sql-template-tag';
import type {HistoryQuery} from '@stublight/domain/assistant/historyQuery';
import {
  buildYearFilter,
  type ConcertFilter,
} from '@stublight/domain/concerts/concertFilter';
import {getSeriesKey} from '@stublight/domain/concerts/festivalEditions';
import {removeFestivalEdition} from '@stublight/domain/concerts/festivalNames';
import type {NameCount} from '@stublight/domain/stats/rankings';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {selectFestivalEditions} from '../../../database/queries/festivalQueries';
import {selectFirstSeenArtists} from '../../../database/queries/firstSeenQueries';
import {LINEUP_SQL} from '../../../database/queries/lineupSql';
import {selectPeriodCounts} from '../../../database/queries/periodQueries';
import {
  selectTopArtists,
  selectTopCities,
  selectTopCompanions,
  selectTopCountries,
  selectTopSongs,
  selectTopVenues,
} from '../../../database/queries/rankingQueries';
import {NO_LIMIT, selectRows} from '../../../database/selectRows';
import {formatMonth, formatWeekday} from '../answers/answerFormatters';
import type {AnswerScope} from '../answers/AnswerScope';

export type Subject = Exclude<HistoryQuery['subject'], 'concerts'>;

/** An artist and a venue have an `id`. */
type ItemCount = NameCount & {id?: string};

/** `filter` selects the concerts behind `concertCount`. */
export type SubjectCount = ItemCount & {filter: ConcertFilter};

function attachFilters<Item extends ItemCount>(
  items: Item[],
  buildFilter: (item: Item) => ConcertFilter,
): SubjectCount[] {
  return items.map(item => ({
    id: item.id,
    name: item.name,
    concertCount: item.concertCount,
    filter: buildFilter(item),
  }));
}

function selectArtists({
  database,
  filter,
  nowMs,
  query,
  nameGroups,
}: AnswerScope): Promise<(NameCount & {id: string})[]> {
  if (query.periodRule === 'firstSeen')
    return selectFirstSeenArtists(database, filter, nowMs);
  if (query.subjectRole === null)
    return selectTopArtists(database, filter, nowMs, NO_LIMIT);
  // An act opened for Blur even if the user arrived too late for it.
  const includesUnseen =
    query.intent === 'list' &&
    (query.selection !== null || nameGroups.some(({names}) => names[0].role));
  return selectRows(
    database,
    sql`select artists.id as id, artists.name as name, count(distinct concerts.id) as concertCount
        from ${LINEUP_SQL} lineup join concerts on concerts.id = lineup.concertId
        join artists on artists.id = lineup.artistId
        where lineup.role = ${query.subjectRole} and (lineup.wasSeen or ${Number(includesUnseen)})
          and ${buildConcertCondition(filter, nowMs)}
        group by artists.id order by concertCount desc, min(lineup.position), normalizedName`,
  );
}

async function selectSongs({
  database,
  filter,
  nowMs,
  nameGroups,
}: AnswerScope): Promise<SubjectCount[]> {
  const artistIds = nameGroups
    .flatMap(({names, isExcluded}) => (isExcluded ? [] : names))
    .flatMap(name => name.filter.seenArtistIds ?? []);
  return (await selectTopSongs(database, filter, nowMs, NO_LIMIT))
    .filter(
      ({artistId}) => artistIds.length === 0 || artistIds.includes(artistId),
    )
    .map(({title, concertCount}) => ({
      name: title,
      concertCount,
      filter: {songTitle: title},
    }));
}

/** `concertCount` counts editions, so a weekend is one visit. */
async function selectFestivals({
  database,
  filter,
  nowMs,
}: AnswerScope): Promise<SubjectCount[]> {
  const editions = await selectFestivalEditions(database, filter, nowMs);
  // The prefix keeps a name such as "constructor" clear of Object.prototype.
  const series = groupBy(editions, edition => `key:${getSeriesKey(edition)}`);
  const festivals = Object.values(series).map(visits => ({
    name: removeFestivalEdition(visits[0]?.name ?? ''),
    concertCount: visits.length,
    filter: {ids: visits.flatMap(({concertIds}) => concertIds)},
  }));
  return orderBy(festivals, ['concertCount'], ['desc']);
}

async function selectPeriods(
  {database, filter, nowMs}: AnswerScope,
  unit: Parameters<typeof selectPeriodCounts>[1],
  describePeriod: (period: number) => Omit<SubjectCount, 'concertCount'>,
): Promise<SubjectCount[]> {
  const counts = await selectPeriodCounts(database, unit, filter, nowMs);
  return orderBy(counts, ['concertCount', 'period'], ['desc', 'desc']).flatMap(
    ({period, concertCount}) =>
      period === null ? [] : {...describePeriod(period), concertCount},
  );
}

/** Returns each artist, venue or other `subject` of the scope's concerts, the most frequent first. */
export async function selectSubjectCounts(
  scope: AnswerScope,
  subject: Subject,
): Promise<SubjectCount[]> {
  const {database, filter, nowMs} = scope;
  switch (subject) {
    case 'artists':
      return attachFilters(await selectArtists(scope), ({id}) =>
        scope.query.subjectRole ? {artistIds: [id]} : {seenArtistIds: [id]},
      );
    case 'songs':
      return selectSongs(scope);
    case 'festivals':
      return selectFestivals(scope);
    case 'venues':
      return attachFilters(
        await selectTopVenues(database, filter, nowMs),
        ({id}) => ({venueIds: [id]}),
      );
    case 'cities':
      return attachFilters(
        await selectTopCities(database, filter, nowMs),
        ({venueIds}) => ({venueIds}),
      );
    case 'countries':
      return attachFilters(
        await selectTopCountries(database, filter, nowMs),
        ({name}) => ({country: name}),
      );
    case 'companions':
      return attachFilters(
        await selectTopCompanions(database, filter, nowMs),
        ({name}) => ({companion: name}),
      );
    case 'years':
      return selectPeriods(scope, 'year', year => ({
        name: String(year),
        filter: buildYearFilter(year),
      }));
    case 'months':
      return selectPeriods(scope, 'month', month => ({
        name: formatMonth(scope, month),
        filter: {month},
      }));
    case 'weekdays':
      return selectPeriods(scope, 'weekday', weekday => ({
        name: formatWeekday(scope, weekday),
        filter: {weekday},
      }));
  }
}
