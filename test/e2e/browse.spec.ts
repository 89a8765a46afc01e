import {range} from 'es-toolkit';
import sharp from 'sharp';
import {selectConcert} from '../../src/database/queries/concertQueries';
import {buildCapturedPhoto} from '../builders/buildFiles';
import {getButton, getVisibleText, pressButton} from './support/actions';
import {triggerSync} from './support/conflictActions';
import {readSharedFile} from './support/fileActions';
import {expect, test} from './support/fixtures';
import {addConcertWithSetlists, chooseFiles} from './support/mediaActions';

const IN_LEEDS = {lat: 53.814, lng: -1.571};

async function reviewPhoto({page, openApp}, captureTime) {
  await openApp('/photos');
  await chooseFiles(
    page,
    'Choose photos',
    await buildCapturedPhoto(captureTime, IN_LEEDS),
  );
}

test('one drag of the scrubber reaches a distant year', async ({
  page,
  user,
  openApp,
}) => {
  const dates = range(2004, 2025).flatMap(year =>
    range(10, 25).map(day => `${year}-05-${day}`),
  );
  await user.addConcerts(...dates.map(date => ({date})));
  await openApp('/diary');
  const scrubber = page.getByRole('slider', {name: 'Year'});
  await expect(scrubber).toHaveAttribute('aria-valuemin', '2004');

  await scrubber.dragTo(scrubber, {sourcePosition: {x: 24, y: 10}, steps: 10});

  await expect(getButton(page, /24 May 2014/)).toBeInViewport();
  await expect(scrubber).toHaveAttribute('aria-valuenow', '2014');
});

test('the Diary stays at its top when a sync adds a newer year', async ({
  page,
  context,
  user,
  openApp,
}) => {
  const buildYear = year =>
    range(10, 30).map(day => ({date: `${year}-05-${day}`}));
  await user.addConcerts(...buildYear(2004));
  await openApp('/diary');
  await getButton(page, /29 May 2004/).waitFor();

  await user.addConcerts(...buildYear(2024));
  await triggerSync({page, context});

  await expect(getButton(page, /29 May 2024/)).toBeInViewport();
  await expect(page.getByRole('slider', {name: 'Year'})).toHaveAttribute(
    'aria-valuenow',
    '2024',
  );
});

test("a concert's toolbar takes the light theme once the hero scrolls away", async ({
  page,
  user,
  openApp,
}) => {
  const [concertId] = await user.addConcerts({});
  await page.emulateMedia({colorScheme: 'light'});
  await openApp(`/concert/${concertId}`);

  await getButton(page, /^Get directions/).scrollIntoViewIfNeeded();

  await expect(getButton(page, 'Back')).toHaveCSS(
    'background-color',
    'rgb(255, 255, 255)',
  );
});

test('renaming a festival renames every day', async ({page, user, openApp}) => {
  await user.addConcerts(
    ...['2024-08-16', '2024-08-17'].map(date => ({
      date,
      festivalName: 'Grean Man',
    })),
  );
  await openApp('/diary');
  await pressButton(page, /^Grean Man/);

  await pressButton(page, 'Rename festival');
  await page.getByRole('textbox', {name: 'Name'}).fill('Green Man');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await expect(getButton(page, /^Green Man.*2 days/)).toBeVisible();
});

for (const [linkName, expectedText] of [
  ['Priya', 'You and Priya'],
  ['Blue Weekend Tour', 'Tour · 1 night'],
  [/Bros/, 'Heard once'],
]) {
  test(`a concert leads to the page of ${linkName}`, async ({
    page,
    user,
    openApp,
  }) => {
    const concertId = await addConcertWithSetlists(
      user,
      {companions: ['Priya'], tourName: 'Blue Weekend Tour'},
      'Bros',
    );
    await openApp(`/concert/${concertId}`);

    await pressButton(page, linkName);

    await expect(getVisibleText(page, expectedText)).toBeVisible();
  });
}

test('a photo from the small hours is stored with its concert, without EXIF data', async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts({date: '2024-11-23'});
  await reviewPhoto({page, openApp}, '2024-11-24 00:40');

  await pressButton(page, 'Add 1 photo to 1 show');
  await pressButton(page, /^Wolf Alice/);
  await pressButton(page, /^Photo, /);

  const {exif} = await sharp(await readSharedFile(page, 'Share')).metadata();
  expect(exif).toBeUndefined();
});

test('adding the concert of an unmatched night matches its photos', async ({
  page,
  openApp,
}) => {
  await reviewPhoto({page, openApp}, '2024-10-17 21:00');

  await pressButton(page, 'Add this show');
  await page.getByLabel('Add artist').fill('Mogwai');
  await page.getByRole('textbox', {name: 'Venue'}).fill('Barrowland');
  await pressButton(page, 'Save');

  await expect(getButton(page, 'Add 1 photo to 1 show')).toBeVisible();
});

test("an accepted photo position becomes the venue's pin", async ({
  page,
  user,
  openApp,
}) => {
  const [concertId] = await user.addConcerts({date: '2024-11-23'});
  await reviewPhoto({page, openApp}, '2024-11-23 21:00');

  await page.getByRole('checkbox', {name: /^Pin the venue/}).click();
  await pressButton(page, 'Add 1 photo to 1 show');

  await expect
    .poll(async () => {
      await user.syncRecords();
      return (await selectConcert(user.database, concertId, Date.now())).venue;
    })
    .toMatchObject({...IN_LEEDS, locationPrecision: 'exact'});
});
