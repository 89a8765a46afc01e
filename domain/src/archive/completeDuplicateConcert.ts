import {memoize} from 'es-toolkit';
import {fillConcertFields} from '../concerts/fillConcertFields';
import {fillVenueLocation} from '../places/fillVenueLocation';
import type {SetlistItem, SyncedRecord} from '../records/recordTypes';
import {applyUserEdit} from '../records/stampRecords';
import {getTableRecords, type RecordsByTable} from '../records/syncSchemas';
import {normalizeText} from '../text/normalizeText';
import type {EntityLookup} from './entityLookup';

/** One concert with its child records on each side, all under the stored concert's id. */
interface DuplicateRecords {
  archived: RecordsByTable;
  stored: RecordsByTable;
  entities: EntityLookup;
  nowMs: number;
}

function appendRecords<Ordered extends {id: string; position: number}>(
  records: Ordered[],
  storedRecords: Ordered[],
): Ordered[] {
  const offset =
    Math.max(-1, ...storedRecords.map(({position}) => position)) + 1;
  return records
    .filter(record => !storedRecords.some(({id}) => id === record.id))
    .map(record => ({...record, position: record.position + offset}));
}

function filterByArtist<Child extends {artistId: string}>(
  children: Child[],
  artistId: string,
  {getArtistKey}: EntityLookup,
): Child[] {
  const nameKey = getArtistKey(artistId);
  return children.filter(child => getArtistKey(child.artistId) === nameKey);
}

function completeLineup({
  archived,
  stored,
  entities,
}: DuplicateRecords): SyncedRecord[] {
  const storedLineup = getTableRecords(stored, 'concert_artists');
  const missingEntries = getTableRecords(archived, 'concert_artists').filter(
    ({artistId, deletedAt}) =>
      deletedAt === null &&
      filterByArtist(storedLineup, artistId, entities).length === 0,
  );
  return appendRecords(missingEntries, storedLineup);
}

function completeSetlists({
  archived,
  stored,
  entities,
  nowMs,
}: DuplicateRecords): SyncedRecord[] {
  const storedLineup = getTableRecords(stored, 'concert_artists');
  const storedItems = getTableRecords(stored, 'setlist_items');
  const normalizeTitle = memoize(normalizeText);
  const missingItems: SetlistItem[] = [];
  const editedItems: SyncedRecord[] = [];
  for (const item of getTableRecords(archived, 'setlist_items')) {
    const [storedItem] = filterByArtist(
      storedItems.filter(
        ({title}) => normalizeTitle(title) === normalizeTitle(item.title),
      ),
      item.artistId,
      entities,
    );
    if (storedItem === undefined) {
      const [{artistId} = item] = filterByArtist(
        storedLineup,
        item.artistId,
        entities,
      );
      missingItems.push({...item, artistId});
    } else if (storedItem.note === null && item.note !== null) {
      editedItems.push(
        applyUserEdit('setlist_items', storedItem, {note: item.note}, nowMs),
      );
    }
  }
  return [...editedItems, ...appendRecords(missingItems, storedItems)];
}

/** Returns the records that give the stored concert what only its archived duplicate has. */
export function completeDuplicateConcert(
  duplicate: DuplicateRecords,
): RecordsByTable {
  const {archived, stored, entities, nowMs} = duplicate;
  const [archivedConcert] = getTableRecords(archived, 'concerts');
  const [concert] = getTableRecords(stored, 'concerts');
  if (!archivedConcert || !concert)
    throw new RangeError('duplicate lacks a concert on one side');
  const venue = entities.getVenue(concert.venueId);
  const location = fillVenueLocation(
    venue,
    entities.getVenue(archivedConcert.venueId),
  );
  return {
    venues: [applyUserEdit('venues', venue, location, nowMs)],
    concerts: [
      applyUserEdit(
        'concerts',
        concert,
        fillConcertFields(concert, archivedConcert),
        nowMs,
      ),
    ],
    concert_artists: completeLineup(duplicate),
    setlist_items: completeSetlists(duplicate),
    attachments: archived.attachments,
    playlist_tracks: stored.playlist_tracks ? [] : archived.playlist_tracks,
    reminders: stored.reminders ? [] : archived.reminders,
  };
}
