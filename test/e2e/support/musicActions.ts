import {parseSetlistText} from '@stublight/domain/setlists/parseSetlistText';
import {readSignInCode} from '../../../dev/fakes/inbox/readSignInCode';
import {planSetlistCreation} from '../../../src/database/mutations/setlistChanges';
import {writeChanges} from '../../../src/database/mutations/writeChanges';
import {selectConcert} from '../../../src/database/queries/concertQueries';
import {getButton, pressButton, requestSignInCode} from './actions';

/** Takes the overrides of `buildConcertInput`, and `setlist`: the headliner's titles. */
async function addConcertWithSetlist(user, {setlist = [], ...overrides} = {}) {
  const [concertId] = await user.addConcerts({
    artists: ['Fontaines D.C.', 'Wunderhorse'],
    ...overrides,
  });
  const concert = await selectConcert(user.database, concertId, Date.now());
  await writeChanges(user.database, Date.now(), () =>
    planSetlistCreation(
      concertId,
      concert.headliner.id,
      parseSetlistText(setlist.join('\n')),
    ),
  );
  await user.syncRecords();
  return concert;
}

export async function openConcert({user, openApp}, overrides) {
  const concert = await addConcertWithSetlist(user, overrides);
  await openApp(`/concert/${concert.id}`);
  return concert.id;
}

export async function openConcertOffline(fixtures, overrides) {
  await openConcert(fixtures, overrides);
  await getButton(fixtures.page, 'Playlist').waitFor();
  await fixtures.context.setOffline(true);
  await fixtures.page.waitForFunction(() => !navigator.onLine);
}

export async function openArtist({user, openApp}, name) {
  const concert = await addConcertWithSetlist(user, {artists: [name]});
  await openApp(`/artist/${concert.headliner.id}`);
}

export async function openPlaylist(fixtures, overrides) {
  const concertId = await openConcert(fixtures, overrides);
  await pressButton(fixtures.page, 'Playlist');
  return concertId;
}

export async function openMusicSettings({page, openApp}) {
  await openApp('/settings');
  await pressButton(page, /^Apple Music/);
}

export async function openOnboarding({page, stack, user}) {
  await page.goto('/');
  await requestSignInCode(page, user.email);
  await page
    .getByLabel('Six-digit code')
    .fill(await readSignInCode(stack.fakeUrls.inbox, user.email));
  await getButton(page, 'Not now').waitFor();
}

export function getMiniPlayer(page) {
  return getButton(page, /^Now playing/);
}

export async function playConcert(fixtures, overrides) {
  await openConcert(fixtures, overrides);
  await pressButton(fixtures.page, 'Play top songs');
  await getButton(fixtures.page, 'Pause').first().waitFor();
}

export async function openPlayerSheet(fixtures, overrides) {
  await playConcert(fixtures, overrides);
  await getMiniPlayer(fixtures.page).click();
  return fixtures.page.getByRole('dialog');
}

/** Returns the browser tab that the app opens. */
export async function openLinkPage(page) {
  const linkPage = page.context().waitForEvent('page');
  await pressButton(page, 'Link Apple Music');
  return linkPage;
}
