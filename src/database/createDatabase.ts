import {Database, Model} from '@nozbe/watermelondb';
import {TABLE_NAMES} from '@stublight/domain/records/tables';
import type {DatabaseAdapterFactory} from '../platform/DatabaseAdapterFactory';
import {migrations} from './migrations';
import {schema} from './schema';

// Reads return plain records, so the models declare no fields.
const modelClasses = TABLE_NAMES.map(
  table =>
    class extends Model {
      static table = table;
    },
);

export function createDatabase(
  createAdapter: DatabaseAdapterFactory,
): Database {
  return new Database({
    adapter: createAdapter({schema, migrations}),
    modelClasses,
  });
}
