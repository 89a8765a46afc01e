import {EMPTY_SNAPSHOT, findCurrentConcert} from './diarySnapshot';

const SNAPSHOT = {
  ...EMPTY_SNAPSHOT,
  concerts: [
    {title: 'Wolf Alice', expiresAt: 1000},
    {title: 'Big Thief', expiresAt: 2000},
  ],
};

test.each([
  [999, 'Wolf Alice'],
  [1000, 'Big Thief'],
  [2000, undefined],
])('at %i ms the current concert is %s', (nowMs, expectedTitle) => {
  expect(findCurrentConcert(SNAPSHOT, nowMs)?.title).toBe(expectedTitle);
});

test('reads a snapshot of another version as empty', () => {
  expect(findCurrentConcert({...SNAPSHOT, version: 0}, 0)).toBeUndefined();
});
