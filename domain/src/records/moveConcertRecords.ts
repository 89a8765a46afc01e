import {deriveId} from './recordIds';
import type {SetlistItem, SyncedRecord, TableName} from './recordTypes';
import {deriveMovedSetlistItemId} from './setlistItemIds';

/** Returns `concert` under `id`, in no import and not shared. */
export function moveConcert(concert: SyncedRecord, id: string): SyncedRecord {
  const {coverAttachmentId} = concert;
  const hasMovedCover = id !== concert.id && coverAttachmentId !== null;
  return {
    ...concert,
    id,
    coverAttachmentId: hasMovedCover
      ? deriveId(id, String(coverAttachmentId))
      : coverAttachmentId,
    // The server holds the concerts of one import job to the free limit.
    importJobId: null,
    shareToken: null,
  };
}

/** Returns `child` under `concertId`, with an id that is the same on every device. */
export function moveChild(
  table: TableName,
  child: SyncedRecord,
  concertId: string,
): SyncedRecord {
  if (concertId === child.concertId) return child;
  const key = table === 'concert_artists' ? String(child.artistId) : child.id;
  const id =
    table === 'setlist_items'
      ? deriveMovedSetlistItemId(child as SetlistItem, concertId)
      : deriveId(concertId, key);
  return {...child, concertId, id};
}
