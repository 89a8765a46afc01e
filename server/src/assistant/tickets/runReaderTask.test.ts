import {buildTicketImage} from '../../../../test/builders/buildTicketImage';
import {runReaderTask} from './runReaderTask';

async function abortRecognition() {
  const controller = new AbortController();
  const result = runReaderTask(
    'recognizeImage',
    await buildTicketImage(),
    controller.signal,
  );
  setImmediate(() => controller.abort(new Error('client left')));
  return result;
}

test('rejects a running task with the reason of its abort', async () => {
  await expect(abortRecognition()).rejects.toThrow('client left');
});

test('runs a task after more aborts than there are processes', async () => {
  await Promise.allSettled([
    abortRecognition(),
    abortRecognition(),
    abortRecognition(),
  ]);

  const boxes = await runReaderTask('recognizeImage', await buildTicketImage());

  expect(boxes.map(({text}) => text)).toContain('WOLF ALICE');
});
