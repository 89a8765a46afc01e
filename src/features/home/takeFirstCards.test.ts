import {takeFirstCards} from './takeFirstCards';

const FEED = {upcoming: ['a', 'b'], onThisDay: ['c', 'd'], recent: ['e', 'f']};

test('drops the sections after the last card', () => {
  expect(takeFirstCards(FEED, 1)).toEqual({
    upcoming: ['a'],
    onThisDay: [],
    recent: [],
  });
});

test('counts the On This Day strip as one card', () => {
  expect(takeFirstCards(FEED, 4)).toEqual({...FEED, recent: ['e']});
});
