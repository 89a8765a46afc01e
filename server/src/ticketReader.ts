// The entry point of the child processes that `runReaderTask` starts.
import {noop} from 'es-toolkit';
import sharp from 'sharp';
import {
  READER_TASKS,
  type ReaderReply,
  type ReaderRequest,
} from './assistant/tickets/readerTasks';
import {HttpError} from './http/HttpError';

sharp.cache(false);
sharp.concurrency(1);

async function runTask({name, input}: ReaderRequest): Promise<ReaderReply> {
  try {
    return {output: await READER_TASKS[name](input as never)};
  } catch (error) {
    // A parser's own message can quote the file.
    const {statusCode, code, message} =
      error instanceof HttpError
        ? error
        : new HttpError(
            422,
            'damaged_file',
            `${name} failed with ${(error as Error).name}`,
          );
    return {error: {statusCode, code, message}};
  }
}

process.on('message', async (request: ReaderRequest) =>
  process.send?.(await runTask(request)),
);
// For a damaged file, PDF.js also rejects promises that no caller can reach.
process.on('unhandledRejection', noop);
process.on('disconnect', () => process.exit());
