import {setUpTwoDevices} from '../../../test/app/setUpTwoDevices';
import {
  addReleasedSupportAct,
  setLineup,
} from '../../../test/builders/lineupEdits';
import {selectEntityPage} from '../queries/entityQueries';

const {user, phone, tablet, syncDevices, addSyncedConcert} = setUpTwoDevices();
let concertId;

beforeEach(async () => {
  concertId = await addSyncedConcert({artists: ['Pulp', 'Wet Leg']});
});

async function countServerEntries() {
  return (await user.pullRecords()).records.concert_artists.length;
}

test('an artist whom two devices add has one entry', async () => {
  await setLineup(phone.database, concertId, ['Pulp', 'Wet Leg', 'Bicep']);
  await setLineup(tablet.database, concertId, ['Pulp', 'Wet Leg', 'Bicep']);

  await syncDevices();

  expect(await countServerEntries()).toBe(3);
});

describe('a removed artist', () => {
  beforeEach(async () => {
    await setLineup(phone.database, concertId, ['Pulp']);
    await syncDevices();
  });

  test('returns in the original entry', async () => {
    await setLineup(tablet.database, concertId, ['Pulp', 'Wet Leg']);

    await syncDevices();

    expect(await countServerEntries()).toBe(2);
  });

  test('counts once if the released app adds them at the same time', async () => {
    await setLineup(phone.database, concertId, ['Pulp', 'Wet Leg']);
    await addReleasedSupportAct(tablet.database, concertId, 'Wet Leg');

    await syncDevices();

    const {items} = await selectEntityPage(
      phone.database,
      {table: 'artists', order: 'name'},
      {offset: 0, limit: 10},
      Date.now(),
    );
    expect(items).toMatchObject([
      {name: 'Pulp', attendedCount: 1},
      {name: 'Wet Leg', attendedCount: 1},
    ]);
  });
});
