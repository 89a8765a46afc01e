import type {Database} from '@nozbe/watermelondb';
import type {MergeableTable} from '../queries/mergeSql';
import {planUserEdit} from './recordChanges';
import {writeChanges} from './writeChanges';

export function renameEntity(
  database: Database,
  table: MergeableTable,
  id: string,
  name: string,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, () => [planUserEdit(table, id, {name})]);
}

/** Writes only the pointer, so that a concert that another device adds to `sourceId` follows the merge. */
export function mergeEntity(
  database: Database,
  table: MergeableTable,
  sourceId: string,
  targetId: string,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, () => [
    planUserEdit(table, sourceId, {mergedIntoId: targetId}),
  ]);
}

export function unmergeEntity(
  database: Database,
  table: MergeableTable,
  sourceId: string,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, () => [
    planUserEdit(table, sourceId, {mergedIntoId: null}),
  ]);
}
