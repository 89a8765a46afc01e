import {range} from 'es-toolkit';
import {recommendArtists} from './recommendArtists';

const NOW_MS = Date.parse('2025-01-01T00:00Z');

function buildAppearance(overrides) {
  return {
    artistId: 'a',
    isHeadliner: false,
    wasSeen: true,
    headlinerName: 'IDLES',
    startAt: Date.parse('2024-01-01T20:00Z'),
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

test('returns at most 30 artists', () => {
  expect(
    getArtistIds(range(40).map(index => ({artistId: `a${index}`}))),
  ).toHaveLength(30);
});

test.each([
  [{kind: 'openedFor', name: 'IDLES'}, [{}]],
  [{kind: 'oftenBilledWith', name: 'IDLES'}, [{headlinerName: 'Pulp'}, {}, {}]],
  [
    {kind: 'openedTopRated', count: 2},
    [{rating: 5}, {rating: 5, headlinerName: 'Pulp'}],
  ],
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
