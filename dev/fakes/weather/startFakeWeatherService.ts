import {millisecondsInDay, millisecondsInHour} from 'date-fns/constants';
import {range} from 'es-toolkit';
import Fastify, {type FastifyReply} from 'fastify';
import {z} from 'zod';
import type {FakeService} from '../FakeService';
import {generateWeatherValues} from './generateWeatherValues';

const API_KEY = 'fake-weather-key';
const FORECAST_DAY_COUNT = 16;

/** A request for one of these latitudes fails. */
export const FAILING_LATITUDES = {
  quotaExceeded: -81,
  serverError: -82,
  noResponse: -83,
};

const hourSchema = z
  .string()
  .regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d$/)
  .transform(hour => Date.parse(`${hour}Z`));

const querySchema = z.object({
  apikey: z.literal(API_KEY),
  latitude: z.coerce.number().min(-90).max(90),
  longitude: z.coerce.number().min(-180).max(180),
  hourly: z.string().transform(names => names.split(',')),
  timezone: z.literal('GMT'),
  timeformat: z.literal('unixtime'),
  start_hour: hourSchema,
  end_hour: hourSchema,
});

function sendError(
  reply: FastifyReply,
  status: number,
  reason: string,
): FastifyReply {
  return reply.status(status).send({error: true, reason});
}

function buildForecast(query: z.infer<typeof querySchema>): object {
  const times = range(query.start_hour, query.end_hour + 1, millisecondsInHour);
  const hours = times.map(epochMs =>
    generateWeatherValues(query.latitude, query.longitude, epochMs),
  );
  return {
    utc_offset_seconds: 0,
    hourly: {
      time: times.map(epochMs => epochMs / 1_000),
      ...Object.fromEntries(
        query.hourly.map(name => [name, hours.map(hour => hour[name])]),
      ),
    },
  };
}

/** Serves generated forecasts over the Open-Meteo protocol. */
export async function startFakeWeatherService(
  port: number,
): Promise<FakeService> {
  const server = Fastify({forceCloseConnections: true});

  server.get('/v1/forecast', (request, reply) => {
    const {data: query, error} = querySchema.safeParse(request.query);
    if (error) return sendError(reply, 400, z.prettifyError(error));
    if (query.end_hour > Date.now() + FORECAST_DAY_COUNT * millisecondsInDay)
      return sendError(reply, 400, 'end_hour is out of the allowed range');

    switch (query.latitude) {
      case FAILING_LATITUDES.quotaExceeded:
        return sendError(reply, 429, 'Request limit exceeded');
      case FAILING_LATITUDES.serverError:
        return sendError(reply, 500, 'Internal error');
      case FAILING_LATITUDES.noResponse:
        return reply.hijack();
      default:
        return reply.send(buildForecast(query));
    }
  });

  const url = await server.listen({host: '127.0.0.1', port});
  return {
    url,
    environment: {WEATHER_API_URL: url, WEATHER_API_KEY: API_KEY},
    close: () => server.close(),
  };
}
