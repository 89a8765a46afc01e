import fc from 'fast-check';
import {buildConcert} from '../../../test/builders/buildRecords';
import {mergeRecords} from './mergeRecords';
import {mergeWithServerRecord} from './mergeWithServerRecord';
import {applyAutomaticEdit, applyUserEdit} from './stampRecords';

const concert = buildConcert({
  createdAt: 10_000,
  updatedAt: 10_000,
  fieldTimestamps: {deletedAt: 10_000},
});
const mergeConcerts = (left, right) => mergeRecords('concerts', left, right);
const editConcert = (record, changes, nowMs) =>
  applyUserEdit('concerts', record, changes, nowMs);

const editArbitrary = fc.record({
  nowMs: fc.constantFrom(5_000, 20_000, 21_000, 90_000),
  isAutomatic: fc.boolean(),
  changes: fc.record(
    {
      notes: fc.constantFrom('', 'a', 'b'),
      rating: fc.integer({min: 0, max: 5}),
      companions: fc.subarray(['Ana', 'Sam']),
      startAt: fc.constantFrom(1, 20),
      endAt: fc.constantFrom(null, 30),
      deletedAt: fc.constantFrom(null, 50_000),
    },
    {requiredKeys: []},
  ),
});

const versionArbitrary = fc
  .array(editArbitrary, {maxLength: 4})
  .map(edits =>
    edits.reduce(
      (record, {changes, nowMs, isAutomatic}) =>
        isAutomatic
          ? applyAutomaticEdit('concerts', record, changes)
          : editConcert(record, changes, nowMs),
      concert,
    ),
  );

test('is commutative', () => {
  fc.assert(
    fc.property(versionArbitrary, versionArbitrary, (first, second) => {
      expect(mergeConcerts(first, second)).toEqual(
        mergeConcerts(second, first),
      );
    }),
    {seed: 1},
  );
});

test('is associative', () => {
  fc.assert(
    fc.property(
      versionArbitrary,
      versionArbitrary,
      versionArbitrary,
      (first, second, third) => {
        expect(mergeConcerts(mergeConcerts(first, second), third)).toEqual(
          mergeConcerts(first, mergeConcerts(second, third)),
        );
      },
    ),
    {seed: 2},
  );
});

test('is idempotent', () => {
  fc.assert(
    fc.property(versionArbitrary, version => {
      expect(mergeConcerts(version, version)).toEqual(version);
    }),
    {seed: 3},
  );
});

test('keeps earlier notes beside a later favourite', () => {
  const withNotes = editConcert(concert, {notes: 'Front row'}, 20_000);
  const withFavourite = editConcert(concert, {favourite: true}, 30_000);

  expect(mergeConcerts(withNotes, withFavourite)).toMatchObject({
    notes: 'Front row',
    favourite: true,
  });
});

test('takes all date fields from the later edit', () => {
  const earlier = editConcert(concert, {startAt: 1, endAt: 2}, 20_000);
  const later = editConcert(concert, {startAt: 500}, 30_000);

  expect(mergeConcerts(earlier, later)).toMatchObject({
    startAt: 500,
    endAt: null,
  });
});

test('ranks a later edit from a slow clock above the edit that it followed', () => {
  const first = editConcert(concert, {notes: 'first'}, 900_000);
  const second = editConcert(first, {notes: 'again'}, 20_000);

  expect(mergeConcerts(first, second).notes).toBe('again');
});

test('ranks a user edit above a concurrent automatic edit', () => {
  const automatic = applyAutomaticEdit('concerts', concert, {
    timezone: 'Europe/Paris',
  });
  const manual = editConcert(concert, {timezone: 'Asia/Tokyo'}, 1);

  expect(mergeConcerts(automatic, manual).timezone).toBe('Asia/Tokyo');
});

test('stamps nothing for an edit that changes no value', () => {
  expect(
    editConcert(concert, {notes: concert.notes, companions: []}, 20_000),
  ).toBe(concert);
});

test('takes shareToken from the server record', () => {
  const deviceRecord = {...concert, shareToken: 'forged'};

  expect(
    mergeWithServerRecord('concerts', deviceRecord, concert).shareToken,
  ).toBeNull();
});
