import {
  buildLineup,
  toConcertInput,
} from '@stublight/domain/concerts/concertInput';
import {findNotesConflicts} from '@stublight/domain/records/notesVersions';
import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../test/builders/addConcerts';
import {addSetlist} from '../../../test/builders/addSetlist';
import {buildRelativeSchedule} from '../../../test/builders/buildConcertInput';
import {countConcerts, selectConcert} from '../queries/concertQueries';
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

test('resets a missed concert when its date moves into the future', async () => {
  const concert = await openConcert({status: 'missed'});

  const {startAt} = await submitForm(concert, buildRelativeSchedule(48));

  expect((await selectConcert(database, concert.id, startAt)).status).toBe(
    'attended',
  );
});

test('keeps a concert cancelled when its time changes', async () => {
  const concert = await openConcert({
    ...buildRelativeSchedule(96),
    startTime: '19:00',
    status: 'cancelled',
  });

  expect((await submitForm(concert, {startTime: '21:00'})).status).toBe(
    'cancelled',
  );
});

test('keeps the rating through a mistyped year', async () => {
  const concert = await openConcert({date: '2024-11-23', rating: 5});
  const mistyped = await submitForm(concert, buildRelativeSchedule(9_000));

  expect((await submitForm(mistyped, {date: '2024-11-23'})).rating).toBe(5);
});

test('gives the form the hidden rating of a missed concert', async () => {
  const missed = await submitForm(await openConcert({rating: 4}), {
    status: 'missed',
  });

  expect([missed.rating, toConcertInput(missed).rating]).toEqual([0, 4]);
});

test('keeps as a conflict the notes that it replaces unseen', async () => {
  const concert = await openConcert({notes: 'Loud'});
  await editConcertFields(
    database,
    concert.id,
    {notes: 'Loud\nMet Sam'},
    Date.now(),
  );

  const updated = await submitForm(concert, {notes: 'Loud\nLost a shoe'});

  expect(findNotesConflicts(updated)).toEqual(['Loud\nMet Sam']);
});

test('keeps a companion who arrived while the form was open', async () => {
  const concert = await openConcert({companions: ['Ana']});
  await editConcertFields(
    database,
    concert.id,
    {companions: ['Ana', 'Sam']},
    Date.now(),
  );

  expect((await submitForm(concert, {companions: ['Zoë']})).companions).toEqual(
    ['Zoë', 'Sam'],
  );
});

test('moves the songs to the corrected artist', async () => {
  const concert = await openConcert({artists: ['Radiohed']});
  await addSetlist(database, concert.id, 'Airbag\nLucky');
  const [entry] = buildLineup([{name: 'Radiohead'}]);

  const updated = await submitForm(concert, {
    lineup: [{...entry, replacedArtist: concert.headliner}],
  });

  expect(
    await countConcerts(
      database,
      {artistIds: [updated.headliner.id], songTitle: 'Lucky'},
      Date.now(),
    ),
  ).toBe(1);
});

test("saves an artist's corrected accent and capital", async () => {
  const concert = await openConcert({artists: ['bjork']});

  const updated = await submitForm(concert, {
    lineup: buildLineup([{name: 'Björk'}]),
  });

  expect(updated.headliner.name).toBe('Björk');
});

test('keeps the spelling of an artist who is added in lower case', async () => {
  await openConcert({artists: ['Björk']});
  const concert = await openConcert({artists: ['Pulp']});

  const updated = await submitForm(concert, {
    lineup: buildLineup([{name: 'bjork'}]),
  });

  expect(updated.headliner.name).toBe('Björk');
});

test("saves a venue's corrected capitals", async () => {
  const concert = await openConcert({venue: {name: 'koko'}});

  expect((await submitForm(concert, {venue: {name: 'KOKO'}})).venue.name).toBe(
    'KOKO',
  );
});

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
