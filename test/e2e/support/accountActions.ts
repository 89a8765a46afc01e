import {readSignInCode} from '../../../dev/fakes/inbox/readSignInCode';
import {
  getButton,
  getVisibleText,
  pressButton,
  requestSignInCode,
} from './actions';

/** Presses the rows that start with `rowTitles`, one screen after another. */
export async function pressRows(page, ...rowTitles) {
  for (const title of rowTitles)
    await pressButton(page, new RegExp(`^${title}`));
}

export async function openSettings({page, openApp}, ...rowTitles) {
  await openApp('/settings');
  await getVisibleText(page, 'Up to date').waitFor();
  await pressRows(page, ...rowTitles);
}

export function openPaywall(fixtures) {
  return openSettings(fixtures, 'Subscription', 'Subscribe or restore');
}

/** `settings` takes the fake store's `outcome`, `isPremium` and `event`. */
export function updateStoreCustomer({page, user}, settings) {
  return page.request.put(`/fakes/store/customers/${user.email}`, {
    data: settings,
    failOnStatusCode: true,
  });
}

export async function attemptPurchase(fixtures, outcome) {
  await updateStoreCustomer(fixtures, {outcome});
  await openPaywall(fixtures);
  await pressButton(fixtures.page, 'Subscribe for £19.99 a year');
}

/** Leaves the app on Home, with a favourite that the server has not received. */
export async function makeUnsyncedEdit(
  {page, user, openApp},
  handlePush = route => route.abort(),
) {
  const [concertId] = await user.addConcerts({artists: ['Wolf Alice']});
  await page.route('**/sync/push', handlePush);
  await openApp(`/concert/${concertId}`);
  const pushRequest = page.waitForRequest(request =>
    request.postData()?.includes('"favourite":true'),
  );
  await page.getByLabel('Favourite').click();
  await pushRequest;
  await pressButton(page, 'Back');
  return concertId;
}

export function openSettingsTab(page) {
  return page.getByRole('tab', {name: 'Settings'}).click();
}

export function expireSessions({pool, user}) {
  return pool.query(
    `update sessions set last_used_at = 'epoch' where user_id = $1`,
    [user.id],
  );
}

/** Leaves the app on Sign-in, over the unsynced edit of an expired session. */
export async function expireSessionWithUnsyncedEdit(fixtures) {
  const {page} = fixtures;
  const concertId = await makeUnsyncedEdit(fixtures);
  await expireSessions(fixtures);
  await pressButton(page, /^Sign in/);
  await page.unroute('**/sync/push');
  return concertId;
}

export async function attemptAccountSwitch({page, stack, user}) {
  const email = `other-${user.email}`;
  await requestSignInCode(page, email);
  await page
    .getByLabel('Six-digit code')
    .fill(await readSignInCode(stack.fakeUrls.inbox, email));
  await getButton(page, 'Erase and switch').waitFor();
}

/** A null `email` cancels the fake provider's prompt. */
export async function signInWithProvider(page, providerName, email) {
  page.once('dialog', dialog =>
    email === null ? dialog.dismiss() : dialog.accept(email),
  );
  await pressButton(page, `Sign in with ${providerName}`);
}
