import type {Database} from '@nozbe/watermelondb';
import {pickBy, uniqBy} from 'es-toolkit';
import {MAX_FORMER_NAME_COUNT} from '@stublight/domain/limits';
import {fillVenueLocation} from '@stublight/domain/places/fillVenueLocation';
import type {LocatedFields} from '@stublight/domain/places/locateTasks';
import {getFieldGroups} from '@stublight/domain/records/fieldGroups';
import type {Venue} from '@stublight/domain/records/recordTypes';
import {toNameKey} from '@stublight/domain/text/nameKey';
import type {MergeableTable} from '../queries/mergeSql';
import {selectRecordsByIds} from '../selectRows';
import {planUserEdit, type RecordChange} from './recordChanges';
import {writeChanges} from './writeChanges';

const EMPTY_LOCATION: Required<LocatedFields> = {
  city: '',
  canonicalCity: null,
  region: '',
  country: '',
  lat: null,
  lng: null,
  locationPrecision: 'none',
  timezone: null,
  placeId: null,
};

export function renameEntity(
  database: Database,
  table: MergeableTable,
  id: string,
  name: string,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, async () => {
    const records = await selectRecordsByIds(database, table, [id]);
    return records.map(record => {
      const formerNames = uniqBy(
        [name, record.name, ...record.formerNames],
        toNameKey,
      ).slice(1, 1 + MAX_FORMER_NAME_COUNT);
      return planUserEdit(table, id, {name, formerNames});
    });
  });
}

async function selectVenueRecord(
  database: Database,
  id: string | null | undefined,
): Promise<Venue | undefined> {
  const [venue] = await selectRecordsByIds(database, 'venues', id ? [id] : []);
  return venue;
}

/**
 * Moves no concert: one that another device adds to `sourceId` follows the pointer
 * too. A kept venue takes the location fields that it lacks.
 */
export async function planEntityMerge(
  database: Database,
  table: MergeableTable,
  sourceId: string,
  targetId: string,
): Promise<RecordChange[]> {
  const pointerEdit = planUserEdit(table, sourceId, {mergedIntoId: targetId});
  if (table === 'artists') return [pointerEdit];
  const source = await selectVenueRecord(database, sourceId);
  const target = await selectVenueRecord(database, targetId);
  const location = source && target ? fillVenueLocation(target, source) : {};
  return [pointerEdit, planUserEdit(table, targetId, location)];
}

/** Also clears the location fields that the merge gave the kept venue, which have the pointer's timestamp. */
export async function planEntityUnmerge(
  database: Database,
  table: MergeableTable,
  sourceId: string,
): Promise<RecordChange[]> {
  const pointerEdit = planUserEdit(table, sourceId, {mergedIntoId: null});
  if (table === 'artists') return [pointerEdit];
  const source = await selectVenueRecord(database, sourceId);
  const target = await selectVenueRecord(database, source?.mergedIntoId);
  if (!source || !target) return [pointerEdit];
  const mergeTimestamp = source.fieldTimestamps.mergedIntoId;
  const filledFields = getFieldGroups(table)
    .filter(([field]) => target.fieldTimestamps[field] === mergeTimestamp)
    .flat();
  const location = pickBy(EMPTY_LOCATION, (_value, field) =>
    filledFields.includes(field),
  );
  return [pointerEdit, planUserEdit(table, target.id, location)];
}

export function mergeEntity(
  database: Database,
  table: MergeableTable,
  sourceId: string,
  targetId: string,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, () =>
    planEntityMerge(database, table, sourceId, targetId),
  );
}

export function unmergeEntity(
  database: Database,
  table: MergeableTable,
  sourceId: string,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, () =>
    planEntityUnmerge(database, table, sourceId),
  );
}
