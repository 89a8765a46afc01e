import {groupBy, isEqual} from 'es-toolkit';
import sql from 'sql-template-tag';
import {toScheduleInput} from '@stublight/domain/concerts/concertSchedule';
import {TABLE_NAMES} from '@stublight/domain/records/tables';
import {selectConcerts} from '../../../src/database/queries/concertQueries';
import {selectRecords} from '../../../src/database/selectRows';

export async function selectRecordsById(database) {
  const tables = await Promise.all(
    TABLE_NAMES.map(table => selectRecords(database, table, sql`1`)),
  );
  return new Map(tables.flat().map(record => [record.id, record]));
}

/** Includes the soft-deleted concerts. */
export async function selectAllConcerts(database) {
  const lists = await Promise.all(
    [false, true].map(isDeleted =>
      selectConcerts(database, {filter: {isDeleted}}, Date.now()),
    ),
  );
  return lists.flat();
}

/** The date is compared as wall-clock time, which an automatic timezone write must keep. */
function getUserValue(record, field) {
  return field === 'startAt' ? toScheduleInput(record) : record[field];
}

export function findStampedEdits(recordsBefore, recordsAfter) {
  return [...recordsAfter.values()].flatMap(record =>
    Object.entries(record.fieldTimestamps)
      .filter(
        // `findWrongCompanions` checks that field, which is a union.
        ([field, timestamp]) =>
          field !== 'companions' &&
          recordsBefore.get(record.id)?.fieldTimestamps[field] !== timestamp,
      )
      .map(([field, timestamp]) => ({
        id: record.id,
        concertId: record.concertId ?? record.id,
        field,
        timestamp,
        value: getUserValue(record, field),
      })),
  );
}

/** A device's timestamp for a field falls only when it corrects its fast clock. */
export function applyLoweredTimestamps(deviceEdits, recordsById) {
  for (const edit of deviceEdits) {
    const timestamp = recordsById.get(edit.id)?.fieldTimestamps[edit.field];
    edit.timestamp = Math.min(edit.timestamp, timestamp ?? Infinity);
  }
}

/** True for a lineup entry that a song restored, with an automatic write just after its removal. Correcting a fast clock lowers both to one timestamp. */
function isRestoredBySong({id, field, timestamp}, recordsById) {
  const entry = recordsById.get(id);
  return (
    field === 'deletedAt' &&
    entry?.role !== undefined &&
    entry.deletedAt === null &&
    [timestamp, timestamp + 1].includes(entry.fieldTimestamps.deletedAt) &&
    [...recordsById.values()].some(
      record => 'isEncore' in record && record.concertId === entry.concertId,
    )
  );
}

/** Returns the fields that do not hold a user edit with their highest timestamp. */
export function findLostEdits(userEdits, recordsById, purgedIds) {
  const remainingEdits = userEdits.filter(
    edit => !purgedIds.has(edit.concertId),
  );
  return Object.values(
    groupBy(remainingEdits, ({id, field}) => `${id} ${field}`),
  ).flatMap(edits => {
    const maxTimestamp = Math.max(...edits.map(edit => edit.timestamp));
    const latestEdits = edits.filter(edit => edit.timestamp === maxTimestamp);
    const record = recordsById.get(edits[0].id);
    return record &&
      latestEdits.some(({field, value}) =>
        isEqual(getUserValue(record, field), value),
      )
      ? []
      : latestEdits.filter(edit => !isRestoredBySong(edit, recordsById));
  });
}

/** Returns the stored concerts that lack a venue or an artist. */
export async function findIncompleteConcerts(database) {
  const resolvedIds = new Set(
    (await selectAllConcerts(database)).map(concert => concert.id),
  );
  return (await selectRecords(database, 'concerts', sql`1`)).filter(
    concert => !resolvedIds.has(concert.id),
  );
}
