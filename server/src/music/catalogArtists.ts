import type {CatalogArtist} from '@stublight/domain/music/catalogSchemas';
import {findByName} from '@stublight/domain/text/nameKey';
import {getEnglishLanguageTag, type CatalogContext} from './catalogContext';
import {artistResourceSchema} from './catalogResources';
import {createPageSchema} from './paging';
import {searchCatalog} from './searchCatalog';

const SIMILAR_ARTIST_COUNT = 10;

const artistPageSchema = createPageSchema(artistResourceSchema);

export async function searchCatalogArtists(
  context: CatalogContext,
  text: string,
): Promise<CatalogArtist[]> {
  const {artists} = await searchCatalog(context, 'artists', text);
  return artists?.data ?? [];
}

/** Returns the highest-ranked artist among those that spell `name` most closely. */
export async function findCatalogArtist(
  context: CatalogContext,
  name: string,
): Promise<CatalogArtist | null> {
  const artists = await searchCatalogArtists(context, name);
  return findByName(artists, name) ?? null;
}

export async function getSimilarArtists(
  context: CatalogContext,
  artistId: string,
): Promise<CatalogArtist[]> {
  const page = await context.client.getCatalogResource(
    `${context.basePath}/artists/${artistId}/view/similar-artists?limit=${SIMILAR_ARTIST_COUNT}&l=${await getEnglishLanguageTag(context)}`,
    artistPageSchema,
  );
  return page?.data ?? [];
}
