import {countConcerts} from '../../src/database/queries/concertQueries';
import {buildCsvLines} from '../builders/planCsv';
import {getButton, getVisibleText, pressButton} from './support/actions';
import {
  importCsvLines,
  pickCsv,
  pickDocument,
  previewCsv,
  readSharedFile,
} from './support/fileActions';
import {expect, test} from './support/fixtures';

const HEADER = 'Date,Artist,Venue';
const LINES_WITH_DUPLICATE = [
  HEADER,
  '2024-11-23,wolf alice,The Brudenell Social Club',
  '2019-03-14,Low,Koko',
];

const getRow = (page, rowNumber) =>
  page.getByRole('group', {name: `Row ${rowNumber},`});

async function countSyncedConcerts(user) {
  await user.syncRecords();
  return countConcerts(user.database, {}, Date.now());
}

test('imports 9 of 10 rows and names the row without an artist', async ({
  page,
  user,
  openApp,
}) => {
  const lines = buildCsvLines(10).with(3, '2019-03-04,,Room 3');
  await openApp();
  await page.getByRole('button', {name: 'Import CSV'}).click();

  await importCsvLines(page, lines);

  await expect(page.getByText('9Rows imported')).toBeVisible();
  await expect(page.getByText('1Row skipped')).toBeVisible();
  await expect(getRow(page, 4)).toContainText('The artist is missing.');
  await expect.poll(() => countSyncedConcerts(user)).toBe(9);
});

test('skips a row with the date, venue and headliner of an existing concert', async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts({});
  await openApp('/import');
  await previewCsv(page, LINES_WITH_DUPLICATE);

  await pressButton(page, 'Import 1 show');

  await expect(page.getByText('1Row skipped')).toBeVisible();
  await expect(getRow(page, 2)).toContainText('Already in your diary');
  await expect.poll(() => countSyncedConcerts(user)).toBe(2);
});

test('imports a duplicate that the user keeps', async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts({});
  await openApp('/import');
  await previewCsv(page, LINES_WITH_DUPLICATE);

  await pressButton(page, 'Keep row 2');
  await pressButton(page, 'Import 2 shows');

  await expect.poll(() => countSyncedConcerts(user)).toBe(3);
});

test('reports a file that adds nothing', async ({page, user, openApp}) => {
  await user.addConcerts({});
  await openApp('/import');
  await previewCsv(page, LINES_WITH_DUPLICATE.slice(0, 2));

  await pressButton(page, 'Finish without importing');

  await expect(
    page.getByText('Every row of gigs.csv was skipped.'),
  ).toBeVisible();
});

test('imports offline', async ({page, context, openApp}) => {
  await openApp('/import');
  await pickCsv(page, [HEADER, '2019-03-14,Slint,Koko']);
  await getButton(page, 'Preview shows').waitFor();
  await context.setOffline(true);

  await pressButton(page, 'Preview shows');
  await pressButton(page, 'Import 1 show');
  await pressButton(page, 'See my shows');

  await expect(getVisibleText(page, 'Slint').first()).toBeVisible();
});

test('waits for the order of ambiguous dates', async ({page, openApp}) => {
  await openApp('/import');
  await pickCsv(page, [HEADER, '03/04/2018,Low,Koko']);
  await expect(getButton(page, 'Preview shows')).toBeDisabled();

  await page.getByRole('radio', {name: 'Month'}).click();
  await pressButton(page, 'Preview shows');

  await expect(getRow(page, 2)).toContainText('4 Mar 2018');
});

test('reads a column as the user maps it', async ({page, openApp}) => {
  await openApp('/import');
  await pickCsv(page, ['Date,Artist,Spot', '2019-03-14,Low,Koko']);

  await pressButton(page, /^Spot/);
  await page.getByLabel('This column holds').selectOption({label: 'Venue'});
  await pressButton(page, 'Done');
  await pressButton(page, 'Preview shows');

  await expect(getRow(page, 2)).toContainText('Koko');
});

test('names the columns that are left out', async ({page, openApp}) => {
  await openApp('/import');

  await previewCsv(page, [`${HEADER},Genre`, '2019-03-14,Low,Koko,Slowcore']);

  await expect(page.getByText('Column left out: Genre')).toBeVisible();
});

test('quotes a value of an unnamed column that is left out', async ({
  page,
  openApp,
}) => {
  await openApp('/import');

  await previewCsv(page, ['Date,Venue,,Artist', '2019-03-14,Koko,Beak,Low']);

  await expect(
    page.getByText('Column left out: Column 3 (“Beak”)'),
  ).toBeVisible();
});

test('fixes several rows at once', async ({page, openApp}) => {
  await openApp('/import');
  await previewCsv(page, [HEADER, '2019-03-14,Low,', '2019-03-15,Beak,']);

  await page.getByRole('radio', {name: 'To fix (2)'}).click();
  await pressButton(page, 'Tick all');
  await pressButton(page, 'Fix 2 rows');
  await page.getByRole('textbox', {name: 'Venue'}).fill('Scala');
  await pressButton(page, 'Save');

  await expect(getRow(page, 3)).toContainText('Scala');
  await expect(getButton(page, 'Import 2 shows')).toBeEnabled();
});

test('saves the skipped rows as CSV', async ({page, openApp}) => {
  await openApp('/import');
  await importCsvLines(page, [
    HEADER,
    '2019-03-14,Low,Koko',
    'soon,Beak,Scala',
  ]);

  const csv = await readSharedFile(page, /^Save the skipped rows/);

  expect(csv.toString()).toBe(
    '\ufeffDate,Artist,Venue,Source row,Skip reason\r\nsoon,Beak,Scala,3,Unreadable date\r\n',
  );
});

test('brings the rest of a file after an upgrade', async ({
  page,
  user,
  openApp,
}) => {
  await openApp('/import');
  await importCsvLines(page, buildCsvLines(53));
  await expect.poll(() => countSyncedConcerts(user)).toBe(50);
  await user.grantPremium();
  await page.reload();

  await previewCsv(page, buildCsvLines(53));
  await pressButton(page, 'Import 3 shows');

  await expect.poll(() => countSyncedConcerts(user)).toBe(53);
});

test('imports only the remaining rows after an upgrade from the report', async ({
  page,
  user,
  openApp,
}) => {
  const lines = buildCsvLines(53);
  await openApp('/import');
  await previewCsv(page, lines.with(2, lines[1]));
  await pressButton(page, 'Keep row 3');
  await pressButton(page, 'Import 50 shows');
  await getButton(page, 'See my shows').waitFor();

  await pressButton(page, 'Upgrade');
  await pressButton(page, /^Subscribe for/);
  await pressButton(page, 'Import the rest');
  await pressButton(page, 'Import 3 shows');

  await expect.poll(() => countSyncedConcerts(user)).toBe(53);
});

test('undoes an import from Settings', async ({page, user, openApp}) => {
  await openApp('/import');
  await importCsvLines(page, buildCsvLines(3));
  await expect.poll(() => countSyncedConcerts(user)).toBe(3);
  await page.goto('/imports');

  await pressButton(page, 'Undo this import');
  await pressButton(page, 'Undo import');

  await expect(page.getByText('No imports yet')).toBeVisible();
  await expect.poll(() => countSyncedConcerts(user)).toBe(0);
});

test('names a format that it cannot read', async ({page, openApp}) => {
  await openApp('/import');

  await pickDocument(page, 'Choose a file', 'gigs.pdf', '%PDF-1.7');

  await expect(page.getByRole('alert')).toContainText("That's a PDF.");
});
