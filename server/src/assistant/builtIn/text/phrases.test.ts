import {findPrefix, findSuffixIndex} from './phrases';
import {tokenizeSentence} from './sentence';

test.each([
  ['findPrefix', findPrefix],
  ['findSuffixIndex', findSuffixIndex],
])('%s tries only 14 candidates in 500 words', (_name, findMatch) => {
  const isMatch = vi.fn(() => false);

  findMatch(tokenizeSentence('x '.repeat(500)).tokens, isMatch);

  expect(isMatch).toHaveBeenCalledTimes(14);
});
