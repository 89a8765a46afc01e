import {
  buildLineup,
  toConcertInput,
} from '@stublight/domain/concerts/concertInput';
import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../test/builders/addConcerts';
import {buildRelativeSchedule} from '../../../test/builders/buildConcertInput';
import {selectConcert} from '../queries/concertQueries';
import {editConcertFields, updateConcert} from './updateConcert';

let database;

beforeEach(async () => {
  database = await createMemoryDatabase();
});

async function openConcert(overrides) {
  const [concertId] = await addConcerts(database, overrides);
  return selectConcert(database, concertId, Date.now());
}

async function submitForm(concert, inputChanges) {
  await updateConcert(
    database,
    concert,
    {...toConcertInput(concert), ...inputChanges},
    Date.now(),
  );
  return selectConcert(database, concert.id, Date.now());
}

test('writes nothing for an unchanged form', async () => {
  const concert = await openConcert({startTime: '22:00', endTime: '01:00'});

  expect(await submitForm(concert, {})).toEqual(concert);
});

test('keeps notes that arrived while the form was open', async () => {
  const concert = await openConcert();
  await editConcertFields(
    database,
    concert.id,
    {notes: 'From the tablet'},
    Date.now(),
  );

  expect((await submitForm(concert, {rating: 5})).notes).toBe(
    'From the tablet',
  );
});

test.each(['missed', 'cancelled'])(
  'resets a %s concert to upcoming when its date moves into the future',
  async status => {
    const concert = await openConcert({status});

    expect((await submitForm(concert, buildRelativeSchedule(48))).status).toBe(
      'upcoming',
    );
  },
);

test('keeps the wall-clock time at a venue in another timezone', async () => {
  const concert = await openConcert({date: '2024-11-23', startTime: '19:30'});

  const updated = await submitForm(concert, {
    venue: {name: 'Budokan', timezone: 'Asia/Tokyo'},
  });

  expect(updated.startAt).toBe(Date.parse('2024-11-23T19:30+09:00'));
});

test('replaces the lineup with the submitted one', async () => {
  const concert = await openConcert({artists: ['Pulp', 'Wet Leg']});

  const updated = await submitForm(concert, {
    lineup: buildLineup([{name: 'Wet Leg'}, {name: 'Bicep'}]),
  });

  expect(updated.lineup).toMatchObject([
    {artist: {name: 'Wet Leg'}, role: 'headliner'},
    {artist: {name: 'Bicep'}, role: 'support'},
  ]);
});

test('stores an edit that is repeated after a failed write', async () => {
  const concert = await openConcert();
  vi.spyOn(database.adapter, 'batch').mockRejectedValueOnce(
    new Error('database or disk is full'),
  );
  await submitForm(concert, {notes: 'Second try'}).catch(() => {});

  expect((await submitForm(concert, {notes: 'Second try'})).notes).toBe(
    'Second try',
  );
});
