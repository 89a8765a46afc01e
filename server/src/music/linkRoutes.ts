import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {HttpError} from '../http/HttpError';
import {encryptToken} from '../secrets';
import {getMusicClient} from './musicClient';
import {assertMusicConfigured} from './musicConfig';
import {
  completeMusicLink,
  createLinkState,
  deleteMusicLink,
  isLinkStateValid,
} from './musicLinks';
import {sendLinkPage} from './sendLinkPage';
import {getUserStorefront} from './userLibrary';

const paramsSchema = z.object({state: z.string()});

/** Visible ASCII, since the token becomes a header value. */
const userTokenSchema = z.string().regex(/^[!-~]{1,4096}$/);

function createExpiredStateError(): HttpError {
  return new HttpError(
    410,
    'link_expired',
    'state is used, expired or unknown',
  );
}

export const linkRoutes: FastifyPluginAsyncZod = async server => {
  const {config, pool} = server;

  server.post(
    '/music/link',
    {
      schema: {
        summary: 'Create the single-use URL of the link page',
        response: {200: z.object({url: z.string()})},
      },
    },
    async request => {
      assertMusicConfigured(config);
      const state = await createLinkState(pool, request.session.userId);
      return {url: `${config.PUBLIC_URL}/music/link/${state}`};
    },
  );

  server.get(
    '/music/link/:state',
    {
      config: {isPublic: true},
      schema: {
        summary: 'Serve the page that links an Apple Music account',
        params: paramsSchema,
      },
    },
    (request, reply) => sendLinkPage(reply, request.params.state),
  );

  server.post(
    '/music/link/:state',
    {
      config: {isPublic: true},
      schema: {
        summary: 'Store the user token that the link page obtained',
        params: paramsSchema,
        body: z.object({userToken: userTokenSchema}),
      },
    },
    async ({params: {state}, body: {userToken}}, reply) => {
      const client = getMusicClient(config);
      if (!(await isLinkStateValid(pool, state)))
        throw createExpiredStateError();
      const storefront = await getUserStorefront({client, userToken});
      const isLinked = await completeMusicLink(pool, state, {
        storefront: storefront ?? config.MUSIC_STOREFRONT,
        encryptedUserToken: await encryptToken(userToken, config.SECRET_KEY),
      });
      if (!isLinked) throw createExpiredStateError();
      return reply.status(204).send();
    },
  );

  server.delete(
    '/music/link',
    {schema: {summary: 'Unlink the Apple Music account'}},
    async (request, reply) => {
      await deleteMusicLink(pool, request.session.userId);
      return reply.status(204).send();
    },
  );
};
