import type {Database} from '@nozbe/watermelondb';
import type {SQLiteQuery} from '@nozbe/watermelondb/adapters/sqlite';
import {sanitizedRaw} from '@nozbe/watermelondb/RawRecord';
import {chunk, mapValues, omit} from 'es-toolkit';
import type {
  SyncedRecord,
  TableName,
} from '@stublight/domain/records/recordTypes';
import {deleteQueryCache} from '../queryCache';
import {getColumnEncoders, type ColumnEncoder} from '../rowMapping';
import {quoteSqlText} from '../selectRows';

/** Old SQLite versions bind no more in one statement. */
const MAX_PARAMETER_COUNT = 999;

interface TableRecords {
  table: TableName;
  records: SyncedRecord[];
}

/** Returns the SQL literal that WatermelonDB gives each column of a new row, `_status` included. */
function getDefaultLiterals(
  database: Database,
  table: TableName,
): Record<string, string> {
  const row = sanitizedRaw({}, database.get(table).schema);
  return mapValues(row, (value: unknown) =>
    typeof value === 'string'
      ? quoteSqlText(value)
      : String(value === false ? 0 : value),
  );
}

function buildInsertQueries(
  database: Database,
  {table, records}: TableRecords,
  syncEncoders: ColumnEncoder[],
): SQLiteQuery[] {
  const encoders = [...getColumnEncoders(table), ...syncEncoders];
  const encodedNames = encoders.map(({name}) => name);
  const literals = omit(getDefaultLiterals(database, table), encodedNames);
  const columnNames = [...encodedNames, ...Object.keys(literals)]
    .map(name => `"${name}"`)
    .join();
  const rowSql = `(${[...encoders.map(() => '?'), ...Object.values(literals)].join()})`;
  const maxRowCount = Math.floor(MAX_PARAMETER_COUNT / encoders.length);
  return chunk(records, maxRowCount).map(chunkRecords => {
    const values: SQLiteQuery[1] = [];
    for (const record of chunkRecords)
      encoders.forEach(({encode}) => values.push(encode(record)));
    return [
      `insert into "${table}" (${columnNames}) values ${chunkRecords.map(() => rowSql).join()}`,
      values,
    ];
  });
}

/**
 * Inserts new records in one transaction, queued for sync unless `syncEncoders` sets
 * `_status`. For thousands, it takes half the time of `database.batch`, which builds
 * and caches a model for each.
 */
export async function insertRecords(
  database: Database,
  tableRecords: TableRecords[],
  syncEncoders: ColumnEncoder[] = [],
): Promise<void> {
  await database.adapter.unsafeExecute({
    sqls: tableRecords.flatMap(entry =>
      buildInsertQueries(database, entry, syncEncoders),
    ),
  });
  deleteQueryCache(database);
  // The app's observers ignore the change set and run their query again.
  for (const {table} of tableRecords) database.get(table).changes.next([]);
}
