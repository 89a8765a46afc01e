import {createTaskScheduler} from './createTaskScheduler';

beforeEach(() => vi.useFakeTimers({now: 0}));
afterEach(() => vi.useRealTimers());

test('doubles the delay after each failure', async () => {
  const runTimes = [];
  createTaskScheduler(async () => {
    runTimes.push(Date.now());
    throw new Error('network_error');
  }, vi.fn()).runNow();

  await vi.advanceTimersByTimeAsync(15_000);

  expect(runTimes).toEqual([0, 2_000, 6_000, 14_000]);
});

test('runs once more for several requests during a run', async () => {
  const runTask = vi.fn(
    () => new Promise(resolve => setTimeout(resolve, 1_000)),
  );
  const scheduler = createTaskScheduler(runTask, vi.fn());
  scheduler.runNow();
  await vi.advanceTimersByTimeAsync(10);

  scheduler.runNow();
  scheduler.runNow();
  await vi.advanceTimersByTimeAsync(10_000);

  expect(runTask).toHaveBeenCalledTimes(2);
});

test('runs nothing after stop', async () => {
  const runTask = vi.fn(async () => {});
  const scheduler = createTaskScheduler(runTask, vi.fn(), 1_000);
  await scheduler.runNow();

  scheduler.stop();
  await vi.advanceTimersByTimeAsync(10_000);

  expect(runTask).toHaveBeenCalledTimes(1);
});

test('passes the error of a failed run to onError', async () => {
  const error = new Error('Task failed');
  const onError = vi.fn();

  await createTaskScheduler(() => Promise.reject(error), onError).runNow();

  expect(onError.mock.calls).toEqual([[error]]);
});
