import {getButton, pressButton} from './support/actions';
import {
  addLastNightsConcert,
  addTonightsConcert,
} from './support/concertDayActions';
import {createUser, expect, test} from './support/fixtures';
import {createShareLink} from './support/mediaActions';
import {pressNotification, readNotifications} from './support/notifications';

async function shareConcert({stack, user}, overrides) {
  const [concertId] = await user.addConcerts(overrides);
  return createShareLink({stack, user}, concertId);
}

test('Home leads with tonight: the doors, the forecast and the times seen', async ({
  page,
  stack,
  user,
  openApp,
}) => {
  await addTonightsConcert({page, stack, user});

  await openApp();

  await expect(getButton(page, /^Tonight Wolf Alice/)).toContainText(
    'Doors in 1 h',
  );
  await expect(page.getByText(/°[CF] at doors/)).toBeVisible();
  await expect(page.getByText('Your 8th time')).toBeVisible();
});

for (const screenName of ['Home', "the concert's page"]) {
  test(`tonight's ticket is one tap from ${screenName}`, async ({
    page,
    stack,
    user,
    openApp,
  }) => {
    const concertId = await addTonightsConcert({page, stack, user});
    await openApp(screenName === 'Home' ? '/' : `/concert/${concertId}`);

    await pressButton(page, 'Show ticket');

    await expect(page.getByRole('heading', {name: /^Ticket/})).toBeVisible();
  });
}

test('the morning-after notification opens a sheet that saves a rating and a note', async ({
  page,
  user,
  openApp,
}) => {
  const concertId = await addLastNightsConcert({page, user});
  await openApp(`/concert/${concertId}`);
  await getButton(page, 'More').waitFor();

  await pressNotification(page, concertId, 'morningAfter');
  await page
    .getByRole('textbox', {name: 'Note'})
    .fill('Walked home in the rain');
  await page.getByRole('radio', {name: '5 stars'}).click();
  await pressButton(page, 'Save the night');

  await expect(getButton(page, 'Save the night')).toBeHidden();
  await expect(page.getByText('Walked home in the rain')).toBeVisible();
  await expect(page.getByRole('radio', {name: '5 stars'})).toBeChecked();
});

test('Settings turns the morning-after notification off', async ({
  page,
  user,
  openApp,
}) => {
  await addLastNightsConcert({page, user});
  await openApp('/settings');
  await expect
    .poll(() => readNotifications(page, 'morningAfter'))
    .toHaveLength(1);
  await pressButton(page, /^Reminders/);

  await page.getByRole('switch', {name: 'The morning after'}).click();

  await expect.poll(() => readNotifications(page, 'morningAfter')).toEqual([]);
});

test("a friend's shared ticket becomes the viewer's own entry", async ({
  page,
  stack,
  pool,
  openApp,
}) => {
  const friend = await createUser({stack, pool});
  const {token} = await shareConcert(
    {stack, user: friend},
    {artists: ['Little Simz']},
  );
  await openApp(`/s/${token}/`);

  await pressButton(page, 'I was there too');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await pressButton(page, 'Open my entry');

  await expect(page.getByRole('heading', {name: 'Little Simz'})).toBeVisible();
});

test("a shared page with a trailing slash has the viewer's light theme", async ({
  page,
  stack,
  user,
}) => {
  const {url} = await shareConcert({stack, user}, {});
  await page.emulateMedia({colorScheme: 'light'});

  await page.goto(`${url}/`);

  await page.getByRole('heading', {name: 'Wolf Alice'}).waitFor();
  await expect(page.locator('body')).toHaveCSS(
    'background-color',
    'rgb(237, 238, 242)',
  );
});
