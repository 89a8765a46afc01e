import type {
  CreationFields,
  RecordFields,
  TableName,
} from '@stublight/domain/records/recordTypes';
import type {UserEditOptions} from '@stublight/domain/records/stampRecords';

/** One planned write. `writeChanges` stamps and commits it. */
export interface RecordChange {
  kind: 'creation' | 'userEdit' | 'automaticEdit';
  table: TableName;
  id: string;
  fields: Record<string, unknown>;
  options?: UserEditOptions;
  /** True if no stored record can have `id`, so that it needs no lookup. */
  hasNewId?: boolean;
}

type EditedFields<Table extends TableName> =
  Partial<RecordFields<Table>> | {deletedAt: number | null};

/** Creates the record or, if `id` exists, restores it and edits it to `fields`. */
export function planCreation<Table extends TableName>(
  table: Table,
  id: string,
  fields: CreationFields<Table>,
): RecordChange {
  return {kind: 'creation', table, id, fields};
}

/** Creates a record under an `id` that was just generated at random. */
export function planInsertion<Table extends TableName>(
  table: Table,
  id: string,
  fields: CreationFields<Table>,
): RecordChange {
  return {kind: 'creation', table, id, fields, hasNewId: true};
}

export function planUserEdit<Table extends TableName>(
  table: Table,
  id: string,
  fields: EditedFields<Table>,
  options?: UserEditOptions,
): RecordChange {
  return {kind: 'userEdit', table, id, fields, options};
}

/** Plans a write that the user did not ask for, which loses to any concurrent user edit. */
export function planAutomaticEdit<Table extends TableName>(
  table: Table,
  id: string,
  fields: EditedFields<Table>,
): RecordChange {
  return {kind: 'automaticEdit', table, id, fields};
}

export function planDeletion(
  table: TableName,
  id: string,
  nowMs: number,
): RecordChange {
  return planUserEdit(table, id, {deletedAt: nowMs});
}
