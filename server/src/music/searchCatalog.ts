import {z} from 'zod';
import {getEnglishLanguageTag, type CatalogContext} from './catalogContext';
import {artistResourceSchema, songResourceSchema} from './catalogResources';
import {createPageSchema} from './paging';

const RESULT_LIMIT = 15;
const NON_LATIN_LETTER_PATTERN = /(?!\p{Script=Latin})\p{L}/u;

// A type without matches has no key.
const searchResponseSchema = z.object({
  results: z.object({
    artists: createPageSchema(artistResourceSchema).optional(),
    songs: createPageSchema(songResourceSchema).optional(),
  }),
});

export async function searchCatalog(
  context: CatalogContext,
  type: 'artists' | 'songs',
  text: string,
): Promise<z.infer<typeof searchResponseSchema>['results']> {
  const query = new URLSearchParams({
    term: text.toLowerCase(),
    types: type,
    limit: String(RESULT_LIMIT),
  });
  // A name in another script matches only the storefront's own spelling.
  if (!NON_LATIN_LETTER_PATTERN.test(text))
    query.set('l', await getEnglishLanguageTag(context));
  const response = await context.client.getCatalogResource(
    `${context.basePath}/search?${query}`,
    searchResponseSchema,
  );
  return response?.results ?? {};
}
