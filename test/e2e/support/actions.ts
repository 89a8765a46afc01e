import {readSignInCode} from '../../../dev/fakes/inbox/readSignInCode';

/** A string `name` must match whole. */
export function getButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

/** Both presses reach the button, as they do while a native screen animates out. */
export function pressButtonTwice(page, name) {
  return getButton(page, name).evaluate(async button => {
    button.click();
    // React commits the updates of a press in a microtask.
    await Promise.resolve();
    button.click();
  });
}

/** Leaves out the screens that stay mounted beneath the current one. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({visible: true});
}

export async function requestSignInCode(page, email) {
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Email me a code');
  await page.getByLabel('Six-digit code').waitFor();
}

export async function signInThroughForm(page, stack, email) {
  await requestSignInCode(page, email);
  await page
    .getByLabel('Six-digit code')
    .fill(await readSignInCode(stack.fakeUrls.inbox, email));
  const skipButton = getButton(page, 'Not now');
  await skipButton.or(page.getByRole('heading', {name: 'Shows'})).waitFor();
  if (await skipButton.isVisible()) await skipButton.click();
}

export function pressCalendarDay(page, dayOfMonth) {
  return pressButton(page, new RegExp(`^\\w+day,? (\\w+ )?${dayOfMonth},? `));
}

/** Picks a `YYYY-MM-DD` date in the open calendar. */
export async function pickCalendarDate(page, localDate) {
  const [year, month, day] = localDate.split('-');
  const sheet = page.getByRole('dialog');
  const getGroup = name => sheet.getByRole('radiogroup', {name, exact: true});
  await pressButton(sheet, /change month or year$/);
  await getGroup('Decade')
    .getByText(`${year.slice(0, 3)}0s`)
    .click();
  await getGroup('Year').getByText(year).click();
  await getGroup('Month')
    .getByRole('radio')
    .nth(Number(month) - 1)
    .click();
  await pressCalendarDay(sheet, Number(day));
}

export async function fillConcertForm(page, {artist, venue, date}) {
  await page.getByLabel('Add artist').fill(artist);
  await page.getByLabel('Add artist').press('Enter');
  await page.getByRole('textbox', {name: 'Venue'}).fill(venue);
  await pressButton(page, 'Date');
  await pickCalendarDate(page, date);
}

export async function deleteOpenConcert(page) {
  await pressButton(page, 'More');
  await pressButton(page, 'Delete show');
  await pressButton(page, 'Delete');
}

/** Opens `path` with a pull that never ends, and waits for its skeleton. */
export async function openDuringFirstSync({page, openApp}, path) {
  await page.route('**/sync/pull*', () => {});
  await openApp(path);
  await page.getByRole('progressbar').waitFor();
}
