import {toScheduleInput} from '@stublight/domain/concerts/concertSchedule';
import {createMemoryDatabase} from '../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../test/builders/addConcerts';
import {buildRelativeSchedule} from '../../../test/builders/buildConcertInput';
import {undoChanges} from '../../database/mutations/undoableChanges';
import {editConcertFields} from '../../database/mutations/updateConcert';
import {selectConcerts} from '../../database/queries/concertQueries';
import {applyBulkEdit} from './applyBulkEdit';

let database;
beforeEach(async () => {
  database = await createMemoryDatabase();
});

const selectDiary = () =>
  selectConcerts(database, {filter: {}, order: 'oldest'}, Date.now());
const selectValues = async field =>
  (await selectDiary()).map(concert => concert[field]);
const applyEdit = (ids, edit) => applyBulkEdit(database, ids, edit, Date.now());

test('edits only the selected concerts', async () => {
  const [firstId] = await addConcerts(database, {date: '2020-01-01'}, {});

  await applyEdit([firstId], {kind: 'festivalName', name: 'Green Man'});

  expect(await selectValues('festivalName')).toEqual(['Green Man', null]);
});

test('marks no upcoming concert as missed', async () => {
  const ids = await addConcerts(database, {}, buildRelativeSchedule(48));

  await applyEdit(ids, {kind: 'status', status: 'missed'});

  expect(await selectValues('status')).toEqual(['missed', 'upcoming']);
});

test('adds a companion once, after the existing ones', async () => {
  const ids = await addConcerts(
    database,
    {date: '2020-01-01', companions: ['Priya']},
    {companions: ['sam']},
  );

  await applyEdit(ids, {kind: 'companion', name: 'Sam'});

  expect(await selectValues('companions')).toEqual([['Priya', 'Sam'], ['sam']]);
});

test('keeps the wall-clock time at a venue in another timezone', async () => {
  const ids = await addConcerts(database, {startTime: '19:30'});
  const venue = {name: 'Liquidroom', timezone: 'Asia/Tokyo'};

  await applyEdit(ids, {kind: 'venue', venue});

  const [concert] = await selectDiary();
  expect([concert.timezone, toScheduleInput(concert).startTime]).toEqual([
    'Asia/Tokyo',
    '19:30',
  ]);
});

test('undo restores deleted concerts', async () => {
  const ids = await addConcerts(database, {}, {});
  const changes = await applyEdit(ids, {kind: 'deletion'});
  expect(await selectDiary()).toHaveLength(0);

  await undoChanges(database, changes, Date.now());

  expect(await selectDiary()).toHaveLength(2);
});

test('undo leaves a field that was edited again', async () => {
  const ids = await addConcerts(
    database,
    {date: '2020-01-01', tourName: 'Visions'},
    {},
  );
  const changes = await applyEdit(ids, {kind: 'tourName', name: 'Blue'});
  await editConcertFields(database, ids[1], {tourName: 'Clearing'}, Date.now());

  await undoChanges(database, changes, Date.now());

  expect(await selectValues('tourName')).toEqual(['Visions', 'Clearing']);
});
