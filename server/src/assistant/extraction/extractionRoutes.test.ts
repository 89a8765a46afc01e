import {countBy, range} from 'es-toolkit';
import {createHeadlessDevice} from '../../../../dev/createHeadlessDevice';
import {addConcerts} from '../../../../test/builders/addConcerts';
import {createTestUser, setUpTestApi} from '../../../../test/server/testApi';
import {runWithinQuota} from './extractionQuota';

const TODAY = '2025-06-11';
const api = setUpTestApi();

function sendDescription(
  user,
  text = 'Saw Blur in Leeds last March',
  timezone,
) {
  return user.sendRequest('POST', '/assistant/descriptions', {
    text,
    timezone,
    today: TODAY,
  });
}

async function getRemainingCount(user) {
  return (await user.sendRequest('GET', '/assistant/quota')).json()
    .remainingCount;
}

async function createUserWithConcert(overrides) {
  const user = await createTestUser(api);
  const device = await createHeadlessDevice(api.url, user.token);
  await addConcerts(device.database, overrides);
  await device.syncRecords();
  return user;
}

describe('quota', () => {
  test('lets 3 of 20 parallel extractions succeed on a free account', async () => {
    const user = await createTestUser(api);

    const results = await Promise.allSettled(
      range(20).map(() =>
        runWithinQuota(api.server.pool, user.id, async () => {}),
      ),
    );

    expect(countBy(results, result => result.status)).toEqual({
      fulfilled: 3,
      rejected: 17,
    });
  });

  test('counts a successful extraction', async () => {
    const user = await createTestUser(api);

    await sendDescription(user);

    expect(await getRemainingCount(user)).toBe(2);
  });

  test('does not count a failed extraction', async () => {
    const user = await createTestUser(api);

    const response = await sendDescription(user, 'qwerty uiop');

    expect(response.json().code).toBe('nothing_found');
    expect(await getRemainingCount(user)).toBe(3);
  });

  test('starts again in a new month', async () => {
    const user = await createTestUser(api);
    await sendDescription(user);

    await api.server.pool.query(
      `update extraction_counts set month = month - interval '1 month' where user_id = $1`,
      [user.id],
    );

    expect(await getRemainingCount(user)).toBe(3);
  });

  test('does not limit a premium account', async () => {
    const user = await createTestUser(api, {isPremium: true});

    const responses = [];
    while (responses.length < 5) responses.push(await sendDescription(user));

    expect(countBy(responses, response => response.statusCode)).toEqual({
      200: 5,
    });
  });
});

describe('descriptions', () => {
  test('returns only the fields that the text states', async () => {
    const user = await createTestUser(api);

    const response = await sendDescription(
      user,
      'Saw two bands at an arena in Leeds last March',
    );

    expect(response.json().values).toEqual({
      date: '2025-03',
      venue: expect.objectContaining({
        name: '',
        city: 'Leeds',
        timezone: 'Europe/London',
      }),
    });
  });

  test('refuses 1,001 characters', async () => {
    const response = await sendDescription(
      await createTestUser(api),
      'a'.repeat(1001),
    );

    expect(response.json()).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining('1000'),
    });
  });

  test("recognises the names in the user's diary", async () => {
    const user = await createUserWithConcert({
      artists: ['Tonight in May'],
      venue: {name: 'Over and Out', city: 'Otley'},
    });

    const response = await sendDescription(
      user,
      'saw tonight in may at over and out in 2019',
    );

    expect(response.json().values).toMatchObject({
      lineup: [{artist: {name: 'Tonight in May'}}],
      venue: {name: 'Over and Out', city: 'Otley'},
      date: '2019',
    });
  });

  test("reads a short name as the user's venue before the dataset's", async () => {
    const venue = {name: 'Roundhouse Arts Barn', city: 'Otley'};
    const user = await createUserWithConcert({venue});

    const response = await sendDescription(user, 'Saw Blur at the Roundhouse');

    expect(response.json().values.venue).toMatchObject(venue);
  });

  test.each([
    ['Europe/London', 'United Kingdom'],
    ['America/New_York', 'United States'],
  ])('puts Stamford, for a device in %s, in the %s', async (zone, country) => {
    const user = await createTestUser(api);

    const response = await sendDescription(user, 'Saw Low in Stamford', zone);

    expect(response.json().values.venue).toMatchObject({country});
  });

  test.each([
    ['Saw Blur at the Leadmill', []],
    ['Saw Blur at the Albert Hall', ['venue']],
    ['Seeing Dr Patel on Friday', ['lineup']],
    ['Seeing Dr Hall on Friday', ['lineup']],
    ['Seeing Dr Patel at the Health Centre', ['lineup', 'venue']],
    ['Saw Glass Harbour', []],
    ['Seeing Dr Patel live on Friday', []],
    ['Seeing Dr Patel at the Brudenell in Leeds', []],
    ['Saw Blur at the town hall', ['venue']],
    ['Saw Blur at the Town Hall', ['venue']],
    ['Saw Blur at the rugby club in Leeds', ['venue']],
    ['Saw Blur at Uni', ['venue']],
    ['Saw Blur at the town hall in Leeds', []],
    ['Saw Blur at Granary Hall', []],
  ])('highlights in "%s" the fields %j', async (text, expectedFields) => {
    const user = await createTestUser(api);

    const response = await sendDescription(user, text, 'Europe/London');

    expect(response.json().uncertainFields).toEqual(expectedFields);
  });

  test.each([
    ['Roundhuose', ['venue']],
    ['Round House', []],
  ])(
    "locates the %s as the dataset's Roundhouse and highlights %j",
    async (name, uncertainFields) => {
      const response = await sendDescription(
        await createTestUser(api),
        `Saw Blur at the ${name} in London`,
      );

      expect(response.json()).toMatchObject({
        values: {venue: {placeId: expect.any(String)}},
        uncertainFields,
      });
    },
  );

  test.each([
    ['Granary', []],
    ['Gra-Nary Barn', []],
    ['Granar', ['venue']],
    ['Granery Barn', ['venue']],
  ])(
    "reads the %s as the user's Granary Barn and highlights %j",
    async (name, uncertainFields) => {
      const venue = {name: 'Granary Barn', city: 'Otley'};
      const user = await createUserWithConcert({venue});

      const response = await sendDescription(user, `Saw Blur at the ${name}`);

      expect(response.json()).toMatchObject({values: {venue}, uncertainFields});
    },
  );

  test('does not highlight a name that only the catalogue has', async () => {
    const response = await sendDescription(
      await createTestUser(api),
      'Seeing Sky Larkin on Friday',
    );

    expect(response.json().uncertainFields).toEqual([]);
  });

  test.each(['Seeing Dr Patel on Friday', 'Saw Blur at the town hall'])(
    'does not highlight the name in "%s" if the diary has it',
    async text => {
      const user = await createUserWithConcert({
        artists: ['Dr Patel'],
        venue: {name: 'Town Hall', city: 'Otley'},
      });

      const response = await sendDescription(user, text);

      expect(response.json().uncertainFields).toEqual([]);
    },
  );

  test("takes the artist's id from the catalogue", async () => {
    const response = await sendDescription(
      await createTestUser(api),
      'saw wolf alice in 2019',
    );

    expect(response.json().values.lineup[0].artist).toMatchObject({
      name: 'Wolf Alice',
      catalogId: expect.any(String),
    });
  });

  test('keeps the typed name when the catalogue fails', async () => {
    const response = await sendDescription(
      await createTestUser(api),
      'Saw Blur fail:500 in 2019',
    );

    expect(response.json().values.lineup[0].artist).toEqual({
      name: 'Blur fail:500',
    });
  });
});
