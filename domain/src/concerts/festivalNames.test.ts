import {parseFestivalName} from './festivalNames';

test.each([
  ['Quay Festival 2019 - Day 2', 'Quay Festival'],
  ["Hellfest '19 (Saturday)", 'Hellfest'],
  ['2019 Quay Music Festival', 'Quay Music Festival'],
  ['2000 Trees Festival', '2000 Trees Festival'],
  ['Coachella Weekend 1', 'Coachella'],
  ['Wacken Open Air', 'Wacken Open Air'],
])('reads %s as %s', (text, expected) => {
  expect(parseFestivalName(text)).toBe(expected);
});

test.each([
  'Royal Festival Hall',
  'Bayfront Festival Park',
  'Scarborough Open Air Theatre',
  'Budapest Festival Orchestra',
  'Festhalle',
  'Manifest',
  'Festival',
])('finds no festival in %s', text => {
  expect(parseFestivalName(text)).toBeNull();
});
