import {finished} from 'node:stream';
import type {FastifyReply, FastifyRequest} from 'fastify';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {
  bookingTextRequestSchema,
  descriptionRequestSchema,
  extractionQuotaSchema,
  extractionSchema,
  MAX_SCAN_BYTES,
  scanQuerySchema,
  ticketExtractionSchema,
  type Extraction,
  type ExtractionOptions,
} from '@stublight/domain/assistant/extractionSchemas';
import {HttpError} from '../../http/HttpError';
import {getCatalogContext} from '../../music/catalogContext';
import {isMusicConfigured} from '../../music/musicConfig';
import {getPremiumStatus} from '../../users/premiumStatus';
import {createAssistantProvider} from '../createAssistantProvider';
import {extractTicket} from '../tickets/extractTicket';
import {layOutEmail} from '../tickets/layOutEmail';
import {
  buildExtraction,
  describesConcert,
  type DraftContext,
} from './buildExtraction';
import {countRemainingExtractions, runWithinQuota} from './extractionQuota';

async function isPremium({server, session}: FastifyRequest): Promise<boolean> {
  const {pool, config} = server;
  return (await getPremiumStatus(pool, config, session.userId)) === 'active';
}

/** `request.signal` would also abort when the body has been read. */
function createDisconnectSignal({raw: response}: FastifyReply): AbortSignal {
  const controller = new AbortController();
  finished(response, () =>
    controller.abort(
      new HttpError(400, 'request_aborted', 'The client disconnected'),
    ),
  );
  return controller.signal;
}

async function runExtraction<Result extends Extraction>(
  reply: FastifyReply,
  {today, timezone, locale, hasModelConsent}: ExtractionOptions,
  extract: (context: DraftContext) => Promise<Result>,
): Promise<Result> {
  const {request} = reply;
  const {config, pool} = request.server;
  const signal = createDisconnectSignal(reply);
  const {userId} = request.session;
  const context = {userId, today, timezone, locale, signal};

  async function extractConcert(): Promise<Result> {
    const catalog = isMusicConfigured(config)
      ? await getCatalogContext(request)
      : undefined;
    const extraction = await extract({
      ...context,
      provider: createAssistantProvider(request, hasModelConsent),
      resolveFacts: facts => buildExtraction(pool, facts, context, catalog),
    });
    if (describesConcert(extraction)) return extraction;
    throw new HttpError(
      422,
      'nothing_found',
      'The input names no artist, venue or date',
    );
  }

  return (await isPremium(request))
    ? extractConcert()
    : runWithinQuota(pool, userId, extractConcert);
}

export const extractionRoutes: FastifyPluginAsyncZod = async server => {
  server.addContentTypeParser(
    'application/octet-stream',
    {parseAs: 'buffer'},
    (_request, body, done) => done(null, body),
  );

  server.get(
    '/assistant/quota',
    {
      schema: {
        summary: 'Get the number of free extractions left this month',
        response: {200: extractionQuotaSchema},
      },
    },
    async request => ({
      remainingCount: (await isPremium(request))
        ? null
        : await countRemainingExtractions(server.pool, request.session.userId),
    }),
  );

  server.post(
    '/assistant/descriptions',
    {
      config: {concurrencyLimit: {maxRunningCount: 1, maxOpenCount: 2}},
      schema: {
        summary: 'Extract a concert draft from a description',
        body: descriptionRequestSchema,
        response: {200: extractionSchema},
      },
    },
    ({body}, reply) =>
      runExtraction(reply, body, context =>
        context.provider
          .readDescription(body.text, context)
          .then(context.resolveFacts),
      ),
  );

  server.post(
    '/assistant/bookings',
    {
      schema: {
        summary: 'Extract a concert draft from the text of a booking email',
        body: bookingTextRequestSchema,
        response: {200: extractionSchema},
      },
    },
    ({body}, reply) =>
      runExtraction(reply, body, context =>
        context.provider
          .readBooking(layOutEmail(body.text), context)
          .then(context.resolveFacts),
      ),
  );

  server.post(
    '/assistant/scans',
    {
      bodyLimit: MAX_SCAN_BYTES,
      config: {concurrencyLimit: {maxRunningCount: 1, maxOpenCount: 4}},
      schema: {
        summary:
          'Extract a concert draft from the bytes of an image, a PDF, an email, a Wallet pass or a calendar file',
        querystring: scanQuerySchema,
        response: {200: ticketExtractionSchema},
      },
    },
    ({body, query}, reply) =>
      runExtraction(reply, query, context =>
        extractTicket(Buffer.isBuffer(body) ? body : Buffer.alloc(0), context),
      ),
  );
};
