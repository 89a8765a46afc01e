import type {FastifyRequest} from 'fastify';

export function getSupportedLanguageTags(storefront: string): string[] {
  return storefront === 'jp' ? ['ja', 'en-US'] : ['en-GB'];
}

/** Japan's catalogue has its own song ids. */
export function toStorefrontSongId(songId: string, storefront: string): string {
  return storefront === 'jp' ? `81${songId}` : songId;
}

const JAPANESE_ARTIST_NAMES: Record<string, string> = {
  'Wolf Alice': 'ウルフ・アリス',
};

/** Returns `name` in Japanese in Japan's storefront, unless `l` is a supported English tag. */
export function localizeArtistName(
  name: string,
  {url}: FastifyRequest,
): string {
  const isJapanese = url.includes('/catalog/jp/') && !url.includes('l=en-US');
  return (isJapanese && JAPANESE_ARTIST_NAMES[name]) || name;
}
