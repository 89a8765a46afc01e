import type {FastifyInstance} from 'fastify';

interface Job {
  name: string;
  intervalMs: number;
  /** `signal` aborts when the server closes, which then waits for the run to end. */
  runJob: (signal: AbortSignal) => Promise<void>;
}

/** Runs a job in the background when the server starts, and `intervalMs` after each run. */
export function scheduleJob(
  server: FastifyInstance,
  {name, intervalMs, runJob}: Job,
): void {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let currentRun: Promise<void> | undefined;

  function startRun(): void {
    currentRun = runJob(controller.signal)
      .catch((error: unknown) =>
        server.log.error({err: error}, `Job ${name} failed`),
      )
      .then(() => {
        timer = setTimeout(startRun, intervalMs);
      });
  }

  server.addHook('onReady', async () => startRun());
  server.addHook('onClose', async () => {
    controller.abort();
    await currentRun;
    clearTimeout(timer);
  });
}
