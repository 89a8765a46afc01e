import {matchSpokenName} from './matchSpokenName';

const CANDIDATES = [
  'Fontaines D.C.',
  'Florence + the Machine',
  'The National',
  'Sigur Rós',
  'Low',
  'All Time Low',
  'Slowdive',
  'alt-J',
  '!!!',
  '東京事変',
].map(name => ({name}));

test.each([
  ['fontaines dc', ['Fontaines D.C.']],
  ['Fontaines', ['Fontaines D.C.']],
  ['Florence and the Machine', ['Florence + the Machine']],
  ['national', ['The National']],
  ['sigur ros', ['Sigur Rós']],
  ['Low', ['Low']],
  ['alt J', ['alt-J']],
  ['!!!', ['!!!']],
  ['東京事変', ['東京事変']],
  ['Slow', []],
])('"%s" matches %j', (spokenName, expectedNames) => {
  const matches = matchSpokenName(CANDIDATES, spokenName);

  expect(matches.map(match => match.name)).toEqual(expectedNames);
});
