import {readFile} from 'node:fs/promises';
import {importVenues} from './places/dataset/importVenues';
import {openSeededPool} from './places/dataset/openSeededPool';
import {parseVenueFile} from './places/dataset/parseVenueFile';

async function importPlaces(): Promise<void> {
  const [filePath] = process.argv.slice(2);
  const databaseUrl = process.env.DATABASE_URL;
  if (!filePath) throw new Error('Usage: npm run places:import -- FILE');
  if (!databaseUrl) throw new Error('DATABASE_URL is not set');

  const text = new TextDecoder('utf-8', {fatal: true}).decode(
    await readFile(filePath),
  );
  const {rows, rowErrors} = parseVenueFile(text);
  for (const rowError of rowErrors) console.error(rowError);
  if (rows.length === 0) throw new Error(`${filePath} has no valid row`);

  const pool = await openSeededPool(databaseUrl);
  try {
    await importVenues(pool, rows);
  } finally {
    await pool.end();
  }
  console.log(
    `Rows imported: ${rows.length}. Rows skipped: ${rowErrors.length}.`,
  );
}

importPlaces().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
