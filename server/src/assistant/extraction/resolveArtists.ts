import {pick, TimeoutError, uniqBy, withTimeout} from 'es-toolkit';
import type {ArtistInput} from '@stublight/domain/concerts/concertInput';
import {toNameKey} from '@stublight/domain/text/nameKey';
import {HttpError} from '../../http/HttpError';
import {searchCatalogArtists} from '../../music/catalogArtists';
import type {CatalogContext} from '../../music/catalogContext';

/** The app matches any later artists in the background after the save. */
const MAX_LOOKUP_COUNT = 6;
const CATALOG_TIMEOUT_MS = 1_500;

/** A draft is useful without the catalogue, so a slow or failed search finds nothing. */
async function findArtist(
  catalog: CatalogContext,
  name: string,
): Promise<ArtistInput | undefined> {
  const artists = await withTimeout(
    () => searchCatalogArtists(catalog, name),
    CATALOG_TIMEOUT_MS,
  ).catch((error: unknown) => {
    if (!(error instanceof HttpError || error instanceof TimeoutError))
      throw error;
    catalog.log.warn(`Catalogue search failed: ${error.message}`);
    return [];
  });
  const artist = artists.find(
    candidate => toNameKey(candidate.name) === toNameKey(name),
  );
  return artist && pick(artist, ['name', 'catalogId', 'imageUrl']);
}

/** Takes each artist's spelling and image from the catalogue, which can also show that "A and B" is one artist. */
export async function resolveArtists(
  names: string[],
  catalog: CatalogContext | undefined,
): Promise<ArtistInput[]> {
  const distinctNames = uniqBy(names, toNameKey);
  if (catalog === undefined) return distinctNames.map(name => ({name}));
  const [duo, ...matches] = await Promise.all([
    distinctNames.length > 1
      ? findArtist(catalog, distinctNames.slice(0, 2).join(' & '))
      : undefined,
    ...distinctNames
      .slice(0, MAX_LOOKUP_COUNT)
      .map(name => findArtist(catalog, name)),
  ]);
  const artists = distinctNames.map((name, index) => matches[index] ?? {name});
  return duo ? [duo, ...artists.slice(2)] : artists;
}
