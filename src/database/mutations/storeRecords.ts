import {Q, type Database, type Model} from '@nozbe/watermelondb';
import type {TableName} from '@stublight/domain/records/recordTypes';
import type {RecordsByTable} from '@stublight/domain/records/syncSchemas';
import {TABLE_NAMES} from '@stublight/domain/records/tables';
import {toDatabaseRow, type DatabaseRow} from '../rowMapping';
import {insertRecords} from './insertRecords';

const MIN_BULK_RECORD_COUNT = 200;

async function fetchModels(
  database: Database,
  table: TableName,
  ids: string[],
): Promise<Model[]> {
  if (ids.length === 0) return [];
  return database
    .get(table)
    .query(Q.where('id', Q.oneOf(ids)))
    .fetch();
}

function prepareRowUpdate(
  model: Model,
  {id: _id, ...columnValues}: DatabaseRow,
): Model {
  return model.prepareUpdate(() => {
    for (const [column, value] of Object.entries(columnValues))
      model._setRaw(column, value);
  });
}

/**
 * Stores whole, already stamped records in one batch and queues them for sync. Call it
 * inside `database.write`. It looks up only the ids for which `canExist` is true.
 */
export async function storeRecords(
  database: Database,
  recordsByTable: RecordsByTable,
  canExist: (id: string) => boolean = () => true,
): Promise<void> {
  const tableWrites = [];
  for (const table of TABLE_NAMES) {
    const records = recordsByTable[table] ?? [];
    if (records.length === 0) continue;
    const ids = records.map(record => record.id).filter(canExist);
    const models = await fetchModels(database, table, ids);
    tableWrites.push({
      table,
      records,
      modelsById: new Map(models.map(model => [model.id, model])),
    });
  }

  const isBulkInsert =
    tableWrites.every(({modelsById}) => modelsById.size === 0) &&
    tableWrites.some(({records}) => records.length >= MIN_BULK_RECORD_COUNT);
  if (isBulkInsert) return insertRecords(database, tableWrites);

  // WatermelonDB requires a prepared update to reach `batch` synchronously.
  const preparedModels = tableWrites.flatMap(({table, records, modelsById}) =>
    records.map(record => {
      const row = toDatabaseRow(table, record);
      const model = modelsById.get(record.id);
      return model
        ? prepareRowUpdate(model, row)
        : database.get(table).prepareCreateFromDirtyRaw(row);
    }),
  );
  if (preparedModels.length > 0) await database.batch(preparedModels);
}
