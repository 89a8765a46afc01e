import {randomUUID} from 'node:crypto';
import type {FastifyPluginAsync, FastifyRequest} from 'fastify';
import {z} from 'zod';
import {buildPage, sendError} from './appleMusicResponses';
import {FAKE_SONGS} from './fakeCatalog';
import {toStorefrontSongId} from './storefronts';

/** A user token is `<account kind>.<any unique text>`. */
const accountKindSchema = z.enum([
  'subscriber',
  'japaneseSubscriber',
  /** Library requests return 400 with code 40015. */
  'nonSubscriber',
  /** Every request returns 401. */
  'unauthorized',
  /** Library requests return 403. */
  'expired',
  /** A creation returns 429. */
  'rateLimited',
  /** A creation succeeds without a response. */
  'unresponsive',
  /** A creation succeeds with status 500, and the library never lists it. */
  'lagging',
]);

const creationSchema = z.object({
  attributes: z.object({name: z.string(), description: z.string()}),
  relationships: z.object({
    tracks: z.object({
      data: z.array(z.object({id: z.string(), type: z.literal('songs')})),
    }),
  }),
});

export interface FakePlaylist {
  id: string;
  userToken: string;
  name: string;
  description: string;
  songTitles: (string | undefined)[];
}

function getUserToken(request: FastifyRequest): string {
  return String(request.headers['music-user-token']);
}

function getAccountKind(
  request: FastifyRequest,
): z.infer<typeof accountKindSchema> | undefined {
  return accountKindSchema.safeParse(getUserToken(request).split('.')[0]).data;
}

function getStorefront(request: FastifyRequest): string {
  return getAccountKind(request) === 'japaneseSubscriber' ? 'jp' : 'gb';
}

function toPlaylistResource({id, name, description}: FakePlaylist): object {
  return {
    id,
    type: 'library-playlists',
    attributes: {name, description: {standard: description}},
  };
}

export const fakeLibraryRoutes: FastifyPluginAsync<{
  playlists: FakePlaylist[];
}> = async (server, {playlists}) => {
  server.addHook('onRequest', async (request, reply) => {
    const kind = getAccountKind(request);
    const isLibraryRequest = request.url.includes('/library/');
    if (kind === 'unauthorized')
      return sendError(reply, 401, 'No subscription');
    if (kind === undefined || (kind === 'expired' && isLibraryRequest))
      return sendError(reply, 403, 'Invalid user token');
    if (kind === 'nonSubscriber' && isLibraryRequest)
      return sendError(reply, 400, 'No subscription', '40015');
  });

  server.get('/storefront', request => ({
    data: [{id: getStorefront(request), type: 'storefronts'}],
  }));

  server.get('/library/playlists', request => {
    if (getAccountKind(request) === 'lagging') return {data: []};
    const resources = playlists
      .filter(playlist => playlist.userToken === getUserToken(request))
      .map(toPlaylistResource);
    return buildPage(request, resources);
  });

  server.post('/library/playlists', (request, reply) => {
    const kind = getAccountKind(request);
    if (kind === 'rateLimited')
      return sendError(reply, 429, 'Too many requests');
    const {data: creation, error} = creationSchema.safeParse(request.body);
    if (error) return sendError(reply, 400, z.prettifyError(error));

    const playlist = {
      ...creation.attributes,
      id: `p.${randomUUID()}`,
      userToken: getUserToken(request),
      songTitles: creation.relationships.tracks.data.map(
        track =>
          FAKE_SONGS.find(
            song =>
              toStorefrontSongId(song.id, getStorefront(request)) === track.id,
          )?.name,
      ),
    };
    playlists.push(playlist);
    if (kind === 'unresponsive') return reply.hijack();
    if (kind === 'lagging') return sendError(reply, 500, 'Upstream error');
    return reply.status(201).send({data: [toPlaylistResource(playlist)]});
  });
};
