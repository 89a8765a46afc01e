import {getButton, getVisibleText, pressButton} from './support/actions';
import {
  allowBios,
  askQuestion,
  exhaustExtractionQuota,
  openChat,
  submitDescription,
} from './support/assistantActions';
import {expect, test} from './support/fixtures';
import {openArtist} from './support/musicActions';

test.describe('Describe', () => {
  test.beforeEach(async ({page, openApp}) => {
    await openApp();
    await pressButton(page, /^Describe/);
  });

  test('opens a prefilled draft and saves nothing without Save', async ({
    page,
  }) => {
    await submitDescription(
      page,
      'Saw two bands at an arena in Leeds last March',
    );

    await expect(
      getVisibleText(page, 'Filled in from your words'),
    ).toBeVisible();
    await expect(getVisibleText(page, /^March \d{4}$/)).toBeVisible();
    await expect(page.getByRole('textbox', {name: 'City'})).toHaveValue(
      /Leeds/,
    );
    await pressButton(page, 'Close');
    await pressButton(page, 'Discard');
    await expect(page.getByText('No concerts yet')).toBeVisible();
  });

  test('saves the draft on Save', async ({page}) => {
    await submitDescription(page, 'saw wolf alice at paradiso on 18 feb 2022');
    await pressButton(page, 'Save');

    await expect(
      page.getByRole('heading', {name: 'Wolf Alice'}).first(),
    ).toBeVisible();
  });

  test('keeps unreadable text in the notes of an empty form', async ({
    page,
  }) => {
    await submitDescription(page, 'qwerty uiop');

    await expect(getVisibleText(page, "Couldn't read that")).toBeVisible();
    await expect(page.getByRole('textbox', {name: 'Notes'})).toHaveValue(
      'qwerty uiop',
    );
  });

  test('shows one free extraction fewer after a success', async ({page}) => {
    await submitDescription(page, 'Saw Blur in 2019');
    await getButton(page, 'Save').waitFor();
    await pressButton(page, 'Close');
    await pressButton(page, 'Discard');
    await pressButton(page, /^Describe/);

    await expect(
      page.getByText('2 of 3 free fill-ins left this month'),
    ).toBeVisible();
  });

  test('offers Premium when another device has used the quota', async ({
    page,
    pool,
    user,
  }) => {
    await page.getByText('3 of 3 free').waitFor();
    await exhaustExtractionQuota(pool, user.id);

    await submitDescription(page, 'Saw Blur in 2019');

    await expect(getButton(page, 'See Premium')).toBeVisible();
    await expect(page.getByLabel('Your show')).toHaveValue('Saw Blur in 2019');
  });
});

test.describe('Ask History', () => {
  test.beforeEach(async ({page, user, openApp}) => {
    await user.grantPremium();
    await user.addConcerts(
      {artists: ['A'], date: '2019-03-29'},
      {artists: ['A'], date: '2023-04-11', tourName: 'Latest Tour'},
      {artists: ['A'], date: '2021-10-02'},
    );
    await openApp();
    await openChat(page);
  });

  test('names the latest date and cites a card that opens the concert', async ({
    page,
  }) => {
    await askQuestion(page, 'When did I last see A?');

    await expect(
      page.getByText('You last saw A on 11 April 2023'),
    ).toBeVisible();
    await pressButton(page, /11 Apr 2023/);
    await expect(getVisibleText(page, 'Latest Tour')).toBeVisible();
  });

  test('says when no concert matches', async ({page}) => {
    await askQuestion(page, 'Have I ever seen Metallica?');

    await expect(page.getByText('No matching concerts found.')).toBeVisible();
  });

  test('keeps the question when the request fails', async ({page}) => {
    await page.route('**/assistant/questions', route => route.abort());

    await askQuestion(page, 'How many shows?');

    await expect(page.getByRole('alert')).toContainText(
      "Couldn't reach Stublight",
    );
    await expect(page.getByLabel('Ask about your shows')).toHaveValue(
      'How many shows?',
    );
  });

  test('scrolls to the newest answer', async ({page}) => {
    for (const question of [
      'List my shows',
      'How many shows?',
      'Who have I seen most?',
      'My first show',
    ])
      await askQuestion(page, question);

    await expect(page.getByText('Your first show was A')).toBeInViewport();
  });

  test('syncs the chat to a second device', async ({
    page,
    pool,
    user,
    openSecondDevice,
  }) => {
    await askQuestion(page, 'How many shows?');
    await expect
      .poll(
        async () =>
          (
            await pool.query('select from chat_messages where user_id = $1', [
              user.id,
            ])
          ).rowCount,
      )
      .toBe(2);

    const secondPage = await openSecondDevice();
    await openChat(secondPage);

    await expect(secondPage.getByText("You've been to 3 shows.")).toBeVisible();
  });

  test('clears the chat', async ({page}) => {
    await askQuestion(page, 'How many shows?');

    await pressButton(page, 'Clear chat');
    await pressButton(page, 'Clear');

    await expect(page.getByText('Ask about any show')).toBeVisible();
  });
});

test('shows a cached bio without the server', async ({page, user, openApp}) => {
  await user.grantPremium();
  await openArtist({page, user, openApp}, 'Wolf Alice');
  await allowBios(page);
  await page.getByText('Written by AI').waitFor();

  await page.route('**/assistant/bios', route => route.abort());
  await page.reload();

  await expect(page.getByText('This is a sample bio')).toBeVisible();
});
