import {
  attemptAccountSwitch,
  attemptPurchase,
  expireSessionWithUnsyncedEdit,
  makeUnsyncedEdit,
  openPaywall,
  openSettings,
  openSettingsTab,
  pressRows,
  signInWithProvider,
  updateStoreCustomer,
} from './support/accountActions';
import {
  getButton,
  getVisibleText,
  pressButton,
  signInThroughForm,
} from './support/actions';
import {expect, test} from './support/fixtures';

async function selectDeviceNames(pool, userId) {
  const {rows} = await pool.query(
    'select device_name from sessions where user_id = $1',
    [userId],
  );
  return rows.map(row => row.device_name);
}

async function isFavouriteOnServer(pool, concertId) {
  const {rows} = await pool.query(
    'select favourite from concerts where id = $1',
    [concertId],
  );
  return rows[0].favourite;
}

async function signOut(page) {
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await getButton(page, 'Sign in with Apple').waitFor();
}

async function deleteAccount(fixtures) {
  await openSettings(
    fixtures,
    'Delete account',
    'Delete my account',
    'Delete for good',
  );
  await getVisibleText(
    fixtures.page,
    'Your account has been deleted.',
  ).waitFor();
}

/** Returns the signed transaction. */
async function purchaseOutsideApp(page, accountId) {
  const response = await page.request.post(
    `/fakes/store/customers/${accountId}/purchases`,
    {data: {productId: 'app.stublight.premium.yearly'}},
  );
  return (await response.json()).signedTransaction;
}

test.describe('platform sign-in', () => {
  for (const providerName of ['Apple', 'Google']) {
    test(`${providerName} leads through the streaming step to the diary of that address`, async ({
      page,
      user,
    }) => {
      await user.addConcerts({artists: ['Wolf Alice']});
      await page.goto('/');

      await signInWithProvider(page, providerName, user.email);
      await pressButton(page, 'Not now');

      await expect(getVisibleText(page, 'Wolf Alice').first()).toBeVisible();
    });
  }

  test('shows no error after cancelling', async ({page}) => {
    await page.goto('/');

    await signInWithProvider(page, 'Apple', null);

    await expect(getButton(page, 'Sign in with Google')).toBeEnabled();
    await expect(page.getByRole('alert')).toHaveCount(0);
  });
});

test.describe('signing out', () => {
  test('revokes the session', async ({page, pool, user, openApp}) => {
    await openSettings({page, openApp});

    await signOut(page);

    await expect
      .poll(() => selectDeviceNames(pool, user.id))
      .toEqual(['Test tablet']);
  });

  test('removes the diary from the device', async ({
    page,
    stack,
    user,
    openApp,
  }) => {
    await user.addConcerts({});
    await openSettings({page, openApp});

    await signOut(page);
    await page.route('**/sync/pull*', route => route.abort());
    await signInThroughForm(page, stack, user.email);

    await expect(getVisibleText(page, 'No concerts yet')).toBeVisible();
  });

  test('names the unsynced changes first', async ({page, user, openApp}) => {
    await makeUnsyncedEdit({page, user, openApp});
    await openSettingsTab(page);

    await pressButton(page, 'Sign out');

    await expect(page.getByRole('dialog')).toContainText(
      'Only on this phone: changes to 1 show',
    );
  });

  test('reaches another device from the list', async ({
    page,
    openApp,
    openSecondDevice,
  }) => {
    const secondPage = await openSecondDevice();
    await openSettings({page, openApp}, 'Account', 'Devices');

    await pressRows(page, 'Sign out Test phone', 'Sign it out');
    await getVisibleText(page, 'Test phone is signed out.').waitFor();
    await secondPage.reload();

    await expect(
      getVisibleText(
        secondPage,
        'This phone was signed out from another device.',
      ),
    ).toBeVisible();
  });
});

test.describe("over an expired session's unsynced edit", () => {
  test('going back from another account keeps the edit', async ({
    page,
    stack,
    pool,
    user,
    openApp,
  }) => {
    const concertId = await expireSessionWithUnsyncedEdit({
      page,
      pool,
      user,
      openApp,
    });
    await attemptAccountSwitch({page, stack, user});

    await pressButton(page, 'Go back');
    await signInThroughForm(page, stack, user.email);

    await expect.poll(() => isFavouriteOnServer(pool, concertId)).toBe(true);
  });

  test('switching account shows nothing of the first', async ({
    page,
    stack,
    pool,
    user,
    openApp,
  }) => {
    await expireSessionWithUnsyncedEdit({page, pool, user, openApp});
    await attemptAccountSwitch({page, stack, user});

    await pressRows(page, 'Switch and lose them', 'Not now');

    await expect(getVisibleText(page, 'No concerts yet')).toBeVisible();
  });
});

test.describe('deleting the account', () => {
  test('offers an export first', async ({page, openApp}) => {
    await openSettings(
      {page, openApp},
      'Delete account',
      'Export your diary first',
    );

    await expect(
      page.getByRole('heading', {name: /^Export/}).first(),
    ).toBeVisible();
  });

  test('erases it on the server', async ({page, pool, user, openApp}) => {
    await deleteAccount({page, openApp});

    expect(
      (await pool.query('select from users where id = $1', [user.id])).rowCount,
    ).toBe(0);
  });

  test('signs another device out at its next contact', async ({
    page,
    openApp,
    openSecondDevice,
  }) => {
    const secondPage = await openSecondDevice();

    await deleteAccount({page, openApp});
    await secondPage.reload();

    await expect(
      getVisibleText(
        secondPage,
        'This phone was signed out from another device.',
      ),
    ).toBeVisible();
  });
});

test.describe('the paywall', () => {
  test('returns to the previous screen after a purchase', async ({
    page,
    openApp,
  }) => {
    await openPaywall({page, openApp});

    await page.getByRole('radio', {name: /Monthly/}).click();
    await pressButton(page, 'Subscribe for £2.99 a month');

    await expect(
      getVisibleText(page, 'Monthly plan, through the App Store'),
    ).toBeVisible();
  });

  for (const [outcome, expectedText] of [
    ['cancelled', "Purchase cancelled. You haven't been charged."],
    ['failed', "The App Store couldn't finish that."],
  ]) {
    test(`explains a ${outcome} purchase`, async ({page, user, openApp}) => {
      await attemptPurchase({page, user, openApp}, outcome);

      await expect(getVisibleText(page, expectedText)).toBeVisible();
    });
  }

  test('starts premium when a pending purchase is approved', async ({
    page,
    user,
    openApp,
  }) => {
    await attemptPurchase({page, user, openApp}, 'pending');
    await getVisibleText(page, 'waiting for approval').waitFor();

    await updateStoreCustomer({page, user}, {isPremium: true});

    await expect(getVisibleText(page, /^Paid until/)).toBeVisible();
  });

  test('delivers a purchase once the API is reachable again', async ({
    page,
    user,
    openApp,
  }) => {
    await page.route('**/billing/transactions', route => route.abort());
    await attemptPurchase({page, user, openApp}, 'purchased');
    await getVisibleText(page, 'Your purchase went through.').waitFor();

    await page.unroute('**/billing/transactions');

    await expect(getVisibleText(page, /^Paid until/)).toBeVisible();
  });

  test('restores a purchase that the server has not seen', async ({
    page,
    user,
    openApp,
  }) => {
    await openPaywall({page, openApp});
    await purchaseOutsideApp(page, user.id);

    await pressButton(page, 'Restore purchases');

    await expect(getVisibleText(page, /^Paid until/)).toBeVisible();
  });

  test("does not restore another account's purchase", async ({
    page,
    openApp,
  }) => {
    await openPaywall({page, openApp});
    const signedTransaction = await purchaseOutsideApp(
      page,
      crypto.randomUUID(),
    );
    await page.route('**/entitlements', route =>
      route.fulfill({json: [signedTransaction]}),
    );

    await pressButton(page, 'Restore purchases');

    await expect(page.getByRole('alert')).toContainText(
      'belongs to another Stublight account',
    );
  });

  test('says when there is nothing to restore', async ({page, openApp}) => {
    await openPaywall({page, openApp});

    await pressButton(page, 'Restore purchases');

    await expect(
      getVisibleText(page, 'no active subscription to restore'),
    ).toBeVisible();
  });
});

test('a refund ends premium and keeps the diary', async ({
  page,
  user,
  openApp,
}) => {
  await user.addConcerts({});
  await updateStoreCustomer({page, user}, {isPremium: true});
  await openSettings({page, openApp});

  await updateStoreCustomer({page, user}, {isPremium: false});
  await page.reload();

  await expect(getVisibleText(page, /^PlanFreeShows1Since/)).toBeVisible();
});

test.describe('Settings', () => {
  test('keeps the theme after a restart', async ({page, openApp}) => {
    await openSettings({page, openApp}, 'Appearance');
    await page.getByRole('radio', {name: 'Light'}).click();
    await pressButton(page, 'Back');

    await page.goto('/settings');

    await expect(page.getByRole('heading', {name: 'Settings'})).toHaveCSS(
      'color',
      'rgb(17, 24, 39)',
    );
  });

  test('takes units and a typed currency', async ({page, openApp}) => {
    await openSettings({page, openApp}, 'Units and currency');

    await page.getByRole('radio', {name: /^Imperial/}).click();
    await page.getByLabel('Another currency').fill('nok');
    await pressButton(page, 'Back');

    await expect(getVisibleText(page, 'Imperial · NOK')).toBeVisible();
  });

  test('lists an unsynced show under Sync', async ({page, user, openApp}) => {
    await makeUnsyncedEdit({page, user, openApp});
    await openSettingsTab(page);

    await pressRows(page, 'Sync');

    await expect(getButton(page, /Wolf Alice/)).toBeVisible();
  });
});
