import {randomUUID} from 'node:crypto';
import fastifyStatic from '@fastify/static';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {apiErrorBodySchema} from '@stublight/domain/apiErrors';
import {
  sharedTicketParamsSchema,
  sharedTicketQuerySchema,
  sharedTicketSchema,
  type SharedTicket,
} from '@stublight/domain/sharing/sharingSchemas';
import {HttpError} from '../http/HttpError';
import {renderTemplate} from '../http/renderTemplate';
import {PUBLIC_DIRECTORY} from '../paths';
import {renderArtworkJpeg, renderTicketPage} from './renderTicketPage';
import {selectSharedTicket} from './selectSharedTicket';
import {buildShareUrl} from './shareTokens';

const NOT_SHARED_MESSAGE = 'This ticket is no longer shared.';

const TICKET_HEADERS = {
  'cache-control': 'no-store',
  'x-robots-tag': 'noindex, nofollow',
};

function buildContentSecurityPolicy(styleNonce: string): string {
  return `default-src 'none'; style-src 'self' 'nonce-${styleNonce}'; font-src 'self'; img-src http: https:; base-uri 'none'; form-action 'none'; frame-ancestors 'self'`;
}

function requireTicket(ticket: SharedTicket | undefined): SharedTicket {
  if (ticket === undefined)
    throw new HttpError(404, 'not_shared', NOT_SHARED_MESSAGE);
  return ticket;
}

/** The routes that a friend uses, without an account. */
export const sharedTicketRoutes: FastifyPluginAsyncZod = async server => {
  await server.register(fastifyStatic, {
    root: PUBLIC_DIRECTORY,
    serve: false,
    maxAge: '1h',
  });

  server.get(
    '/static/*',
    {
      config: {isPublic: true},
      schema: {
        summary: "Get a style sheet, font or icon of the server's pages",
        params: z.object({'*': z.string().regex(/^[\w/-]+\.\w+$/)}),
      },
    },
    (request, reply) => reply.sendFile(request.params['*']),
  );

  server.get(
    '/s/:token',
    {
      config: {isPublic: true},
      schema: {
        summary:
          'Get a shared ticket: JSON for "Accept: application/json", otherwise a page',
        params: sharedTicketParamsSchema,
        querystring: sharedTicketQuerySchema,
        response: {
          200: sharedTicketSchema.or(z.string()),
          404: apiErrorBodySchema.or(z.string()),
        },
      },
    },
    async (request, reply) => {
      const {token} = request.params;
      const ticket = await selectSharedTicket(server.pool, token);
      reply.headers(TICKET_HEADERS);
      // The crawlers that build link previews send `Accept: */*` and need the page.
      if (request.headers.accept?.includes('application/json'))
        return requireTicket(ticket);

      reply.type('text/html; charset=utf-8');
      const styleNonce = randomUUID();
      reply.header(
        'content-security-policy',
        buildContentSecurityPolicy(styleNonce),
      );
      const {theme} = request.query;
      const isEmbedded = request.query.embedded !== undefined;
      if (ticket === undefined) {
        reply.status(404);
        return renderTemplate('sharing/notShared', {
          isEmbedded,
          theme,
          title: NOT_SHARED_MESSAGE,
        });
      }
      return renderTicketPage(ticket, {
        isEmbedded,
        theme,
        styleNonce,
        token,
        pageUrl: buildShareUrl(server.config.PUBLIC_URL, token),
      });
    },
  );

  server.get(
    '/s/:token/',
    {
      config: {isPublic: true},
      schema: {
        summary: 'Redirect a link with a trailing slash to the shared ticket',
        params: sharedTicketParamsSchema,
      },
    },
    // A relative location keeps the path prefix of a reverse proxy.
    (request, reply) =>
      reply
        .headers(TICKET_HEADERS)
        .redirect(`../${encodeURIComponent(request.params.token)}`, 308),
  );

  server.get(
    '/s/:token/artwork.jpg',
    {
      config: {
        isPublic: true,
        concurrencyLimit: {maxRunningCount: 1, maxOpenCount: 16},
      },
      schema: {
        summary: "Get the generated artwork for a shared ticket's link preview",
        params: sharedTicketParamsSchema,
      },
    },
    async (request, reply) => {
      const ticket = await selectSharedTicket(
        server.pool,
        request.params.token,
      );
      reply.headers({
        ...TICKET_HEADERS,
        'cross-origin-resource-policy': 'cross-origin',
      });
      const jpegBytes = await renderArtworkJpeg(requireTicket(ticket));
      return reply.type('image/jpeg').send(jpegBytes);
    },
  );
};
