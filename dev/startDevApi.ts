import {mapValues} from 'es-toolkit';
import type {FastifyInstance} from 'fastify';
import {parseConfig} from '../server/src/config';
import {createServer} from '../server/src/createServer';
import {FAKE_PORT_OFFSETS, type FakeServiceName} from './fakes/fakePortOffsets';
import {startFakeIdentityService} from './fakes/identity/startFakeIdentityService';
import {startFakeInbox, type InboxMessage} from './fakes/inbox/startFakeInbox';
import {startFakeLanguageModel} from './fakes/languageModel/startFakeLanguageModel';
import {startFakeMusicService} from './fakes/music/startFakeMusicService';
import type {StoreSigner} from './fakes/store/createStoreSigner';
import {startFakeStore} from './fakes/store/startFakeStore';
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

export interface DevApi {
  url: string;
  server: FastifyInstance;
  fakeUrls: Record<FakeServiceName, string>;
  /** Signs under the only root that this server trusts. */
  storeSigner: StoreSigner;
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
  const url = `http://127.0.0.1:${port}`;
  const getFakePort = (name: FakeServiceName): number =>
    hasFixedFakePorts ? port + FAKE_PORT_OFFSETS[name] : 0;
  const fakes = {
    inbox: await startFakeInbox(getFakePort('inbox'), onMail),
    music: await startFakeMusicService(getFakePort('music')),
    weather: await startFakeWeatherService(getFakePort('weather')),
    languageModel: await startFakeLanguageModel(getFakePort('languageModel')),
    store: await startFakeStore(getFakePort('store'), url),
    identity: await startFakeIdentityService(getFakePort('identity')),
  };
  const config = parseConfig({
    PORT: String(port),
    PUBLIC_URL: url,
    DATABASE_URL: databaseUrl,
    FILES_DIRECTORY: filesDirectory,
    SECRET_KEY: 'development-only-secret-key-0123456789',
    LOG_LEVEL: 'warn',
    OPERATOR_NAME: 'Example Operator',
    OPERATOR_EMAIL: 'support@stublight.test',
    TRUSTED_PROXIES: 'none',
    SIGN_IN_REQUESTS_PER_IP_PER_HOUR: '100000',
    REQUESTS_PER_IP_PER_MINUTE: '100000000',
    ...Object.assign({}, ...Object.values(fakes).map(fake => fake.environment)),
    ...environment,
  });
  const server = await createServer(config, {
    appStoreRootCertificate: fakes.store.signer.rootCertificate,
  });
  await server.listen({host: config.HOST, port: config.PORT});

  return {
    url,
    server,
    fakeUrls: mapValues(fakes, fake => fake.url),
    storeSigner: fakes.store.signer,
    async close(): Promise<void> {
      await server.close();
      await Promise.all(Object.values(fakes).map(fake => fake.close()));
    },
  };
}
