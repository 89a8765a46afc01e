import type {DatabaseAdapter, RawRecord} from '@nozbe/watermelondb';
import encodeBatch from '@nozbe/watermelondb/adapters/sqlite/encodeBatch';
import encodeQuery from '@nozbe/watermelondb/adapters/sqlite/encodeQuery';
import {
  encodeMigrationSteps,
  encodeSchema,
} from '@nozbe/watermelondb/adapters/sqlite/encodeSchema';
import type {BatchOperation} from '@nozbe/watermelondb/adapters/type';
import {sanitizedRaw} from '@nozbe/watermelondb/RawRecord';
import type {ResultCallback} from '@nozbe/watermelondb/utils/fp/Result';
import type {Database as SqlJsDatabase, ParamsObject, SqlValue} from 'sql.js';
import type {DatabaseAdapterFactory} from '../../src/platform/DatabaseAdapterFactory';

type AdapterOptions = Parameters<DatabaseAdapterFactory>[0];

function selectRows(
  connection: SqlJsDatabase,
  sql: string,
  parameters?: SqlValue[],
): ParamsObject[] {
  const statement = connection.prepare(sql, parameters);
  const rows = [];
  while (statement.step()) rows.push(statement.getAsObject());
  statement.free();
  return rows;
}

function migrateSchema(
  connection: SqlJsDatabase,
  {schema, migrations}: AdapterOptions,
): void {
  const storedVersion = Number(
    selectRows(connection, 'pragma user_version')[0]?.user_version,
  );
  const steps = migrations.sortedMigrations
    .filter(migration => migration.toVersion > storedVersion)
    .flatMap(migration => migration.steps);
  connection.exec(
    storedVersion === 0 ? encodeSchema(schema) : encodeMigrationSteps(steps),
  );
  connection.exec(`pragma user_version = ${schema.version}`);
}

function respondAsync<Value>(
  callback: ResultCallback<Value>,
  getValue: () => Value | Promise<Value>,
): void {
  Promise.resolve()
    .then(getValue)
    .then(
      value => callback({value}),
      error => callback({error}),
    );
}

function rejectUnsupportedCall(): never {
  throw new Error('The sql.js adapter does not implement this method');
}

/**
 * A WatermelonDB adapter that runs the phone's SQL on SQLite compiled to
 * WebAssembly. A write completes once `persistDatabase` has.
 */
export function createSqlJsAdapter(
  connection: SqlJsDatabase,
  options: AdapterOptions,
  persistDatabase?: () => Promise<void>,
): DatabaseAdapter {
  const {schema} = options;
  // WatermelonDB expects only the id of a record that it already holds.
  const cachedKeys = new Set<string>();

  function selectRecords(
    table: string,
    sql: string,
    parameters: SqlValue[],
  ): (string | RawRecord)[] {
    const tableSchema = schema.tables[table];
    if (tableSchema === undefined)
      throw new Error(`table ${table} is not in the schema`);
    return selectRows(connection, sql, parameters).map(row => {
      if (cachedKeys.has(`${table}#${row.id}`)) return String(row.id);
      cachedKeys.add(`${table}#${row.id}`);
      return sanitizedRaw(row, tableSchema);
    });
  }

  function selectIds(sql: string, parameters?: SqlValue[]): string[] {
    return selectRows(connection, sql, parameters).map(row => String(row.id));
  }

  function runInTransaction(executeStatements: () => void): void {
    connection.run('begin');
    try {
      executeStatements();
      connection.run('commit');
    } catch (error) {
      connection.run('rollback');
      throw error;
    }
  }

  function executeBatch(operations: BatchOperation[]): void {
    const groups = encodeBatch(operations, schema);
    runInTransaction(() => {
      for (const [, , sql, parameterLists] of groups) {
        const statement = connection.prepare(sql);
        parameterLists.forEach(parameters => statement.run(parameters));
        statement.free();
      }
    });
    for (const [cacheChange, table, , parameterLists] of groups) {
      for (const [id] of parameterLists) {
        if (cacheChange === 1) cachedKeys.add(`${table}#${id}`);
        if (cacheChange === -1) cachedKeys.delete(`${table}#${id}`);
      }
    }
  }

  function resetDatabase(): void {
    for (const table of selectIds(
      `select name as id from sqlite_master where type = 'table'`,
    ))
      connection.run(`drop table "${table}"`);
    connection.exec(encodeSchema(schema));
    cachedKeys.clear();
  }

  function respondAfterWrite(
    callback: ResultCallback<void>,
    executeWrite: () => void,
  ): void {
    respondAsync(callback, () => {
      executeWrite();
      return persistDatabase?.();
    });
  }

  migrateSchema(connection, options);
  return {
    ...options,
    dbName: 'stublight',
    find: (table, id, callback) =>
      respondAsync(
        callback,
        () =>
          selectRecords(table, `select * from "${table}" where id = ?`, [
            id,
          ])[0],
      ),
    query: (query, callback) =>
      respondAsync(callback, () =>
        selectRecords(query.table, ...encodeQuery(query)),
      ),
    queryIds: (query, callback) =>
      respondAsync(callback, () => selectIds(...encodeQuery(query))),
    unsafeQueryRaw: (query, callback) =>
      respondAsync(callback, () =>
        selectRows(connection, ...encodeQuery(query)),
      ),
    count: (query, callback) =>
      respondAsync(callback, () =>
        Number(selectRows(connection, ...encodeQuery(query, true))[0]?.count),
      ),
    getDeletedRecords: (table, callback) =>
      respondAsync(callback, () =>
        selectIds(`select id from "${table}" where _status = 'deleted'`),
      ),
    getLocal: (key, callback) =>
      respondAsync(callback, () =>
        selectRows(
          connection,
          'select value from local_storage where key = ?',
          [key],
        )[0]?.value?.toString(),
      ),
    batch: (operations, callback) =>
      respondAfterWrite(callback, () => executeBatch(operations)),
    setLocal: (key, value, callback) =>
      respondAfterWrite(callback, () =>
        connection.run('insert or replace into local_storage values (?, ?)', [
          key,
          value,
        ]),
      ),
    removeLocal: (key, callback) =>
      respondAfterWrite(callback, () =>
        connection.run('delete from local_storage where key = ?', [key]),
      ),
    unsafeResetDatabase: callback => respondAfterWrite(callback, resetDatabase),
    unsafeExecute: (operations, callback) =>
      respondAfterWrite(callback, () =>
        runInTransaction(() => {
          if (!('sqls' in operations))
            throw new Error('operations has no sqls');

          for (const [sql, parameters] of operations.sqls)
            connection.run(sql, parameters as SqlValue[]);
        }),
      ),
    destroyDeletedRecords: rejectUnsupportedCall,
    unsafeLoadFromSync: rejectUnsupportedCall,
    provideSyncJson: rejectUnsupportedCall,
  };
}
