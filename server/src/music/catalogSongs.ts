import {z} from 'zod';
import type {Song} from '@stublight/domain/music/catalogSchemas';
import type {SongQuery} from '@stublight/domain/music/playlistSchemas';
import {getEnglishLanguageTag, type CatalogContext} from './catalogContext';
import {songResourceSchema} from './catalogResources';
import {findMatchingSong} from './findMatchingSong';
import {createPageSchema} from './paging';
import {searchCatalog} from './searchCatalog';

const TOP_SONG_COUNT = 10;

export const songPageSchema = createPageSchema(songResourceSchema);

export async function getTopSongs(
  context: CatalogContext,
  artistId: string,
): Promise<Song[]> {
  const page = await context.client.getCatalogResource(
    `${context.basePath}/artists/${artistId}/view/top-songs?limit=${TOP_SONG_COUNT}&l=${await getEnglishLanguageTag(context)}`,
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

const equivalentsResponseSchema = z.object({
  meta: z.object({
    filters: z.object({
      equivalents: z.record(z.string(), z.array(z.object({id: z.string()}))),
    }),
  }),
});

/** Returns each song's id in the context's storefront. A song without an equivalent keeps its id. */
export async function getEquivalentSongIds(
  {client, basePath}: CatalogContext,
  songIds: string[],
): Promise<string[]> {
  const response = await client.getCatalogResource(
    `${basePath}/songs?filter[equivalents]=${songIds.join()}`,
    equivalentsResponseSchema,
  );
  return songIds.map(
    id => response?.meta.filters.equivalents[id]?.[0]?.id ?? id,
  );
}
