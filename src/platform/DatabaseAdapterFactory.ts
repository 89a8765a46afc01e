import type {AppSchema, DatabaseAdapter} from '@nozbe/watermelondb';
import type {SchemaMigrations} from '@nozbe/watermelondb/Schema/migrations';

/** Opens the SQLite database, and creates or migrates it to `schema`. */
export type DatabaseAdapterFactory = (options: {
  schema: AppSchema;
  migrations: SchemaMigrations;
  onSetUpError?: (error: Error) => void;
}) => DatabaseAdapter;
