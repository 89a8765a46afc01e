import {createReadStream, existsSync} from 'node:fs';
import {stat} from 'node:fs/promises';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {
  fileParamsSchema,
  fileQuerySchema,
} from '@stublight/domain/attachments/fileSchemas';
import {HttpError} from '../http/HttpError';
import {createThumbnail} from './createThumbnail';
import {readFileFormat} from './readFileFormat';
import {storeUpload} from './storeUpload';
import {getFilePaths} from './userFiles';

export const filesRoutes: FastifyPluginAsyncZod = async server => {
  const filesDirectory = server.config.FILES_DIRECTORY;

  // Leaves a body of any content type unread, so that the handler can stream it.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', (_request, _body, done) => done(null));

  server.put(
    '/files/:key',
    {
      schema: {
        summary: "Upload an attachment's file as the raw request body",
        params: fileParamsSchema,
      },
    },
    async (request, reply) => {
      await storeUpload(server.pool, server.config, {
        userId: request.session.userId,
        storageKey: request.params.key,
        declaredByteCount: Number(request.headers['content-length'] ?? 0),
        body: request.raw,
      });
      return reply.status(204).send();
    },
  );

  server.get(
    '/files/:key',
    {
      // The handler can decode an image. It ends before the file is streamed.
      config: {concurrencyLimit: {maxRunningCount: 1, maxOpenCount: 64}},
      schema: {
        summary: "Download an attachment's file or its thumbnail",
        params: fileParamsSchema,
        querystring: fileQuerySchema,
      },
    },
    async (request, reply) => {
      const {key} = request.params;
      const {variant} = request.query;
      const filePaths = getFilePaths(
        filesDirectory,
        request.session.userId,
        key,
      );
      if (!existsSync(filePaths.original))
        throw new HttpError(404, 'file_not_found', `No file has key ${key}`);
      if (variant === 'thumbnail' && !existsSync(filePaths.thumbnail))
        await createThumbnail(filesDirectory, filePaths);

      const filePath = filePaths[variant];
      const {mime} = await readFileFormat(filePath);
      const {size} = await stat(filePath);
      reply.headers({
        'content-type': mime,
        'content-length': size,
        'content-disposition': 'attachment',
      });
      return createReadStream(filePath);
    },
  );
};
