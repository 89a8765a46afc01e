import {createSession} from '../../server/src/auth/sessions';
import {buildAttachment} from '../builders/buildRecords';
import {
  attemptAccountSwitch,
  attemptPurchase,
  expireSessions,
  expireSessionWithUnsyncedEdit,
  makeUnsyncedEdit,
  openPaywall,
  openSettings,
  openSettingsTab,
  pressRows,
  signInWithProvider,
  updateStoreCustomer,
} from '../e2e/support/accountActions';
import {
  getVisibleText,
  pressButton,
  requestSignInCode,
} from '../e2e/support/actions';

function buildFailedFirstSyncScene(screenName, path) {
  return {
    name: `first-sync-failed-${screenName}`,
    async open({page, openApp}) {
      await page.route('**/sync/pull*', route => route.abort());
      await openApp(path);
      await page.getByRole('heading', {name: "hasn't loaded yet"}).waitFor();
    },
  };
}

function buildPurchaseScene(outcome, expectedText) {
  return {
    name: `paywall-${outcome}`,
    async open(fixtures) {
      await attemptPurchase(fixtures, outcome);
      await getVisibleText(fixtures.page, expectedText).waitFor();
    },
  };
}

function emulateAndroid(page) {
  return page.addInitScript(() =>
    Object.defineProperty(navigator, 'userAgent', {value: 'Android'}),
  );
}

export const scenes = [
  {
    name: 'sign-in',
    isMain: true,
    async open({page}) {
      await page.goto('/');
      await page.getByText('Sign in with Apple').waitFor();
    },
  },
  {
    name: 'sign-in-failed',
    async open({page, user}) {
      await page.route('**/auth/platform', route => route.abort());
      await page.goto('/');
      await signInWithProvider(page, 'Apple', user.email);
      await page.getByRole('alert').waitFor();
    },
  },
  {name: 'sign-in-expired', open: expireSessionWithUnsyncedEdit},
  {
    name: 'sign-in-email',
    async open({page, stack, user}) {
      await page.request.post('/api/auth/email/code', {
        data: {email: user.email},
      });
      const response = await page.request.get(
        `${stack.fakeUrls.inbox}/messages?recipient=${user.email}`,
      );
      const [{html}] = await response.json();
      await page.setContent(html);
    },
  },
  {
    name: 'verify-code',
    isMain: true,
    async open({page, user}) {
      await page.goto('/');
      await requestSignInCode(page, user.email);
      await page.getByLabel('Six-digit code').fill('481');
    },
  },
  {
    name: 'verify-code-wrong',
    async open({page, user}) {
      await page.goto('/');
      await requestSignInCode(page, user.email);
      await page.getByLabel('Six-digit code').fill('000000');
      await getVisibleText(page, "That code isn't right").waitFor();
    },
  },
  ...['privacy', 'terms', 'delete-account'].map(name => ({
    name: `legal-${name}`,
    open: ({page}) => page.goto(`/api/legal/${name}`),
  })),
  buildFailedFirstSyncScene('home', '/'),
  buildFailedFirstSyncScene('discover', '/discover'),
  buildFailedFirstSyncScene('wishlist', '/discover?segment=wishlist'),
  buildFailedFirstSyncScene('cleanup', '/tidy-up'),
  buildFailedFirstSyncScene('artist', '/artist/unknown'),
  {
    name: 'sync-missing-file',
    async open(fixtures) {
      const {page, user} = fixtures;
      const [concertId] = await user.addConcerts({});
      await page.request.post('/api/sync/push', {
        headers: {authorization: `Bearer ${user.token}`},
        data: {records: {attachments: [buildAttachment({concertId})]}},
      });
      await openSettings(fixtures, 'Sync');
      await getVisibleText(page, "hasn't arrived").waitFor();
    },
  },
  {
    name: 'share-expired',
    async open(fixtures) {
      const {page, user, openApp} = fixtures;
      const [concertId] = await user.addConcerts({});
      await openApp(`/concert/${concertId}`);
      await pressRows(page, 'Share');
      // Any earlier, a background request could detect the expiry and disable the button.
      await page.route('**/api/share/*', async route => {
        await expireSessions(fixtures);
        await route.continue();
      });
      await pressButton(page, /^Share.* link/);
      await getVisibleText(page, 'Sign in again to share').waitFor();
    },
  },
  {
    name: 'devices-expired',
    async open(fixtures) {
      await openSettings(fixtures, 'Account');
      await expireSessions(fixtures);
      await pressRows(fixtures.page, 'Devices');
      await getVisibleText(fixtures.page, 'Sign in to see').waitFor();
    },
  },
  {
    name: 'switch-account',
    async open(fixtures) {
      await expireSessionWithUnsyncedEdit(fixtures);
      await attemptAccountSwitch(fixtures);
    },
  },
  {
    name: 'account',
    isMain: true,
    open: fixtures => openSettings(fixtures, 'Account'),
  },
  {
    name: 'sign-out-unsynced',
    async open(fixtures) {
      await makeUnsyncedEdit(fixtures);
      await openSettingsTab(fixtures.page);
      await pressButton(fixtures.page, 'Sign out');
    },
  },
  {
    name: 'devices',
    isMain: true,
    async open(fixtures) {
      await createSession(fixtures.pool, fixtures.user.id, 'Pixel 9 Pro');
      await openSettings(fixtures, 'Account', 'Devices');
      await getVisibleText(fixtures.page, 'This device').waitFor();
    },
  },
  {
    name: 'devices-loading',
    async open(fixtures) {
      await fixtures.page.route('**/api/sessions', () => {});
      await openSettings(fixtures, 'Account', 'Devices');
    },
  },
  {
    name: 'devices-offline',
    async open(fixtures) {
      await openSettings(fixtures, 'Account', 'Devices');
      // The preview fetches a font on its first use.
      await fixtures.page.evaluate(() =>
        document.fonts.load('1em Inter-Regular'),
      );
      await fixtures.context.setOffline(true);
      await getVisibleText(fixtures.page, 'Get online').waitFor();
    },
  },
  {
    name: 'devices-error',
    async open(fixtures) {
      await fixtures.page.route('**/api/sessions', route => route.abort());
      await openSettings(fixtures, 'Account', 'Devices');
      await getVisibleText(fixtures.page, "That didn't work").waitFor();
    },
  },
  {
    name: 'delete-account',
    isMain: true,
    async open(fixtures) {
      await updateStoreCustomer(fixtures, {isPremium: true});
      await openSettings(fixtures, 'Delete account');
      await getVisibleText(fixtures.page, "doesn't cancel Premium").waitFor();
    },
  },
  {
    name: 'delete-account-confirm',
    open: fixtures =>
      openSettings(fixtures, 'Delete account', 'Delete my account'),
  },
  {
    name: 'paywall',
    isMain: true,
    async open(fixtures) {
      await openPaywall(fixtures);
      await getVisibleText(fixtures.page, 'Save 44%').waitFor();
    },
  },
  buildPurchaseScene('pending', 'waiting for approval'),
  buildPurchaseScene('cancelled', 'Purchase cancelled'),
  buildPurchaseScene('failed', "couldn't finish that"),
  {
    name: 'paywall-unconfirmed-large-text',
    async open(fixtures) {
      const {page} = fixtures;
      await page.route('**/billing/transactions', route => route.abort());
      await attemptPurchase(fixtures, 'purchased');
      await page.evaluate(() => window.setFontScale(2));
      await getVisibleText(page, 'Your purchase went through').waitFor();
    },
  },
  {
    name: 'paywall-loading',
    async open(fixtures) {
      await fixtures.page.route('**/store/products', () => {});
      await openPaywall(fixtures);
    },
  },
  {
    name: 'paywall-no-prices',
    async open(fixtures) {
      await fixtures.page.route('**/store/products', route => route.abort());
      await openPaywall(fixtures);
      await getVisibleText(
        fixtures.page,
        "Couldn't load the prices.",
      ).waitFor();
    },
  },
  {
    name: 'paywall-android',
    async open(fixtures) {
      await emulateAndroid(fixtures.page);
      await fixtures.openApp();
      await pressButton(fixtures.page, 'Ask your history');
      await pressButton(fixtures.page, 'See Premium');
      await getVisibleText(
        fixtures.page,
        "aren't available on Android",
      ).waitFor();
    },
  },
  {
    name: 'subscription',
    isMain: true,
    async open(fixtures) {
      await updateStoreCustomer(fixtures, {isPremium: true});
      await openSettings(fixtures, 'Subscription');
      await getVisibleText(fixtures.page, 'Paid until').waitFor();
    },
  },
  {
    name: 'subscription-android',
    async open(fixtures) {
      await emulateAndroid(fixtures.page);
      await openSettings(fixtures, 'Subscription');
    },
  },
  {
    name: 'subscription-free',
    open: fixtures => openSettings(fixtures, 'Subscription'),
  },
];
