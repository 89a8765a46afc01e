import {selectPlaylistTracks} from '../../src/features/music/queries/playlistQueries';
import {linkMusicAccount, listLibraryPlaylists} from '../fakes/musicAccounts';
import {getButton, getVisibleText, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';
import {
  getMiniPlayer,
  openArtist,
  openConcertOffline,
  openLinkPage,
  openMusicSettings,
  openOnboarding,
  openPlayerSheet,
  openPlaylist,
  playConcert,
} from './support/musicActions';
import {failRequests} from './support/networkActions';

const SAVED_NOTICE = 'Saved to your Apple Music library.';

async function linkInBrowser(page) {
  const linkPage = await openLinkPage(page);
  await pressButton(linkPage, 'Continue with Apple Music');
  await pressButton(linkPage, 'Sign in with a subscription');
  await linkPage
    .getByRole('heading', {name: 'Apple Music is linked'})
    .waitFor();
  await page.bringToFront();
  return linkPage;
}

async function seekToFraction(sheet, fraction) {
  const slider = sheet.getByRole('slider');
  await expect(slider).toContainText('0:30');
  const {width} = await slider.boundingBox();
  await slider.click({position: {x: width * fraction, y: 22}});
}

test.describe('catalogue', () => {
  test('the concert form suggests artists with their image', async ({
    page,
    openApp,
  }) => {
    await openApp('/add');

    await page.getByLabel('Add artist').fill('fonta');

    await expect(
      getButton(page, /^Fontaines D\.C\./).locator('img'),
    ).toHaveAttribute('src', /900x900/);
  });

  test('offline, the concert form shows a notice and takes free text', async ({
    page,
    context,
    openApp,
  }) => {
    await openApp('/add');
    await page.getByLabel('Add artist').waitFor();
    await context.setOffline(true);

    await page.getByLabel('Add artist').fill('Pulp');

    await expect(page.getByText("Apple Music can't be searched")).toBeVisible();
    await expect(getButton(page, /Pulp/)).toBeEnabled();
  });

  test('a typed artist gets an image after the first sign-in', async ({
    page,
    stack,
    user,
  }) => {
    await user.addConcerts({artists: ['Pulp']});

    await openOnboarding({page, stack, user});
    await pressButton(page, 'Not now');

    await expect(
      getButton(page, /Pulp/).first().locator('img'),
    ).toHaveAttribute('src', /900x900/);
  });

  test('a wrong match can be changed to a homonym', async ({
    page,
    user,
    openApp,
  }) => {
    await openArtist({user, openApp}, 'Nirvana');
    await pressButton(page, 'Wrong artist?');

    await page.getByRole('radio', {name: /Psychedelic/}).click();

    await pressButton(page, 'Wrong artist?');
    await expect(page.getByRole('radio', {name: /Psychedelic/})).toBeChecked();
  });

  test('removing a match removes its songs', async ({page, user, openApp}) => {
    await openArtist({user, openApp}, 'Pulp');
    await pressButton(page, 'Wrong artist?');

    await pressButton(page, 'Remove match');

    await expect(getButton(page, 'Find artist')).toBeVisible();
    await expect(page.getByText('Common People')).toBeHidden();
  });

  test('a failed artist section can be retried', async ({
    page,
    user,
    openApp,
  }) => {
    await failRequests(page, '**/music/artists/*', 'provider_busy');
    await openArtist({user, openApp}, 'Pulp');
    await page.getByText('Apple Music is busy').waitFor();
    await page.unrouteAll();

    await pressButton(page, 'Try again');

    await expect(page.getByText('Common People')).toBeVisible();
  });
});

test.describe('linking', () => {
  test('linking during onboarding leads to Home', async ({
    page,
    stack,
    user,
  }) => {
    await openOnboarding({page, stack, user});

    await linkInBrowser(page);

    await expect(page.getByText('No concerts yet')).toBeVisible();
  });

  test('onboarding can be skipped', async ({page, stack, user}) => {
    await openOnboarding({page, stack, user});

    await pressButton(page, 'Not now');

    await expect(page.getByText('No concerts yet')).toBeVisible();
  });

  test('the link page works once', async ({page, openApp}) => {
    await openMusicSettings({page, openApp});
    const linkPage = await linkInBrowser(page);

    await linkPage.reload();

    await expect(linkPage.getByText('This link has expired')).toBeVisible();
  });

  test('Settings unlinks the account', async ({page, stack, user, openApp}) => {
    await linkMusicAccount(stack, user);
    await openMusicSettings({page, openApp});

    await pressButton(page, 'Unlink Apple Music');
    await pressButton(page, 'Unlink');

    await expect(page.getByText('Not linked yet')).toBeVisible();
  });
});

test.describe('player', () => {
  test('Play on a concert queues its lineup, headliner first', async ({
    page,
    user,
    openApp,
  }) => {
    const sheet = await openPlayerSheet({page, user, openApp});

    await expect(getButton(sheet, /^Play .+ by /)).toContainText([
      ...Array(9).fill('Fontaines D.C.'),
      ...Array(5).fill('Wunderhorse'),
    ]);
  });

  test('the mini-player follows to other screens and marks the preview', async ({
    page,
    user,
    openApp,
  }) => {
    await playConcert({page, user, openApp});

    await pressButton(page, 'Back');

    await page.getByRole('heading', {name: 'Shows'}).waitFor();
    await expect(getMiniPlayer(page)).toContainText('Fontaines D.C. · Preview');
  });

  test('seeking moves the position', async ({page, user, openApp}) => {
    const sheet = await openPlayerSheet({page, user, openApp});
    await pressButton(sheet, 'Pause');

    await seekToFraction(sheet, 0.515);

    await expect(sheet.getByRole('slider')).toHaveAttribute(
      'aria-valuetext',
      '0:15 of 0:30',
    );
  });

  test('the next song starts when a preview ends', async ({
    page,
    user,
    openApp,
  }) => {
    const sheet = await openPlayerSheet({page, user, openApp});

    await seekToFraction(sheet, 0.95);

    await expect(sheet.getByText('Up next · 13 songs')).toBeVisible();
  });

  test('a preview links to the song', async ({
    page,
    context,
    user,
    openApp,
  }) => {
    const sheet = await openPlayerSheet({page, user, openApp});
    const songPage = context.waitForEvent('page');

    await sheet.getByRole('link', {name: 'Open in Apple Music'}).click();

    await expect((await songPage).getByText('by Fontaines D.C.')).toBeVisible();
  });

  test('Stop removes the mini-player', async ({page, user, openApp}) => {
    const sheet = await openPlayerSheet({page, user, openApp});

    await pressButton(sheet, 'Stop');

    await expect(getButton(page, 'Play top songs')).toBeVisible();
    await expect(getMiniPlayer(page)).toBeHidden();
  });

  test('an album plays from the chosen song', async ({page, user, openApp}) => {
    await openArtist({user, openApp}, 'Fontaines D.C.');
    await pressButton(page, /2025$/);
    await getButton(page, 'Shuffle').waitFor();

    await pressButton(page, 'Play Romance by Fontaines D.C.');

    await expect(getMiniPlayer(page)).toContainText('Romance');
  });

  test('offline, Play shows a notice', async ({
    page,
    context,
    user,
    openApp,
  }) => {
    await openConcertOffline({page, context, user, openApp});

    await pressButton(page, 'Play top songs');

    await expect(page.getByText('Music needs a connection')).toBeVisible();
  });
});

test.describe('playlists', () => {
  const setlist = ['Romance', 'New Song', 'big', 'Starburster'];

  test('the review names the songs that were not found', async ({
    page,
    user,
    openApp,
  }) => {
    await openPlaylist({page, user, openApp}, {setlist});

    await expect(page.getByText("1 song wasn't found: New Song")).toBeVisible();
  });

  test('the review names the artists that were not found', async ({
    page,
    user,
    openApp,
  }) => {
    await openPlaylist(
      {page, user, openApp},
      {artists: ['Pulp', 'Unsigned Band']},
    );

    await expect(
      page.getByText('No songs found for Unsigned Band'),
    ).toBeVisible();
  });

  test('an empty playlist gets songs once its headliner is matched', async ({
    page,
    user,
    openApp,
  }) => {
    await openPlaylist({page, user, openApp}, {artists: ['Unsigned Band']});
    await pressButton(page, 'Find the headliner');
    await page.getByLabel('Search Apple Music').fill('Pulp');
    await page.getByRole('radio', {name: /^Pulp/}).click();

    await pressButton(page, 'Playlist');

    await expect(page.getByText('Common People')).toBeVisible();
  });

  test('saves the checked songs in setlist order', async ({
    page,
    stack,
    user,
    openApp,
  }) => {
    const userToken = await linkMusicAccount(stack, user);
    await openPlaylist({page, user, openApp}, {setlist});

    await page.getByRole('checkbox', {name: 'Include Romance'}).click();
    await pressButton(page, 'Save to Apple Music');

    await page.getByText(SAVED_NOTICE).waitFor();
    expect(await listLibraryPlaylists(stack, userToken)).toMatchObject([
      {
        name: 'Fontaines D.C. at Brudenell Social Club',
        songTitles: ['Big', 'Starburster'],
      },
    ]);
  });

  test('a double tap saves one playlist', async ({
    page,
    stack,
    user,
    openApp,
  }) => {
    const userToken = await linkMusicAccount(stack, user);
    await openPlaylist({page, user, openApp});

    await getButton(page, 'Save to Apple Music').dblclick();

    await page.getByText(SAVED_NOTICE).waitFor();
    expect(await listLibraryPlaylists(stack, userToken)).toHaveLength(1);
  });

  test('an unlinked account is asked to link, and the save continues', async ({
    page,
    user,
    openApp,
  }) => {
    await openPlaylist({page, user, openApp});
    await pressButton(page, 'Save to Apple Music');

    await linkInBrowser(page);

    await expect(page.getByText(SAVED_NOTICE)).toBeVisible();
  });

  test('a non-subscriber is told why, and can still play it', async ({
    page,
    stack,
    user,
    openApp,
  }) => {
    await linkMusicAccount(stack, user, 'nonSubscriber');
    await openPlaylist({page, user, openApp}, {setlist});

    await pressButton(page, 'Save to Apple Music');
    await page.getByText('needs an Apple Music subscription').waitFor();
    await pressButton(page, 'Play all');

    await expect(getMiniPlayer(page)).toContainText('Romance');
  });

  test('a playlist that is not in the library still syncs', async ({
    page,
    user,
    openApp,
  }) => {
    const concertId = await openPlaylist({page, user, openApp}, {setlist});

    await pressButton(page, 'Keep in Stublight only');

    await expect
      .poll(async () => {
        await user.syncRecords();
        return selectPlaylistTracks(user.database, concertId);
      })
      .toMatchObject([
        {title: 'Romance'},
        {title: 'Big'},
        {title: 'Starburster'},
      ]);
  });

  test('a stored playlist can be rebuilt from top songs', async ({
    page,
    user,
    openApp,
  }) => {
    await openPlaylist({page, user, openApp}, {setlist});
    await pressButton(page, 'Keep in Stublight only');

    await pressButton(page, 'Rebuild playlist');
    await page.getByRole('radio', {name: 'Top songs'}).click();
    await pressButton(page, 'Keep in Stublight only');

    await getButton(page, 'Rebuild playlist').waitFor();
    await expect(page.getByText('15 songs')).toBeVisible();
  });

  test('a playlist opened offline builds on reconnection', async ({
    page,
    context,
    user,
    openApp,
  }) => {
    await openConcertOffline({page, context, user, openApp});
    await pressButton(page, 'Playlist');
    await getVisibleText(page, 'Connect to build a playlist').waitFor();

    await context.setOffline(false);

    await expect(page.getByText('Starburster')).toBeVisible();
  });
});
