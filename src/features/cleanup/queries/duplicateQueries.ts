import type {Database} from '@nozbe/watermelondb';
import {chunk, delay} from 'es-toolkit';
import sql from 'sql-template-tag';
import {
  findDuplicateSuggestions,
  type DuplicateSuggestion,
} from '@stublight/domain/cleanup/findDuplicateSuggestions';
import {MAX_ATTACHMENTS_PER_CONCERT} from '@stublight/domain/limits';
import type {TableRecord} from '@stublight/domain/records/recordTypes';
import {selectConcerts} from '../../../database/queries/concertQueries';
import {buildAliasesSql} from '../../../database/queries/mergeSql';
import {
  excludeDeleted,
  selectRecords,
  selectRows,
  toSqlList,
} from '../../../database/selectRows';
import {selectSkippedKeys} from './selectSkippedKeys';

/** About as many as are compared within a frame or two. */
const GROUP_BATCH_SIZE = 80;

/** Leaves out a group with more files than one concert holds, since its merge would lose some. */
async function selectCandidateBatches(database: Database): Promise<string[][]> {
  // `+` keeps SQLite off the index, which is slower than a scan for most of a table.
  const groups = await selectRows<{ids: string}>(
    database,
    sql`select group_concat(concerts.id) as ids from concerts
        left join ${buildAliasesSql('venues')} alias on alias.id = concerts.venueId
        join venues on venues.id = coalesce(alias.canonicalId, concerts.venueId)
        where ${excludeDeleted('concerts')}
          and +localDate in (select localDate from concerts group by localDate having count(*) > 1)
        group by +localDate, venues.nameKey
        having count(*) > 1 and sum((
          select count(*) from attachments where concertId = concerts.id and ${excludeDeleted('attachments')}
        )) <= ${MAX_ATTACHMENTS_PER_CONCERT}
        order by localDate desc`,
  );
  return chunk(groups, GROUP_BATCH_SIZE).map(batch =>
    batch.flatMap(group => group.ids.split(',')),
  );
}

/** Stops once it has found `minCount`. */
export async function selectDuplicateSuggestions(
  database: Database,
  nowMs: number,
  minCount = Infinity,
): Promise<DuplicateSuggestion[]> {
  const skippedKeys = await selectSkippedKeys(database);
  const suggestions: DuplicateSuggestion[] = [];
  for (const ids of await selectCandidateBatches(database)) {
    const concerts = await selectConcerts(database, {filter: {ids}}, nowMs);
    suggestions.push(...findDuplicateSuggestions(concerts, skippedKeys));
    if (suggestions.length >= minCount) break;
    await delay(0);
  }
  return suggestions;
}

export async function hasDuplicateConcerts(
  database: Database,
  nowMs: number,
): Promise<boolean> {
  return (await selectDuplicateSuggestions(database, nowMs, 1)).length > 0;
}

export function selectChildRecords<
  Table extends
    'setlist_items' | 'attachments' | 'playlist_tracks' | 'reminders',
>(
  database: Database,
  table: Table,
  concertIds: string[],
): Promise<TableRecord<Table>[]> {
  return selectRecords(
    database,
    table,
    sql`concertId in ${toSqlList(concertIds)} and ${excludeDeleted(table)}`,
  );
}

/** Maps the id of each artist with songs in these concerts to the name of its canonical record. */
export async function selectSongArtistNames(
  database: Database,
  concertIds: string[],
): Promise<Map<string, string>> {
  const rows = await selectRows<{id: string; name: string}>(
    database,
    sql`select distinct item.artistId as id, artists.name as name from setlist_items item
        left join ${buildAliasesSql('artists')} alias on alias.id = item.artistId
        join artists on artists.id = coalesce(alias.canonicalId, item.artistId)
        where concertId in ${toSqlList(concertIds)} and ${excludeDeleted('item')}`,
  );
  return new Map(rows.map(row => [row.id, row.name]));
}
