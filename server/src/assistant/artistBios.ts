import {MAX_MODEL_TIMEOUT_MS} from '@stublight/domain/assistant/assistantTimeouts';
import {
  BIO_REFRESH_INTERVAL_HOURS,
  type ArtistBio,
  type BioRequest,
} from '@stublight/domain/assistant/bioSchemas';
import {normalizeName} from '@stublight/domain/text/normalizeText';
import type {Queryable} from '../database/createPool';
import {getOnlyRow} from '../database/getOnlyRow';
import {HttpError} from '../http/HttpError';

type BioKey = [userId: string, normalizedName: string];

const KEY_CONDITION = 'user_id = $1 and normalized_name = $2';
const BIO_COLUMNS = `text, (extract(epoch from generated_at) * 1000)::bigint as "generatedAt"`;

async function findBio(
  database: Queryable,
  key: BioKey,
): Promise<ArtistBio | undefined> {
  const {rows} = await database.query<ArtistBio>(
    `select ${BIO_COLUMNS} from artist_bios where ${KEY_CONDITION} and generated_at is not null`,
    key,
  );
  return rows[0];
}

/** Succeeds for one request at a time, and only if the bio is missing or old enough to refresh. */
async function tryLockBio(database: Queryable, key: BioKey): Promise<boolean> {
  const {rowCount} = await database.query(
    `insert into artist_bios as stored (user_id, normalized_name, locked_until)
     values ($1, $2, now() + $3 * interval '1 millisecond')
     on conflict (user_id, normalized_name) do update set locked_until = excluded.locked_until
     where stored.locked_until <= now()
       and (stored.generated_at is null or stored.generated_at <= now() - make_interval(hours => $4))`,
    [...key, MAX_MODEL_TIMEOUT_MS, BIO_REFRESH_INTERVAL_HOURS],
  );
  return rowCount === 1;
}

/** A refresh that yields no text keeps the stored one. */
export async function getOrGenerateBio(
  database: Queryable,
  userId: string,
  {artistName, isRefresh}: BioRequest,
  generateText: () => Promise<string | null>,
): Promise<ArtistBio> {
  const key: BioKey = [userId, normalizeName(artistName)];
  const storedBio = await findBio(database, key);
  if (storedBio && !isRefresh) return storedBio;

  if (!(await tryLockBio(database, key))) {
    throw storedBio
      ? new HttpError(
          429,
          'bio_refresh_limit',
          `A bio can be refreshed once in ${BIO_REFRESH_INTERVAL_HOURS} hours`,
        )
      : new HttpError(
          409,
          'bio_pending',
          'Another request is generating the bio',
        );
  }
  try {
    return getOnlyRow(
      await database.query<ArtistBio>(
        `update artist_bios set text = coalesce($3, text), generated_at = now()
         where ${KEY_CONDITION} returning ${BIO_COLUMNS}`,
        [...key, await generateText()],
      ),
    );
  } finally {
    await database.query(
      `update artist_bios set locked_until = now() where ${KEY_CONDITION}`,
      key,
    );
  }
}
