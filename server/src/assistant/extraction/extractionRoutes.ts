import type {FastifyRequest} from 'fastify';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {
  descriptionRequestSchema,
  extractionQuotaSchema,
  extractionSchema,
  MAX_SCAN_BYTES,
  scanQuerySchema,
  type Extraction,
} from '@stublight/domain/assistant/extractionSchemas';
import {HttpError} from '../../http/HttpError';
import {getCatalogContext} from '../../music/catalogContext';
import {isMusicConfigured} from '../../music/musicConfig';
import {getPremiumStatus} from '../../users/premiumStatus';
import type {
  AssistantProvider,
  ConcertFacts,
  ExtractionContext,
} from '../AssistantProvider';
import {buildExtraction, describesConcert} from './buildExtraction';
import {decodeScanImage} from './decodeScanImage';
import {countRemainingExtractions, runWithinQuota} from './extractionQuota';

async function isPremium({server, session}: FastifyRequest): Promise<boolean> {
  return (
    (await getPremiumStatus(server.pool, server.config, session.userId)) ===
    'active'
  );
}

async function runExtraction(
  request: FastifyRequest,
  today: string,
  readFacts: (context: ExtractionContext) => Promise<ConcertFacts>,
): Promise<Extraction> {
  const {config, pool} = request.server;
  const context = {userId: request.session.userId, today};

  async function extractConcert(): Promise<Extraction> {
    const catalog = isMusicConfigured(config)
      ? await getCatalogContext(request)
      : undefined;
    const extraction = await buildExtraction(
      pool,
      await readFacts(context),
      context,
      catalog,
    );
    if (describesConcert(extraction)) return extraction;
    throw new HttpError(
      422,
      'nothing_found',
      'The input names no artist, venue or date',
    );
  }

  return (await isPremium(request))
    ? extractConcert()
    : runWithinQuota(pool, context.userId, extractConcert);
}

export const extractionRoutes: FastifyPluginAsyncZod<{
  provider: AssistantProvider;
}> = async (server, {provider}) => {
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
    request =>
      runExtraction(request, request.body.today, context =>
        provider.readDescription(request.body.text, context),
      ),
  );

  server.post(
    '/assistant/scans',
    {
      bodyLimit: MAX_SCAN_BYTES,
      schema: {
        summary:
          'Extract a concert draft from the bytes of a JPEG, PNG or WebP image',
        querystring: scanQuerySchema,
        response: {200: extractionSchema},
      },
    },
    request =>
      runExtraction(request, request.query.today, async context =>
        provider.readImage(await decodeScanImage(request.body), context),
      ),
  );
};
