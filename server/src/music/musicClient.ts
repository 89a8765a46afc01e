import {millisecondsInDay, millisecondsInHour} from 'date-fns/constants';
import {memoize} from 'es-toolkit';
import {LRUCache} from 'lru-cache';
import {z} from 'zod';
import type {Config} from '../config';
import {createResponseCache} from '../http/createResponseCache';
import {
  parseProviderResponse,
  sendProviderRequest,
  type ProviderResponse,
} from '../http/providerRequests';
import {createRequestThrottle} from './createRequestThrottle';
import {assertMusicConfigured, type CompleteMusicConfig} from './musicConfig';
import {signDeveloperToken} from './signDeveloperToken';

const CACHE_ENTRY_COUNT = 5_000;
const CACHE_TTL_MS = 6 * millisecondsInHour;
const TOKEN_LIFETIME_MS = millisecondsInDay;

/** Each `path` starts with `/v1/` and includes its query string. */
export interface MusicClient {
  /** Reads through the cache. Resolves with null for status 404. */
  getCatalogResource<Body>(
    path: string,
    schema: z.ZodType<Body>,
  ): Promise<Body | null>;
  /** Sends a POST if there is a `body`, otherwise a GET. */
  sendUserRequest(
    userToken: string,
    path: string,
    body?: object,
  ): Promise<ProviderResponse>;
}

function createMusicClient(config: CompleteMusicConfig): MusicClient {
  const readThroughCache = createResponseCache(CACHE_ENTRY_COUNT, CACHE_TTL_MS);
  const tokenCache = new LRUCache<string, string>({
    max: 1,
    ttl: TOKEN_LIFETIME_MS / 2,
    fetchMethod: () => signDeveloperToken(config, TOKEN_LIFETIME_MS),
  });

  const throttleRequest = createRequestThrottle();

  async function sendRequest(
    path: string,
    headers: Record<string, string> = {},
    body?: object,
  ): Promise<ProviderResponse> {
    const token = await tokenCache.forceFetch(config.MUSIC_KEY_ID);
    return throttleRequest(() =>
      sendProviderRequest(
        new URL(path, config.MUSIC_API_URL),
        config.MUSIC_TIMEOUT_MS,
        {
          method: body ? 'POST' : 'GET',
          headers: {...headers, authorization: `Bearer ${token}`},
          body: JSON.stringify(body),
        },
      ),
    );
  }

  return {
    getCatalogResource: (path, schema) =>
      readThroughCache(new URL(path, config.MUSIC_API_URL), async () => {
        const response = await sendRequest(path);
        if (response.status === 404) return null;
        return parseProviderResponse(response, schema);
      }),
    async sendUserRequest(userToken, path, body) {
      const response = await sendRequest(
        path,
        {'content-type': 'application/json', 'music-user-token': userToken},
        body,
      );
      // 401 means no subscription only if the developer token is valid, which /v1/test checks.
      if (response.status === 401)
        parseProviderResponse(await sendRequest('/v1/test'), z.unknown());
      return response;
    },
  };
}

/** Returns the one client of a server's `config`, or throws 501. */
export const getMusicClient = memoize((config: Config): MusicClient => {
  assertMusicConfigured(config);
  return createMusicClient(config);
});
