// WatermelonDB ships no types for the SQL encoders that its SQLite adapters share.
declare module '@nozbe/watermelondb/adapters/sqlite/encodeQuery' {
  import type {SerializedQuery} from '@nozbe/watermelondb/Query';
  import type {SqlValue} from 'sql.js';

  export default function encodeQuery(
    query: SerializedQuery,
    isCount?: boolean,
  ): [sql: string, parameters: SqlValue[]];
}

declare module '@nozbe/watermelondb/adapters/sqlite/encodeBatch' {
  import type {AppSchema} from '@nozbe/watermelondb';
  import type {BatchOperation} from '@nozbe/watermelondb/adapters/type';
  import type {SqlValue} from 'sql.js';

  export default function encodeBatch(
    operations: BatchOperation[],
    schema: AppSchema,
  ): [
    cacheChange: -1 | 0 | 1,
    table: string,
    sql: string,
    parameterLists: SqlValue[][],
  ][];
}

declare module '@nozbe/watermelondb/adapters/sqlite/encodeSchema' {
  import type {AppSchema} from '@nozbe/watermelondb';
  import type {MigrationStep} from '@nozbe/watermelondb/Schema/migrations';

  export function encodeSchema(schema: AppSchema): string;
  export function encodeMigrationSteps(steps: MigrationStep[]): string;
}
