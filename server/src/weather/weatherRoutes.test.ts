import {millisecondsInDay, millisecondsInHour} from 'date-fns/constants';
import {FAILING_LATITUDES} from '../../../dev/fakes/weather/startFakeWeatherService';
import {createTestUser, setUpTestApi} from '../../../test/server/testApi';

const NEXT_MIDNIGHT_MS =
  Math.ceil(Date.now() / millisecondsInDay) * millisecondsInDay;

const api = setUpTestApi();

afterEach(() => vi.restoreAllMocks());

/** `startHour` and `endHour` count from the next UTC midnight. */
async function getForecast(
  user,
  {lat = 53.8, startHour = 18, endHour = 23} = {},
) {
  const query = new URLSearchParams({
    lat,
    lng: -1.55,
    startAt: NEXT_MIDNIGHT_MS + startHour * millisecondsInHour,
    endAt: NEXT_MIDNIGHT_MS + endHour * millisecondsInHour,
  });
  return (await user.sendRequest('GET', `/weather?${query}`)).json();
}

test('returns each hour that overlaps the range, across midnight', async () => {
  const hours = await getForecast(await createTestUser(api), {
    startHour: 21.5,
    endHour: 25.5,
  });

  expect(hours.map(hour => new Date(hour.startAt).getUTCHours())).toEqual([
    21, 22, 23, 0, 1,
  ]);
});

test('answers nearby coordinates from the cache', async () => {
  const user = await createTestUser(api);
  const fetchSpy = vi.spyOn(globalThis, 'fetch');

  await getForecast(user, {lat: 40.001});
  await getForecast(user, {lat: 40.002});

  expect(fetchSpy).toHaveBeenCalledTimes(1);
});

test.each([
  [
    'a provider 400 for a distant date',
    {startHour: 480, endHour: 485},
    'provider_failed',
  ],
  ['a provider 429', {lat: FAILING_LATITUDES.quotaExceeded}, 'provider_busy'],
  ['a provider 500', {lat: FAILING_LATITUDES.serverError}, 'provider_failed'],
  ['a range above 36 hours', {startHour: 0, endHour: 37}, 'invalid_request'],
  ['a reversed range', {startHour: 2, endHour: 1}, 'invalid_request'],
])('answers %s with its error code', async (_, query, expectedCode) => {
  expect((await getForecast(await createTestUser(api), query)).code).toBe(
    expectedCode,
  );
});

describe('with a short timeout', () => {
  const shortTimeoutApi = setUpTestApi({WEATHER_TIMEOUT_MS: '50'});

  test('answers provider_timeout, without the API key, when the provider hangs', async () => {
    const user = await createTestUser(shortTimeoutApi);

    expect(
      await getForecast(user, {lat: FAILING_LATITUDES.noResponse}),
    ).toEqual({
      code: 'provider_timeout',
      message: expect.stringMatching(
        /^127\.0\.0\.1:\d+ exceeded timeoutMs 50$/,
      ),
    });
  });
});

describe('without WEATHER_API_URL', () => {
  const unconfiguredApi = setUpTestApi({WEATHER_API_URL: undefined});

  test('answers not_configured', async () => {
    expect(
      (await getForecast(await createTestUser(unconfiguredApi))).code,
    ).toBe('not_configured');
  });
});
