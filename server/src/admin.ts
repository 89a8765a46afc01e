import type {Pool} from 'pg';
import {
  deleteAccountByEmail,
  endPremium,
  finishRestore,
  grantPremium,
} from './account/adminCommands';
import {parseConfig} from './config';
import {openSeededPool} from './places/dataset/openSeededPool';

const USAGE = `Usage: npm run admin -w server -- COMMAND
  finish-restore
  grant-premium EMAIL DAYS
  end-premium EMAIL
  delete-account EMAIL`;

function parseCommand([name, email, dayCountText = '']: string[]): (
  pool: Pool,
) => Promise<string> {
  if (name === 'finish-restore' && email === undefined) return finishRestore;
  if (name === 'grant-premium' && email && /^[1-9]\d{0,4}$/.test(dayCountText))
    return pool => grantPremium(pool, email, Number(dayCountText));
  if (name === 'end-premium' && email) return pool => endPremium(pool, email);
  if (name === 'delete-account' && email)
    return pool => deleteAccountByEmail(pool, parseConfig(process.env), email);
  throw new Error(USAGE);
}

async function runAdminCommand(): Promise<void> {
  const runCommand = parseCommand(process.argv.slice(2));
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new Error('DATABASE_URL is not set');

  const pool = await openSeededPool(databaseUrl);
  console.log(await runCommand(pool).finally(() => pool.end()));
}

runAdminCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
