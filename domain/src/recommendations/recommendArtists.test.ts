import {range} from 'es-toolkit';
import {recommendArtists} from './recommendArtists';

const NOW_MS = Date.parse('2025-01-01T00:00Z');
const OLD_HEADLINE_SET = {
  isHeadliner: true,
  localDate: '2019-06-19',
  startAt: Date.parse('2019-06-19T20:00Z'),
};

function buildAppearance(overrides) {
  return {
    artistId: 'a',
    isHeadliner: false,
    wasSeen: true,
    headlinerName: 'IDLES',
    startAt: Date.parse('2024-01-01T20:00Z'),
    localDate: '2024-01-01',
    rating: 0,
    favourite: false,
    festivalName: null,
    ...overrides,
  };
}

function getRecommendations(appearanceOverrides, sources = {}) {
  const appearances = appearanceOverrides.map(buildAppearance);
  return recommendArtists(
    {appearances, seedArtists: [], excludedArtistIds: [], ...sources},
    NOW_MS,
  );
}

const getArtistIds = (...parameters) =>
  getRecommendations(...parameters).map(({artistId}) => artistId);

test.each([
  ['a higher rating', {rating: 3}, {rating: 5}],
  ['a favourite', {}, {favourite: true}],
  ['a more recent concert', {startAt: Date.parse('2010-01-01')}, {}],
  ['a concert that is no festival', {festivalName: 'Green Man'}, {}],
])('ranks the artist from %s first', (_, lowerAppearance, higherAppearance) => {
  expect(
    getArtistIds([
      {artistId: 'lower', ...lowerAppearance},
      {artistId: 'higher', ...higherAppearance},
    ]),
  ).toEqual(['higher', 'lower']);
});

test('leaves out a support artist who was also seen as a headliner', () => {
  expect(getArtistIds([{}, {isHeadliner: true}])).toEqual([]);
});

test('keeps a headliner whose set was missed', () => {
  expect(getArtistIds([{isHeadliner: true, wasSeen: false}])).toEqual(['a']);
});

test('recommends nobody from a one-star concert', () => {
  expect(getArtistIds([{rating: 1}])).toEqual([]);
});

test('puts at most 30 artists on a shelf', () => {
  expect(
    getArtistIds(range(40).map(index => ({artistId: `a${index}`}))),
  ).toHaveLength(30);
});

test.each([
  [{kind: 'openedFor', name: 'IDLES'}, [{}]],
  [{kind: 'oftenBilledWith', name: 'IDLES'}, [{headlinerName: 'Pulp'}, {}, {}]],
  [{kind: 'lastSeen', year: 2019}, [OLD_HEADLINE_SET, OLD_HEADLINE_SET]],
  [{kind: 'seenAtFestival', name: 'Green Man'}, [{festivalName: 'Green Man'}]],
  [
    {kind: 'missedAtFestival', name: 'Green Man'},
    [{festivalName: 'Green Man', wasSeen: false}],
  ],
  [{kind: 'missedSet'}, [{wasSeen: false}]],
])('gives the reason %o', (expectedReason, appearances) => {
  expect(getRecommendations(appearances)[0].reason).toEqual(expectedReason);
});

test('ranks an artist similar to two seeds above one similar to a single seed', () => {
  const seedArtists = [
    {name: 'IDLES', weight: 1, similarArtistIds: ['single', 'shared']},
    {name: 'Pulp', weight: 1, similarArtistIds: ['shared']},
  ];

  expect(getArtistIds([], {seedArtists})).toEqual(['shared', 'single']);
});

test.each([
  ['unseen', 0, [{wasSeen: false}]],
  ['support', 2, [{}, {festivalName: 'Green Man'}, {wasSeen: false}]],
  ['festival', 1, [{festivalName: 'Green Man'}, {wasSeen: false}]],
  ['lapsed', 1, [{...OLD_HEADLINE_SET, rating: 5}]],
])(
  'assigns the shelf %s with a seenCount of %i',
  (shelfName, seenCount, appearances) => {
    expect(getRecommendations(appearances)).toMatchObject([
      {shelfName, seenCount},
    ]);
  },
);

test('never calls a similar artist new who was seen', () => {
  const seedArtists = [{name: 'Pulp', weight: 99, similarArtistIds: ['a']}];

  expect(getRecommendations([{}], {seedArtists})).toMatchObject([
    {shelfName: 'support', reason: {kind: 'openedFor'}},
  ]);
});

test('does not call a headliner lapsed who lately played support', () => {
  expect(getArtistIds([OLD_HEADLINE_SET, OLD_HEADLINE_SET, {}])).toEqual([]);
});
