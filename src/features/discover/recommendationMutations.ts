import type {Database} from '@nozbe/watermelondb';
import type {ArtistInput} from '@stublight/domain/concerts/concertInput';
import {loadArtistResolver} from '../../database/mutations/artistResolver';
import {planUserEdit} from '../../database/mutations/recordChanges';
import {writeChanges} from '../../database/mutations/writeChanges';

/** A similar artist from the catalogue has no record until the user acts on it. */
export async function findOrCreateArtistId(
  database: Database,
  artist: ArtistInput,
  nowMs: number,
): Promise<string> {
  let artistId = '';
  await writeChanges(database, nowMs, async () => {
    const resolveArtist = await loadArtistResolver(database, [artist]);
    const resolution = resolveArtist(artist);
    artistId = resolution.artistId;
    return resolution.changes;
  });
  return artistId;
}

export function setArtistsDismissed(
  database: Database,
  artistIds: string[],
  isDismissed: boolean,
  nowMs: number,
): Promise<void> {
  return writeChanges(database, nowMs, () =>
    artistIds.map(id => planUserEdit('artists', id, {isDismissed})),
  );
}
