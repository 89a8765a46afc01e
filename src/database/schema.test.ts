import {encodeSchema} from '@nozbe/watermelondb/adapters/sqlite/encodeSchema';
import {schema} from './schema';

// A failure means that the schema changed: add an entry to SCHEMA_CHANGES.
test('matches the recorded SQL of its version', async () => {
  await expect(encodeSchema(schema).replaceAll(';', ';\n')).toMatchFileSnapshot(
    `schemaVersions/${schema.version}.sql`,
  );
});
