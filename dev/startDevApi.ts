import {mapValues} from 'es-toolkit';
import type {FastifyInstance} from 'fastify';
import {parseConfig} from '../server/src/config';
import {createServer} from '../server/src/createServer';
import {startFakeInbox, type InboxMessage} from './fakes/inbox/startFakeInbox';
import {startFakeLanguageModel} from './fakes/languageModel/startFakeLanguageModel';
import {startFakeMusicService} from './fakes/music/startFakeMusicService';
import {startFakeWeatherService} from './fakes/weather/startFakeWeatherService';

interface DevApiOptions {
  port: number;
  /** Puts the fakes on the ports after `port`, so that stored URLs outlive a restart. */
  hasFixedFakePorts?: boolean;
  databaseUrl: string;
  filesDirectory: string;
  /** Overrides variables; `undefined` unsets one. */
  environment?: Record<string, string | undefined>;
  onMail?: (message: InboxMessage) => void;
}

export type FakeServiceUrls = Record<
  'inbox' | 'music' | 'weather' | 'languageModel',
  string
>;

export interface DevApi {
  url: string;
  server: FastifyInstance;
  fakeUrls: FakeServiceUrls;
  close(): Promise<void>;
}

/** Starts the production server on loopback, with a fake behind each external service. */
export async function startDevApi({
  port,
  hasFixedFakePorts,
  databaseUrl,
  filesDirectory,
  environment,
  onMail,
}: DevApiOptions): Promise<DevApi> {
  const getFakePort = (offset: number): number =>
    hasFixedFakePorts ? port + offset : 0;
  const fakes = {
    inbox: await startFakeInbox(getFakePort(1), onMail),
    music: await startFakeMusicService(getFakePort(2)),
    weather: await startFakeWeatherService(getFakePort(3)),
    languageModel: await startFakeLanguageModel(getFakePort(4)),
  };
  const url = `http://127.0.0.1:${port}`;
  const config = parseConfig({
    PORT: String(port),
    PUBLIC_URL: url,
    DATABASE_URL: databaseUrl,
    FILES_DIRECTORY: filesDirectory,
    SECRET_KEY: 'development-only-secret-key-0123456789',
    LOG_LEVEL: 'warn',
    SIGN_IN_REQUESTS_PER_IP_PER_HOUR: '100000',
    ...Object.assign({}, ...Object.values(fakes).map(fake => fake.environment)),
    ...environment,
  });
  const server = await createServer(config);
  await server.listen({host: config.HOST, port: config.PORT});

  return {
    url,
    server,
    fakeUrls: mapValues(fakes, fake => fake.url),
    async close(): Promise<void> {
      await server.close();
      await Promise.all(Object.values(fakes).map(fake => fake.close()));
    },
  };
}
