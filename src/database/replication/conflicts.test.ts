import {millisecondsInDay} from 'date-fns/constants';
import {omit} from 'es-toolkit';
import {toConcertInput} from '@stublight/domain/concerts/concertInput';
import {findNotesConflicts} from '@stublight/domain/records/notesVersions';
import {setUpTwoDevices} from '../../../test/app/setUpTwoDevices';
import {addSetlist} from '../../../test/builders/addSetlist';
import {buildRelativeSchedule} from '../../../test/builders/buildConcertInput';
import {
  reopenNotesConflict,
  resolveNotesConflict,
} from '../mutations/notesConflictMutations';
import {editConcertFields, updateConcert} from '../mutations/updateConcert';
import {selectConcert} from '../queries/concertQueries';

const {user, phone, tablet, syncDevices, addSyncedConcert} = setUpTwoDevices();
let concertId;

beforeEach(async () => {
  concertId = await addSyncedConcert({
    ...buildRelativeSchedule(96),
    notes: 'Loud',
    companions: ['Ana'],
  });
});

const addDays = dayCount => Date.now() + dayCount * millisecondsInDay;
const getConcert = device =>
  selectConcert(device.database, concertId, Date.now());
const editConcert = (device, edit, nowMs = Date.now()) =>
  editConcertFields(device.database, concertId, edit, nowMs);
const pullJson = async () => JSON.stringify(await user.pullRecords());

/** Returns the notes, then each conflict. */
async function getNotesTexts(device) {
  const concert = await getConcert(device);
  return [concert.notes, ...findNotesConflicts(concert)];
}

/** Pushes an edit as release 1.0.0 does, without the edit logs. */
async function pushReleasedEdit(field, value, timestamp) {
  const [concert] = (await user.pullRecords()).records.concerts;
  await user.pushRecords({
    concerts: [
      {
        ...omit(concert, ['notesVersions', 'companionToggles']),
        [field]: value,
        updatedAt: timestamp,
        fieldTimestamps: {...concert.fieldTimestamps, [field]: timestamp},
      },
    ],
  });
}

describe('notes edited on two offline devices', () => {
  beforeEach(async () => {
    await editConcert(phone, {notes: 'Loud\nMet Sam'}, addDays(-2));
    await editConcert(tablet, {notes: 'Loud\nRain'}, addDays(-1));
  });

  async function discardConflict() {
    await syncDevices();
    const concert = await getConcert(phone);
    await resolveNotesConflict(
      phone.database,
      concert,
      'Loud\nMet Sam',
      concert.notes,
      Date.now(),
    );
    await syncDevices();
    return concert;
  }

  test('keep the later text, and the other as a conflict', async () => {
    await syncDevices();

    expect(await getNotesTexts(phone)).toEqual(['Loud\nRain', 'Loud\nMet Sam']);
  });

  test('are both kept if one lands between the pull and the push of the other', async () => {
    await phone.syncWithInterruption(tablet.syncRecords);
    await syncDevices();

    expect(await getNotesTexts(tablet)).toEqual([
      'Loud\nRain',
      'Loud\nMet Sam',
    ]);
  });

  test('lose a discarded text on the server too', async () => {
    await discardConflict();

    expect(await pullJson()).not.toContain('Met Sam');
  });

  test('conflict again when the discarding is undone', async () => {
    const concert = await discardConflict();

    await reopenNotesConflict(
      phone.database,
      concert,
      'Loud\nMet Sam',
      Date.now(),
    );
    await syncDevices();

    expect(await getNotesTexts(tablet)).toEqual([
      'Loud\nRain',
      'Loud\nMet Sam',
    ]);
  });
});

test('a sequential edit of the notes leaves no trace of the earlier text', async () => {
  await editConcert(phone, {notes: 'Secret'});
  await syncDevices();

  await editConcert(tablet, {notes: 'Public'});
  await syncDevices();

  expect(JSON.stringify(await getConcert(phone))).not.toContain('Secret');
});

test('companions added on two devices are both kept', async () => {
  await editConcert(phone, {companions: ['Ana', 'Sam']}, addDays(-2));
  await editConcert(tablet, {companions: ['Ana', 'Zoë']}, addDays(-1));

  await syncDevices();

  expect((await getConcert(phone)).companions).toEqual(['Ana', 'Zoë', 'Sam']);
});

test('a removed companion stays removed beside a later addition', async () => {
  await editConcert(phone, {companions: []}, addDays(-2));
  await editConcert(tablet, {companions: ['Ana', 'Zoë']}, addDays(-1));

  await syncDevices();

  expect((await getConcert(tablet)).companions).toEqual(['Zoë']);
});

test('removing a companion removes the spelling from another device too', async () => {
  await editConcert(phone, {companions: ['sam']});
  await editConcert(tablet, {companions: ['Sam']});
  await syncDevices();

  await editConcert(phone, {companions: []});
  await syncDevices();

  expect((await getConcert(tablet)).companions).toEqual([]);
});

test('a setlist pasted on two devices has each song once, and its reprise', async () => {
  await addSetlist(phone.database, concertId, 'Intro\nBros\nIntro');
  await addSetlist(tablet.database, concertId, 'Smile\nintro\nBros\nintro');

  await syncDevices();

  const items = (await user.pullRecords()).records.setlist_items;
  expect(items.map(item => item.title.toLowerCase()).sort()).toEqual([
    'bros',
    'intro',
    'intro',
    'smile',
  ]);
});

test.each([
  ['upcoming', -2, -1],
  ['cancelled', -1, -2],
])(
  'a concert is %s after a cancellation on day %i and a move on day %i',
  async (expected, cancellationDay, moveDay) => {
    const concert = await getConcert(tablet);
    await editConcert(phone, {status: 'cancelled'}, addDays(cancellationDay));
    await updateConcert(
      tablet.database,
      concert,
      {...toConcertInput(concert), ...buildRelativeSchedule(960)},
      addDays(moveDay),
    );

    await syncDevices();

    expect((await getConcert(phone)).status).toBe(expected);
  },
);

describe('an edit under a clock three years ahead', () => {
  beforeEach(() => editConcert(phone, {seat: 'Stalls'}, addDays(1095)));

  test('loses to a later edit that has not seen it', async () => {
    await phone.syncRecords();

    await editConcert(tablet, {seat: 'Circle'}, Date.now() + 2_000);
    await syncDevices();

    expect((await getConcert(phone)).seat).toBe('Circle');
  });

  test('does not win by being sent again', async () => {
    let pushedRecords;
    await phone.syncWithInterruption(records => (pushedRecords = records));
    await editConcert(tablet, {seat: 'Circle'}, Date.now() + 2_000);
    await tablet.syncRecords();

    await user.pushRecords(pushedRecords);
    await syncDevices();

    expect((await getConcert(phone)).seat).toBe('Circle');
  });
});

describe('beside the released app', () => {
  test("Friday's edit beats Monday's after a timestamp three years ahead", async () => {
    await pushReleasedEdit('seat', 'Future', addDays(1095));
    await syncDevices();
    await editConcert(phone, {seat: 'Sunday'}, addDays(-5));
    await editConcert(phone, {seat: 'Monday'}, addDays(-4));
    await editConcert(tablet, {seat: 'Friday'});
    await tablet.syncRecords();

    await syncDevices();

    expect((await getConcert(phone)).seat).toBe('Friday');
  });

  test('its edit of synced notes raises no conflict', async () => {
    await editConcert(phone, {notes: 'First'}, addDays(-1));
    await syncDevices();

    await pushReleasedEdit('notes', 'Second', Date.now());
    await syncDevices();

    expect(await getNotesTexts(phone)).toEqual(['Second']);
  });

  test('its notes survive a later edit that has not seen them', async () => {
    await pushReleasedEdit('notes', 'First', addDays(-1));
    await editConcert(phone, {notes: 'Second'});

    await syncDevices();

    expect(await getNotesTexts(phone)).toEqual(['Second', 'First']);
  });

  test('it can remove a companion whom a newer app added', async () => {
    await editConcert(phone, {companions: ['Ana', 'Sam']}, addDays(-1));
    await syncDevices();

    await pushReleasedEdit('companions', ['Ana'], Date.now());
    await syncDevices();

    expect((await getConcert(phone)).companions).toEqual(['Ana']);
  });
});
