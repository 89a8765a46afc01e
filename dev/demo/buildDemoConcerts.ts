import {range, uniq} from 'es-toolkit';
import {
  buildLineup,
  CONCERT_INPUT_DEFAULTS,
  type ConcertInput,
} from '@stublight/domain/concerts/concertInput';
import {createRandomGenerator} from '@stublight/domain/createRandomGenerator';
import {
  addLocalDays,
  getLocalYear,
  toUtcDate,
} from '@stublight/domain/time/localDates';
import {DEMO_HEADLINERS, DEMO_SUPPORT_ARTISTS} from './demoArtists';
import {DEMO_FESTIVALS, type DemoFestival} from './demoFestivals';
import {DEMO_VENUES} from './demoVenues';

const CANDIDATE_DATE_COUNT = 160;
const HISTORY_DAY_COUNT = 15 * 365;
const UNIFORM_SKEW = 1;
const COMPANIONS = ['Sam', 'Priya', 'Dad', 'Niamh', 'Tom'];
const NOTES = [
  'Got to the barrier for the last three songs. Ears ringing all the way home.',
  'The whole room sang the encore back. One of those nights.',
  'Muddy sound for the first few songs, then it clicked.',
  'Missed the last train. Worth it.',
  'Bought the record at the merch table and got it signed.',
];

function findTourName(headlinerName: string, year: number): string | null {
  const tours = DEMO_HEADLINERS.find(({name}) => name === headlinerName)?.tours;
  return tours?.findLast(tour => tour.firstYear <= year)?.name ?? null;
}

/** Builds about 170 invented concerts over 15 years, dated relative to `today`. */
export function buildDemoConcerts(today: string): ConcertInput[] {
  const getRandom = createRandomGenerator('demo diary');

  /** A `skew` above 1 favours the first items. */
  function pickItem<Item>(items: Item[], skew = 1.7): Item {
    return items[Math.floor(getRandom() ** skew * items.length)] as Item;
  }

  function pickPastDate(): string {
    const date = addLocalDays(
      today,
      -12 - Math.floor(getRandom() ** 1.5 * HISTORY_DAY_COUNT),
    );
    const isEarlyInWeek = [1, 2].includes(toUtcDate(date).getUTCDay());
    return isEarlyInWeek && getRandom() < 0.6 ? addLocalDays(date, 4) : date;
  }

  function buildConcert(date: string, headlinerName?: string): ConcertInput {
    const year = getLocalYear(date);
    const headliner =
      headlinerName ??
      pickItem(DEMO_HEADLINERS.filter(artist => artist.firstYear <= year)).name;
    const supportArtists = DEMO_SUPPORT_ARTISTS.filter(
      artist => artist.firstYear <= year,
    );
    const support = pickItem(supportArtists, UNIFORM_SKEW).name;
    const venue = pickItem(
      date > today ? DEMO_VENUES.slice(1, 8) : DEMO_VENUES,
    );
    const rating = pickItem([4, 5, 4, 3, 0]);
    return {
      ...CONCERT_INPUT_DEFAULTS,
      date,
      venue,
      rating,
      tourName: findTourName(headliner, year),
      startTime: pickItem(['19:30', '20:00', '19:00']),
      lineup: buildLineup(
        (getRandom() < 0.6 ? [headliner, support] : [headliner]).map(name => ({
          name,
        })),
      ),
      favourite: date < today && rating === 5 && getRandom() < 0.5,
      notes: date < today && getRandom() < 0.35 ? pickItem(NOTES) : '',
      seat: pickItem(['Stalls', null, 'Balcony']),
      priceMinorUnits:
        Math.round(10 + (year - 2010) * 1.2 + getRandom() * 16) * 100,
      currency: venue.country === 'United Kingdom' ? 'GBP' : 'EUR',
      companions: uniq(
        range(pickItem([1, 0, 2])).map(() => pickItem(COMPANIONS)),
      ),
    };
  }

  function buildFestivalDay(
    festival: DemoFestival,
    year: number,
    dayIndex: number,
  ): ConcertInput {
    const date = `${year}-${festival.monthDays[dayIndex]}`;
    const artists = [...DEMO_HEADLINERS.slice(4), ...DEMO_SUPPORT_ARTISTS]
      .filter(
        (artist, index) => artist.firstYear <= year && (index + year) % 5 > 0,
      )
      .filter((_, index) => index % festival.monthDays.length === dayIndex);
    return {
      ...buildConcert(date),
      tourName: null,
      festivalName: festival.name,
      venue: festival.venue,
      startTime: '14:00',
      endTime: '23:00',
      seat: null,
      priceMinorUnits: 7900,
      currency: 'GBP',
      lineup: buildLineup(artists.map(({name}) => ({name}))).map(
        (entry, index) => ({...entry, wasSeen: index < 6}),
      ),
    };
  }

  const currentYear = getLocalYear(today);
  // Multiples of four keep 29 February valid.
  const getAnniversary = (yearCount: number): string =>
    `${currentYear - yearCount}${today.slice(4)}`;
  const pastDates = uniq(range(CANDIDATE_DATE_COUNT).map(pickPastDate)).filter(
    date => date < '2020-03-15' || date > '2021-07-19',
  );

  return [
    buildConcert(addLocalDays(today, 7), 'Wolf Alice'),
    buildConcert(addLocalDays(today, 29), 'Little Simz'),
    buildConcert(addLocalDays(today, 60), 'Big Thief'),
    ...['CMAT', 'Geese', 'Khruangbin', 'Nia Archives'].map((name, index) =>
      buildConcert(addLocalDays(today, -45 - 70 * index), name),
    ),
    buildConcert(getAnniversary(8), 'IDLES'),
    buildConcert(getAnniversary(4), 'Bicep'),
    ...DEMO_FESTIVALS.flatMap(festival =>
      festival.ages.flatMap(age =>
        festival.monthDays.map((_, dayIndex) =>
          buildFestivalDay(festival, currentYear - age, dayIndex),
        ),
      ),
    ),
    ...pastDates.map(date => buildConcert(date)),
    {...buildConcert(`${currentYear - 2}-10-17`), status: 'missed'},
    {...buildConcert('2020-04-18'), status: 'cancelled'},
    buildConcert(`${currentYear - 15}-03`),
  ];
}
