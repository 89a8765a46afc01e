import {readFile} from 'node:fs/promises';
import type {FastifyInstance} from 'fastify';
import {parseConfig} from './config';
import {createServer} from './createServer';
import {APP_STORE_ROOT_CERTIFICATE_PATH} from './paths';

/** Below the 30 seconds after which orchestrators commonly send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Refuses new connections and waits for the requests under way. */
async function stopServer(server: FastifyInstance): Promise<void> {
  server.log.info('Shutting down');
  setTimeout(() => {
    server.log.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  // `close` would wait for a keep-alive connection that becomes idle after the call.
  setInterval(
    () => server.server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  await server.close();
  process.exit(0);
}

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const server = await createServer(config, {
    appStoreRootCertificate: await readFile(APP_STORE_ROOT_CERTIFICATE_PATH),
  });
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => stopServer(server));
  await server.listen({host: config.HOST, port: config.PORT});
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
