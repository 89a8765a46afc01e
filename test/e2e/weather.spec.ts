import {FAILING_LATITUDES} from '../../dev/fakes/weather/startFakeWeatherService';
import {
  buildRelativeSchedule,
  LEEDS_VENUE,
} from '../builders/buildConcertInput';
import {getButton} from './support/actions';
import {expect, test} from './support/fixtures';
import {openConcert, openConcertOffline} from './support/musicActions';

// Neither timezone has daylight saving time.
const TOKYO_VENUE = {
  ...LEEDS_VENUE,
  name: 'Liquidroom',
  city: 'Tokyo',
  country: 'Japan',
  lat: 35.69,
  lng: 139.69,
  timezone: 'Asia/Tokyo',
};
const MUMBAI_VENUE = {
  ...LEEDS_VENUE,
  name: 'antiSOCIAL',
  city: 'Mumbai',
  country: 'India',
  lat: 19.07,
  lng: 72.88,
  timezone: 'Asia/Kolkata',
};

function openUpcomingConcert(fixtures, overrides) {
  return openConcert(fixtures, {...buildRelativeSchedule(72), ...overrides});
}

function getHourColumns(page) {
  return page.getByRole('group', {name: /chance of rain/});
}

test("lists the venue's hours from two before the concert until it ends, across midnight", async ({
  page,
  user,
  openApp,
}) => {
  await openUpcomingConcert(
    {user, openApp},
    {venue: TOKYO_VENUE, startTime: '23:00', endTime: '02:00'},
  );

  await expect(getHourColumns(page)).toHaveText([
    /^21/,
    /^22/,
    /^23/,
    /^00/,
    /^01/,
    /^02/,
  ]);
});

test('shows the minutes in a timezone with a half-hour offset', async ({
  page,
  user,
  openApp,
}) => {
  await openUpcomingConcert(
    {user, openApp},
    {venue: MUMBAI_VENUE, startTime: '20:30'},
  );

  await expect(getHourColumns(page).first()).toHaveText(/^18:30/);
});

test('credits Open-Meteo', async ({page, user, openApp}) => {
  await openUpcomingConcert({user, openApp});

  await expect(page.getByRole('link', {name: /Open-Meteo/})).toBeVisible();
});

test.describe('in the United States', () => {
  test.use({locale: 'en-US'});

  test('uses Fahrenheit and miles per hour', async ({page, user, openApp}) => {
    await openUpcomingConcert({user, openApp});

    await expect(page.getByText(/\d°F/)).toBeVisible();
    await expect(page.getByText(/Wind \d+ mph/)).toBeVisible();
  });
});

test('shows no forecast for a concert in eleven days', async ({
  page,
  user,
  openApp,
}) => {
  await openConcert({user, openApp}, buildRelativeSchedule(11 * 24));

  await getButton(page, 'Playlist').waitFor();
  await expect(page.getByRole('heading', {name: 'Weather'})).toBeHidden();
});

test('says that the provider is busy', async ({page, user, openApp}) => {
  await openUpcomingConcert(
    {user, openApp},
    {venue: {...LEEDS_VENUE, lat: FAILING_LATITUDES.quotaExceeded}},
  );

  await expect(page.getByText('The weather service is busy')).toBeVisible();
});

test('shows a notice offline', async ({page, context, user, openApp}) => {
  await openConcertOffline(
    {page, context, user, openApp},
    buildRelativeSchedule(72),
  );

  await expect(page.getByText('The forecast needs a connection')).toBeVisible();
});
