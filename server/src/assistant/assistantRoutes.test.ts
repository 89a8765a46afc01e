import {countBy, range} from 'es-toolkit';
import {
  createTestUser,
  setUpTestApi,
  startTestApi,
} from '../../../test/server/testApi';

const api = setUpTestApi();

async function sendQuestion(question, {queryVersion, isPremium = true} = {}) {
  const user = await createTestUser(api, {isPremium});
  const response = await user.sendRequest('POST', '/assistant/questions', {
    question,
    queryVersion,
    today: '2025-06-11',
    diaryNames: [],
    previousQuestions: [],
  });
  return response.json();
}

function requestBio(user, overrides = {}) {
  return user.sendRequest('POST', '/assistant/bios', {
    artistName: 'Blur',
    isRefresh: false,
    ...overrides,
  });
}

async function createUserWithDayOldBio(artistName = 'Blur') {
  const user = await createTestUser(api, {isPremium: true});
  await requestBio(user, {artistName});
  await api.server.pool.query(
    `update artist_bios set text = 'Stored text', generated_at = now() - interval '25 hours' where user_id = $1`,
    [user.id],
  );
  return user;
}

describe('questions', () => {
  test('translates a question into a query', async () => {
    const {query} = await sendQuestion('What was my first show?');

    expect(query).toMatchObject({selection: 'first', names: []});
  });

  test.each([
    ['shows in the UK', expect.arrayContaining(['United Kingdom'])],
    ['shows in NYC', ['NYC', 'New York City', 'New York']],
    ['shows in Scotland', ['Scotland']],
  ])('adds only exact synonyms to "%s"', async (question, spellings) => {
    expect((await sendQuestion(question)).query.names).toMatchObject([
      {spellings},
    ]);
  });

  test.each([
    ['shows in the Home Counties', true],
    ['shows in Otley', false],
  ])('marks the place in "%s" with isGuess %s', async (question, isGuess) => {
    expect((await sendQuestion(question)).query.names).toMatchObject([
      {isGuess},
    ]);
  });

  test.each([
    ['my 3rd show', undefined, null],
    ['my 3rd show', 2, expect.objectContaining({position: 3})],
    ['shows on 4 May', 2, null],
    ['shows on 4 May', 3, expect.objectContaining({monthDay: '05-04'})],
  ])(
    'sends the added field of "%s" only if queryVersion %s has it',
    async (question, queryVersion, expectedQuery) => {
      const {query} = await sendQuestion(question, {queryVersion});

      expect(query).toEqual(expectedQuery);
    },
  );

  test('refuses a free account', async () => {
    const {code} = await sendQuestion('my shows', {isPremium: false});

    expect(code).toBe('premium_required');
  });
});

describe('bios', () => {
  test('returns the stored bio without generating another', async () => {
    const response = await requestBio(await createUserWithDayOldBio(), {
      artistName: 'BLUR',
    });

    expect(response.json().text).toBe('Stored text');
  });

  test("does not give one user another's bio", async () => {
    await createUserWithDayOldBio();

    const response = await requestBio(
      await createTestUser(api, {isPremium: true}),
    );

    expect(response.json().text).toContain('sample bio');
  });

  test('refuses a refresh within a day', async () => {
    const user = await createTestUser(api, {isPremium: true});
    await requestBio(user);

    const response = await requestBio(user, {isRefresh: true});

    expect(response.json().code).toBe('bio_refresh_limit');
  });

  test('lets 1 of 10 parallel refreshes succeed after a day', async () => {
    const user = await createUserWithDayOldBio();

    const responses = await Promise.all(
      range(10).map(() => requestBio(user, {isRefresh: true})),
    );

    expect(countBy(responses, response => response.statusCode)).toEqual({
      200: 1,
      429: 9,
    });
  });

  test('keeps the bio when the model cannot rewrite it', async () => {
    const user = await createUserWithDayOldBio('Unknown Quartet');

    const response = await requestBio(user, {
      artistName: 'Unknown Quartet',
      isRefresh: true,
    });

    expect(response.json().text).toBe('Stored text');
  });

  test('returns no text for an artist that the model does not know', async () => {
    const user = await createTestUser(api, {isPremium: true});

    const response = await requestBio(user, {artistName: 'Unknown Quartet'});

    expect(response.json().text).toBeNull();
  });

  test('refuses a free account', async () => {
    expect((await requestBio(await createTestUser(api))).json().code).toBe(
      'premium_required',
    );
  });

  test('answers not_configured without a language model', async () => {
    const apiWithoutModel = await startTestApi({LANGUAGE_MODEL_URL: undefined});
    onTestFinished(() => apiWithoutModel.close());

    const response = await requestBio(
      await createTestUser(apiWithoutModel, {isPremium: true}),
    );

    expect(response.json().code).toBe('not_configured');
  });
});
