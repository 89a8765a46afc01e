import {encodeSchema} from '@nozbe/watermelondb/adapters/sqlite/encodeSchema';
import {schema} from './schema';

// A failure means that the schema changed: raise its version and add a migration.
test('matches the recorded SQL of its version', async () => {
  await expect(encodeSchema(schema).replaceAll(';', ';\n')).toMatchFileSnapshot(
    `schemaVersions/${schema.version}.sql`,
  );
});
