import {readFile} from 'node:fs/promises';
import {MAX_ATTACHMENT_BYTES} from '@stublight/domain/limits';
import {buildRelativeSchedule} from '../builders/buildConcertInput';
import {
  buildPdfFile,
  buildPhotoFile,
  buildTextFile,
  padFile,
} from '../builders/buildFiles';
import {
  deleteOpenConcert,
  getButton,
  getVisibleText,
  pressButton,
} from './support/actions';
import {disableToastTimeout} from './support/disableToastTimeout';
import {expect, test as baseTest} from './support/fixtures';
import {
  attachFiles,
  chooseFiles,
  uploadAttachments,
} from './support/mediaActions';

const test = baseTest.extend({
  concertId: async ({user}, provide) =>
    provide((await user.addConcerts({}))[0]),

  /** Concert Detail of a concert without attachments. */
  detailPage: async ({page, openApp, concertId}, provide) => {
    await openApp(`/concert/${concertId}`);
    await getButton(page, 'Add photos or tickets').waitFor();
    await provide(page);
  },

  /** The viewer on the first of two photos that another device has uploaded. */
  viewerPage: async ({page, stack, user, openApp, concertId}, provide) => {
    const photos = await Promise.all(
      ['first.jpg', 'second.jpg'].map(name => buildPhotoFile(name)),
    );
    await uploadAttachments({stack, user}, concertId, {photo: photos});
    await openApp(`/concert/${concertId}`);
    await pressButton(page, /^Photo, first.jpg/);
    await getImage(page, 'first.jpg').waitFor();
    await provide(page);
  },
});

function getImage(page, name) {
  return page.getByRole('img', {name});
}

test('several photos are added at once and backed up', async ({
  detailPage: page,
}) => {
  const photos = await Promise.all(
    ['first.jpg', 'second.jpg'].map(name => buildPhotoFile(name)),
  );

  await attachFiles(page, 'Choose photos', photos);

  await expect(getButton(page, /^Photo, .*, Backed up$/)).toHaveCount(2);
});

test('a photo added offline appears on a second device', async ({
  detailPage: page,
  context,
  concertId,
  openSecondDevice,
}) => {
  await context.setOffline(true);
  await attachFiles(page, 'Take a photo', await buildPhotoFile());
  await getButton(page, 'Photo, crowd.jpg, Waiting to back up').waitFor();

  await context.setOffline(false);
  await getButton(page, 'Photo, crowd.jpg, Backed up').waitFor();

  const secondPage = await openSecondDevice(`/concert/${concertId}`);
  await expect(
    getButton(secondPage, /^Photo, crowd.jpg/).locator('img'),
  ).toHaveJSProperty('naturalWidth', 512);
});

test('the upload queue survives a restart', async ({detailPage: page}) => {
  await page.route('**/api/files/*', route => route.abort());
  const failedUpload = page.waitForEvent(
    'requestfailed',
    request => request.method() === 'PUT',
  );
  await attachFiles(page, 'Choose photos', await buildPhotoFile());
  await failedUpload;

  await page.reload();
  await page.unrouteAll();

  await expect(getButton(page, 'Photo, crowd.jpg, Backed up')).toBeVisible();
});

test('a failed upload can be retried', async ({detailPage: page}) => {
  await page.route('**/api/files/*', route => route.fulfill({status: 500}));
  await attachFiles(page, 'Choose photos', await buildPhotoFile());
  await getButton(page, 'Photo, crowd.jpg, Backup failed').waitFor();
  await page.unrouteAll();

  await pressButton(page, 'Try again');

  await expect(getButton(page, 'Photo, crowd.jpg, Backed up')).toBeVisible();
});

test("an upcoming concert's PDF ticket from another device opens without the API", async ({
  page,
  stack,
  user,
  openApp,
}) => {
  const [concertId] = await user.addConcerts(buildRelativeSchedule(48));
  await uploadAttachments({stack, user}, concertId, {ticket: [buildPdfFile()]});
  const download = page.waitForEvent('requestfinished', request =>
    request.url().includes('/api/files/'),
  );
  await openApp();
  await download;
  await page.route('**/api/**', route => route.abort());

  await pressButton(page, 'Ticket');

  await expect(getImage(page, 'e-ticket.pdf, page 1')).toBeVisible();
});

test('Undo restores a deleted concert with its attachments', async ({
  detailPage: page,
  context,
}) => {
  await context.setOffline(true);
  await attachFiles(page, 'Choose photos', await buildPhotoFile());
  await getButton(page, /^Photo, crowd.jpg/).waitFor();
  await disableToastTimeout(page);
  await deleteOpenConcert(page);

  await pressButton(page, 'Undo');

  await getButton(page, /^Wolf Alice/)
    .last()
    .click();
  await pressButton(page, /^Photo, crowd.jpg/);
  await expect(getImage(page, 'crowd.jpg')).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
});

test('a file over 25 MB is refused with the reason', async ({
  detailPage: page,
}) => {
  await attachFiles(
    page,
    'Other PDF',
    padFile(buildPdfFile('programme.pdf'), MAX_ATTACHMENT_BYTES + 1),
  );

  await expect(
    page.getByText('programme.pdf: That file is over 25 MB.'),
  ).toBeVisible();
});

test('a file that is no image is refused, and the others are added', async ({
  detailPage: page,
}) => {
  await attachFiles(page, 'Choose photos', [
    buildTextFile('notes.jpg'),
    await buildPhotoFile(),
  ]);

  await expect(
    page.getByText("notes.jpg: That file isn't a photo or a PDF."),
  ).toBeVisible();
  await expect(getButton(page, /^Photo, /)).toHaveCount(1);
});

test('a 51st attachment is refused with the reason', async ({
  page,
  stack,
  user,
  openApp,
  concertId,
}) => {
  await uploadAttachments({stack, user}, concertId, {
    document: Array(50).fill(buildPdfFile()),
  });
  await openApp(`/concert/${concertId}`);
  await pressButton(page, 'See all 50');

  await attachFiles(page, 'Choose photos', await buildPhotoFile());

  await expect(
    page.getByText('crowd.jpg: A show holds up to 50'),
  ).toBeVisible();
});

test('a denied camera offers the gallery', async ({detailPage: page}) => {
  await page.evaluate(() => localStorage.setItem('cameraPermission', 'denied'));
  await pressButton(page, 'Add photos or tickets');
  await pressButton(page, 'Take a photo');

  await chooseFiles(page, 'Choose from gallery', await buildPhotoFile());

  await expect(getButton(page, /^Photo, crowd.jpg/)).toBeVisible();
});

test('a swipe shows the next photo', async ({viewerPage: page}) => {
  await page.mouse.move(195, 400);

  await page.mouse.wheel(390, 0);

  await expect(getImage(page, 'second.jpg')).toBeInViewport();
  await expect(getVisibleText(page, '2 of 2')).toBeVisible();
});

test('the Next button shows the next photo', async ({viewerPage: page}) => {
  await pressButton(page, 'Next');

  await expect(getImage(page, 'second.jpg')).toBeInViewport({ratio: 0.9});
});

test.describe('zoom', () => {
  function expectImageBox(page, expectedBox) {
    return expect
      .poll(() => getImage(page, 'first.jpg').boundingBox())
      .toMatchObject(expectedBox);
  }

  test('a double tap zooms in', async ({viewerPage: page}) => {
    await page.mouse.dblclick(195, 400);

    await expectImageBox(page, {width: 975});
  });

  test('a pinch zooms in', async ({viewerPage: page}) => {
    const session = await page.context().newCDPSession(page);
    const sendTouches = (type, offset) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [195 - offset, 195 + offset].map(x => ({x, y: 400})),
      });

    await sendTouches('touchStart', 10);
    for (let offset = 15; offset <= 190; offset += 5)
      await sendTouches('touchMove', offset);

    await expectImageBox(page, {width: 1950});
  });

  test('a drag moves a zoomed photo up to its edge', async ({
    viewerPage: page,
  }) => {
    await page.mouse.dblclick(195, 400);
    await expectImageBox(page, {width: 975});

    await page.mouse.move(10, 400);
    await page.mouse.down();
    await page.mouse.move(385, 400, {steps: 20});
    await page.mouse.up();

    await expectImageBox(page, {x: expect.closeTo(0, -1)});
  });
});

test('Share hands over the original file', async ({viewerPage: page}) => {
  const download = page.waitForEvent('download');

  await pressButton(page, 'Share');

  expect(await readFile(await (await download).path())).toEqual(
    (await buildPhotoFile('first.jpg')).buffer,
  );
});

test('Use as cover puts the photo on Concert Detail', async ({
  viewerPage: page,
}) => {
  const photoUri = await getImage(page, 'first.jpg').getAttribute('src');

  await pressButton(page, 'More');
  await pressButton(page, 'Use as cover');
  await page.getByText("That's the cover now").waitFor();
  await pressButton(page, 'Close');

  await getButton(page, 'Photo, first.jpg, Cover, Backed up').waitFor();
  await expect(
    page.locator(`img[src="${photoUri}"]`).filter({visible: true}),
  ).toHaveCount(1);
});

test('deleting a photo shows the one that remains', async ({
  viewerPage: page,
}) => {
  await pressButton(page, 'More');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete for good');

  await expect(getImage(page, 'second.jpg')).toBeInViewport();
  await expect(getButton(page, 'Previous')).toBeDisabled();
});
