import {importCsv} from '../../dev/import/importCsv';
import {selectAttachments} from '../../src/database/queries/attachmentQueries';
import {selectConcerts} from '../../src/database/queries/concertQueries';
import {selectSkippedKeys} from '../../src/features/cleanup/queries/selectSkippedKeys';
import {addSetlist} from '../builders/addSetlist';
import {buildPhotoFile} from '../builders/buildFiles';
import {mergeByName} from '../builders/entityRecords';
import {AMBIGUOUS_VENUE, UNTIDY_CONCERTS} from '../builders/untidyConcerts';
import {getButton, getVisibleText, pressButton} from './support/actions';
import {getEntityPath} from './support/entityActions';
import {importCsvLines} from './support/fileActions';
import {expect, test} from './support/fixtures';
import {uploadAttachments} from './support/mediaActions';

const getCard = (page, name) => page.getByRole('group', {name});

async function selectSyncedConcerts(user) {
  await user.syncRecords();
  return selectConcerts(user.database, {filter: {}}, Date.now());
}

test('an import offers Tidy up, which merges a misspelt venue', async ({
  page,
  user,
  openApp,
}) => {
  await openApp('/import');
  await importCsvLines(page, [
    'Date,Artist,Venue',
    '2019-03-14,Low,Harbourside Hall',
    '2020-01-10,Pulp,Harbourside Hall',
    '2021-08-02,Ride,Harbourzide',
  ]);

  await pressButton(page, /^Tidy up/);
  await pressButton(page, 'Merge');

  await expect
    .poll(async () =>
      (await selectSyncedConcerts(user)).map(({venue}) => venue.name),
    )
    .toEqual(Array(3).fill('Harbourside Hall'));
});

test('Home notices a file that two devices imported, and Accept all leaves each concert once', async ({
  page,
  user,
  openApp,
}) => {
  const lines = [
    'Date,Artist,Venue',
    '2019-03-14,Low,Room 1',
    '2020-01-10,Pulp,Room 2',
  ];
  await importCsv(user.database, Buffer.from(lines.join('\n')), Date.now());
  await openApp('/import');
  await importCsvLines(page, lines);
  await user.syncRecords();
  await page.goto('/');

  await pressButton(page, 'Tidy up');
  await pressButton(page, 'Accept all 2 sure fixes');

  await expect(page.getByText('All tidy')).toBeVisible();
  await expect.poll(() => selectSyncedConcerts(user)).toHaveLength(2);
});

test('merged duplicates have the songs and photos of both on another device', async ({
  page,
  stack,
  user,
  openApp,
  openSecondDevice,
}) => {
  const ids = await user.addConcerts({}, {});
  await addSetlist(user.database, ids[0], 'Silk');
  await addSetlist(user.database, ids[1], 'Bros');
  await user.syncRecords();
  for (const id of ids)
    await uploadAttachments({stack, user}, id, {
      photo: [await buildPhotoFile()],
    });
  await openApp('/tidy-up');

  await pressButton(page, 'Merge');

  await expect.poll(() => selectSyncedConcerts(user)).toHaveLength(1);
  const [{id}] = await selectSyncedConcerts(user);
  const secondPage = await openSecondDevice(`/concert/${id}`);
  await expect(getVisibleText(secondPage, /^(Silk|Bros)$/)).toHaveCount(2);
  expect(await selectAttachments(user.database, id)).toMatchObject([
    {uploadState: 'uploaded'},
    {uploadState: 'uploaded'},
  ]);
});

test('a skipped suggestion stays skipped on another device', async ({
  page,
  user,
  openApp,
  openSecondDevice,
}) => {
  await user.addConcerts(...UNTIDY_CONCERTS);
  await openApp('/tidy-up');

  await pressButton(getCard(page, 'Split a bill'), 'Skip');

  await expect
    .poll(async () => {
      await user.syncRecords();
      return (await selectSkippedKeys(user.database)).size;
    })
    .toBe(1);
  const secondPage = await openSecondDevice('/tidy-up');
  await expect(getCard(secondPage, 'Merge spellings')).toBeVisible();
  await expect(getCard(secondPage, 'Split a bill')).toHaveCount(0);
});

test('a suggested location is confirmed with one tap', async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts({venue: AMBIGUOUS_VENUE});
  await openApp('/tidy-up');

  await pressButton(getCard(page, 'Confirm a location'), 'Confirm');

  await expect
    .poll(() => selectSyncedConcerts(user))
    .toMatchObject([{venue: {locationPrecision: 'city'}}]);
});

test("a merge is undone from the artist's page", async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts({}, {artists: ['Wolf Alise'], date: '2019'});
  await mergeByName(user.database, 'artists', 'Wolf Alise', 'Wolf Alice');
  await user.syncRecords();
  await openApp(await getEntityPath(user, 'artists', 'Wolf Alice'));
  // These sections load above the button, and would move it during the press.
  await page.getByRole('heading', {name: 'Albums'}).waitFor();
  await page.getByRole('heading', {name: 'Similar artists'}).waitFor();

  await pressButton(page, 'Undo merge of Wolf Alise');

  await expect(getVisibleText(page, 'Seen once')).toBeVisible();
});

test('a long press starts a bulk edit of the search results', async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts(
    {},
    {date: '2019-05-01'},
    {artists: ['Low'], date: '2010'},
  );
  await openApp('/search');
  await page.getByLabel('Search your diary').fill('wolf');
  await getButton(page, /^Wolf Alice/)
    .first()
    .click({delay: 700});

  await pressButton(page, 'Select all 2');
  await pressButton(page.getByRole('toolbar'), 'Tour');
  await page.getByLabel('Tour name').fill('Blue Weekend');
  await pressButton(page, 'Use “Blue Weekend”');

  await expect
    .poll(async () =>
      (await selectSyncedConcerts(user)).map(({tourName}) => tourName),
    )
    .toEqual(['Blue Weekend', 'Blue Weekend', null]);
});
