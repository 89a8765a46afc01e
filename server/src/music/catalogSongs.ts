import type {Song} from '@stublight/domain/music/catalogSchemas';
import type {SongQuery} from '@stublight/domain/music/playlistSchemas';
import type {CatalogContext} from './catalogContext';
import {songResourceSchema} from './catalogResources';
import {findMatchingSong} from './findMatchingSong';
import {createPageSchema} from './paging';
import {searchCatalog} from './searchCatalog';

const TOP_SONG_COUNT = 10;

export const songPageSchema = createPageSchema(songResourceSchema);

export async function getTopSongs(
  {client, basePath}: CatalogContext,
  artistId: string,
): Promise<Song[]> {
  const page = await client.getCatalogResource(
    `${basePath}/artists/${artistId}/view/top-songs?limit=${TOP_SONG_COUNT}`,
    songPageSchema,
  );
  return page?.data ?? [];
}

export async function findCatalogSong(
  context: CatalogContext,
  query: SongQuery,
): Promise<Song | null> {
  const {songs} = await searchCatalog(
    context,
    'songs',
    `${query.artistName} ${query.title}`,
  );
  return findMatchingSong(songs?.data ?? [], query);
}
