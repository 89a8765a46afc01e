import {findSetlistProblem} from './findSetlistProblem';

const SONG = {title: 'Creep', isEncore: false, note: null};

test('accepts 200 songs', () => {
  expect(findSetlistProblem(Array(200).fill(SONG))).toBeUndefined();
});

test('refuses 201 songs', () => {
  expect(findSetlistProblem(Array(201).fill(SONG))).toBe('tooManySongs');
});

test.each([
  ['title', 201],
  ['note', 1001],
])('refuses a %s of %i characters', (field, length) => {
  expect(findSetlistProblem([{...SONG, [field]: 'a'.repeat(length)}])).toBe(
    'lineTooLong',
  );
});
