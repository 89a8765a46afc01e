import type {Database} from '@nozbe/watermelondb';
import sql, {raw} from 'sql-template-tag';
import {
  toScheduleInput,
  type ConcertSchedule,
} from '@stublight/domain/concerts/concertSchedule';
import type {DiaryIndex} from '@stublight/domain/csvImport/plan/diaryIndex';
import {LINEUP_SQL} from '../../../database/queries/lineupSql';
import {
  buildAliasesSql,
  type MergeableTable,
} from '../../../database/queries/mergeSql';
import {selectRows, excludeDeleted} from '../../../database/selectRows';

async function selectNameAliases(
  database: Database,
  table: MergeableTable,
): Promise<[string, string][]> {
  const rows = await selectRows<{name: string; canonicalName: string}>(
    database,
    sql`select merged.nameKey as name, canonical.nameKey as canonicalName
        from ${buildAliasesSql(table)} alias
        join ${raw(table)} merged on merged.id = alias.id
        join ${raw(table)} canonical on canonical.id = alias.canonicalId`,
  );
  return rows.map(row => [row.name, row.canonicalName]);
}

/** Only an edit gives `name` a timestamp. */
async function selectRenamedRecords(
  database: Database,
): Promise<Map<string, string>> {
  const isRenamed = sql`instr(fieldTimestamps, '"name"') > 0`;
  const rows = await selectRows<{id: string; nameKey: string}>(
    database,
    sql`select id, nameKey from artists where ${isRenamed}
        union all select id, nameKey from venues where ${isRenamed}`,
  );
  return new Map(rows.map(row => [row.id, row.nameKey]));
}

async function selectConcertIdentities(
  database: Database,
): Promise<DiaryIndex['concerts']> {
  const rows = await selectRows<
    ConcertSchedule &
      Record<'headlinerKey' | 'venueKey' | 'venueId' | 'city', string>
  >(
    database,
    sql`select concerts.localDate as localDate, concerts.datePrecision as datePrecision,
          concerts.startAt as startAt, null as endAt, concerts.timezone as timezone,
          venues.id as venueId, venues.nameKey as venueKey, venues.city as city,
          artists.nameKey as headlinerKey
        from ${LINEUP_SQL} lineup
        join concerts on concerts.id = lineup.concertId
        join venues on venues.id = concerts.venueId
        join artists on artists.id = lineup.artistId
        where ${excludeDeleted('concerts')} and (lineup.role = 'headliner' or lineup.position = 0)`,
  );
  return rows.map(row => {
    const {date, startTime} = toScheduleInput(row);
    const {headlinerKey, venueKey, venueId, city} = row;
    return {date, startTime, headlinerKey, venueKey, venueId, city};
  });
}

/** Leaves out the artists of deleted concerts, so that an undone import does not decide how names split. */
async function selectArtistNames(database: Database): Promise<string[]> {
  const rows = await selectRows<{name: string}>(
    database,
    sql`select name from artists where id in (
          select entry.artistId from concert_artists entry
          join concerts on concerts.id = entry.concertId
          where ${excludeDeleted('entry')} and ${excludeDeleted('concerts')}
          union all select artistId from wishlist_items where ${excludeDeleted('wishlist_items')}
        )`,
  );
  return rows.map(row => row.name);
}

export async function selectDiaryIndex(
  database: Database,
): Promise<DiaryIndex> {
  const [artistNames, concerts, artistAliases, venueAliases] =
    await Promise.all([
      selectArtistNames(database),
      selectConcertIdentities(database),
      selectNameAliases(database, 'artists'),
      selectNameAliases(database, 'venues'),
    ]);
  return {
    artistNames,
    concerts,
    artistAliases,
    venueAliases,
    renamedRecords: await selectRenamedRecords(database),
  };
}
