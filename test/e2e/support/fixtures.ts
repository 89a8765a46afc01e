import {randomUUID} from 'node:crypto';
import {test as baseTest, expect} from '@playwright/test';
import {Pool} from 'pg';
import {createHeadlessDevice} from '../../../dev/createHeadlessDevice';
import {writeDemoDiary} from '../../../dev/demo/writeDemoDiary';
import {grantPremium} from '../../../dev/grantPremium';
import {createSession} from '../../../server/src/auth/sessions';
import {
  findOrCreateUserId,
  getAccount,
} from '../../../server/src/users/accounts';
import {addConcerts} from '../../builders/addConcerts';

export {expect};

/** Opens the app with a stored session, as after an earlier sign-in. */
async function openSignedIn(page, pool, userId, path) {
  const session = {
    token: await createSession(pool, userId, 'Test phone'),
    account: await getAccount(pool, {}, userId),
  };
  await page.addInitScript(initialSession => {
    if (window !== window.top || localStorage.getItem('session')) return;
    localStorage.setItem('session', JSON.stringify(initialSession));
    localStorage.setItem('appleAccountId', initialSession.account.email);
  }, session);
  await page.goto(path);
}

/** Returns a new free account, with a headless device for arranging and inspecting its diary. */
export async function createUser({stack, pool}) {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  const id = await findOrCreateUserId(pool, email);
  const token = await createSession(pool, id, 'Test tablet');
  const device = await createHeadlessDevice(stack.url, token);
  return {
    id,
    email,
    token,
    ...device,
    grantPremium: () => grantPremium(pool, id),
    /** Takes the overrides of `buildConcertInput`, and returns the concert ids. */
    async addConcerts(...inputOverrides) {
      const concertIds = await addConcerts(device.database, ...inputOverrides);
      await device.syncRecords();
      return concertIds;
    },
    async addDemoDiary() {
      await writeDemoDiary(device.database, Date.now());
      await device.syncRecords();
    },
  };
}

export const test = baseTest.extend({
  /** The addresses of the API (`url`), its fakes (`fakeUrls`) and the preview. */
  stack: [
    ({}, provide) => provide(JSON.parse(process.env.E2E_STACK)),
    {scope: 'worker'},
  ],

  pool: [
    async ({stack}, provide) => {
      const pool = new Pool({connectionString: stack.databaseUrl, max: 1});
      await provide(pool);
      await pool.end();
    },
    {scope: 'worker'},
  ],

  baseURL: ({stack}, provide) => provide(stack.previewUrl),

  page: async ({page}, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', error => uncaughtErrors.push(error.stack));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },

  user: async ({stack, pool}, provide) =>
    provide(await createUser({stack, pool})),

  openApp: ({page, pool, user}, provide) =>
    provide((path = '/') => openSignedIn(page, pool, user.id, path)),

  /** Opens the same account in another browser profile, and returns its page. */
  openSecondDevice: async ({browser, pool, user}, provide) => {
    const context = await browser.newContext();
    await provide(async (path = '/') => {
      const page = await context.newPage();
      await openSignedIn(page, pool, user.id, path);
      return page;
    });
    await context.close();
  },
});
