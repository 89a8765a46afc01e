import {selectConcert} from '../../src/database/queries/concertQueries';
import {LEEDS_VENUE} from '../builders/buildConcertInput';
import {
  fillConcertForm,
  getButton,
  getVisibleText,
  pressButton,
} from './support/actions';
import {importCsvLines} from './support/fileActions';
import {expect, test} from './support/fixtures';
import {
  dragPinEditorMap,
  pressCenterPin,
  waitForIdleMap,
} from './support/mapActions';

const LIKELY_CONCERTS = [
  {venue: {name: 'Brudenell'}},
  {venue: {name: 'The Shed', city: 'Tromsø'}},
];

/** Polls the concert as another device sees it. */
function expectSyncedConcert(user, concertId) {
  return expect.poll(async () => {
    await user.syncRecords();
    return selectConcert(user.database, concertId, Date.now());
  });
}

async function openPinEditor({page, user, openApp}) {
  const [concertId] = await user.addConcerts({
    venue: {...LEEDS_VENUE, name: 'The Shed'},
    date: '2024-11-23',
    startTime: '19:30',
  });
  await openApp(`/concert/${concertId}`);
  await pressButton(page, 'Move pin');
  return concertId;
}

test('an imported file with only city names fills the map', async ({
  page,
  openApp,
}) => {
  await openApp('/import');
  await importCsvLines(page, [
    'Date,Artist,Venue,City',
    '2019-03-04,Low,The Shed,Leeds',
    '2019-04-05,Low,The Barn,manchester',
    '2019-05-06,Low,Keller,Koln',
    '2019-06-07,Low,The Wharf,"Portland, ME"',
  ]);

  await pressButton(page, 'See my shows');
  await page.getByRole('tab', {name: 'Map'}).click();

  await expect(
    page.getByText('4 venues · 4 cities · 3 countries'),
  ).toBeVisible();
  await waitForIdleMap(page);
  await expect(page.getByText(/a location/)).toBeHidden();
});

test("a pin opens its venue's concerts", async ({page, user, openApp}) => {
  await user.addConcerts({date: '2014-05-03'}, {artists: ['Yard Act']});
  await openApp('/map');

  await pressCenterPin(page);

  await expect(page.getByText('Leeds · 2 shows since 2014')).toBeVisible();
  await expect(getVisibleText(page, 'Yard Act')).toBeVisible();
});

test('a cluster that zooming cannot separate opens as a list', async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts(
    {venue: {...LEEDS_VENUE, name: 'The Shed'}},
    {venue: {...LEEDS_VENUE, name: 'The Barn'}, artists: ['Yard Act']},
    {venue: {...LEEDS_VENUE, name: 'The Hut', lat: 53.797}},
  );
  await openApp('/map');

  await pressCenterPin(page);
  await expect(page.getByText('3 venues · 3 shows')).toBeVisible();
  await pressButton(page, /^The Barn/);

  await expect(getVisibleText(page, 'Yard Act')).toBeVisible();
});

test('the user chooses among ambiguous cities', async ({
  page,
  user,
  openApp,
}) => {
  const [concertId] = await user.addConcerts({
    venue: {name: 'The Shed', city: 'Springfield'},
  });
  await openApp('/map');

  await pressButton(page, '1 venue needs a location');
  await getButton(page, /^The Shed/)
    .last()
    .click();
  await pressButton(page, /Illinois/);
  await pressButton(page, 'Save location');

  await expect(page.getByText('All on the map')).toBeVisible();
  await expectSyncedConcert(user, concertId).toMatchObject({
    timezone: 'America/Chicago',
    venue: {region: 'Illinois'},
  });
});

test('a venue at its city centre gains its own coordinates', async ({
  user,
  openApp,
}) => {
  const [concertId] = await user.addConcerts({});

  await openApp('/map');

  await expectSyncedConcert(user, concertId).toMatchObject({
    venue: {name: 'Brudenell Social Club', lat: 53.8119, lng: -1.5697},
  });
});

test('a chip moves the camera to a country that the map did not open on', async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts({}, {}, {venue: {name: 'Liquidroom', city: 'Tokyo'}});
  await openApp('/map');
  await waitForIdleMap(page);

  await pressButton(page, 'Go to Japan');
  await pressCenterPin(page);

  await expect(getVisibleText(page, 'Liquidroom').first()).toBeVisible();
});

test('likely matches are confirmed at once, and undone at once', async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts(...LIKELY_CONCERTS);
  await openApp('/map');
  await pressButton(page, '2 venues need a location');

  await pressButton(page, 'Confirm 2 likely matches');
  await expect(page.getByText('All on the map')).toBeVisible();
  await pressButton(page, 'Undo');

  await expect(getButton(page, 'Confirm 2 likely matches')).toBeVisible();
});

test('confirming the likely matches leaves a guess unconfirmed', async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts(...LIKELY_CONCERTS, {
    venue: {name: 'The Shed', city: 'Hunton'},
  });
  await openApp('/map');
  await pressButton(page, '3 venues need a location');

  await pressButton(page, 'Confirm 2 likely matches');

  await expect(page.getByText('2 venues added to the map')).toBeVisible();
  await expect(getButton(page, /^Put The Shed at Huyton/)).toBeVisible();
});

test('pasted coordinates move the venue and keep the wall-clock time', async ({
  page,
  user,
  openApp,
}) => {
  const concertId = await openPinEditor({page, user, openApp});

  await page.getByLabel('Place or coordinates').fill('35.6933, 139.7499');
  await pressButton(page, /^Use these coordinates/);
  await pressButton(page, 'Save location');

  await expectSyncedConcert(user, concertId).toMatchObject({
    startAt: Date.parse('2024-11-23T19:30+09:00'),
    venue: {lat: 35.6933, lng: 139.7499, city: 'Tokyo', country: 'Japan'},
  });
});

test('dragging the map makes the location exact', async ({
  page,
  user,
  openApp,
}) => {
  const concertId = await openPinEditor({page, user, openApp});

  await dragPinEditorMap(page, 40);
  await pressButton(page, 'Save location');

  await expectSyncedConcert(user, concertId).toMatchObject({
    venue: {
      city: 'Leeds',
      lng: expect.closeTo(-1.6, 1),
      locationPrecision: 'exact',
    },
  });
});

test('the form suggests a venue from the dataset', async ({page, openApp}) => {
  await openApp('/add');

  await page.getByRole('textbox', {name: 'Venue'}).fill('o2 leeds');
  await pressButton(page, /^O2 Academy Leeds/);

  await expect(page.getByText('Leeds, United Kingdom')).toBeVisible();
});

test('a city suggestion locates a typed venue', async ({page, openApp}) => {
  await openApp('/add');
  await page.getByRole('textbox', {name: 'Venue'}).fill('My garage');

  await page.getByRole('textbox', {name: 'City'}).fill('portl');
  await pressButton(page, /Maine/);

  await expect(page.getByRole('textbox', {name: 'City'})).toHaveValue(
    'Portland',
  );
  await expect(page.getByText('Maine, United States')).toBeVisible();
});

test('a venue typed offline is located after reconnecting', async ({
  page,
  context,
  openApp,
}) => {
  await openApp('/add');
  await page.getByLabel('Add artist').waitFor();
  await context.setOffline(true);
  await fillConcertForm(page, {
    artist: 'Bicep',
    venue: 'The Shed',
    date: `${new Date().getFullYear()}-01-01`,
  });
  await page.getByRole('textbox', {name: 'City'}).fill('Belfast');
  await pressButton(page, /^Save/);
  await expect(page.getByText('Not on your map yet')).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByText('The pin marks the city centre')).toBeVisible();
});
