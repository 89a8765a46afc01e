import {range} from 'es-toolkit';
import {addDemoAttachments} from '../../dev/demo/addDemoAttachments';
import {selectConcerts} from '../../src/database/queries/concertQueries';
import {selectFestivalEditions} from '../../src/database/queries/festivalQueries';
import {
  buildCaptureExif,
  buildCapturedPhoto,
  buildPhotoFile,
} from '../builders/buildFiles';
import {getButton, getVisibleText, pressButton} from '../e2e/support/actions';
import {getEntityPath} from '../e2e/support/entityActions';
import {expect} from '../e2e/support/fixtures';
import {chooseFiles, uploadAttachments} from '../e2e/support/mediaActions';
import {defineLoadingScene} from './defineLoadingScene';

const LONG_NAME =
  'The World Is a Beautiful Place & I Am No Longer Afraid to Die';
const LONG_CONCERTS = [
  {
    artists: [LONG_NAME],
    date: '2024-11-23',
    rating: 4,
    companions: [LONG_NAME],
  },
  {artists: [LONG_NAME], date: '2024-10-02'},
  {artists: ['東京事変'], date: '2024-09', status: 'missed'},
  {
    festivalName: `${LONG_NAME} Fest`,
    artists: range(40).map(index => `Artist ${index + 1}`),
    date: '2024-08-16',
  },
  {artists: ['Godspeed You! Black Emperor'], date: '2024'},
];

async function addIllustratedDiary({stack, user}) {
  await user.addDemoDiary();
  await addDemoAttachments(user, stack.url, user.token);
}

async function openDiaryView({page, openApp}, viewName) {
  await openApp('/diary');
  await page.getByRole('tab', {name: viewName}).click();
  await getButton(page, /, (\d+ \w+ )?\d{4}/)
    .first()
    .waitFor();
}

/** Thumbnails download after their tiles have mounted. */
function waitForImages(page, imageCount) {
  return page
    .locator('img[src*="/attachments/"]')
    .nth(imageCount - 1)
    .waitFor({state: 'attached'});
}

function defineTextScene(name, path, text, concerts = []) {
  return {
    name,
    async open({page, user, openApp}) {
      await user.addConcerts(...concerts);
      await openApp(path);
      await page.getByText(text).first().waitFor();
    },
  };
}

/** Repeats the press, since a page of the first sync can move the button during it. */
async function openFromDemoArtist({page, user, openApp}, buttonName, text) {
  await user.addDemoDiary();
  await openApp(await getEntityPath(user, 'artists', 'Fontaines D.C.'));
  const button = getButton(page, buttonName).first();
  await expect(async () => {
    if (await button.isVisible()) await button.click();
    await getVisibleText(page, text).waitFor({timeout: 2000});
  }).toPass();
}

function buildNightPhotos(date, photoCount, coordinates) {
  return range(photoCount).map(index =>
    buildPhotoFile(`${index} ${date}.jpg`, {
      exif: buildCaptureExif(`${date} 21:${10 + 7 * index}`, coordinates),
    }),
  );
}

async function openPhotoReview({page, user, openApp}, photos) {
  await user.addConcerts(
    {artists: ['Self Esteem'], date: '2026-03-14'},
    {artists: ['Mogwai'], date: '2026-02-21'},
  );
  await openApp('/photos');
  const files = photos ?? [
    ...buildNightPhotos('2026-10-17', 6),
    ...buildNightPhotos('2026-03-14', 7, {lat: 53.814, lng: -1.571}),
    ...buildNightPhotos('2026-02-21', 4),
    buildPhotoFile('undated.jpg'),
  ];
  await chooseFiles(page, 'Choose photos', await Promise.all(files));
  await page.getByText(/matched by date/).waitFor();
}

export const scenes = [
  {
    name: 'diary-list',
    isMain: true,
    async open(fixtures) {
      await fixtures.user.addDemoDiary();
      await openDiaryView(fixtures, 'List');
    },
  },
  ...['Stubs', 'Photos'].map(viewName => ({
    name: `diary-${viewName.toLowerCase()}`,
    isMain: true,
    async open(fixtures) {
      await addIllustratedDiary(fixtures);
      await openDiaryView(fixtures, viewName);
      await waitForImages(fixtures.page, viewName === 'Stubs' ? 1 : 12);
    },
  })),
  ...['List', 'Stubs'].map(viewName => ({
    name: `diary-${viewName.toLowerCase()}-long-names`,
    async open(fixtures) {
      await fixtures.user.addConcerts(...LONG_CONCERTS);
      await openDiaryView(fixtures, viewName);
    },
  })),
  {
    name: 'diary-selection',
    async open(fixtures) {
      await fixtures.user.addDemoDiary();
      await openDiaryView(fixtures, 'List');
      await pressButton(fixtures.page, 'Filters');
      await getButton(fixtures.page, /^All Points East/).click({delay: 700});
    },
  },
  {
    name: 'diary-no-matches',
    async open(fixtures) {
      await fixtures.user.addConcerts({});
      await openDiaryView(fixtures, 'List');
      await pressButton(fixtures.page, 'Filters');
      await pressButton(fixtures.page, 'Favourites');
      await fixtures.page.getByText('No shows match').waitFor();
    },
  },
  {
    name: 'diary-no-photos',
    async open({page, openApp}) {
      await openApp('/diary');
      await page.getByRole('tab', {name: 'Photos'}).click();
      await page.getByText('Your nights, in pictures').waitFor();
    },
  },
  defineTextScene('diary-empty', '/diary', 'Your diary starts here'),
  defineLoadingScene('diary-loading', '/diary'),
  {
    name: 'concert-with-photos',
    async open(fixtures) {
      await addIllustratedDiary(fixtures);
      await openDiaryView(fixtures, 'Photos');
      await getButton(fixtures.page, /\d{4}$/)
        .first()
        .click();
      await getButton(fixtures.page, 'See all 8')
        .locator('img')
        .waitFor({state: 'attached'});
    },
  },
  {
    name: 'viewer-offline-thumbnail',
    async open(fixtures) {
      const {page, context, user, openApp} = fixtures;
      const [concertId] = await user.addConcerts({});
      await uploadAttachments(fixtures, concertId, {
        photo: [
          await buildPhotoFile('cover.jpg'),
          await buildPhotoFile('encore.jpg'),
        ],
      });
      await openApp(`/concert/${concertId}`);
      await getButton(page, /encore/)
        .locator('img')
        .waitFor({state: 'attached'});
      await context.setOffline(true);
      await pressButton(page, /encore/);
      await page
        .getByText(/^This is a small copy/)
        .last()
        .waitFor();
    },
  },
  {
    name: 'festival',
    isMain: true,
    async open(fixtures) {
      await addIllustratedDiary(fixtures);
      const [edition] = await selectFestivalEditions(
        fixtures.user.database,
        {festivalName: 'Green Man'},
        Date.now(),
      );
      await fixtures.openApp(`/festival/${edition.concertIds[0]}`);
      await waitForImages(fixtures.page, 3);
    },
  },
  {
    name: 'festival-long-name',
    async open({page, user, openApp}) {
      const concertIds = await user.addConcerts(...LONG_CONCERTS);
      await openApp(`/festival/${concertIds[3]}`);
      await page.getByText('Day by day').waitFor();
    },
  },
  {
    name: 'festival-share',
    async open({page, user, openApp}) {
      const [concertId] = await user.addConcerts({festivalName: 'Download'});
      await openApp(`/festival/${concertId}`);
      await pressButton(page, 'Share your pass');
    },
  },
  defineTextScene(
    'festival-missing',
    '/festival/unknown',
    "This festival isn't here",
  ),
  {
    name: 'companion',
    isMain: true,
    async open({page, user, openApp}) {
      await user.addDemoDiary();
      await openApp('/companion/Priya');
      await page.getByText('Top artists together').waitFor();
    },
  },
  defineTextScene(
    'companion-one-concert',
    `/companion/${encodeURIComponent(LONG_NAME)}`,
    'show together',
    LONG_CONCERTS,
  ),
  defineTextScene(
    'companion-missing',
    '/companion/Nobody',
    'No shows together',
  ),
  {
    name: 'tour',
    async open({page, user, openApp}) {
      await user.addDemoDiary();
      const [concert] = await selectConcerts(
        user.database,
        {filter: {tourName: 'Romance Tour'}},
        Date.now(),
      );
      await openApp(`/concert/${concert.id}`);
      await pressButton(page, 'Romance Tour');
      await page.getByText('Your dates').waitFor();
    },
  },
  {
    name: 'song',
    isMain: true,
    open: fixtures =>
      openFromDemoArtist(fixtures, /, heard \d+ times$/, 'Where you heard it'),
  },
  {
    name: 'songs',
    open: fixtures =>
      openFromDemoArtist(fixtures, /^All \d+ songs$/, /^\d+ songs$/),
  },
  defineTextScene('add-photos', '/photos', 'Each photo finds its show'),
  {
    name: 'add-photos-review',
    isMain: true,
    open: fixtures => openPhotoReview(fixtures),
  },
  {
    name: 'add-photos-choice',
    async open(fixtures) {
      await openPhotoReview(fixtures);
      await pressButton(fixtures.page, 'Choose the photos of Self Esteem');
    },
  },
  {
    name: 'add-photos-progress',
    async open(fixtures) {
      await openPhotoReview(fixtures);
      await fixtures.page.evaluate(() => {
        window.createImageBitmap = () => new Promise(() => {});
      });
      await pressButton(fixtures.page, /^Add \d+ photos/);
      await fixtures.page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'add-photos-over-limit',
    async open(fixtures) {
      await openPhotoReview(
        fixtures,
        range(53).map(minute =>
          buildCapturedPhoto(
            `2026-03-14 21:${String(minute).padStart(2, '0')}`,
          ),
        ),
      );
      await pressButton(fixtures.page, 'Add 50 photos to 1 show');
      await fixtures.page.getByText('50 photos added').waitFor();
    },
  },
];
