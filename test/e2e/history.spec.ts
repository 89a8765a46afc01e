import {range} from 'es-toolkit';
import {deleteConcert} from '../../src/database/mutations/updateConcert';
import {addConcerts} from '../builders/addConcerts';
import {buildRelativeSchedule} from '../builders/buildConcertInput';
import {addArtistSongs} from '../builders/entityRecords';
import {
  getButton,
  getVisibleText,
  pickCalendarDate,
  pressButton,
} from './support/actions';
import {disableToastTimeout} from './support/disableToastTimeout';
import {
  chooseMergeTarget,
  getEntityPath,
  openWishlist,
  submitNewName,
} from './support/entityActions';
import {expect, test} from './support/fixtures';

test.describe('Search', () => {
  const getResults = page => getButton(page, /^(Björk|Mogwai|Pulp), /);

  test.beforeEach(async ({page, user, openApp}) => {
    await user.addConcerts(
      {
        artists: ['Björk'],
        date: '2024-11-23',
        rating: 3,
        venue: {name: 'Palladium', city: 'Köln'},
      },
      {artists: ['Mogwai'], date: '2008-04-12', rating: 5, favourite: true},
      {artists: ['Pulp'], date: '1995', status: 'missed'},
    );
    await openApp('/search');
    await page.getByText('3 shows').waitFor();
  });

  test('an empty query lists the whole history by year', async ({page}) => {
    await expect(page.getByRole('heading', {name: /^\d{4}$/})).toHaveText([
      '2024',
      '2008',
      '1995',
    ]);
  });

  test('typing matches across fields, ignoring case and accents', async ({
    page,
  }) => {
    await page.getByLabel('Search your diary').pressSequentially('BJORK koln');

    await expect(getResults(page)).toHaveText([/Björk/]);
  });

  test('a query without a match is quoted as typed', async ({page}) => {
    await page.getByLabel('Search your diary').fill("%' {{count}}");

    await expect(
      page.getByText("Nothing here matches “%' {{count}}”"),
    ).toBeVisible();
  });

  test('a query stops at 100 characters and says so', async ({page}) => {
    await page.getByLabel('Search your diary').fill('a '.repeat(500));

    await expect(page.getByRole('alert')).toContainText(
      'A search can have up to 100 characters.',
    );
  });

  test('the artist filter keeps the concerts of one artist', async ({page}) => {
    await pressButton(page, 'Artist');
    await pressButton(page.getByRole('dialog'), /^Mogwai/);

    await expect(getResults(page)).toHaveText([/Mogwai/]);
  });

  test('the venue filter keeps the concerts at one venue', async ({page}) => {
    await pressButton(page, 'Venue');
    await pressButton(page.getByRole('dialog'), /^Palladium/);

    await expect(getResults(page)).toHaveText([/Björk/]);
  });

  test('the date filter keeps the concerts of a year', async ({page}) => {
    await pressButton(page, 'Dates');
    await page.getByRole('radio', {name: '2008'}).click();
    await pressButton(page, 'Done');

    await expect(getResults(page)).toHaveText([/Mogwai/]);
  });

  test('the date filter takes a first day from the calendar', async ({
    page,
  }) => {
    await pressButton(page, 'Dates');
    await pressButton(page, 'First day');
    await pickCalendarDate(page, buildRelativeSchedule(0).date);
    await pressButton(page, 'Done');

    await expect(page.getByText('No matches')).toBeVisible();
  });

  test('the status filter keeps the missed concerts', async ({page}) => {
    await pressButton(page, 'Status');
    await page.getByRole('checkbox', {name: 'Missed'}).click();
    await pressButton(page, 'Done');

    await expect(getResults(page)).toHaveText([/Pulp/]);
  });

  test('the rating filter keeps the concerts at or above a rating', async ({
    page,
  }) => {
    await pressButton(page, 'Rating');
    await page.getByRole('radio', {name: '3 stars and up'}).click();

    await expect(getResults(page)).toHaveText([/Björk/, /Mogwai/]);
  });

  test('the favourite filter keeps the favourites', async ({page}) => {
    await pressButton(page, 'Favourites');

    await expect(getResults(page)).toHaveText([/Mogwai/]);
  });

  test('pressing a chip removes its filter', async ({page}) => {
    await pressButton(page, 'Favourites');
    await page.getByText('1 show', {exact: true}).waitFor();

    await pressButton(page, 'Remove filter: Favourites');

    await expect(getResults(page)).toHaveCount(3);
  });

  test('sorting by rating puts the best concert first', async ({page}) => {
    await pressButton(page, 'Sort: Latest first');
    await page.getByRole('radio', {name: 'Top rated'}).click();

    await expect(getResults(page)).toHaveText([/Mogwai/, /Björk/, /Pulp/]);
  });

  test('the Venues segment opens a Venue Page', async ({page}) => {
    await page.getByRole('tab', {name: 'Venues'}).click();
    await pressButton(page, 'Palladium Köln · 1 visit');

    await expect(page.getByRole('heading', {name: 'Palladium'})).toBeVisible();
  });
});

test.describe('Search of a long history, scrolled to its end', () => {
  test.beforeEach(async ({page, user, openApp}) => {
    await user.addConcerts(...range(200).map(() => ({})), {
      artists: ['Pulp'],
      date: '1995',
    });
    await openApp('/search');
    await page.getByText('201 shows').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 100_000);
      await expect(getButton(page, /^Pulp/)).toBeInViewport({timeout: 1_000});
    }).toPass();
  });

  test('only the rows near the viewport are mounted', async ({page}) => {
    expect(await getButton(page, /^Wolf Alice/).count()).toBeLessThan(60);
  });

  test('a new query starts at the top', async ({page}) => {
    await page.getByLabel('Search your diary').fill('wolf');

    await expect(page.getByText('200 shows')).toBeInViewport();
    await expect(page.getByRole('heading', {name: '2024'})).toBeInViewport();
  });
});

test.describe('Artist Page', () => {
  test.beforeEach(async ({user, openApp}) => {
    const concertIds = await addConcerts(
      user.database,
      {artists: ['Oh Sees'], date: '2017-06-14'},
      {artists: ['Oh Sees'], date: '2019-05-18'},
      {artists: ['Osees'], date: '2023-05-20'},
    );
    await addArtistSongs(user.database, concertIds[0], 'Oh Sees', [
      'The Dream',
    ]);
    await user.syncRecords();
    await openApp(await getEntityPath(user, 'artists', 'Oh Sees'));
  });

  test('shows the times seen with the first and last dates', async ({page}) => {
    await expect(page.getByText('Seen 2 times')).toBeVisible();
    await expect(
      page.getByText('First seen14 Jun 2017Last seen18 May 2019'),
    ).toBeVisible();
  });

  test('a most-heard song opens the concerts where it was played', async ({
    page,
  }) => {
    await pressButton(page, 'The Dream, heard once');

    await expect(getButton(page, /^\d{4} · /)).toHaveAccessibleName(
      /14 Jun 2017/,
    );
  });

  test('Add to wishlist puts the artist on the wishlist', async ({page}) => {
    await pressButton(page, 'Add to wishlist');

    await expect(getButton(page, 'Remove from wishlist')).toBeVisible();
  });

  test('a new name becomes the title', async ({page}) => {
    await submitNewName(page, 'Thee Oh Sees');

    await expect(
      page.getByRole('heading', {name: 'Thee Oh Sees'}),
    ).toBeVisible();
  });

  test('renaming onto an existing name offers the merge', async ({page}) => {
    await submitNewName(page, 'osees');
    await pressButton(page, 'Merge them');
    await pressButton(page, 'Merge');

    await expect(page.getByText('Seen 3 times')).toBeVisible();
  });

  test('the merge confirmation says what will move', async ({page}) => {
    await chooseMergeTarget(page, 'Osees');

    await expect(page.getByRole('dialog')).toContainText(
      /2 shows.*1 setlist song/,
    );
  });

  test('Undo separates merged artists', async ({page}) => {
    await disableToastTimeout(page);
    await chooseMergeTarget(page, 'Osees');
    await pressButton(page, 'Merge');
    await page.getByText('Seen 3 times').waitFor();

    await pressButton(page, 'Undo');

    await expect(page.getByText('Seen 2 times')).toBeVisible();
  });

  test('a merge leaves the right counts on both devices', async ({
    page,
    user,
    openSecondDevice,
  }) => {
    const secondPage = await openSecondDevice(
      await getEntityPath(user, 'artists', 'Osees'),
    );
    await secondPage.getByText('Seen once').waitFor();
    await chooseMergeTarget(page, 'Osees');
    const mergePush = page.waitForResponse(response =>
      /"mergedIntoId":"/.test(response.request().postData()),
    );

    await pressButton(page, 'Merge');
    await mergePush;
    // The headless device has not pulled the merge, so it adds to the merged artist.
    await user.addConcerts({artists: ['Oh Sees'], date: '2018-09-01'});

    for (const devicePage of [page, secondPage]) {
      await devicePage.reload();
      await expect(devicePage.getByText('Seen 4 times')).toBeVisible();
    }
  });
});

test.describe('Venue Page', () => {
  test.beforeEach(async ({user, openApp}) => {
    const venue = {name: 'The Brude', city: 'Leeds'};
    await user.addConcerts(
      {venue},
      {venue, status: 'missed'},
      {artists: ['Pulp']},
    );
    await openApp(await getEntityPath(user, 'venues', 'The Brude'));
  });

  test('lists a missed concert without counting it as a visit', async ({
    page,
  }) => {
    await expect(getButton(page, /^Wolf Alice/)).toHaveCount(2);
    await expect(page.getByText('1 visit')).toBeVisible();
  });

  test('directions go by name and city without an exact location', async ({
    page,
  }) => {
    await page.evaluate(() => {
      window.open = url => localStorage.setItem('openedUrl', url);
    });

    await pressButton(page, 'Get directions');

    await expect
      .poll(() => page.evaluate(() => localStorage.getItem('openedUrl')))
      .toMatch(/The.+Brude.+Leeds/);
  });

  test('a new name becomes the title', async ({page}) => {
    await submitNewName(page, 'Community Room');

    await expect(
      page.getByRole('heading', {name: 'Community Room'}),
    ).toBeVisible();
  });

  test('a merge adds up the visits', async ({page}) => {
    await chooseMergeTarget(page, 'Brudenell Social Club');
    await pressButton(page, 'Merge');

    await expect(page.getByText('2 visits', {exact: true})).toBeVisible();
  });
});

test.describe('Wishlist', () => {
  test.beforeEach(({user, openApp}) =>
    openWishlist({user, openApp}, {Mitski: 'Seated'}),
  );

  test('a typed artist joins the list', async ({page}) => {
    await pressButton(page, 'Add to wishlist');
    await page.getByLabel("Artist's name").fill('My Cousin’s Band');
    await pressButton(page, 'Add “My Cousin’s Band”');

    await expect(getButton(page, 'My Cousin’s Band')).toBeVisible();
  });

  test('an edited note shows on the item', async ({page}) => {
    await pressButton(page, 'More for Mitski');
    await pressButton(page, 'Edit note');
    await page.getByRole('textbox', {name: 'Note'}).fill('With Priya');
    await pressButton(page, 'Save');

    await expect(getButton(page, 'Mitski With Priya')).toBeVisible();
  });

  test('Undo restores a removed item with its note', async ({page}) => {
    await disableToastTimeout(page);
    await pressButton(page, 'More for Mitski');
    await pressButton(page, 'Remove from wishlist');
    await page.getByText('Your wishlist is empty').waitFor();

    await pressButton(page, 'Undo');

    await expect(getButton(page, 'Mitski Seated')).toBeVisible();
  });

  test('an item leaves the list when its concert is saved', async ({page}) => {
    await pressButton(page, "I've got tickets for Mitski");
    await page.getByRole('textbox', {name: 'Venue'}).fill('The Back Room');
    await pressButton(page, 'Date');
    await pickCalendarDate(page, buildRelativeSchedule(7 * 24).date);

    await pressButton(page, 'Save');
    await page.getByRole('heading', {name: 'Mitski'}).waitFor();
    await pressButton(page, 'Back');

    await expect(page.getByText('Your wishlist is empty')).toBeVisible();
  });

  test("the concert form starts with the item's note", async ({page}) => {
    await pressButton(page, "I've got tickets for Mitski");

    await expect(page.getByRole('textbox', {name: 'Notes'})).toHaveValue(
      'Seated',
    );
  });

  test('an item stays when its form is closed unsaved', async ({page}) => {
    await pressButton(page, "I've got tickets for Mitski");

    await pressButton(page, 'Close');

    await expect(getButton(page, 'Mitski Seated')).toBeVisible();
  });
});

test.describe('a festival day', () => {
  test.beforeEach(async ({user, openApp}) => {
    const [concertId] = await user.addConcerts({
      festivalName: 'Live at Leeds',
      date: '2024-05-31',
      artists: ['Pulp', 'Sprints'],
    });
    await openApp(`/concert/${concertId}`);
  });

  test('a pasted lineup adds each new artist once', async ({page}) => {
    await pressButton(page, 'Edit');
    await pressButton(page, 'Paste a line-up');
    await page
      .getByLabel('One act on each line')
      .fill('Wet Leg\n\nYard Act\nPULP\n');
    await pressButton(page, 'Add 3 acts');
    await pressButton(page, 'Save');

    await expect(page.getByText('4 acts seen')).toBeVisible();
  });

  test('an artist marked as missed does not count as seen', async ({page}) => {
    await pressButton(page, 'Edit');
    await page.getByRole('checkbox', {name: 'Saw Sprints'}).click();
    await pressButton(page, 'Save');

    await pressButton(page, 'Sprints Missed');

    await expect(page.getByText('Not seen yet')).toBeVisible();
  });

  test('Add next day prefills the festival and the following date', async ({
    page,
  }) => {
    await pressButton(page, 'Add next day');

    await expect(page.getByRole('textbox', {name: 'Festival'})).toHaveValue(
      'Live at Leeds',
    );
    await expect(getButton(page, /^Date, .*1 Jun 2024/)).toBeVisible();
  });
});

test.describe('Concert Detail', () => {
  test.beforeEach(async ({user, openApp}) => {
    const concertIds = await user.addConcerts(
      {date: '2016', companions: ['Sam']},
      ...['2017', '2018', '2019', '2022'].map(date => ({date})),
    );
    await openApp(`/concert/${concertIds[3]}`);
  });

  test('counts the times seen up to that concert', async ({page}) => {
    await expect(page.getByText('4th time seen')).toBeVisible();
  });

  test("shows the venue's visit count", async ({page}) => {
    await expect(page.getByText('5 visits')).toBeVisible();
  });

  test('shows a saved price in its currency, and the seat', async ({page}) => {
    await pressButton(page, 'Edit');
    await pressButton(page, 'Price and seat');
    await page.getByRole('textbox', {name: 'Price'}).fill('42,50');
    await page.getByLabel('Currency').fill('eur');
    await page.getByRole('textbox', {name: 'Seat'}).fill('Row F');
    await pressButton(page, 'Save');

    await expect(getVisibleText(page, 'SeatRow FPrice€42.50')).toBeVisible();
  });

  test('a saved companion opens every concert with them', async ({page}) => {
    await pressButton(page, 'Edit');
    await pressButton(page, 'Went with');
    await page.getByRole('textbox', {name: 'Went with'}).fill('Sam');
    await pressButton(page, 'Save');

    await pressButton(page, 'Sam');
    await pressButton(page, 'See all 2 shows');

    await expect(getButton(page, 'Remove filter: With Sam')).toBeVisible();
  });
});

test('Recently deleted restores a concert to the diary', async ({
  page,
  user,
  openApp,
}) => {
  const [concertId] = await user.addConcerts({});
  await deleteConcert(user.database, concertId, Date.now());
  await user.syncRecords();
  await openApp('/recently-deleted');

  await pressButton(page, 'Restore Wolf Alice');
  await page.getByText('Nothing deleted').waitFor();
  await pressButton(page, 'Back');

  await expect(getButton(page, /^Wolf Alice/)).toBeVisible();
});
