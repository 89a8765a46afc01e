import {spellReading} from './spellReading';

/** In `text`, `_` is a space that the recognizer doubts. */
function spellText(text, letterProbability = 0.8) {
  return spellReading(
    [...text].map(character =>
      character === '_'
        ? {character: ' ', probability: 0.1}
        : {character, probability: letterProbability},
    ),
  ).text;
}

test('keeps a doubtful space between two words, and drops one inside a word', () => {
  expect(spellText('SIL_VER_RIVER')).toBe('SILVER RIVER');
});

test('reads digits inside a word as letters', () => {
  expect(spellText('GLA55 H0U5E')).toBe('GLASS HOUSE');
});

test('keeps the digits of a name', () => {
  expect(spellText('UB40')).toBe('UB40');
});

test('restores a faded letter', () => {
  expect(spellText('SILUER')).toBe('SILVER');
});

test('keeps an unusual spelling that is clearly printed', () => {
  expect(spellText('SILUER', 0.99)).toBe('SILUER');
});
