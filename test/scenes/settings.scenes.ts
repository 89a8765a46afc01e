import {
  makeUnsyncedEdit,
  openSettings,
  openSettingsTab,
  pressRows,
} from '../e2e/support/accountActions';
import {getButton, getVisibleText} from '../e2e/support/actions';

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
  buildScreenScene('sync', 'Sync'),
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
