import {readFile} from 'node:fs/promises';
import type {Database} from '@nozbe/watermelondb';
import {createMemoryDatabase} from '../../dev/database/createMemoryDatabase';
import {importCsv} from '../../dev/import/importCsv';
import type {InspectOptions} from './InspectOptions';

/** Returns a database that holds the concerts of `--diary`. */
export async function importDiary({
  today,
  diary,
}: InspectOptions): Promise<Database> {
  if (diary === undefined) throw new Error('This kind needs --diary CSV');
  const database = await createMemoryDatabase();
  await importCsv(
    database,
    await readFile(diary),
    Date.parse(`${today}T12:00`),
  );
  return database;
}
