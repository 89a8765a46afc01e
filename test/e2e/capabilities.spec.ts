import {buildRelativeSchedule} from '../builders/buildConcertInput';
import {getButton} from './support/actions';
import {allowBios} from './support/assistantActions';
import {expect, test} from './support/fixtures';
import {
  openArtist,
  openConcert,
  openMusicSettings,
} from './support/musicActions';
import {
  disableOptionalServices,
  failRequests,
  relaunchOffline,
} from './support/networkActions';

async function expectNoMusicOrWeather(page) {
  await getButton(page, /^Get directions/).waitFor();
  await expect(getButton(page, 'Playlist')).toBeHidden();
  await expect(getButton(page, 'Play top songs')).toBeHidden();
  await expect(page.getByRole('heading', {name: 'Weather'})).toBeHidden();
}

test.describe('on a server without optional services', () => {
  test.beforeEach(({page}) => disableOptionalServices(page));

  test('a concert offers no music or weather', async ({
    page,
    user,
    openApp,
  }) => {
    await openConcert({user, openApp}, buildRelativeSchedule(72));

    await expectNoMusicOrWeather(page);
  });

  test('an offline launch offers no music or weather', async ({
    page,
    user,
    openApp,
  }) => {
    await openConcert({user, openApp}, buildRelativeSchedule(72));
    await expectNoMusicOrWeather(page);

    await relaunchOffline(page);

    await expectNoMusicOrWeather(page);
  });

  test('an artist has no bio or songs section', async ({
    page,
    user,
    openApp,
  }) => {
    await openArtist({user, openApp}, 'Pulp');

    await getButton(page, 'Add to wishlist').waitFor();
    await expect(
      page.getByRole('heading', {name: /^(About|Top songs)$/}),
    ).toHaveCount(0);
  });

  test('Settings says that music is not set up', async ({page, openApp}) => {
    await openMusicSettings({page, openApp});

    await expect(page.getByText("Music isn't set up")).toBeVisible();
  });
});

test('after an offline launch, a missing bio shows the offline notice', async ({
  page,
  user,
  openApp,
}) => {
  await user.grantPremium();
  await failRequests(page, '**/assistant/bios', 'model_unavailable');
  await openArtist({user, openApp}, 'Pulp');
  await allowBios(page);
  await page.getByText("Bios aren't available right now").waitFor();

  await relaunchOffline(page);

  await expect(page.getByText('Connect to get a bio')).toBeVisible();
});
