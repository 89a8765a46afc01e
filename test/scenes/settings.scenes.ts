import {
  makeUnsyncedEdit,
  openSettings,
  openSettingsTab,
  pressRows,
} from '../e2e/support/accountActions';
import {getButton, getVisibleText} from '../e2e/support/actions';
import {setStoredBytes} from '../server/testFiles';

function buildScreenScene(name, ...rowTitles) {
  return {
    name,
    isMain: true,
    open: fixtures => openSettings(fixtures, ...rowTitles),
  };
}

function rejectPushedConcerts(route) {
  const {concerts = []} = route.request().postDataJSON().records;
  const rejections = concerts.map(({id}) => ({
    table: 'concerts',
    id,
    code: 'import_limit_exceeded',
    message: '',
  }));
  return route.fulfill({json: {rejections}});
}

async function openSyncWithUnsyncedEdit(fixtures, handlePush) {
  await makeUnsyncedEdit(fixtures, handlePush);
  await openSettingsTab(fixtures.page);
  await pressRows(fixtures.page, 'Sync');
  await getButton(fixtures.page, /Wolf Alice/).waitFor();
}

export const scenes = [
  buildScreenScene('settings'),
  {
    name: 'settings-end',
    async open(fixtures) {
      await openSettings(fixtures);
      await getButton(fixtures.page, 'Delete account').scrollIntoViewIfNeeded();
    },
  },
  buildScreenScene('appearance', 'Appearance'),
  buildScreenScene('units', 'Units and currency'),
  {
    name: 'sync',
    isMain: true,
    async open(fixtures) {
      await setStoredBytes(fixtures.pool, fixtures.user.id, 13_300_000_000);
      await openSettings(fixtures, 'Sync');
      await getVisibleText(fixtures.page, '12.4 GB of 50 GB').waitFor();
    },
  },
  {
    name: 'sync-storage-failed',
    async open(fixtures) {
      await fixtures.page.route('**/account/storage', route => route.abort());
      await openSettings(fixtures, 'Sync');
      await getButton(fixtures.page, 'Try again').waitFor();
    },
  },
  {
    name: 'sync-storage-loading',
    async open(fixtures) {
      await fixtures.page.route('**/account/storage', () => {});
      await openSettings(fixtures, 'Sync');
    },
  },
  {
    name: 'sync-offline',
    async open(fixtures) {
      await openSettings(fixtures);
      // The preview downloads each font at its first use.
      await fixtures.page.evaluate(() =>
        Promise.all([...document.fonts].map(font => font.load())),
      );
      await fixtures.page.context().setOffline(true);
      await pressRows(fixtures.page, 'Sync');
      await fixtures.page.getByText('Go online to see').waitFor();
    },
  },
  {name: 'sync-failed', open: fixtures => openSyncWithUnsyncedEdit(fixtures)},
  {
    name: 'sync-rejected',
    open: fixtures => openSyncWithUnsyncedEdit(fixtures, rejectPushedConcerts),
  },
  buildScreenScene('about', 'About'),
  buildScreenScene('privacy', 'About', 'Privacy'),
  {
    name: 'launch-failure',
    isMain: true,
    async open({page}) {
      await page.addInitScript(() => localStorage.setItem('session', '{'));
      await page.goto('/');
      await getButton(page, 'Try again').waitFor();
    },
  },
  {
    name: 'crash',
    async open(fixtures) {
      await fixtures.page.route('**/api/sessions', route =>
        route.fulfill({json: [null]}),
      );
      await openSettings(fixtures, 'Account', 'Devices');
      await getVisibleText(fixtures.page, 'Back to my shows').waitFor();
    },
  },
];
