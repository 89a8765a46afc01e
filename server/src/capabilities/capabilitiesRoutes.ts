import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {capabilitiesSchema} from '@stublight/domain/capabilities';
import {getModelDisclosure, isModelTask} from '../assistant/assistantConfig';
import {
  isAppleSignInConfigured,
  isGoogleSignInConfigured,
} from '../auth/signInConfig';
import {isAppStoreConfigured} from '../billing/billingConfig';
import {isMusicConfigured} from '../music/musicConfig';
import {isWeatherConfigured} from '../weather/weatherConfig';

export const capabilitiesRoutes: FastifyPluginAsyncZod = async server => {
  const {config} = server;

  server.get(
    '/capabilities',
    {
      config: {isPublic: true},
      schema: {
        summary: 'List the optional services that are configured',
        response: {200: capabilitiesSchema},
      },
    },
    () => ({
      music: isMusicConfigured(config),
      weather: isWeatherConfigured(config),
      languageModel: isModelTask(config, 'bios'),
      modelDisclosure: getModelDisclosure(config),
      appleSignIn: isAppleSignInConfigured(config),
      googleSignIn: isGoogleSignInConfigured(config),
      purchases: isAppStoreConfigured(config),
    }),
  );
};
