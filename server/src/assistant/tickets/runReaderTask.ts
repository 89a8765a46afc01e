import {fork, type ChildProcess} from 'node:child_process';
import {on} from 'node:events';
import {compact, Semaphore} from 'es-toolkit';
import {HttpError} from '../../http/HttpError';
import {TICKET_READER_PATH} from '../../paths';
import type {ReaderReply, ReaderRequest, ReaderTasks} from './readerTasks';

const MAX_PROCESS_COUNT = 2;
const TASK_TIMEOUT_MS = 45_000;
/** The next image of a batch finds the models loaded. */
const IDLE_TIMEOUT_MS = 60_000;
const NODE_OPTIONS = [
  '--max-old-space-size=256',
  ...(TICKET_READER_PATH.endsWith('.ts') ? ['--import', 'tsx'] : []),
];

const processSlots = new Semaphore(MAX_PROCESS_COUNT);
const idleTimersByProcess = new Map<ChildProcess, AbortSignal>();

function acquireProcess(): ChildProcess {
  for (const [reader, idleTimer] of idleTimersByProcess) {
    idleTimer.onabort = null;
    idleTimersByProcess.delete(reader);
    if (reader.connected) return reader;
  }
  const reader = fork(TICKET_READER_PATH, {
    execArgv: NODE_OPTIONS,
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    // A process that parses untrusted files gets none of the server's secrets.
    // These settings make glibc reuse and return the memory of large buffers.
    env: {
      MALLOC_MMAP_THRESHOLD_: String(4 * 1024 * 1024),
      MALLOC_TRIM_THRESHOLD_: String(32 * 1024 * 1024),
      MALLOC_ARENA_MAX: '1',
    },
  });
  reader.unref();
  return reader;
}

function releaseProcess(reader: ChildProcess): void {
  reader.channel?.unref();
  // Unlike `setTimeout`, it does not keep the parent process alive.
  const idleTimer = AbortSignal.timeout(IDLE_TIMEOUT_MS);
  idleTimer.onabort = (): void => {
    idleTimersByProcess.delete(reader);
    reader.kill();
  };
  idleTimersByProcess.set(reader, idleTimer);
}

/** Native inference cannot be interrupted, so an abort kills the process. */
async function sendRequest(
  request: ReaderRequest,
  signal: AbortSignal,
): Promise<ReaderReply> {
  signal.throwIfAborted();
  const reader = acquireProcess();
  try {
    const replies = on(reader, 'message', {signal, close: ['disconnect']});
    reader.channel?.ref();
    reader.send(request);
    for await (const [reply] of replies) {
      releaseProcess(reader);
      return reply;
    }
    throw new HttpError(
      422,
      'damaged_file',
      `The reader process exited during ${request.name}`,
    );
  } catch (error) {
    reader.kill('SIGKILL');
    throw signal.reason ?? error;
  }
}

/** Runs a task in a child process. Rejects with the reason of `signal` as soon as that aborts. */
export async function runReaderTask<Name extends keyof ReaderTasks>(
  name: Name,
  input: Parameters<ReaderTasks[Name]>[0],
  signal?: AbortSignal,
): Promise<Awaited<ReturnType<ReaderTasks[Name]>>> {
  const timeout = new AbortController();
  const timer = setTimeout(() => {
    const message = `${name} exceeded TASK_TIMEOUT_MS ${TASK_TIMEOUT_MS}`;
    timeout.abort(new HttpError(504, 'scan_timeout', message));
  }, TASK_TIMEOUT_MS);
  await processSlots.acquire();
  try {
    const {output, error} = await sendRequest(
      {name, input},
      AbortSignal.any(compact([signal, timeout.signal])),
    );
    if (error) throw new HttpError(error.statusCode, error.code, error.message);
    return output as Awaited<ReturnType<ReaderTasks[Name]>>;
  } finally {
    clearTimeout(timer);
    processSlots.release();
  }
}
