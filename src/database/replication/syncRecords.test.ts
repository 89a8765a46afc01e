import {hasUnsyncedChanges} from '@nozbe/watermelondb/sync';
import {range} from 'es-toolkit';
import {toConcertInput} from '@stublight/domain/concerts/concertInput';
import {setUpTwoDevices} from '../../../test/app/setUpTwoDevices';
import {addConcerts} from '../../../test/builders/addConcerts';
import {createFormatters} from '../../i18n/createFormatters';
import {
  deleteConcert,
  editConcertFields,
  updateConcert,
} from '../mutations/updateConcert';
import {countConcerts, selectConcert} from '../queries/concertQueries';

const {api, user, phone, tablet, syncDevices, addSyncedConcert, purgeConcert} =
  setUpTwoDevices();

afterEach(() => vi.unstubAllEnvs());

const getConcert = (device, concertId) =>
  selectConcert(device.database, concertId, Date.now());

test('notes written offline survive a later favourite on another device', async () => {
  const concertId = await addSyncedConcert();
  await editConcertFields(
    phone.database,
    concertId,
    {notes: 'Front row'},
    Date.now(),
  );
  await editConcertFields(
    tablet.database,
    concertId,
    {favourite: true},
    Date.now() + 60_000,
  );
  await tablet.syncRecords();

  await syncDevices();

  expect(await getConcert(tablet, concertId)).toMatchObject({
    notes: 'Front row',
    favourite: true,
  });
});

test('two offline devices that add the same artist end with one', async () => {
  await addConcerts(phone.database, {artists: ['The National']});
  await addConcerts(tablet.database, {artists: ['national']});

  await syncDevices();

  expect((await user.pullRecords()).records.artists).toHaveLength(1);
});

test('a deleted concert stays deleted after a later edit on another device', async () => {
  const concertId = await addSyncedConcert();
  await deleteConcert(phone.database, concertId, Date.now());
  await editConcertFields(
    tablet.database,
    concertId,
    {rating: 5},
    Date.now() + 60_000,
  );

  await syncDevices();

  expect([
    await getConcert(phone, concertId),
    await getConcert(tablet, concertId),
  ]).toEqual([null, null]);
});

test('a concert has the same date at UTC-11 and UTC+14', async () => {
  vi.stubEnv('TZ', 'Pacific/Pago_Pago');
  const concertId = await addSyncedConcert({
    date: '2024-11-23',
    startTime: '23:30',
    venue: {name: 'The Back Room'},
  });

  vi.stubEnv('TZ', 'Pacific/Kiritimati');
  const {formatConcertDate, formatStartTime} = createFormatters({
    locale: 'en-GB',
    uses24HourClock: true,
  });
  const concert = await getConcert(tablet, concertId);

  expect([
    concert.timezone,
    formatConcertDate(concert),
    formatStartTime(concert),
  ]).toEqual(['Pacific/Pago_Pago', '23 Nov 2024', '23:30']);
});

test('the artist removed last shows when each device removes one of two', async () => {
  const concertId = await addSyncedConcert({artists: ['Pulp', 'Wet Leg']});
  const concert = await getConcert(phone, concertId);
  const [pulp, wetLeg] = concert.lineup;
  await updateConcert(
    phone.database,
    concert,
    {...toConcertInput(concert), lineup: [wetLeg]},
    Date.now() + 10_000,
  );
  await updateConcert(
    tablet.database,
    concert,
    {...toConcertInput(concert), lineup: [pulp]},
    Date.now() + 20_000,
  );

  await syncDevices();

  expect((await getConcert(phone, concertId)).lineup).toEqual([wetLeg]);
});

test('a device does not push the records that it pulls back', async () => {
  await addConcerts(phone.database, {});
  await phone.syncRecords();
  const onPush = vi.fn();

  await phone.syncWithInterruption(onPush);

  expect(onPush).not.toHaveBeenCalled();
});

test('a rejected concert blocks no other record', async () => {
  await addConcerts(
    phone.database,
    {notes: 'x'.repeat(10_001)},
    {date: '2020-02-02'},
  );

  await syncDevices();

  expect(await countConcerts(tablet.database, {}, Date.now())).toBe(1);
});

test('a rejected concert syncs once it is corrected', async () => {
  const concertId = await addSyncedConcert({notes: 'x'.repeat(10_001)});

  await editConcertFields(
    phone.database,
    concertId,
    {notes: 'Shorter'},
    Date.now(),
  );
  await syncDevices();

  expect((await getConcert(tablet, concertId)).notes).toBe('Shorter');
});

test('a purge removes a concert from a device, and leaves nothing queued', async () => {
  const concertId = await addSyncedConcert();
  await editConcertFields(tablet.database, concertId, {rating: 5}, Date.now());
  await purgeConcert(concertId);

  await tablet.syncRecords();

  expect([
    await getConcert(tablet, concertId),
    await hasUnsyncedChanges(tablet),
  ]).toEqual([null, false]);
});

test('a diary of several pages reaches a second device whole', async () => {
  await addConcerts(
    phone.database,
    ...range(600).map(index => ({artists: [`Artist ${index}`]})),
  );

  await syncDevices();

  expect(
    await countConcerts(tablet.database, {text: 'artist'}, Date.now()),
  ).toBe(600);
});

test('a device returns the records that a restore from backup lost', async () => {
  await addSyncedConcert();
  await api.server.pool.query('delete from venues where user_id = $1', [
    user.id,
  ]);
  await api.server.pool.query('delete from artists where user_id = $1', [
    user.id,
  ]);
  await api.server.pool.query(
    'update users set sync_version = 1 where id = $1',
    [user.id],
  );

  await phone.syncRecords();

  expect((await user.pullRecords()).records.concerts).toHaveLength(1);
});
