import {z} from 'zod';
import type {CatalogContext} from './catalogContext';
import {artistResourceSchema, songResourceSchema} from './catalogResources';
import {createPageSchema} from './paging';

const RESULT_LIMIT = 15;

// A type without matches has no key.
const searchResponseSchema = z.object({
  results: z.object({
    artists: createPageSchema(artistResourceSchema).optional(),
    songs: createPageSchema(songResourceSchema).optional(),
  }),
});

export async function searchCatalog(
  {client, basePath}: CatalogContext,
  type: 'artists' | 'songs',
  text: string,
): Promise<z.infer<typeof searchResponseSchema>['results']> {
  const query = new URLSearchParams({
    term: text.toLowerCase(),
    types: type,
    limit: String(RESULT_LIMIT),
  });
  const response = await client.getCatalogResource(
    `${basePath}/search?${query}`,
    searchResponseSchema,
  );
  return response?.results ?? {};
}
