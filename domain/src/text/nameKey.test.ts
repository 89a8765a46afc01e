import {findByName, toNameKey, toNameWords} from './nameKey';

test.each([
  ['AC/DC', 'acdc'],
  ['Belle & Sebastian', 'Belle and Sebastian'],
  ['Florence + The Machine', 'florence and the machine'],
  ['Sleater‐Kinney', 'Sleater Kinney'],
  ['blink–182', 'Blink-182'],
  ['King Tut’s', 'King Tuts'],
  ['Cribs, The', 'The Cribs'],
  ['Panic! at the Disco', 'Panic At The Disco'],
])('%s and %s share a key', (first, second) => {
  expect(toNameKey(first)).toBe(toNameKey(second));
});

test.each([
  ['!!!', '???'],
  ['The The', 'The'],
  ['Low', 'Love'],
])('%s and %s have different keys', (first, second) => {
  expect(toNameKey(first)).not.toBe(toNameKey(second));
});

test.each([
  ['The Hare & Hounds', ['hare', 'and', 'hounds']],
  ['alt-J', ['alt', 'j']],
  ['Fontaines D.C.', ['fontaines', 'dc']],
  ['!!!', ['!!!']],
])('splits %s into %j', (name, expectedWords) => {
  expect(toNameWords(name)).toEqual(expectedWords);
});

test('finds the exact spelling among records that share a key', () => {
  const records = [{name: 'R.E.M.'}, {name: 'REM'}, {name: 'Remi'}];

  expect(findByName(records, 'rem')).toEqual({name: 'REM'});
});
