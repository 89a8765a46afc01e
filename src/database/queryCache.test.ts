import {createMemoryDatabase} from '../../dev/database/createMemoryDatabase';
import {runCachedQuery} from './queryCache';

test('runs a failed query again', async () => {
  const database = await createMemoryDatabase();
  const runQuery = vi
    .fn()
    .mockRejectedValueOnce(new Error('busy'))
    .mockResolvedValue('rows');
  await expect(runCachedQuery(database, runQuery)).rejects.toThrow('busy');

  expect(await runCachedQuery(database, runQuery)).toBe('rows');
});
