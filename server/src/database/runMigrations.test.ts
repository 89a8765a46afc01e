import {readdir} from 'node:fs/promises';
import {createTemporaryDatabase, dropDatabase} from '../../../dev/postgres';
import {MIGRATIONS_DIRECTORY} from '../paths';
import {createPool} from './createPool';
import {runMigrations} from './runMigrations';

test('applies each migration once when replicas start together', async () => {
  const databaseUrl = await createTemporaryDatabase();
  const logger = {debug: vi.fn(), warn: vi.fn()};
  const pool = createPool(databaseUrl, logger);
  onTestFinished(async () => {
    await pool.end();
    await dropDatabase(databaseUrl);
  });
  await pool.query('drop schema public cascade; create schema public');

  await Promise.all([1, 2, 3].map(() => runMigrations(pool, logger)));

  const {rows} = await pool.query(
    `select name || '.sql' as "fileName" from migrations order by id`,
  );
  expect(rows.map(row => row.fileName)).toEqual(
    (await readdir(MIGRATIONS_DIRECTORY)).sort(),
  );
});
