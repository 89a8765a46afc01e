import sql, {raw, type Sql} from 'sql-template-tag';
import type {NameKind} from '@stublight/domain/assistant/historyQuery';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {buildAliasesSql} from '../../../database/queries/mergeSql';
import {selectCount} from '../../../database/selectRows';
import type {AnswerScope} from '../answers/AnswerScope';

/** Each is also a column of `venues`. */
export type LocationKind = 'city' | 'region' | 'country';

export function isLocationKind(
  kind: NameKind | undefined,
): kind is LocationKind {
  return kind === 'city' || kind === 'region' || kind === 'country';
}

/** Matches the concerts whose venue lacks `kind`. It matches none if `kind` is no location. */
export function buildUnknownLocationCondition(kind: NameKind): Sql {
  if (!isLocationKind(kind)) return sql`0`;
  return sql`concerts.venueId in (
    select venue.id from venues venue
    left join ${buildAliasesSql('venues')} alias on alias.id = venue.id
    join venues canonical on canonical.id = coalesce(alias.canonicalId, venue.id)
    where canonical.${raw(kind)} = '')`;
}

export function countUnlocatedConcerts(
  {database, filter, nowMs}: Pick<AnswerScope, 'database' | 'filter' | 'nowMs'>,
  kind: LocationKind,
): Promise<number> {
  return selectCount(
    database,
    sql`select count(*) as count from concerts
        where ${buildUnknownLocationCondition(kind)} and ${buildConcertCondition(filter, nowMs)}`,
  );
}
