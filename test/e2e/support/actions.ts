import {readSignInCode} from '../../../dev/fakes/inbox/readSignInCode';

/** A string `name` must match whole. */
export function getButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

export function pressButton(page, name) {
  return getButton(page, name).click();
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

/** Picks a `YYYY-MM-DD` date of the current twelve-year page in the open calendar. */
export async function pickCalendarDate(page, localDate) {
  const sheet = page.getByRole('dialog');
  const date = new Date(`${localDate}T12:00`);
  await pressButton(sheet, /^\d{4}$/);
  await getButton(sheet, String(date.getFullYear())).last().click();
  await pressButton(sheet, /^[A-Z][a-z]{2}$/);
  await getButton(sheet, date.toLocaleString('en', {month: 'long'}))
    .last()
    .click();
  await pressButton(sheet, String(date.getDate()));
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
  await pressButton(page, 'Delete concert');
  await pressButton(page, 'Delete');
}
