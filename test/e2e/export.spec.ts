import {openSettingsTab} from './support/accountActions';
import {
  deleteOpenConcert,
  getVisibleText,
  pressButton,
} from './support/actions';
import {pickDocument, readSharedFile} from './support/fileActions';
import {expect, test} from './support/fixtures';

async function openExportFromHome(page) {
  await openSettingsTab(page);
  await pressButton(page, /^Export and restore/);
}

test.beforeEach(async ({page, user, openApp}) => {
  await user.addConcerts({});
  await openApp();
  await page.getByText('Wolf Alice').first().waitFor();
});

test('exports a CSV offline', async ({page, context}) => {
  await openExportFromHome(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);

  const csv = await readSharedFile(page, 'Export CSV');

  expect(csv.toString()).toContain(
    '\r\n2024-11-23,Wolf Alice,,Brudenell Social Club,Leeds,',
  );
});

test('restores a deleted concert from an archive', async ({page}) => {
  await openExportFromHome(page);
  const zipBytes = await readSharedFile(page, 'Export archive');
  await page.goto('/');
  await getVisibleText(page, 'Wolf Alice').last().click();
  await deleteOpenConcert(page);
  await openExportFromHome(page);

  await pickDocument(page, 'Choose an archive', 'diary.zip', zipBytes);

  await expect(
    page.getByText('Restored. 1 show is back in your diary.'),
  ).toBeVisible();
});

test('refuses a file that is no archive', async ({page}) => {
  await openExportFromHome(page);

  await pickDocument(page, 'Choose an archive', 'diary.zip', 'Date,Artist');

  await expect(page.getByRole('alert')).toContainText(
    "Couldn't open that as a Stublight archive",
  );
});
