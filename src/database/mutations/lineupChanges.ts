import type {Database} from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type {LineupEntryInput} from '@stublight/domain/concerts/concertInput';
import {deriveId} from '@stublight/domain/records/recordIds';
import type {RecordFields} from '@stublight/domain/records/recordTypes';
import {LINEUP_SQL} from '../queries/lineupSql';
import {selectRows} from '../selectRows';
import {loadArtistResolver, type ArtistResolver} from './artistResolver';
import {pickChangedFields} from './pickChangedFields';
import {
  planCreation,
  planDeletion,
  planUserEdit,
  type RecordChange,
} from './recordChanges';

type LineupFields = RecordFields<'concert_artists'>;

interface ResolvedLineup {
  /** One entry for each distinct artist. */
  entries: LineupFields[];
  artistChanges: RecordChange[];
}

export function resolveLineup(
  concertId: string,
  lineup: LineupEntryInput[],
  resolveArtist: ArtistResolver,
): ResolvedLineup {
  const entries: LineupFields[] = [];
  const artistChanges: RecordChange[] = [];
  for (const {artist, role, wasSeen} of lineup) {
    const {artistId, changes} = resolveArtist(artist);
    artistChanges.push(...changes);
    if (!entries.some(entry => entry.artistId === artistId)) {
      entries.push({
        concertId,
        artistId,
        role,
        wasSeen,
        position: entries.length,
      });
    }
  }
  return {entries, artistChanges};
}

export function planLineupEntryCreation(entry: LineupFields): RecordChange {
  return planCreation(
    'concert_artists',
    deriveId(entry.concertId, entry.artistId),
    entry,
  );
}

/** Plans only what differs between `initialLineup` and `lineup`, so another device's concurrent edits stay. */
export async function planLineupUpdate(
  database: Database,
  concertId: string,
  initialLineup: LineupEntryInput[],
  lineup: LineupEntryInput[],
  nowMs: number,
): Promise<RecordChange[]> {
  const resolveArtist = await loadArtistResolver(
    database,
    [...initialLineup, ...lineup].map(entry => entry.artist),
  );
  const initialEntries = resolveLineup(
    concertId,
    initialLineup,
    resolveArtist,
  ).entries;
  const {entries, artistChanges} = resolveLineup(
    concertId,
    lineup,
    resolveArtist,
  );
  const storedRows = await selectRows<{id: string; artistId: string}>(
    database,
    sql`select id, artistId from ${LINEUP_SQL} where concertId = ${concertId}`,
  );

  const additions = entries
    .filter(
      ({artistId}) =>
        !initialEntries.some(entry => entry.artistId === artistId),
    )
    .map(planLineupEntryCreation);
  const updates = storedRows.flatMap(({id, artistId}) => {
    const initialEntry = initialEntries.find(
      candidate => candidate.artistId === artistId,
    );
    const entry = entries.find(candidate => candidate.artistId === artistId);
    if (initialEntry === undefined) return [];
    if (entry === undefined) return planDeletion('concert_artists', id, nowMs);
    // A kept entry can be a deleted one that showed because the lineup was empty.
    return planUserEdit('concert_artists', id, {
      ...pickChangedFields(initialEntry, entry),
      deletedAt: null,
    });
  });
  return [...artistChanges, ...additions, ...updates];
}
