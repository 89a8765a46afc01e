import type {Database} from '@nozbe/watermelondb';
import {differenceBy, groupBy, sortBy, uniqBy} from 'es-toolkit';
import type {DuplicateSuggestion} from '@stublight/domain/cleanup/findDuplicateSuggestions';
import {fillConcertFields} from '@stublight/domain/concerts/fillConcertFields';
import type {LineupEntry} from '@stublight/domain/concerts/resolvedConcert';
import type {Concert, SetlistItem} from '@stublight/domain/records/recordTypes';
import {findByName, toNameKey} from '@stublight/domain/text/nameKey';
import {planLineupUpdates} from '../../../database/mutations/lineupChanges';
import {
  planDeletion,
  planUserEdit,
  type RecordChange,
} from '../../../database/mutations/recordChanges';
import {selectRecordsByIds} from '../../../database/selectRows';
import {planReminderCreation} from '../../reminders/reminderMutations';
import {
  selectChildRecords,
  selectSongArtistNames,
} from '../queries/duplicateQueries';
import {planSetlistMerge} from './planSetlistMerge';

function planFieldMerge(kept: Concert, duplicates: Concert[]): RecordChange[] {
  let merged = kept;
  return duplicates.map(duplicate => {
    const edit = fillConcertFields(merged, duplicate);
    merged = {...merged, ...edit};
    return planUserEdit('concerts', kept.id, edit);
  });
}

function mergeLineups({kept, duplicates}: DuplicateSuggestion): LineupEntry[] {
  return uniqBy(
    [kept, ...duplicates].flatMap(concert => concert.lineup),
    entry => toNameKey(entry.artist.name),
  );
}

/** Returns a function that lists the records of some concerts. */
function indexByConcert<Child extends {id: string; concertId?: string}>(
  records: Child[],
): (concerts: {id: string}[]) => Child[] {
  const groups = groupBy(records, record => record.concertId ?? record.id);
  return concerts => concerts.flatMap(({id}) => groups[id] ?? []);
}

/** Gives each kept concert the fields, artists, songs, files and reminders of its duplicates, and deletes those. */
export async function planConcertMerges(
  database: Database,
  suggestions: DuplicateSuggestion[],
  nowMs: number,
): Promise<RecordChange[]> {
  const ids = suggestions
    .flatMap(({kept, duplicates}) => [kept, ...duplicates])
    .map(concert => concert.id);
  const records = await selectRecordsByIds(database, 'concerts', ids);
  const listRecords = indexByConcert(
    records.filter(({deletedAt}) => deletedAt === null),
  );
  const listSongs = indexByConcert(
    sortBy(await selectChildRecords(database, 'setlist_items', ids), [
      'position',
    ]),
  );
  const listAttachments = indexByConcert(
    await selectChildRecords(database, 'attachments', ids),
  );
  const listTracks = indexByConcert(
    await selectChildRecords(database, 'playlist_tracks', ids),
  );
  const listReminders = indexByConcert(
    await selectChildRecords(database, 'reminders', ids),
  );
  const artistNames = await selectSongArtistNames(database, ids);

  function planMerge(suggestion: DuplicateSuggestion): RecordChange[] {
    const {kept, duplicates} = suggestion;
    const [keptRecord] = listRecords([kept]);
    if (keptRecord === undefined) return [];
    const concertId = kept.id;
    const others = listRecords(duplicates);
    const artists = mergeLineups(suggestion).map(entry => entry.artist);
    const assignLineupArtist = (song: SetlistItem): SetlistItem => ({
      ...song,
      artistId:
        findByName(artists, artistNames.get(song.artistId) ?? '')?.id ??
        song.artistId,
    });
    const playlistOwners = [kept, ...others].filter(
      concert => listTracks([concert]).length > 0,
    );
    return [
      ...planFieldMerge(keptRecord, others),
      ...planSetlistMerge(
        concertId,
        [kept, ...others].map(concert =>
          listSongs([concert]).map(assignLineupArtist),
        ),
      ),
      ...listAttachments(others).map(({id}) =>
        planUserEdit('attachments', id, {concertId}),
      ),
      ...listTracks(playlistOwners.slice(0, 1)).map(({id}) =>
        planUserEdit('playlist_tracks', id, {concertId}),
      ),
      ...differenceBy(
        listReminders(others),
        listReminders([kept]),
        ({offsetMinutes}) => offsetMinutes,
      ).map(({offsetMinutes}) =>
        planReminderCreation({concertId, offsetMinutes}),
      ),
      ...others.map(({id}) => planDeletion('concerts', id, nowMs)),
    ];
  }

  const lineupUpdates = suggestions
    .filter(({kept}) => listRecords([kept]).length > 0)
    .map(suggestion => ({
      concertId: suggestion.kept.id,
      initialLineup: suggestion.kept.lineup,
      lineup: mergeLineups(suggestion),
    }))
    .filter(({initialLineup, lineup}) => lineup.length > initialLineup.length);
  return [
    ...suggestions.flatMap(planMerge),
    ...(await planLineupUpdates(database, lineupUpdates, nowMs)),
  ];
}
