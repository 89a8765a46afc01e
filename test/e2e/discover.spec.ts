import {buildLineup} from '@stublight/domain/concerts/concertInput';
import {FAKE_ARTISTS} from '../../dev/fakes/music/fakeCatalog';
import {buildRelativeSchedule} from '../builders/buildConcertInput';
import {findEntityId} from '../builders/entityRecords';
import {getButton, pressButton} from './support/actions';
import {expect, test} from './support/fixtures';
import {relaunchOffline} from './support/networkActions';

const IDLES = {
  name: 'IDLES',
  catalogId: FAKE_ARTISTS.find(artist => artist.name === 'IDLES').id,
};
const SHARED_LINEUPS = [30, 60].map(ageDayCount => ({
  date: buildRelativeSchedule(-24 * ageDayCount).date,
  lineup: buildLineup([IDLES, {name: 'Sprints'}]),
}));
const getSupportArtist = page => getButton(page, /^Sprints Seen/);
const getSimilarArtist = page => getButton(page, /For IDLES fans$/).first();

async function dismissSupportArtist(page) {
  await pressButton(page, /^See all: Seen as support/);
  await pressButton(page, 'Not interested in Sprints');
  await pressButton(page, 'Back');
}

test("a free user sees similar artists on an artist's page", async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts(...SHARED_LINEUPS);

  await openApp(
    `/artist/${await findEntityId(user.database, 'artists', 'IDLES')}`,
  );

  await expect(
    page.getByRole('heading', {name: 'Similar artists'}),
  ).toBeVisible();
});

test('a free user sees a reason without its artist', async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts(...SHARED_LINEUPS);

  await openApp('/discover');

  await expect(page.getByText('Often billed with IDLES')).toBeVisible();
  await expect(page.getByText('Sprints')).toBeHidden();
});

test('a diary with nothing to recommend from says so', async ({
  page,
  user,
  openApp,
}) => {
  await user.grantPremium();

  await openApp('/discover');

  await expect(page.getByText('Nobody to suggest yet')).toBeVisible();
});

test.describe('with premium', () => {
  test.beforeEach(async ({page, user, openApp}) => {
    await user.grantPremium();
    await user.addConcerts(...SHARED_LINEUPS);
    await openApp('/discover');
    await getSimilarArtist(page).waitFor();
  });

  test('a repeated support artist shows the times seen and its reason', async ({
    page,
  }) => {
    await expect(getSupportArtist(page)).toHaveAccessibleName(
      'Sprints Seen 2 times Often billed with IDLES',
    );
  });

  test('a wishlisted artist moves from For you to the wishlist', async ({
    page,
  }) => {
    await pressButton(page, 'Add Sprints to wishlist');

    await expect(getSupportArtist(page)).toBeHidden();
    await expect(page.getByRole('radio', {name: 'Wishlist · 1'})).toBeVisible();
  });

  test('Not interested hides the artist on a second device', async ({
    page,
    openSecondDevice,
  }) => {
    const dismissalPush = page.waitForResponse(response =>
      /"isDismissed":true/.test(response.request().postData()),
    );

    await dismissSupportArtist(page);
    await dismissalPush;

    const secondPage = await openSecondDevice('/discover');
    await getButton(secondPage, 'Bring back 1 hidden artist').waitFor();
    await expect(getSupportArtist(secondPage)).toBeHidden();
  });

  test('a dismissed artist can be restored', async ({page}) => {
    await dismissSupportArtist(page);

    await pressButton(page, 'Bring back 1 hidden artist');

    await expect(getSupportArtist(page)).toBeVisible();
  });

  test('a similar artist from the catalogue opens an Artist Page', async ({
    page,
  }) => {
    await getSimilarArtist(page).click();

    await expect(page.getByText('Not seen yet')).toBeVisible();
  });

  test('cached similar artists show after an offline launch', async ({
    page,
  }) => {
    await relaunchOffline(page);

    await expect(getSimilarArtist(page)).toBeVisible();
  });
});
