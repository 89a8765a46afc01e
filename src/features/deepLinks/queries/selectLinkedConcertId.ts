import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {selectCurrentConcerts} from '../../../database/queries/selectCurrentConcerts';
import {selectRows} from '../../../database/selectRows';
import {matchSpokenName} from '../matchSpokenName';

interface NamedRecord {
  kind: 'artist' | 'concert';
  id: string;
  name: string;
}

async function selectConcertIdByName(
  database: Database,
  name: string,
  nowMs: number,
): Promise<string | null> {
  const candidates = await selectRows<NamedRecord>(
    database,
    sql`select 'artist' as kind, coalesce(mergedIntoId, id) as id, name from artists
        union all
        select 'concert', id, festivalName from concerts where festivalName is not null`,
  );
  const matches = matchSpokenName(candidates, name);
  const getMatchIds = (kind: NamedRecord['kind']): string[] =>
    matches.filter(match => match.kind === kind).map(match => match.id);
  const [concert] = await selectRows<{id: string}>(
    database,
    sql`select id from concerts
        where (${buildConcertCondition({artistIds: getMatchIds('artist')}, nowMs)})
           or (${buildConcertCondition({ids: getMatchIds('concert')}, nowMs)})
        order by status = 'cancelled', startAt <= ${nowMs}, abs(startAt - ${nowMs})
        limit 1`,
  );
  return concert?.id ?? null;
}

/**
 * Among the concerts of the artist or festival `name`, selects the next, or
 * else the latest. An empty `name` selects the concert that the widgets show.
 */
export async function selectLinkedConcertId(
  database: Database,
  name: string,
  nowMs: number,
): Promise<string | null> {
  if (name !== '') return selectConcertIdByName(database, name, nowMs);
  const [concert] = await selectCurrentConcerts(database, 1, nowMs);
  return concert?.id ?? null;
}
