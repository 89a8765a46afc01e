import {countBy, sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {createMemoryDatabase} from '../../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../../test/builders/addConcerts';
import {sumMonthCounts} from '../periodCounts';
import {selectStatsDetails} from './selectStatsDetails';
import {selectStatsOverview} from './selectStatsOverview';

const NOW_MS = Date.parse('2025-01-01T00:00Z');

async function computeStats(year, ...inputOverrides) {
  const database = await createMemoryDatabase();
  await addConcerts(database, ...inputOverrides);
  return {
    ...(await selectStatsOverview(database, year, NOW_MS)),
    ...(await selectStatsDetails(database, year, NOW_MS)),
  };
}

afterEach(() => vi.unstubAllEnvs());

test('counts three hours for a concert without an end time', async () => {
  const stats = await computeStats(
    null,
    {startTime: '20:00', endTime: '22:00'},
    {},
  );

  expect(stats.totalHours).toBe(5);
});

test('counts a 23:30 Saturday concert in Los Angeles as Saturday in Tokyo', async () => {
  vi.stubEnv('TZ', 'Asia/Tokyo');

  const stats = await computeStats(null, {
    date: '2024-07-06',
    startTime: '23:30',
    venue: {name: 'Troubadour', timezone: 'America/Los_Angeles'},
  });

  expect(stats.weekdayCounts).toEqual([{period: 6, concertCount: 1}]);
});

test('never adds prices across currencies', async () => {
  const stats = await computeStats(
    null,
    {priceMinorUnits: 1000, currency: 'GBP'},
    {priceMinorUnits: 2500, currency: 'GBP'},
    {priceMinorUnits: 8800, currency: 'JPY'},
  );

  expect(stats.spending).toEqual([
    {currency: 'GBP', totalMinorUnits: 3500, concertCount: 2},
    {currency: 'JPY', totalMinorUnits: 8800, concertCount: 1},
  ]);
});

test('lists an artist as first seen only in the earliest year', async () => {
  const stats = await computeStats(
    2024,
    {date: '2019', artists: ['Pulp']},
    {date: '2024-03-01', artists: ['Pulp', 'Wet Leg']},
  );

  expect(stats.firstSeenArtists).toMatchObject([{name: 'Wet Leg'}]);
});

test('counts each artist as new in one year', async () => {
  const stats = await computeStats(
    null,
    {date: '2019', artists: ['Pulp', 'Ash']},
    {date: '2024-03-01', artists: ['Pulp', 'Wet Leg']},
  );

  expect(stats.newArtistCounts).toEqual([
    {year: 2019, artistCount: 2},
    {year: 2024, artistCount: 1},
  ]);
});

test('gives a tie between artists to the headliner, then to the rating', async () => {
  const stats = await computeStats(
    null,
    {artists: ['Yard Act', 'Ash'], rating: 3},
    {artists: ['Zwan', 'Blur'], rating: 5},
  );

  expect(stats.topArtists.map(artist => artist.name)).toEqual([
    'Zwan',
    'Yard Act',
    'Blur',
    'Ash',
  ]);
});

test('gives a tie between venues to the rating', async () => {
  const stats = await computeStats(
    null,
    {venue: {name: 'Albert Hall'}, rating: 3},
    {venue: {name: 'Zenith'}, rating: 5},
  );

  expect(stats.venues[0].name).toBe('Zenith');
});

test('measures the furthest venue from the most visited one', async () => {
  const venue = {
    name: 'Paradiso',
    lat: 52.362,
    lng: 4.884,
    locationPrecision: 'exact',
  };

  const stats = await computeStats(null, {}, {}, {venue});

  expect(stats.furthestVenue).toMatchObject({
    name: 'Paradiso',
    distanceKm: expect.closeTo(458, 0),
  });
});

test('ranks a festival by its days over all editions', async () => {
  const days = ['2019-08-16', '2019-08-17', '2024-08-16'].map(date => ({
    date,
    festivalName: 'Green Man',
  }));

  const {rankings} = await computeStats(null, ...days);

  expect(rankings.find(({kind}) => kind === 'festivals').items).toMatchObject([
    {name: 'Green Man', concertCount: 3, detail: '2 times'},
  ]);
});

test('does not count the placeholder of an unknown lineup as an artist', async () => {
  const stats = await computeStats(null, {
    artists: ['Various Artists'],
    festivalName: 'Green Man',
  });

  expect(stats.artistCount).toBe(0);
});

describe('against a naive calculation', () => {
  const concertArbitrary = fc.record({
    date: fc.constantFrom(
      '2022',
      '2023-02',
      '2023-02-28',
      '2023-12-31',
      '2024-01-01',
      '2024-07-06',
      '2025-06-01',
    ),
    startTime: fc.constant('19:00'),
    endTime: fc.constantFrom(null, '21:00', '22:20'),
    status: fc.constantFrom('attended', 'attended', 'missed', 'cancelled'),
    venue: fc.record({
      name: fc.constantFrom('Gorilla', 'KOKO', 'Paradiso'),
      timezone: fc.constant('UTC'),
    }),
    lineup: fc.uniqueArray(
      fc.record({
        artist: fc.record({
          name: fc.constantFrom('Pulp', 'Bicep', 'Mogwai', 'Foals'),
        }),
        role: fc.constant('headliner'),
        wasSeen: fc.boolean(),
      }),
      {minLength: 1, selector: entry => entry.artist.name},
    ),
  });

  function calculateNaively(inputs, year) {
    const attended = inputs.filter(
      ({status, date}) =>
        status === 'attended' && date < '2025' && date.startsWith(year ?? ''),
    );
    const seenNames = attended
      .flatMap(input => input.lineup)
      .filter(entry => entry.wasSeen)
      .map(entry => entry.artist.name);
    const minuteCount = sumBy(attended, ({date, endTime}) =>
      date.length === 10 && endTime
        ? {'21:00': 120, '22:20': 200}[endTime]
        : 180,
    );
    return {
      concertCount: attended.length,
      artistCount: new Set(seenNames).size,
      venueCount: new Set(attended.map(input => input.venue.name)).size,
      totalHours: Number((minuteCount / 60).toFixed(1)),
      months: countBy(attended, ({date}) =>
        date.length > 4 ? Number(date.slice(5, 7)) : null,
      ),
      weekdays: countBy(attended, ({date}) =>
        date.length === 10 ? new Date(date).getUTCDay() : null,
      ),
      artists: countBy(seenNames, name => name),
    };
  }

  const toCountsObject = (rows, key) =>
    Object.fromEntries(rows.map(row => [row[key], row.concertCount]));

  test('gives the same totals, charts and artist counts', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(concertArbitrary, {maxLength: 20, size: 'max'}),
        fc.constantFrom(null, 2022, 2023, 2024),
        async (inputs, year) => {
          const {concertCount, artistCount, totalHours, ...stats} =
            await computeStats(year, ...inputs);

          expect({
            concertCount,
            artistCount,
            venueCount: stats.venues.length,
            totalHours,
            months: toCountsObject(
              sumMonthCounts(stats.monthCounts, 'month'),
              'period',
            ),
            weekdays: toCountsObject(stats.weekdayCounts, 'period'),
            artists: toCountsObject(stats.topArtists, 'name'),
          }).toEqual(calculateNaively(inputs, year));
        },
      ),
      {seed: 5, numRuns: 40},
    );
  });
});
