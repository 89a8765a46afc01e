import {range} from 'es-toolkit';
import {MAX_CACHED_TEXT_COUNT, memoizeText} from './memoizeText';

test('converts a repeated text once', () => {
  const convertText = vi.fn(text => text.trim());

  const results = [' ', ' Low', ' ', ' Low'].map(memoizeText(convertText));

  expect(results).toEqual(['', 'Low', '', 'Low']);
  expect(convertText).toHaveBeenCalledTimes(2);
});

test('evicts a text after MAX_CACHED_TEXT_COUNT others', () => {
  const convertText = vi.fn(text => text);
  const texts = ['Low', ...range(MAX_CACHED_TEXT_COUNT).map(String), 'Low'];

  texts.forEach(memoizeText(convertText));

  expect(convertText).toHaveBeenCalledTimes(texts.length);
});
