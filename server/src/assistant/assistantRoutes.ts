import {secondsInHour} from 'date-fns/constants';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {
  artistBioSchema,
  bioRequestSchema,
} from '@stublight/domain/assistant/bioSchemas';
import {
  questionRequestSchema,
  questionResponseSchema,
} from '@stublight/domain/assistant/historyQuery';
import {enforceRateLimit} from '../http/enforceRateLimit';
import {HttpError} from '../http/HttpError';
import {requirePremium} from '../users/premiumStatus';
import {getOrGenerateBio} from './artistBios';
import {isModelTask} from './assistantConfig';
import {createAssistantProvider} from './createAssistantProvider';
import {downgradeQuery} from './downgradeQuery';
import {extractionRoutes} from './extraction/extractionRoutes';
import {generateBioText} from './languageModel/generateBioText';

/** Bounds the model cost and OCR time of premium and failed requests, which no quota counts. */
const MAX_REQUESTS_PER_HOUR = 300;

export const assistantRoutes: FastifyPluginAsyncZod = async server => {
  const {config, pool} = server;

  server.addHook('onRequest', async ({method, session}) => {
    if (method !== 'POST') return;
    await enforceRateLimit(pool, {
      key: `assistant:${session.userId}`,
      maxRequestCount: MAX_REQUESTS_PER_HOUR,
      windowSeconds: secondsInHour,
    });
  });

  server.register(extractionRoutes);

  server.post(
    '/assistant/questions',
    {
      schema: {
        summary: 'Translate a question into a query that the device runs',
        body: questionRequestSchema,
        response: {200: questionResponseSchema},
      },
    },
    async request => {
      const {session, body} = request;
      await requirePremium(pool, config, session.userId);
      const query = await createAssistantProvider(
        request,
        body.hasModelConsent,
      ).readQuestion(body);
      return {query: query && downgradeQuery(query, body.queryVersion ?? 1)};
    },
  );

  server.post(
    '/assistant/bios',
    {
      schema: {
        summary: "Get or refresh the user's private bio of an artist",
        body: bioRequestSchema,
        response: {200: artistBioSchema},
      },
    },
    async ({session, body}) => {
      if (!isModelTask(config, 'bios'))
        throw new HttpError(
          501,
          'not_configured',
          'Bios need LANGUAGE_MODEL_URL, and "bios" in LANGUAGE_MODEL_TASKS',
        );
      await requirePremium(pool, config, session.userId);
      return getOrGenerateBio(pool, session.userId, body, () =>
        generateBioText(config, body.artistName),
      );
    },
  );
};
