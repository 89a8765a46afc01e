import {normalizeName, normalizeText} from './normalizeText';

test.each([
  ['  Sigur   Rós ', 'sigur ros'],
  ['MØ', 'mo'],
  ['Guns N’ Roses', "guns n' roses"],
  ['ＢＡＢＹＭＥＴＡＬ', 'babymetal'],
])('normalizeText folds %s to %s', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test('normalizeText keeps voiced and unvoiced kana distinct', () => {
  expect(normalizeText('バンド')).not.toBe(normalizeText('ハント'));
});

test.each([
  ['The National', 'national'],
  ['The The', 'the the'],
  ['!!!', '!!!'],
  ['Therapy?', 'therapy?'],
])('normalizeName maps %s to %s', (name, expected) => {
  expect(normalizeName(name)).toBe(expected);
});
