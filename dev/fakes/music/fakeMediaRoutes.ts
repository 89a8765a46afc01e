import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {memoize} from 'es-toolkit';
import type {FastifyPluginAsync} from 'fastify';
import sharp from 'sharp';
import {drawStageScene} from '../../drawStageScene';
import {drawAlbumCover} from './drawAlbumCover';
import {FAKE_ALBUMS, FAKE_ARTISTS} from './fakeCatalog';
import {synthesizePreview} from './synthesizePreview';

const ARTWORK_KINDS = [
  {type: 'artists', resources: FAKE_ARTISTS, drawArtwork: drawStageScene},
  {type: 'albums', resources: FAKE_ALBUMS, drawArtwork: drawAlbumCover},
];

const convertToJpeg = memoize((svg: string) =>
  sharp(Buffer.from(svg))
    .jpeg({quality: 92, chromaSubsampling: '4:4:4'})
    .toBuffer(),
);

/** Serves what the real service keeps on its public hosts. */
export const fakeMediaRoutes: FastifyPluginAsync = async server => {
  server.addHook('onRequest', async (_, reply) => {
    reply.headers({
      'access-control-allow-origin': '*',
      'cache-control': 'max-age=3600',
    });
  });

  for (const {type, resources, drawArtwork} of ARTWORK_KINDS) {
    server.get<{Params: {id: string; fileName: string}}>(
      `/artwork/${type}/:id/:fileName`,
      async ({params}, reply) => {
        const resource = resources.find(({id}) => id === params.id);
        if (!resource) return reply.callNotFound();
        const sidePixels = Number.parseInt(params.fileName, 10);
        const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sidePixels}" height="${sidePixels}"
          viewBox="0 0 100 100">${drawArtwork(resource.name)}</svg>`;
        return reply.type('image/jpeg').send(await convertToJpeg(svg));
      },
    );
  }

  server.get<{Params: {fileName: string}}>(
    '/previews/:fileName',
    ({params}, reply) =>
      reply.type('audio/wav').send(synthesizePreview(params.fileName)),
  );

  server.get<{Params: {id: string}}>('/albums/:id', ({params}, reply) => {
    const album = FAKE_ALBUMS.find(({id}) => id === params.id);
    if (!album) return reply.callNotFound();
    return reply.send(
      `Fake music service: ${album.name} by ${album.artist.name}`,
    );
  });

  server.get('/musickit.js', async (_, reply) =>
    reply
      .type('text/javascript')
      .send(await readFile(path.join(__dirname, 'fakeMusicKit.js'))),
  );
};
