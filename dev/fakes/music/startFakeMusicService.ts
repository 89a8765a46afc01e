import Fastify, {type FastifyPluginAsync} from 'fastify';
import {exportPKCS8, generateKeyPair, jwtVerify} from 'jose';
import type {FakeService} from '../FakeService';
import {sendError} from './appleMusicResponses';
import {fakeCatalogRoutes} from './fakeCatalogRoutes';
import {fakeLibraryRoutes, type FakePlaylist} from './fakeLibraryRoutes';
import {fakeMediaRoutes} from './fakeMediaRoutes';
import {getSupportedLanguageTags} from './storefronts';

const TEAM_ID = 'FAKETEAM01';

/** Serves a generated catalogue over the Apple Music protocol. `GET /playlists` lists what was saved. */
export async function startFakeMusicService(
  port: number,
): Promise<FakeService> {
  const {privateKey, publicKey} = await generateKeyPair('ES256', {
    extractable: true,
  });
  const playlists: FakePlaylist[] = [];

  const apiRoutes: FastifyPluginAsync = async api => {
    api.addHook('onRequest', async (request, reply) => {
      const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
      try {
        await jwtVerify(token, publicKey, {
          issuer: TEAM_ID,
          requiredClaims: ['iat', 'exp'],
        });
      } catch {
        return sendError(reply, 401, 'Invalid developer token');
      }
    });
    api.get('/test', (_request, reply) => reply.send());
    api.get<{Params: {id: string}}>('/storefronts/:id', ({params: {id}}) => ({
      data: [
        {id, attributes: {supportedLanguageTags: getSupportedLanguageTags(id)}},
      ],
    }));
    api.register(fakeCatalogRoutes, {prefix: '/catalog/:storefront'});
    api.register(fakeLibraryRoutes, {prefix: '/me', playlists});
  };

  const server = Fastify({forceCloseConnections: true});
  server.register(apiRoutes, {prefix: '/v1'});
  server.register(fakeMediaRoutes);
  server.get('/playlists', () => playlists);

  const url = await server.listen({host: '127.0.0.1', port});
  return {
    url,
    environment: {
      MUSIC_API_URL: url,
      MUSIC_KIT_SCRIPT_URL: `${url}/musickit.js`,
      MUSIC_TEAM_ID: TEAM_ID,
      MUSIC_KEY_ID: 'FAKEKEY001',
      MUSIC_PRIVATE_KEY: await exportPKCS8(privateKey),
    },
    close: () => server.close(),
  };
}
