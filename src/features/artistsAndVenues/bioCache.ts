import type {ArtistBio} from '@stublight/domain/assistant/bioSchemas';
import {normalizeName} from '@stublight/domain/text/normalizeText';
import {accountStorage} from '../../platform/keyValueStorage';

// The server keeps every bio, so a storage failure only costs a request.

function getCacheKey(artistName: string): string {
  return `bio:${normalizeName(artistName)}`;
}

export async function readCachedBio(
  artistName: string,
): Promise<ArtistBio | null> {
  const json = await accountStorage
    .getItem(getCacheKey(artistName))
    .catch(() => null);
  return json === null ? null : JSON.parse(json);
}

export async function writeCachedBio(
  artistName: string,
  bio: ArtistBio,
): Promise<void> {
  await accountStorage
    .setItem(getCacheKey(artistName), JSON.stringify(bio))
    .catch(() => null);
}
