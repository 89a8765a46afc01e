import {pick} from 'es-toolkit';
import {applyCompanionToggles} from './companionToggles';
import {logConcertEdit, type SeenFields} from './editLogs';
import {SERVER_OWNED_FIELDS} from './fieldGroups';
import {mergeRecords} from './mergeRecords';
import type {Concert, SyncedRecord, TableName} from './recordTypes';
import {applyAutomaticEdit} from './stampRecords';

/** A newer value that comes without a log counts as an edit of the server's value. */
function findUnloggedEdits(device: Concert, server: Concert): SeenFields {
  const isNewer = (field: keyof SeenFields): boolean =>
    (device.fieldTimestamps[field] ?? 0) > (server.fieldTimestamps[field] ?? 0);
  const seenFields: SeenFields = {};
  if (device.notesVersions === null && isNewer('notes'))
    seenFields.notes = server.notes;
  if (device.companionToggles === null && isNewer('companions'))
    seenFields.companions = server.companions;
  return seenFields;
}

/**
 * Merges a device's version with the server's, which decides the server-owned
 * fields. An automatic write then brings `companions` in line with its log.
 */
export function mergeWithServerRecord(
  table: TableName,
  deviceRecord: SyncedRecord,
  serverRecord: SyncedRecord,
): SyncedRecord {
  const merged = mergeRecords(table, deviceRecord, serverRecord);
  if (table !== 'concerts') return merged;
  const concert = logConcertEdit(
    {...merged, ...pick(serverRecord, SERVER_OWNED_FIELDS)} as Concert,
    findUnloggedEdits(deviceRecord as Concert, serverRecord as Concert),
  );
  return applyAutomaticEdit(table, concert, {
    companions: applyCompanionToggles(concert),
  });
}
