import {
  buildLineup,
  toConcertInput,
} from '@stublight/domain/concerts/concertInput';
import {setUpTwoDevices} from '../../../test/app/setUpTwoDevices';
import {addConcerts} from '../../../test/builders/addConcerts';
import {addSetlist} from '../../../test/builders/addSetlist';
import {selectConcertSetlists} from '../../features/setlists/queries/setlistQueries';
import {mergeEntity} from '../mutations/entityMutations';
import {updateConcert} from '../mutations/updateConcert';
import {selectConcert} from '../queries/concertQueries';
import {pushQueuedRecords} from './pushQueuedRecords';

const {user, phone, tablet, syncDevices, addSyncedConcert} = setUpTwoDevices();
let concertId;

beforeEach(async () => {
  concertId = await addSyncedConcert({artists: ['Radiohed', 'Low']});
  await addSetlist(phone.database, concertId, 'Airbag');
  await syncDevices();
});

const getConcert = (device, id = concertId) =>
  selectConcert(device.database, id, Date.now());

async function editLineup(buildNewLineup) {
  const concert = await getConcert(phone);
  const lineup = buildNewLineup(concert.lineup);
  await updateConcert(
    phone.database,
    concert,
    {...toConcertInput(concert), lineup},
    Date.now(),
  );
}

const correctHeadliner = (name = 'Radiohead') =>
  editLineup(([headliner, support]) => [
    {...buildLineup([{name}])[0], replacedArtist: headliner.artist},
    support,
  ]);

async function mergeHeadliner() {
  const [otherConcertId] = await addConcerts(phone.database, {
    artists: ['Radio Head UK'],
  });
  const source = (await getConcert(phone)).headliner;
  const target = (await getConcert(phone, otherConcertId)).headliner;
  await mergeEntity(
    phone.database,
    'artists',
    source.id,
    target.id,
    Date.now(),
  );
}

/** Expects the titles by artist name on both devices. */
async function expectSetlists(expectedSetlists) {
  for (const device of [phone, tablet]) {
    const setlists = await selectConcertSetlists(
      device.database,
      await getConcert(device),
    );
    expect(
      Object.fromEntries(
        setlists.map(({artist, items}) => [
          artist.name,
          items.map(item => item.title),
        ]),
      ),
    ).toEqual(expectedSetlists);
  }
}

describe.each([
  ['the lineup syncs first', syncDevices],
  [
    'the song syncs first',
    async () => {
      for (const device of [tablet, phone, tablet]) await device.syncRecords();
    },
  ],
  [
    "the song lands between the other device's pull and push",
    async () => {
      await phone.syncWithInterruption(tablet.syncRecords);
      for (const device of [tablet, phone, tablet]) await device.syncRecords();
    },
  ],
])('when %s, a song added offline', (_order, syncBothDevices) => {
  const addSong = (title = 'Lucky') =>
    addSetlist(tablet.database, concertId, title);

  test('moves to the corrected artist', async () => {
    await addSong();
    await correctHeadliner();

    await syncBothDevices();

    await expectSetlists({Radiohead: ['Airbag', 'Lucky']});
  });

  test('follows two corrections', async () => {
    await addSong();
    await correctHeadliner('Radiohaed');
    await correctHeadliner();

    await syncBothDevices();

    await expectSetlists({Radiohead: ['Airbag', 'Lucky']});
  });

  test('follows a merge', async () => {
    await addSong();
    await mergeHeadliner();

    await syncBothDevices();

    await expectSetlists({'Radio Head UK': ['Airbag', 'Lucky']});
  });

  test('follows a merge and then a correction', async () => {
    await addSong();
    await mergeHeadliner();
    await correctHeadliner();

    await syncBothDevices();

    await expectSetlists({Radiohead: ['Airbag', 'Lucky']});
  });

  test('shows once if the corrected artist got it too', async () => {
    await addSong();
    await correctHeadliner();
    await addSetlist(phone.database, concertId, 'Lucky');

    await syncBothDevices();

    await expectSetlists({Radiohead: ['Airbag', 'Lucky']});
  });

  test('shows once if it was moved to the corrected artist too', async () => {
    await addSong();
    await correctHeadliner('Radiohaed');
    await addSetlist(phone.database, concertId, 'Lucky');
    await correctHeadliner();

    await syncBothDevices();

    await expectSetlists({Radiohead: ['Airbag', 'Lucky']});
  });

  test('stays a reprise', async () => {
    await addSong('Airbag');
    await correctHeadliner();

    await syncBothDevices();

    await expectSetlists({Radiohead: ['Airbag', 'Airbag']});
  });

  test('restores an artist who was removed', async () => {
    await addSong();
    await editLineup(([, support]) => [support]);

    await syncBothDevices();

    await expectSetlists({Radiohed: ['Airbag', 'Lucky']});
  });
});

test('a song that is pushed after a failed pull moves to the corrected artist', async () => {
  await correctHeadliner();
  await phone.syncRecords();
  await phone.syncRecords();
  await addSetlist(tablet.database, concertId, 'Lucky');

  await pushQueuedRecords(tablet.database, user);
  await syncDevices();

  await expectSetlists({Radiohead: ['Airbag', 'Lucky']});
});

describe('songs that were removed with their artist', () => {
  beforeEach(async () => {
    await addSetlist(phone.database, concertId, 'Lucky');
    await editLineup(([, support]) => [
      ...buildLineup([{name: 'Blur'}]),
      support,
    ]);
  });

  test('stay hidden', async () => {
    await syncDevices();

    await expectSetlists({});
  });

  test('stay hidden if they arrive after the removal', async () => {
    await phone.syncWithInterruption(async records => {
      await user.pushRecords({...records, setlist_items: []});
      await tablet.syncRecords();
    });
    await syncDevices();

    await expectSetlists({});
  });
});
