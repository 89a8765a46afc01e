import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {
  selectRows,
  toSqlList,
  excludeDeleted,
} from '../../../database/selectRows';

/** Returns the names of the artists and venues in a filter, keyed by id. */
export async function selectFilterNames(
  database: Database,
  {artistIds = [], seenArtistIds = [], venueIds = []}: ConcertFilter,
): Promise<Record<string, string>> {
  const rows = await selectRows<{id: string; name: string}>(
    database,
    sql`select id, name from artists where id in ${toSqlList([...artistIds, ...seenArtistIds])}
        union all
        select id, name from venues where id in ${toSqlList(venueIds)}`,
  );
  return Object.fromEntries(rows.map(({id, name}) => [id, name]));
}

/** Returns the years that have a concert of any status, the latest first. */
export async function selectConcertYears(
  database: Database,
): Promise<number[]> {
  const rows = await selectRows<{year: number}>(
    database,
    sql`select distinct cast(substr(localDate, 1, 4) as integer) as year
        from concerts where ${excludeDeleted('concerts')} order by year desc`,
  );
  return rows.map(row => row.year);
}
