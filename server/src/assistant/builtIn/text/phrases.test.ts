import {findPrefixLength, findSuffixIndex} from './phrases';
import {tokenize} from './sentence';

test.each([
  ['findPrefixLength', findPrefixLength],
  ['findSuffixIndex', findSuffixIndex],
])('%s tries only 14 candidates in 500 words', (_name, findMatch) => {
  const isMatch = vi.fn(() => false);

  findMatch(tokenize('x '.repeat(500)).tokens, isMatch);

  expect(isMatch).toHaveBeenCalledTimes(14);
});
