import {ensureDatabaseExists, getDevDatabaseUrl} from './postgres';

/** Runs the server's import script, on the development database unless DATABASE_URL is set. */
async function importDevPlaces(): Promise<void> {
  process.env.DATABASE_URL = getDevDatabaseUrl();
  await ensureDatabaseExists(process.env.DATABASE_URL);
  await import('../server/src/importPlaces');
}

importDevPlaces().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
