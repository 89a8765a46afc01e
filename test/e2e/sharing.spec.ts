import {readFile} from 'node:fs/promises';
import {detectFileFormat} from '@stublight/domain/attachments/fileFormats';
import {buildRelativeSchedule} from '../builders/buildConcertInput';
import {
  fillConcertForm,
  getButton,
  getVisibleText,
  pressButton,
} from './support/actions';
import {expect, test as baseTest} from './support/fixtures';
import {createShareLink} from './support/mediaActions';

const test = baseTest.extend({
  sharedConcert: async ({stack, user}, provide) => {
    const [id] = await user.addConcerts({});
    await provide({id, ...(await createShareLink({stack, user}, id))});
  },
});

/** Returns what the share sheet received. */
async function shareOpenConcert(page, buttonName = 'Share link and ticket') {
  await pressButton(page, 'Share');
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadEvent;
  const message = await page.evaluate(() =>
    localStorage.getItem('lastSharedMessage'),
  );
  return {
    url: message.match(/http\S+/)?.[0],
    fileName: download.suggestedFilename(),
    mime: detectFileFormat(await readFile(await download.path())).mime,
  };
}

function getEmbeddedHeading(page) {
  return page.frameLocator('iframe').getByRole('heading', {level: 1});
}

test('the share sheet gets a link and a ticket image', async ({
  page,
  user,
  openApp,
}) => {
  const [concertId] = await user.addConcerts({});
  await openApp(`/concert/${concertId}`);

  expect(await shareOpenConcert(page)).toEqual({
    url: expect.stringMatching(/\/s\/[\w-]{43}$/),
    fileName: 'Wolf Alice ticket.png',
    mime: 'image/png',
  });
});

test('an unsynced concert is synced before it is shared', async ({
  page,
  openApp,
}) => {
  await page.route('**/sync/push', route => route.abort());
  await openApp('/add');
  await fillConcertForm(page, {
    artist: 'Pulp',
    venue: 'The Leadmill',
    date: buildRelativeSchedule(-72).date,
  });
  await pressButton(page, 'Save');
  await getButton(page, 'Share').waitFor();
  await page.unrouteAll();

  const {url} = await shareOpenConcert(page);

  await page.goto(url);
  await expect(page.getByRole('heading', {name: 'Pulp'})).toBeVisible();
});

test('a revoked link says that the ticket is no longer shared', async ({
  page,
  user,
  openApp,
}) => {
  const [concertId] = await user.addConcerts({});
  await openApp(`/concert/${concertId}`);
  const {url} = await shareOpenConcert(page);
  await pressButton(page, 'Back');

  await pressButton(page, 'Stop sharing');
  await pressButton(page, 'Turn off the link');
  await page.getByText('The link is off').waitFor();

  await expect(getButton(page, 'Stop sharing')).toBeHidden();
  await page.goto(url);
  await expect(page.getByRole('heading')).toHaveText(
    'This ticket is no longer shared.',
  );
});

test('stopping while offline says that the link still works', async ({
  page,
  context,
  openApp,
  sharedConcert,
}) => {
  await openApp(`/concert/${sharedConcert.id}`);
  await pressButton(page, 'Stop sharing');
  await context.setOffline(true);

  await pressButton(page, 'Turn off the link');

  await expect(page.getByText('The link still works.')).toBeVisible();
});

test('offline, the link is unavailable with a notice', async ({
  page,
  context,
  openApp,
  sharedConcert,
}) => {
  await openApp(`/concert/${sharedConcert.id}`);
  await pressButton(page, 'Share');

  await context.setOffline(true);

  await expect(getVisibleText(page, 'A link needs a connection')).toBeVisible();
  await expect(getButton(page, 'Share link and ticket')).toBeDisabled();
});

test('sharing just the picture sends no link', async ({
  page,
  user,
  openApp,
}) => {
  const [concertId] = await user.addConcerts({});
  await openApp(`/concert/${concertId}`);

  const sharedContent = await shareOpenConcert(page, 'Share just the picture');

  expect(sharedContent).toMatchObject({url: undefined, mime: 'image/png'});
});

test('the app opens a link while signed out', async ({page, sharedConcert}) => {
  await page.goto(`/s/${sharedConcert.token}`);

  await expect(getEmbeddedHeading(page)).toHaveText('Wolf Alice');
});

test('the app opens a link while signed in', async ({
  page,
  openApp,
  sharedConcert,
}) => {
  await openApp(`/s/${sharedConcert.token}`);

  await expect(getEmbeddedHeading(page)).toHaveText('Wolf Alice');
});

test('a link that fails to load can be retried', async ({
  page,
  sharedConcert,
}) => {
  await page.route('**/api/s/*', route => route.abort());
  await page.goto(`/s/${sharedConcert.token}`);
  await getButton(page, 'Try again').waitFor();
  await page.unrouteAll();

  await pressButton(page, 'Try again');

  await expect(getEmbeddedHeading(page)).toHaveText('Wolf Alice');
});

test.describe('without JavaScript', () => {
  test.use({javaScriptEnabled: false});

  test('a friend sees the ticket', async ({page, sharedConcert}) => {
    await page.goto(sharedConcert.url);

    await expect(page.getByRole('definition')).toHaveText([
      'Brudenell Social Club, Leeds',
      'Sat',
      '23 Nov 2024',
    ]);
  });
});

test('a link is refused while an edit to the concert cannot be pushed', async ({
  page,
  user,
  openApp,
}) => {
  const [concertId] = await user.addConcerts({});
  await page.route('**/sync/push*', route => route.abort());
  await openApp(`/concert/${concertId}`);
  await page.getByRole('radio', {name: '5 stars'}).click();
  await pressButton(page, 'Share');

  await pressButton(page, 'Share link and ticket');

  await expect(page.getByRole('alert')).toContainText(
    'a link would show old details',
  );
});
