import {parseConfig} from './config';
import {createServer} from './createServer';

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const server = await createServer(config);
  await server.listen({host: config.HOST, port: config.PORT});
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
