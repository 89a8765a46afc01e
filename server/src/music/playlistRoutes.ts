import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {libraryPlaylistSchema} from '@stublight/domain/music/playlistSchemas';
import {HttpError} from '../http/HttpError';
import {decryptToken} from '../secrets';
import {getCatalogContext} from './catalogContext';
import {getEquivalentSongIds} from './catalogSongs';
import {getMusicClient} from './musicClient';
import {deleteMusicLink, findMusicLink} from './musicLinks';
import {savePlaylistOnce} from './savePlaylistOnce';
import type {LibraryContext} from './userLibrary';

export const playlistRoutes: FastifyPluginAsyncZod = async server => {
  const {config, pool} = server;

  async function getLibraryContext(userId: string): Promise<LibraryContext> {
    const client = getMusicClient(config);
    const link = await findMusicLink(pool, userId);
    // Decryption fails after a change of SECRET_KEY, and a new link repairs that.
    const userToken =
      link &&
      (await decryptToken(link.encryptedUserToken, config.SECRET_KEY).catch(
        () => undefined,
      ));
    if (userToken !== undefined) return {client, userToken};
    throw new HttpError(
      409,
      'music_link_required',
      `userId ${userId} has no usable Apple Music link`,
    );
  }

  server.post(
    '/music/playlists',
    {
      schema: {
        summary: "Save a playlist to the user's library, once",
        body: libraryPlaylistSchema,
        response: {200: z.object({playlistId: z.string()})},
      },
    },
    async request => {
      const {body} = request;
      const {userId} = request.session;
      try {
        const library = await getLibraryContext(userId);
        const songIds = await getEquivalentSongIds(
          await getCatalogContext(request),
          body.songIds,
        );
        return {
          playlistId: await savePlaylistOnce(pool, library, userId, {
            ...body,
            songIds,
          }),
        };
      } catch (error) {
        if (error instanceof HttpError && error.code === 'music_link_required')
          await deleteMusicLink(pool, userId);
        throw error;
      }
    },
  );
};
