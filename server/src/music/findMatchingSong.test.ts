import {findMatchingSong} from './findMatchingSong';

function findTitle(candidateTitles, title, artistName = 'Wolf Alice') {
  const candidates = candidateTitles.map(candidateTitle => ({
    title: candidateTitle,
    artistName,
  }));
  return findMatchingSong(candidates, {artistName: 'Wolf Alice', title})?.title;
}

test.each([
  ['dont delete the kisses', 'Don’t Delete the Kisses'],
  ['Mr November', 'Mr. November'],
  ['Space and Time', 'Space & Time'],
  ['Silk', 'Silk (2020 Remaster)'],
  ['Silk (acoustic)', 'Silk'],
])('matches "%s" to "%s"', (title, expectedTitle) => {
  expect(findTitle([expectedTitle], title)).toBe(expectedTitle);
});

test.each([
  ['Big', 'Big Shot'],
  ['?', '!'],
  ['群青日和', '透明人間'],
])('does not match "%s" to "%s"', (title, candidateTitle) => {
  expect(findTitle([candidateTitle], title)).toBeUndefined();
});

test('prefers the exact title to a higher-ranked version', () => {
  expect(findTitle(['Silk (Live)', 'Silk'], 'Silk')).toBe('Silk');
});

test('accepts a shared credit', () => {
  expect(findTitle(['Silk'], 'Silk', 'Bicep & Wolf Alice')).toBe('Silk');
});

test("rejects another artist's recording", () => {
  expect(
    findTitle(['Silk'], 'Silk', 'Wolf Alice Tribute Band'),
  ).toBeUndefined();
});
