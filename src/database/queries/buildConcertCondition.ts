import sql, {join, type Sql} from 'sql-template-tag';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {ConcertStatus} from '@stublight/domain/records/recordTypes';
import {toNameKey} from '@stublight/domain/text/nameKey';
import {normalizeText} from '@stublight/domain/text/normalizeText';
import {joinNormalizedValues} from '../derivedColumns';
import {toSqlList, excludeDeleted} from '../selectRows';
import {LINEUP_SQL} from './lineupSql';
import {buildAliasesSql, buildMergedIdsSql} from './mergeSql';
import {buildHeardSongCondition} from './setlistSql';

type Filter = Required<ConcertFilter>;
type ConditionBuilders = {
  [Key in keyof Filter]: (value: Filter[Key], nowMs: number) => Sql;
};

const LAST_POSSIBLE_DATE_SQL = sql`case concerts.datePrecision
  when 'year' then date(concerts.localDate, '+1 year', '-1 day')
  when 'month' then date(concerts.localDate, '+1 month', '-1 day')
  else concerts.localDate end`;

/** The SQL form of `getConcertStatus`, which lets the `startAt` index serve Home. */
function buildStatusCondition(status: ConcertStatus, nowMs: number): Sql {
  switch (status) {
    case 'cancelled':
      return sql`concerts.status = 'cancelled'`;
    case 'upcoming':
      return sql`concerts.startAt > ${nowMs} and concerts.status <> 'cancelled'`;
    case 'missed':
      return sql`concerts.startAt <= ${nowMs} and concerts.status = 'missed'`;
    case 'attended':
      // Nearly every concert is past, and a scan reads them faster than the index.
      return sql`likely(concerts.startAt <= ${nowMs}) and concerts.status in ('upcoming', 'attended')`;
  }
}

function buildLineupCondition(condition: Sql): Sql {
  return sql`concerts.id in (select concertId from ${LINEUP_SQL} where ${condition})`;
}

/** `condition` applies to the canonical venue. */
function buildVenueCondition(condition: Sql): Sql {
  return sql`concerts.venueId in (
    select id from venues where ${condition} and id not in (select id from ${buildAliasesSql('venues')})
    union all
    select alias.id from ${buildAliasesSql('venues')} alias
    join venues canonical on canonical.id = alias.canonicalId where ${condition}
  )`;
}

const CONDITION_BUILDERS: ConditionBuilders = {
  ids: ids => sql`concerts.id in ${toSqlList(ids)}`,
  artistIds: ids =>
    buildLineupCondition(
      sql`storedArtistId in ${buildMergedIdsSql('artists', ids)}`,
    ),
  seenArtistIds: ids =>
    buildLineupCondition(
      sql`wasSeen and storedArtistId in ${buildMergedIdsSql('artists', ids)}`,
    ),
  venueIds: ids => sql`concerts.venueId in ${buildMergedIdsSql('venues', ids)}`,
  city: city =>
    buildVenueCondition(sql`normalizedCity = ${normalizeText(city)}`),
  country: country =>
    buildVenueCondition(sql`normalizedCountry = ${normalizeText(country)}`),
  fromDate: date => sql`concerts.localDate >= ${date}`,
  toDate: date =>
    sql`concerts.localDate <= ${date} and ${LAST_POSSIBLE_DATE_SQL} <= ${date}`,
  month: month =>
    sql`concerts.datePrecision <> 'year' and cast(substr(concerts.localDate, 6, 2) as integer) = ${month}`,
  weekday: weekday =>
    sql`concerts.monthDay <> '' and cast(strftime('%w', concerts.localDate) as integer) = ${weekday}`,
  monthDay: monthDay => sql`concerts.monthDay = ${monthDay}`,
  maxStartAt: startAt => sql`concerts.startAt <= ${startAt}`,
  statuses: (statuses, nowMs) =>
    statuses.length === 0
      ? sql`0`
      : join(
          statuses.map(status => buildStatusCondition(status, nowMs)),
          ' or ',
        ),
  favourite: favourite => sql`concerts.favourite = ${Number(favourite)}`,
  minRating: (rating, nowMs) =>
    sql`concerts.rating >= ${rating} and ${buildStatusCondition('attended', nowMs)}`,
  maxRating: (rating, nowMs) =>
    sql`concerts.rating between 1 and ${rating} and ${buildStatusCondition('attended', nowMs)}`,
  songTitle: title =>
    sql`concerts.id in (select concertId from setlist_items where normalizedTitle = ${normalizeText(title)} and ${buildHeardSongCondition('setlist_items')})`,
  companion: name =>
    sql`instr(concerts.normalizedCompanions, ${joinNormalizedValues([name])}) > 0`,
  festivalName: name => sql`concerts.festivalKey = ${toNameKey(name)}`,
  tourName: name => sql`concerts.tourKey = ${toNameKey(name)}`,
  hasPhotos: hasPhotos =>
    sql`(concerts.id in (select concertId from attachments where ${excludeDeleted('attachments')} and kind = 'photo')) = ${Number(hasPhotos)}`,
  currency: currency =>
    sql`concerts.currency = ${currency} and concerts.priceMinorUnits is not null`,
  importJobId: id => sql`concerts.importJobId = ${id}`,
  isDeleted: isDeleted =>
    isDeleted
      ? sql`concerts.deletedAt is not null`
      : sql`${excludeDeleted('concerts')}`,
};

function buildCondition<Key extends keyof Filter>(
  key: Key,
  value: Filter[Key] | undefined,
  nowMs: number,
): Sql[] {
  return value === undefined
    ? []
    : [sql`(${CONDITION_BUILDERS[key](value, nowMs)})`];
}

/** Returns the `where` condition of `filter` over the table `concerts`. */
export function buildConcertCondition(
  filter: ConcertFilter,
  nowMs: number,
): Sql {
  const fullFilter: ConcertFilter = {
    ...filter,
    isDeleted: filter.isDeleted ?? false,
  };
  const keys = Object.keys(CONDITION_BUILDERS) as (keyof Filter)[];
  return join(
    keys.flatMap(key => buildCondition(key, fullFilter[key], nowMs)),
    ' and ',
  );
}
