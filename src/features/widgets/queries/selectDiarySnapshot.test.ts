import {readFileSync} from 'node:fs';
import {generateArtwork} from '@stublight/domain/artwork/generateArtwork';
import {createMemoryDatabase} from '../../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../../test/builders/addConcerts';
import {createFormatters} from '../../../i18n/createFormatters';
import {selectDiarySnapshot} from './selectDiarySnapshot';

const FORMATTERS = createFormatters({locale: 'en-GB', uses24HourClock: true});
const SWIFT_SOURCE = readFileSync('ios/Shared/DiarySnapshot.swift', 'utf8');
const NEXT_CONCERT = {date: '2030-01-15', startTime: '19:30'};

async function buildSnapshot(...concertOverrides) {
  const database = await createMemoryDatabase();
  await addConcerts(database, ...concertOverrides);
  return selectDiarySnapshot(
    database,
    FORMATTERS,
    Date.parse('2030-01-08T20:00Z'),
  );
}

beforeEach(() => {
  vi.stubEnv('TZ', 'Europe/London');
});

afterEach(() => vi.unstubAllEnvs());

test('describes the next concert', async () => {
  const {concerts} = await buildSnapshot(NEXT_CONCERT);

  expect(concerts).toMatchObject([
    {
      url: expect.stringMatching(/^stublight:\/\/concert\/[\da-f-]{36}$/),
      title: 'Wolf Alice',
      venueName: 'Brudenell Social Club',
      dateText: 'Tue 15 Jan · 19:30',
      spokenText:
        'Your next show is Wolf Alice at Brudenell Social Club on Tuesday, 15 January 2030, at 19:30.',
    },
  ]);
});

test('states no start time that is unknown', async () => {
  const {concerts} = await buildSnapshot({date: '2030-01-15'});

  expect(concerts).toMatchObject([
    {
      dateText: 'Tue 15 Jan',
      spokenText: expect.stringMatching(/January 2030\.$/),
      countdownStartAt: null,
    },
  ]);
});

test('holds the concerts that are ahead or in their first hour, in order', async () => {
  const {concerts} = await buildSnapshot(
    {artists: ['Upcoming'], date: '2030-03-01'},
    {artists: ['Cancelled'], date: '2030-02-01', status: 'cancelled'},
    {artists: ['Started'], date: '2030-01-08', startTime: '19:30'},
    {artists: ['Expired'], date: '2030-01-08', startTime: '19:00'},
  );

  expect(concerts.map(concert => concert.title)).toEqual([
    'Started',
    'Upcoming',
  ]);
});

test('names each artist once for the voice assistant', async () => {
  const {concertNames} = await buildSnapshot(
    NEXT_CONCERT,
    {date: '2020-01-01'},
    {artists: ['Pulp']},
  );

  expect(concertNames).toEqual(['Wolf Alice', 'Pulp']);
});

test('has the version that Swift supports', async () => {
  const {version} = await buildSnapshot();

  expect(SWIFT_SOURCE).toContain(`supportedVersion = ${version}\n`);
});

test('has every property that Swift decodes', async () => {
  const snapshot = await buildSnapshot(NEXT_CONCERT);
  const shapes = generateArtwork({name: 'Wolf Alice', family: 'sunset'});

  expect(
    Object.keys(Object.assign({}, snapshot, snapshot.concerts[0], ...shapes)),
  ).toEqual(expect.arrayContaining(SWIFT_SOURCE.match(/(?<=^ {2}let )\w+/gm)));
});
