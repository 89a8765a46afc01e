import type {Database} from '@nozbe/watermelondb';
import type {SQLiteArg, SQLiteQuery} from '@nozbe/watermelondb/adapters/sqlite';
import {sanitizedRaw} from '@nozbe/watermelondb/RawRecord';
import {chunk, partition, range} from 'es-toolkit';
import type {
  SyncedRecord,
  TableName,
} from '@stublight/domain/records/recordTypes';
import {deleteQueryCache} from '../queryCache';
import {getColumnEncoders, type ColumnEncoder} from '../rowMapping';

/** Old SQLite versions bind no more in one statement. */
const MAX_PARAMETER_COUNT = 999;

interface TableRecords {
  table: TableName;
  records: SyncedRecord[];
}

interface Column {
  name: string;
  values: SQLiteArg[];
}

/** Encodes a field only once if all records share its value. */
function encodeValues(
  records: SyncedRecord[],
  {name, encode}: ColumnEncoder,
): SQLiteArg[] {
  const value = records[0]?.[name];
  const isShared =
    value !== undefined && records.every(record => record[name] === value);
  return (isShared ? records.slice(0, 1) : records).map(encode);
}

/** A column without an encoder has one value: WatermelonDB's default for a new row. */
function encodeColumns(
  database: Database,
  {table, records}: TableRecords,
  syncEncoders: ColumnEncoder[],
): Column[] {
  const encoders = [...getColumnEncoders(table), ...syncEncoders];
  const defaultRow = sanitizedRaw({id: ''}, database.get(table).schema);
  return Object.entries(defaultRow).map(([name, defaultValue]) => {
    const encoder = encoders.find(candidate => candidate.name === name);
    return {
      name,
      values: encoder ? encodeValues(records, encoder) : [defaultValue],
    };
  });
}

function isConstantColumn({name, values}: Column): boolean {
  return name !== 'id' && values.every(value => value === values[0]);
}

function joinPlaceholders(columns: Column[]): string {
  return columns.map(() => '?').join();
}

/**
 * Most columns have one value in all rows, which a statement binds once. `or fail` spares
 * SQLite a journal for each statement: after an error, the whole transaction rolls back.
 */
function buildInsertQueries(
  {table, records}: TableRecords,
  columns: Column[],
): SQLiteQuery[] {
  const [constantColumns, variableColumns] = partition(
    columns,
    isConstantColumn,
  );
  const columnNames = [...constantColumns, ...variableColumns]
    .map(({name}) => `"${name}"`)
    .join();
  const rowSql = `(${joinPlaceholders(variableColumns)})`;
  const maxRowCount = Math.floor(
    (MAX_PARAMETER_COUNT - constantColumns.length) / variableColumns.length,
  );
  return chunk(range(records.length), maxRowCount).map(rowIndexes => {
    const parameters = constantColumns.map(({values}) => values[0] ?? null);
    for (const rowIndex of rowIndexes)
      variableColumns.forEach(({values}) =>
        parameters.push(values[rowIndex] ?? null),
      );
    return [
      `insert or fail into "${table}" (${columnNames})
       select ${joinPlaceholders(constantColumns)}, * from (values ${rowIndexes.map(() => rowSql).join()})`,
      parameters,
    ];
  });
}

/**
 * Inserts new records in one transaction, queued for sync unless `syncEncoders` sets
 * `_status`. For thousands, it is much faster than `database.batch`, which builds
 * and caches a model for each.
 */
export async function insertRecords(
  database: Database,
  tableRecords: TableRecords[],
  syncEncoders: ColumnEncoder[] = [],
): Promise<void> {
  await database.adapter.unsafeExecute({
    sqls: tableRecords.flatMap(entry =>
      buildInsertQueries(entry, encodeColumns(database, entry, syncEncoders)),
    ),
  });
  deleteQueryCache(database);
  // The app's observers ignore the change set and run their query again.
  for (const {table} of tableRecords) database.get(table).changes.next([]);
}
