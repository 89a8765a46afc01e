import {retryWhileRateLimited} from './retryWhileRateLimited';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => vi.useRealTimers());

test('waits for Retry-After before it repeats a request', async () => {
  const sendRequest = vi.fn().mockResolvedValue({status: 429, retryAfter: '3'});

  retryWhileRateLimited(sendRequest);
  await vi.advanceTimersByTimeAsync(5_999);

  expect(sendRequest).toHaveBeenCalledTimes(2);
});

test.each([
  ['10', 4],
  ['3600', 1],
  [null, 1],
])(
  'with Retry-After %s, returns the 429 after %i requests',
  async (retryAfter, expectedCount) => {
    const sendRequest = vi.fn().mockResolvedValue({status: 429, retryAfter});

    await Promise.all([
      retryWhileRateLimited(sendRequest),
      vi.runAllTimersAsync(),
    ]);

    expect(sendRequest).toHaveBeenCalledTimes(expectedCount);
  },
);
