import Fastify from 'fastify';
import {scheduleJob} from './scheduleJob';

async function startServer(runJob) {
  const server = Fastify({pluginTimeout: 0});
  scheduleJob(server, {name: 'test', intervalMs: 1_000, runJob});
  await server.ready();
  onTestFinished(() => server.close());
  return server;
}

beforeEach(() => {
  vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']});
  return () => vi.useRealTimers();
});

test('runs when the server starts', async () => {
  const runJob = vi.fn().mockResolvedValue();

  await startServer(runJob);

  expect(runJob).toHaveBeenCalledTimes(1);
});

test('runs again after a failure', async () => {
  const runJob = vi.fn().mockRejectedValue(new Error('Connection lost'));
  await startServer(runJob);

  await vi.advanceTimersByTimeAsync(1_000);

  expect(runJob).toHaveBeenCalledTimes(2);
});

test('does not run after the server closes', async () => {
  const runJob = vi.fn().mockResolvedValue();
  const server = await startServer(runJob);

  await server.close();
  await vi.advanceTimersByTimeAsync(1_000);

  expect(runJob).toHaveBeenCalledTimes(1);
});
