import {combineNotes} from './combineNotes';

test.each([
  ['Loud\nMet Sam', 'Loud\nLost a shoe', 'Loud\nMet Sam\nLost a shoe'],
  ['Front row', 'Rained all day', 'Front row\n\nRained all day'],
  ['Loud', 'Loud, then quiet', 'Loud, then quiet'],
  ['Not good', 'good', 'Not good\n\ngood'],
  ['Front row\n\nRain', 'Rain', 'Front row\n\nRain'],
  ['', 'Rain', 'Rain'],
  ['Rain', ' ', 'Rain'],
])('combines %j and %j into %j', (notes, otherNotes, expected) => {
  expect(combineNotes(notes, otherNotes)).toBe(expected);
});
