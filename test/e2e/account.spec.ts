import {readSignInCode} from '../../dev/fakes/inbox/readSignInCode';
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
} from './support/accountActions';
import {
  getButton,
  getVisibleText,
  pressButton,
  requestSignInCode,
  signInThroughForm,
} from './support/actions';
import {createUser, expect, test} from './support/fixtures';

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

function purchaseOnAnotherDevice({page, user}, appAccountToken) {
  return page.request.post(`/fakes/store/customers/${user.email}/purchases`, {
    data: {productId: 'app.stublight.premium.yearly', appAccountToken},
  });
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
  test('revokes the session once the API is reachable, after a restart', async ({
    page,
    pool,
    user,
    openApp,
  }) => {
    await openSettings({page, openApp});
    await page.route('**/sessions/current', route => route.abort());
    await signOut(page);

    await page.reload();
    await page.unroute('**/sessions/current');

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

    await expect(
      getVisibleText(page, "Your diary hasn't loaded yet"),
    ).toBeVisible();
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

    await pressButton(page, 'Cancel');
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

    await pressRows(page, 'Erase and switch', 'Not now');

    await expect(getVisibleText(page, 'No concerts yet')).toBeVisible();
  });
});

test('Sign-in leads back to the diary offline', async ({
  context,
  page,
  pool,
  user,
  openApp,
}) => {
  await expireSessionWithUnsyncedEdit({page, pool, user, openApp});
  await context.setOffline(true);

  await pressButton(page, 'Back to your diary');

  await expect(getButton(page, /^Wolf Alice/)).toBeVisible();
});

test('signing in from Devices returns to the list', async ({
  page,
  stack,
  pool,
  user,
  openApp,
}) => {
  await openSettings({page, openApp}, 'Account');
  await expireSessions({pool, user});
  await pressRows(page, 'Devices', 'Sign in');

  await requestSignInCode(page, user.email);
  await page
    .getByLabel('Six-digit code')
    .fill(await readSignInCode(stack.fakeUrls.inbox, user.email));

  await expect(getVisibleText(page, /^This device/)).toBeVisible();
});

test('a device pushes its diary to a server whose backup predates the account', async ({
  page,
  stack,
  pool,
  user,
  openApp,
}) => {
  const [concertId] = await user.addConcerts({});
  await openSettings({page, openApp});
  await pool.query('delete from users where id = $1', [user.id]);
  await page.goto('/');
  await pressButton(page, 'Sign in');

  await signInThroughForm(page, stack, user.email);

  await expect
    .poll(
      async () =>
        (await pool.query('select from concerts where id = $1', [concertId]))
          .rowCount,
    )
    .toBe(1);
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
      getVisibleText(secondPage, 'Your account has been deleted.'),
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

  test('remembers a purchase through a restart until the API is reachable', async ({
    page,
    user,
    openApp,
  }) => {
    await page.route('**/billing/transactions', route => route.abort());
    await attemptPurchase({page, user, openApp}, 'purchased');
    await getVisibleText(page, 'Your purchase went through.').waitFor();

    await page.goto('/settings');
    await pressRows(page, 'Subscription', 'Subscribe or restore');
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
    await purchaseOnAnotherDevice({page, user}, user.id);

    await pressButton(page, 'Restore purchases');

    await expect(getVisibleText(page, /^Paid until/)).toBeVisible();
  });

  test("does not restore another account's purchase", async ({
    page,
    stack,
    pool,
    user,
    openApp,
  }) => {
    await openPaywall({page, openApp});
    const otherUser = await createUser({stack, pool});
    await purchaseOnAnotherDevice({page, user}, otherUser.id);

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
  await getVisibleText(page, 'Premium is on').waitFor();

  await updateStoreCustomer({page, user}, {isPremium: false});
  await page.reload();

  await expect(getVisibleText(page, /^PlanFreeShows1Joined/)).toBeVisible();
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
