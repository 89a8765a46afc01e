import {noop} from 'es-toolkit';
import {batchLookups} from './batchLookups';

const selectLengths = async keys => new Map(keys.map(key => [key, key.length]));

test('selects concurrent keys in one call', async () => {
  const selectValues = vi.fn(selectLengths);

  await Promise.all(['a', 'bb'].map(batchLookups(selectValues)));

  expect(selectValues.mock.calls).toEqual([[['a', 'bb']]]);
});

test('gives each lookup the value of its key', async () => {
  const lookUpLength = batchLookups(selectLengths);

  expect(await Promise.all(['bb', 'a'].map(lookUpLength))).toEqual([2, 1]);
});

test('does not answer a lookup from a call that started before it', async () => {
  const selectValues = vi
    .fn(selectLengths)
    .mockReturnValueOnce(new Promise(noop));
  const lookUpLength = batchLookups(selectValues);
  lookUpLength('a');
  await vi.waitUntil(() => selectValues.mock.calls.length === 1);

  expect(await lookUpLength('a')).toBe(1);
});

test('rejects every lookup of a failed call', async () => {
  const lookUpValue = batchLookups(() => Promise.reject(new Error('Failed')));

  expect(await Promise.allSettled(['a', 'b'].map(lookUpValue))).toMatchObject([
    {status: 'rejected'},
    {status: 'rejected'},
  ]);
});
