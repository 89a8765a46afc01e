import {LEEDS_VENUE} from '../builders/buildConcertInput';
import {getButton, pressButton} from '../e2e/support/actions';
import {pressCenterPin, waitForIdleMap} from '../e2e/support/mapActions';

const AMBIGUOUS_VENUE = {name: 'The Shed', city: 'Springfield'};
const UNLOCATED_CONCERTS = [
  {venue: AMBIGUOUS_VENUE},
  {venue: {name: 'Brudenell'}},
  {venue: {name: 'The Shed', city: 'Tromsø'}},
  {venue: {name: 'Brixton Acadmy'}},
  {venue: {name: '下北沢シェルター'}},
  {
    venue: {
      name: 'The Old Upstairs Function Room at the Slaughtered Lamb Tavern',
    },
  },
];

async function openDemoMap({page, user, openApp}) {
  await user.addDemoDiary();
  const locateResponse = page.waitForResponse('**/places/locate');
  await openApp('/map');
  await locateResponse;
  await page.getByRole('radio', {name: 'Coming up'}).waitFor();
}

async function openUnlocatedVenues(
  {page, user, openApp},
  concerts = UNLOCATED_CONCERTS,
) {
  await user.addConcerts(...concerts);
  await openApp('/map');
  await pressButton(page, /a location$/);
}

async function openSection({page, user, openApp}, venue) {
  const [concertId] = await user.addConcerts({venue});
  await openApp(`/concert/${concertId}`);
  await getButton(page, /^Get directions/).scrollIntoViewIfNeeded();
}

async function openLocationSearch(fixtures, venue = {name: 'The Shed'}) {
  await openSection(fixtures, venue);
  await pressButton(fixtures.page, /^Set location/);
}

function buildSearchScene(name, text, expectedText, arrange) {
  return {
    name,
    async open(fixtures) {
      await openLocationSearch(fixtures);
      await arrange?.(fixtures);
      await fixtures.page.getByLabel('Place or coordinates').fill(text);
      await fixtures.page.getByText(expectedText).waitFor();
    },
  };
}

export const scenes = [
  {
    name: 'map',
    isMain: true,
    async open(fixtures) {
      await openDemoMap(fixtures);
      await waitForIdleMap(fixtures.page);
    },
  },
  {
    name: 'city',
    async open(fixtures) {
      await openDemoMap(fixtures);
      await waitForIdleMap(fixtures.page);
      await pressButton(fixtures.page, 'Go to London');
      await waitForIdleMap(fixtures.page);
    },
  },
  {
    name: 'list',
    isMain: true,
    async open(fixtures) {
      await fixtures.user.addConcerts(...UNLOCATED_CONCERTS);
      await openDemoMap(fixtures);
      await pressButton(fixtures.page, 'Show as list');
    },
  },
  {
    name: 'venue-concerts',
    isMain: true,
    async open({page, user, openApp}) {
      await user.addConcerts(
        {artists: ['English Teacher'], rating: 5},
        {artists: ['Yard Act'], rating: 4, date: '2022-05-03'},
        {artists: ['Eagulls'], date: '2014-03-07'},
      );
      await openApp('/map');
      await pressCenterPin(page);
      await page.getByText('3 shows since 2014').waitFor();
    },
  },
  {
    name: 'shared-point',
    async open({page, user, openApp}) {
      await user.addConcerts(
        ...['The Shed', 'The Shed', 'The Barn'].map(name => ({
          venue: {...LEEDS_VENUE, name},
        })),
      );
      await openApp('/map');
      await pressCenterPin(page);
      await page.getByText('2 venues · 3 shows').waitFor();
    },
  },
  {
    name: 'partly-located',
    async open({page, user, openApp}) {
      const cities = ['New York', 'Chicago', 'Madrid', 'Oslo'];
      await user.addConcerts(
        {},
        {},
        ...cities.map(city => ({venue: {name: 'The Shed', city}})),
        ...UNLOCATED_CONCERTS,
      );
      await openApp('/map');
      await page.getByText('4 countries').waitFor();
      await waitForIdleMap(page);
    },
  },
  {
    name: 'empty',
    async open({page, openApp}) {
      await openApp('/map');
      await page.getByText('No venues yet').waitFor();
    },
  },
  {
    name: 'loading',
    async open({page, openApp}) {
      await page.route('**/sync/pull*', () => {});
      await openApp('/map');
      await page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'unlocated',
    isMain: true,
    async open(fixtures) {
      await openUnlocatedVenues(fixtures);
      await fixtures.page.getByText('Confirm 2 likely matches').waitFor();
    },
  },
  {
    name: 'unlocated-error',
    async open(fixtures) {
      await fixtures.page.route('**/places/locate', route => route.abort());
      await openUnlocatedVenues(fixtures);
      await fixtures.page.getByText("Couldn't reach").waitFor();
    },
  },
  {
    name: 'unlocated-done',
    async open(fixtures) {
      const {page} = fixtures;
      await openUnlocatedVenues(fixtures, [{venue: AMBIGUOUS_VENUE}]);
      await page.getByText('only suggestions').waitFor();
      await getButton(page, /^The Shed/)
        .last()
        .click();
      await pressButton(page, /Illinois/);
      await pressButton(page, 'Save location');
      await page.getByText('All on the map').waitFor();
    },
  },
  {
    name: 'section',
    async open(fixtures) {
      await openSection(fixtures, LEEDS_VENUE);
      await waitForIdleMap(fixtures.page);
    },
  },
  {
    name: 'section-unlocated',
    open: fixtures => openSection(fixtures, AMBIGUOUS_VENUE),
  },
  {
    name: 'section-failed',
    async open(fixtures) {
      await fixtures.page.route('**/createBrowserMap*.js', route =>
        route.abort(),
      );
      await openSection(fixtures, LEEDS_VENUE);
      await fixtures.page.getByText("The map didn't load").waitFor();
    },
  },
  {
    name: 'location-pin',
    isMain: true,
    async open(fixtures) {
      await openSection(fixtures, LEEDS_VENUE);
      await pressButton(fixtures.page, 'Move pin');
      await waitForIdleMap(fixtures.page.getByTestId('pin-editor-map'));
    },
  },
  {
    name: 'location-search',
    async open(fixtures) {
      await openLocationSearch(fixtures, AMBIGUOUS_VENUE);
      await fixtures.page.getByText('Illinois').waitFor();
    },
  },
  buildSearchScene('location-idle', '', 'Where is it?'),
  buildSearchScene('location-none', 'Qzxville', 'No places found'),
  buildSearchScene(
    'location-coordinates',
    '53.81, -1.57',
    'Use these coordinates',
  ),
  buildSearchScene(
    'location-invalid',
    '153.8123, -1.57',
    'No coordinates found',
  ),
  buildSearchScene(
    'location-offline',
    'Leeds',
    'Place search needs',
    ({context}) => context.setOffline(true),
  ),
  buildSearchScene('location-error', 'Leeds', "Couldn't reach", ({page}) =>
    page.route('**/places/search*', route => route.abort()),
  ),
  {
    name: 'city-suggestions',
    async open({page, openApp}) {
      await openApp('/add');
      await page.getByRole('textbox', {name: 'Venue'}).fill('My garage');
      await page.getByRole('textbox', {name: 'City'}).fill('Portl');
      await page.getByText('Maine').waitFor();
    },
  },
];
