import {getConcertEndAt, getConcertStatus} from './concertStatus';

const NOW_MS = 1_000;

test.each([
  ['upcoming', 1_001, 'upcoming'],
  ['upcoming', 1_000, 'attended'],
  ['attended', 1_001, 'upcoming'],
  ['missed', 999, 'missed'],
  ['missed', 1_001, 'upcoming'],
  ['cancelled', 1_001, 'cancelled'],
])(
  'stored status %s with startAt %i is %s at 1000',
  (status, startAt, expected) => {
    expect(getConcertStatus({status, startAt}, NOW_MS)).toBe(expected);
  },
);

test('ends a concert without endAt after durationMinutes', () => {
  expect(getConcertEndAt({startAt: 0, endAt: null, durationMinutes: 180})).toBe(
    10_800_000,
  );
});
