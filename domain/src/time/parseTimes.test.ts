import {extractTimes} from './parseTimes';

test.each([
  ['7:30', ['19:30']],
  ['12/06/2022 7:30', ['19:30']],
  ['07:30', ['07:30']],
  ['7:30am', ['07:30']],
  ['7:30 - 11:00', ['19:30', '23:00']],
  ['7:30-11pm', ['19:30', '23:00']],
  ['9:00 - 1:00', ['21:00', '01:00']],
  ['9:00 - 17:00', ['09:00', '17:00']],
])('extracts the times of "%s"', (text, expected) => {
  expect(extractTimes(text).times).toEqual(expected);
});
