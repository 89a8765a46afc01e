import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {
  forecastHourSchema,
  forecastRequestSchema,
  type ForecastRequest,
} from '@stublight/domain/weather/forecastSchemas';
import {createResponseCache} from '../http/createResponseCache';
import {enforceRateLimit} from '../http/enforceRateLimit';
import {HttpError} from '../http/HttpError';
import {
  parseProviderResponse,
  sendProviderRequest,
} from '../http/providerRequests';
import {
  HOURLY_VARIABLES,
  openMeteoResponseSchema,
  toForecastHours,
} from './openMeteoResponse';
import {isWeatherConfigured, type WeatherConfig} from './weatherConfig';

const CACHE_ENTRY_COUNT = 5_000;
const CACHE_TTL_MS = 30 * millisecondsInMinute;
const USER_RATE_LIMIT = {maxRequestCount: 120, windowSeconds: 3_600};

/** About one kilometre, which is no coarser than a forecast model's grid. */
const COORDINATE_DIGIT_COUNT = 2;

function formatUtcHour(epochMs: number): string {
  return `${new Date(epochMs).toISOString().slice(0, 13)}:00`;
}

function buildForecastUrl(
  config: WeatherConfig,
  {lat, lng, startAt, endAt}: ForecastRequest,
): URL {
  const query = new URLSearchParams({
    latitude: lat.toFixed(COORDINATE_DIGIT_COUNT),
    longitude: lng.toFixed(COORDINATE_DIGIT_COUNT),
    hourly: HOURLY_VARIABLES.join(),
    // For any other timezone, Open-Meteo ignores daylight-saving transitions.
    timezone: 'GMT',
    timeformat: 'unixtime',
    start_hour: formatUtcHour(startAt),
    // `toForecastHours` needs one further entry.
    end_hour: formatUtcHour(endAt + millisecondsInHour),
  });
  if (config.WEATHER_API_KEY) query.set('apikey', config.WEATHER_API_KEY);
  return new URL(`/v1/forecast?${query}`, config.WEATHER_API_URL);
}

export const weatherRoutes: FastifyPluginAsyncZod = async server => {
  const {config, pool} = server;
  const readThroughCache = createResponseCache(CACHE_ENTRY_COUNT, CACHE_TTL_MS);

  server.get(
    '/weather',
    {
      schema: {
        summary: 'Get the forecast of each hour that overlaps a time range',
        querystring: forecastRequestSchema,
        response: {200: z.array(forecastHourSchema)},
      },
    },
    async request => {
      if (!isWeatherConfigured(config))
        throw new HttpError(501, 'not_configured', 'WEATHER_API_URL is unset');
      await enforceRateLimit(pool, {
        ...USER_RATE_LIMIT,
        key: `weather:${request.session.userId}`,
      });
      const url = buildForecastUrl(config, request.query);
      return readThroughCache(url, async () => {
        const response = await sendProviderRequest(
          url,
          config.WEATHER_TIMEOUT_MS,
        );
        return toForecastHours(
          parseProviderResponse(response, openMeteoResponseSchema),
        );
      });
    },
  );
};
