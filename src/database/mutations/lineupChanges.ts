import type {Database} from '@nozbe/watermelondb';
import {differenceBy} from 'es-toolkit';
import sql from 'sql-template-tag';
import type {LineupEntryInput} from '@stublight/domain/concerts/concertInput';
import {deriveId} from '@stublight/domain/records/recordIds';
import type {RecordFields} from '@stublight/domain/records/recordTypes';
import {findByName} from '@stublight/domain/text/nameKey';
import {LINEUP_SQL} from '../queries/lineupSql';
import {buildMergedIdsSql} from '../queries/mergeSql';
import {excludeDeleted, selectRows} from '../selectRows';
import {loadArtistResolver, type ArtistResolver} from './artistResolver';
import {pickChangedFields} from './pickChangedFields';
import {planRespelling} from './planRespelling';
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
  /** Maps the id of each `replacedArtist` to the other artist that it became. */
  replacementIds: Map<string, string>;
}

export function resolveLineup(
  concertId: string,
  lineup: LineupEntryInput[],
  resolveArtist: ArtistResolver,
): ResolvedLineup {
  const entries: LineupFields[] = [];
  const artistChanges: RecordChange[] = [];
  const replacementIds = new Map<string, string>();
  for (const {artist, replacedArtist, role, wasSeen} of lineup) {
    const {artistId, changes} = resolveArtist(artist);
    artistChanges.push(...changes);
    if (replacedArtist?.id === artistId)
      artistChanges.push(
        ...planRespelling(
          'artists',
          artistId,
          replacedArtist.name,
          artist.name,
        ),
      );
    else if (replacedArtist?.id)
      replacementIds.set(replacedArtist.id, artistId);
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
  return {entries, artistChanges, replacementIds};
}

/**
 * Restores an artist's earlier entry or else derives its id, so two devices that add
 * one artist write one record. Only the entries of a new concert have random ids.
 */
async function planLineupAdditions(
  database: Database,
  concertId: string,
  entries: LineupFields[],
): Promise<RecordChange[]> {
  if (entries.length === 0) return [];
  const storedRows = await selectRows<{id: string; artistId: string}>(
    database,
    sql`select id, artistId from concert_artists where concertId = ${concertId}
        order by deletedAt is not null, id`,
  );
  return entries.map(entry => {
    const storedRow = storedRows.find(row => row.artistId === entry.artistId);
    const id = storedRow?.id ?? deriveId(concertId, entry.artistId);
    return planCreation('concert_artists', id, entry);
  });
}

/** An artist who was removed and then typed again counts as corrected. */
function markRetypedArtists(
  initialLineup: LineupEntryInput[],
  lineup: LineupEntryInput[],
): LineupEntryInput[] {
  const removedArtists = initialLineup
    .map(entry => entry.artist)
    .filter(
      ({id}) =>
        !lineup.some(entry => (entry.replacedArtist ?? entry.artist).id === id),
    );
  return lineup.map(entry => ({
    replacedArtist: findByName(removedArtists, entry.artist.name),
    ...entry,
  }));
}

async function planSongMoves(
  database: Database,
  concertId: string,
  replacementIds: Map<string, string>,
): Promise<RecordChange[]> {
  const changes: RecordChange[] = [];
  for (const [replacedId, artistId] of replacementIds) {
    const rows = await selectRows<{id: string}>(
      database,
      sql`select id from setlist_items item
          where concertId = ${concertId} and artistId in ${buildMergedIdsSql('artists', [replacedId])}
            and ${excludeDeleted('item')} and normalizedTitle not in (
              select normalizedTitle from setlist_items existing
              where concertId = ${concertId} and artistId = ${artistId} and ${excludeDeleted('existing')}
            )`,
    );
    changes.push(
      ...rows.map(({id}) => planUserEdit('setlist_items', id, {artistId})),
    );
  }
  return changes;
}

export interface LineupUpdate {
  concertId: string;
  initialLineup: LineupEntryInput[];
  lineup: LineupEntryInput[];
}

async function planLineupUpdate(
  database: Database,
  {concertId, initialLineup, lineup}: LineupUpdate,
  resolveArtist: ArtistResolver,
  nowMs: number,
): Promise<RecordChange[]> {
  const initialEntries = resolveLineup(
    concertId,
    initialLineup,
    resolveArtist,
  ).entries;
  const {entries, artistChanges, replacementIds} = resolveLineup(
    concertId,
    markRetypedArtists(initialLineup, lineup),
    resolveArtist,
  );
  const storedRows = await selectRows<{id: string; artistId: string}>(
    database,
    sql`select id, artistId from ${LINEUP_SQL} where concertId = ${concertId}`,
  );

  const additions = await planLineupAdditions(
    database,
    concertId,
    differenceBy(entries, initialEntries, entry => entry.artistId),
  );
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
  const songMoves = await planSongMoves(database, concertId, replacementIds);
  return [...artistChanges, ...additions, ...updates, ...songMoves];
}

/** Plans only what differs between each `initialLineup` and `lineup`, so another device's concurrent edits stay. */
export async function planLineupUpdates(
  database: Database,
  updates: LineupUpdate[],
  nowMs: number,
): Promise<RecordChange[]> {
  const resolveArtist = await loadArtistResolver(
    database,
    updates
      .flatMap(({initialLineup, lineup}) => [...initialLineup, ...lineup])
      .map(entry => entry.artist),
  );
  const changes: RecordChange[] = [];
  for (const update of updates)
    changes.push(
      ...(await planLineupUpdate(database, update, resolveArtist, nowMs)),
    );
  return changes;
}
