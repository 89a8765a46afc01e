import {
  addColumns,
  createTable,
  schemaMigrations,
  unsafeExecuteSql,
  type MigrationStep,
} from '@nozbe/watermelondb/Schema/migrations';
import {isNil} from 'es-toolkit';
import {getFieldDefaults} from '@stublight/domain/records/fieldDefaults';
import type {TableName} from '@stublight/domain/records/recordTypes';
import {SET_STALE_FLAG_SQL} from './refreshDerivedColumns';
import {buildTableSchema} from './schema';
import {SCHEMA_CHANGES} from './schemaChanges';
import {quoteSqlText} from './selectRows';

function toSqlLiteral(value: unknown): string {
  if (typeof value === 'number' || typeof value === 'boolean')
    return String(Number(value));
  return quoteSqlText(
    typeof value === 'string' ? value : JSON.stringify(value),
  );
}

/** Omits the columns that versions after `version` add. */
function planTableCreation(table: TableName, version: number): MigrationStep {
  const laterColumnNames = SCHEMA_CHANGES.filter(
    change => change.toVersion > version,
  )
    .flatMap(change => change.addedColumns)
    .flatMap(([columnTable, name]) => (columnTable === table ? name : []));
  return createTable({
    name: table,
    columns: buildTableSchema(table).columnArray.filter(
      column => !laterColumnNames.includes(column.name),
    ),
  });
}

function planColumnAddition(table: TableName, name: string): MigrationStep[] {
  const addition = addColumns({
    table,
    columns: buildTableSchema(table).columnArray.filter(
      column => column.name === name,
    ),
  });
  const defaultValue = getFieldDefaults(table)[name];
  if (isNil(defaultValue)) return [addition];
  return [
    addition,
    unsafeExecuteSql(
      `update "${table}" set "${name}" = ${toSqlLiteral(defaultValue)};`,
    ),
  ];
}

export const migrations = schemaMigrations({
  migrations: SCHEMA_CHANGES.map(({toVersion, addedTables, addedColumns}) => ({
    toVersion,
    steps: [
      ...addedTables.map(table => planTableCreation(table, toVersion)),
      ...addedColumns.flatMap(([table, name]) =>
        planColumnAddition(table, name),
      ),
      unsafeExecuteSql(SET_STALE_FLAG_SQL),
    ],
  })),
});
