import type {FastifyRequest} from 'fastify';
import {getMusicClient, type MusicClient} from './musicClient';
import {findMusicLink} from './musicLinks';

export interface CatalogContext {
  client: MusicClient;
  /** `/v1/catalog/{storefront}` */
  basePath: string;
}

/** Selects the storefront of the user's linked account, or the configured one. */
export async function getCatalogContext({
  server,
  session,
}: FastifyRequest): Promise<CatalogContext> {
  const client = getMusicClient(server.config);
  const link = await findMusicLink(server.pool, session.userId);
  const storefront = link?.storefront ?? server.config.MUSIC_STOREFRONT;
  return {client, basePath: `/v1/catalog/${storefront}`};
}
