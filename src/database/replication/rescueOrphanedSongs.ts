// Removing an artist from a lineup hides their songs, without deleting them. A song is
// orphaned if that happened on a device that did not have it yet.
import type {Database} from '@nozbe/watermelondb';
import {difference, differenceBy, groupBy, uniq, without} from 'es-toolkit';
import sql from 'sql-template-tag';
import type {
  ConcertArtist,
  SetlistItem,
} from '@stublight/domain/records/recordTypes';
import {findOccurrence} from '@stublight/domain/records/setlistItemIds';
import type {PullResponse} from '@stublight/domain/records/syncSchemas';
import {normalizeText} from '@stublight/domain/text/normalizeText';
import {planAutomaticEdit, type RecordChange} from '../mutations/recordChanges';
import {writeChanges} from '../mutations/writeChanges';
import {selectCanonicalIds} from '../queries/selectCanonicalIds';
import {
  excludeDeleted,
  selectCount,
  selectRecords,
  selectRecordsByIds,
  toSqlList,
} from '../selectRows';

interface HiddenSong {
  song: SetlistItem;
  removedEntry: ConcertArtist;
  /** All of the concert's entries, removed ones included. */
  entries: ConcertArtist[];
}

/** Returns those of `songs` whose artist has been removed from the stored lineup. */
async function selectHiddenSongs(
  database: Database,
  songs: SetlistItem[],
): Promise<HiddenSong[]> {
  if (songs.length === 0) return [];
  const canonicalIds = await selectCanonicalIds(database, 'artists');
  const getArtistId = ({artistId}: {artistId: string}): string =>
    canonicalIds.get(artistId) ?? artistId;
  const entriesByConcertId = groupBy(
    await selectRecords(
      database,
      'concert_artists',
      sql`concertId in ${toSqlList(uniq(songs.map(song => song.concertId)))} order by deletedAt is not null, deletedAt desc, id`,
    ),
    entry => entry.concertId,
  );
  return songs.flatMap(song => {
    const entries = entriesByConcertId[song.concertId] ?? [];
    const entry = entries.find(
      candidate => getArtistId(candidate) === getArtistId(song),
    );
    return entry?.deletedAt ? {song, removedEntry: entry, entries} : [];
  });
}

/** Returns the unpushed songs that still show, if `page` removes an entry. */
async function selectUnpushedSongs(
  database: Database,
  {records}: PullResponse,
): Promise<SetlistItem[]> {
  if (!records.concert_artists?.some(entry => entry.deletedAt !== null))
    return [];
  const songs = await selectRecords(
    database,
    'setlist_items',
    sql`_status = 'created'`,
  );
  const hiddenSongs = await selectHiddenSongs(database, songs);
  return difference(
    songs,
    hiddenSongs.map(({song}) => song),
  );
}

/** Returns the new songs of `page` whose artist was removed before their creation, or by this device. */
async function selectUnseenSongs(
  database: Database,
  {records}: PullResponse,
): Promise<SetlistItem[]> {
  const pulledSongs = (records.setlist_items ?? []) as SetlistItem[];
  if (pulledSongs.length === 0) return [];
  const storedSongs = await selectRecordsByIds(
    database,
    'setlist_items',
    pulledSongs.map(song => song.id),
  );
  const hiddenSongs = await selectHiddenSongs(
    database,
    differenceBy(pulledSongs, storedSongs, song => song.id),
  );
  if (hiddenSongs.length === 0) return [];

  // A removal by this device is still queued, or `page` returns it after its push.
  const ownEntryIds = new Set(
    [
      ...(await selectRecords(
        database,
        'concert_artists',
        sql`_status <> 'synced'`,
      )),
      ...(records.concert_artists ?? []),
    ].map(entry => entry.id),
  );
  return hiddenSongs
    .filter(
      ({song, removedEntry}) =>
        ownEntryIds.has(removedEntry.id) ||
        song.createdAt > (removedEntry.deletedAt ?? Infinity),
    )
    .map(({song}) => song);
}

/** Returns the ids of the songs that are orphaned if they are hidden once `page` is applied. */
export async function selectConcurrentSongIds(
  database: Database,
  page: PullResponse,
): Promise<string[]> {
  return [
    ...(await selectUnpushedSongs(database, page)),
    ...(await selectUnseenSongs(database, page)),
  ].map(song => song.id);
}

/** A correction removes an entry and creates one at its position in the same write. */
function findCorrectedEntry(
  removedEntry: ConcertArtist,
  entries: ConcertArtist[],
): ConcertArtist | undefined {
  const otherEntries = without(entries, removedEntry);
  const nextEntry = otherEntries.find(
    entry =>
      entry.createdAt === removedEntry.deletedAt &&
      entry.position === removedEntry.position,
  );
  return nextEntry?.deletedAt
    ? findCorrectedEntry(nextEntry, otherEntries)
    : nextEntry;
}

async function planRescue(
  database: Database,
  {song, removedEntry, entries}: HiddenSong,
): Promise<RecordChange[]> {
  const artistId = findCorrectedEntry(removedEntry, entries)?.artistId;
  if (artistId === undefined)
    return [
      planAutomaticEdit('concert_artists', removedEntry.id, {deletedAt: null}),
    ];
  const sameTitleCount = await selectCount(
    database,
    sql`select count(*) as count from setlist_items
        where concertId = ${song.concertId} and artistId = ${artistId}
          and normalizedTitle = ${normalizeText(song.title)} and ${excludeDeleted('setlist_items')}`,
  );
  // A reprise is a duplicate only if the corrected artist has the reprise too.
  return sameTitleCount > (findOccurrence(song) ?? 0)
    ? []
    : [planAutomaticEdit('setlist_items', song.id, {artistId})];
}

/** Moves each hidden song of `songIds` to its corrected artist or, without one, restores its artist. */
export async function rescueOrphanedSongs(
  database: Database,
  songIds: string[],
  nowMs: number,
): Promise<void> {
  if (songIds.length === 0) return;
  await writeChanges(database, nowMs, async () => {
    const songs = await selectRecords(
      database,
      'setlist_items',
      sql`id in ${toSqlList(songIds)} and ${excludeDeleted('setlist_items')}`,
    );
    const changes: RecordChange[] = [];
    for (const hiddenSong of await selectHiddenSongs(database, songs))
      changes.push(...(await planRescue(database, hiddenSong)));
    return changes;
  });
}
