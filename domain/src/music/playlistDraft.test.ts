import {buildPlaylistDraft, getTopSongCount} from './playlistDraft';

test.each([
  ['headliner', 2, 10],
  ['support', 2, 5],
  ['support', 40, 2],
  ['support', 200, 1],
])(
  'a %s on a lineup of %i gets %i songs',
  (role, lineupSize, expectedCount) => {
    expect(getTopSongCount(role, lineupSize)).toBe(expectedCount);
  },
);

test('lists a song that two artists share once', () => {
  const duet = {catalogId: '1'};

  const draft = buildPlaylistDraft([
    {name: 'Kurt Vile', songs: [duet]},
    {name: 'Courtney Barnett', songs: [duet]},
  ]);

  expect(draft).toEqual({songs: [duet], missingNames: []});
});
