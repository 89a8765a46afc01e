import type {Database} from '@nozbe/watermelondb';
import sql, {type Sql} from 'sql-template-tag';
import {rankNames, type NameCount} from '@stublight/domain/stats/rankings';
import {excludeDeleted, selectRows} from '../selectRows';
import {selectTopCompanions, selectTopVenues} from './rankingQueries';

/** The `ConcertFilter` keys whose value is a name without a record of its own. */
export type NameField = 'companion' | 'city' | 'festivalName' | 'tourName';

function selectColumnCounts(
  database: Database,
  nameColumn: Sql,
  keyColumn: Sql,
): Promise<NameCount[]> {
  return selectRows(
    database,
    sql`select min(${nameColumn}) as name, count(*) as concertCount from concerts
        where ${keyColumn} <> '' and ${excludeDeleted('concerts')}
        group by ${keyColumn} order by concertCount desc, name`,
  );
}

/** Returns the diary's values of `field`, the most frequent first. */
export async function selectNameCounts(
  database: Database,
  field: NameField,
  nowMs: number,
): Promise<NameCount[]> {
  switch (field) {
    case 'companion':
      return selectTopCompanions(database, {}, nowMs);
    case 'city': {
      const venues = await selectTopVenues(database, {}, nowMs);
      return rankNames(venues.map(venue => ({...venue, name: venue.city})));
    }
    case 'festivalName':
      return selectColumnCounts(database, sql`festivalName`, sql`festivalKey`);
    case 'tourName':
      return selectColumnCounts(database, sql`tourName`, sql`tourKey`);
  }
}
