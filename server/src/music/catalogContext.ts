import type {FastifyBaseLogger, FastifyRequest} from 'fastify';
import {z} from 'zod';
import {getMusicClient, type MusicClient} from './musicClient';
import {findMusicLink} from './musicLinks';

export interface CatalogContext {
  client: MusicClient;
  storefront: string;
  /** `/v1/catalog/{storefront}` */
  basePath: string;
  log: FastifyBaseLogger;
}

/** Selects the storefront of the user's linked account, or the configured one. */
export async function getCatalogContext({
  server,
  session,
  log,
}: FastifyRequest): Promise<CatalogContext> {
  const client = getMusicClient(server.config);
  const link = await findMusicLink(server.pool, session.userId);
  const storefront = link?.storefront ?? server.config.MUSIC_STOREFRONT;
  return {client, storefront, basePath: `/v1/catalog/${storefront}`, log};
}

const storefrontResponseSchema = z.object({
  data: z.tuple([
    z.object({
      attributes: z.object({supportedLanguageTags: z.array(z.string())}),
    }),
  ]),
});

/** Returns the storefront's variant of English, for `l`. Without it, Japan's names are in katakana. */
export async function getEnglishLanguageTag({
  client,
  storefront,
}: CatalogContext): Promise<string> {
  const response = await client.getCatalogResource(
    `/v1/storefronts/${storefront}`,
    storefrontResponseSchema,
  );
  const tags = response?.data[0].attributes.supportedLanguageTags;
  return tags?.find(tag => tag.startsWith('en')) ?? 'en';
}
