import {findEntityId} from '../builders/entityRecords';
import {getButton, pressButton} from '../e2e/support/actions';
import {openWishlist} from '../e2e/support/entityActions';
import {defineLoadingScene} from './defineLoadingScene';

const WISHLIST_NOTES = {
  Björk: 'Anywhere in Europe',
  'Massive Attack': null,
  東京事変: '再結成したら必ず行く',
  'The World Is a Beautiful Place & I Am No Longer Afraid to Die': null,
  Mitski: 'Seated, if there is a choice',
};

async function openDiscover({page, openApp}, expectedText) {
  await openApp('/discover');
  await page.getByText(expectedText).first().waitFor();
}

export const scenes = [
  {
    name: 'recommendations',
    isMain: true,
    async open(fixtures) {
      await fixtures.user.grantPremium();
      await fixtures.user.addDemoDiary();
      await fixtures.user.addConcerts(
        {artists: ['The Maccabees'], date: '2017-06-30', rating: 5},
        {artists: ['Wild Beasts'], date: '2018-02-17', rating: 4},
      );
      await openDiscover(fixtures, 'New to you');
    },
  },
  {
    name: 'shelf',
    isMain: true,
    async open(fixtures) {
      await fixtures.user.grantPremium();
      await fixtures.user.addDemoDiary();
      await openDiscover(fixtures, 'Seen as support');
      await pressButton(fixtures.page, /^See all: Seen as support/);
      await fixtures.page.getByText('never top the bill').waitFor();
    },
  },
  {
    name: 'recommendations-locked',
    isMain: true,
    async open(fixtures) {
      await fixtures.user.addDemoDiary();
      await openDiscover(fixtures, 'artists to see next');
    },
  },
  {
    name: 'shelf-emptied',
    async open(fixtures) {
      await fixtures.user.grantPremium();
      await fixtures.user.addConcerts({
        artists: ['Local Headliner', 'Sprints'],
      });
      await openDiscover(fixtures, 'Seen as support');
      await pressButton(fixtures.page, /^See all: Seen as support/);
      await pressButton(fixtures.page, 'Not interested in Sprints');
      await fixtures.page.getByText("That's everyone").waitFor();
    },
  },
  {
    name: 'similar-artists',
    async open({page, user, openApp}) {
      await user.addConcerts({artists: ['IDLES']});
      await openApp(
        `/artist/${await findEntityId(user.database, 'artists', 'IDLES')}`,
      );
      await page
        .getByRole('heading', {name: 'Similar artists'})
        .evaluate(heading => heading.scrollIntoView());
    },
  },
  defineLoadingScene('recommendations-loading', '/discover'),
  {
    name: 'recommendations-empty',
    async open(fixtures) {
      await fixtures.user.grantPremium();
      await openDiscover(fixtures, 'Nobody to suggest yet');
    },
  },
  {
    name: 'wishlist',
    isMain: true,
    async open(fixtures) {
      await openWishlist(fixtures, WISHLIST_NOTES);
      await getButton(fixtures.page, 'More for Mitski').waitFor();
    },
  },
  {
    name: 'wishlist-empty',
    async open(fixtures) {
      await openWishlist(fixtures);
      await fixtures.page.getByText('Your wishlist is empty').waitFor();
    },
  },
  {
    name: 'wishlist-add',
    async open(fixtures) {
      await openWishlist(fixtures);
      await pressButton(fixtures.page, 'Add an artist');
      await fixtures.page.getByLabel("Artist's name").fill('Big');
    },
  },
  {
    name: 'wishlist-menu',
    async open(fixtures) {
      await openWishlist(fixtures, WISHLIST_NOTES);
      await pressButton(fixtures.page, 'More for Mitski');
    },
  },
  {
    name: 'wishlist-note',
    async open(fixtures) {
      await openWishlist(fixtures, WISHLIST_NOTES);
      await pressButton(fixtures.page, 'More for Mitski');
      await pressButton(fixtures.page, 'Edit note');
      await fixtures.page.getByRole('textbox', {name: 'Note'}).waitFor();
    },
  },
];
