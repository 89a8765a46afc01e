import {mergeByName} from '../builders/entityRecords';
import {AMBIGUOUS_VENUE, UNTIDY_CONCERTS} from '../builders/untidyConcerts';
import {getButton, pressButton} from '../e2e/support/actions';
import {getEntityPath} from '../e2e/support/entityActions';
import {defineLoadingScene} from './defineLoadingScene';

const LONG_LINEUP =
  'Harbour Lights Festival: Belle & Sebastian, Camera Obscura, 東京事変, The Delgados, Arab Strap';

async function openCleanup({page, user, openApp}, concerts = UNTIDY_CONCERTS) {
  await user.addConcerts(...concerts);
  await openApp('/tidy-up');
  await page
    .getByRole('heading', {name: /quick fix|Nothing to tidy/})
    .waitFor();
}

function defineSelectionScene(name, buttonLabel, isMain = false) {
  return {
    name,
    isMain,
    async open({page, user, openApp}) {
      await user.addConcerts(...UNTIDY_CONCERTS.slice(1, 8), {
        artists: ['Mogwai'],
        date: '2021-08-21',
        festivalName: 'Green Man',
      });
      await openApp('/search');
      await getButton(page, /^Wolf Alice/).click({delay: 700});
      await page.getByRole('checkbox', {name: /^Big Theif/}).click();
      await page.getByText('2 selected').waitFor();
      if (buttonLabel)
        await pressButton(page.getByRole('toolbar'), buttonLabel);
    },
  };
}

export const scenes = [
  {
    name: 'queue',
    isMain: true,
    open: fixtures => openCleanup(fixtures, UNTIDY_CONCERTS.slice(1)),
  },
  {
    name: 'queue-long-names',
    open: fixtures =>
      openCleanup(fixtures, [
        ...UNTIDY_CONCERTS.slice(0, 2),
        {
          artists: [LONG_LINEUP],
          date: '2016',
          venue: {name: 'Brudenel Social Club'},
        },
      ]),
  },
  {
    name: 'history',
    async open(fixtures) {
      const {page} = fixtures;
      await openCleanup(fixtures);
      await pressButton(page, /^Accept all/);
      await page.getByText('3 done').waitFor();
      await getButton(page, 'Skip').first().click();
      await page.getByText('4 done').waitFor();
      await pressButton(page, 'Merge');
      await page.getByText('All tidy').waitFor();
      await pressButton(page, 'Your changes');
    },
  },
  {
    name: 'queue-location',
    async open(fixtures) {
      await openCleanup(fixtures, [
        ...UNTIDY_CONCERTS.slice(0, 2),
        ...UNTIDY_CONCERTS.slice(-2),
        {venue: AMBIGUOUS_VENUE},
      ]);
      await fixtures.page.getByText('Confirm a location').waitFor();
    },
  },
  {name: 'empty', open: fixtures => openCleanup(fixtures, [{}])},
  defineLoadingScene('loading', '/tidy-up'),
  {
    name: 'home-notice',
    async open({page, user, openApp}) {
      await user.addConcerts(...UNTIDY_CONCERTS);
      await openApp();
      await getButton(page, 'Tidy up').waitFor();
    },
  },
  {
    name: 'merged-names',
    async open({page, user, openApp}) {
      await user.addConcerts(...UNTIDY_CONCERTS);
      await mergeByName(user.database, 'artists', 'Big Theif', 'Big Thief');
      await user.syncRecords();
      await openApp(await getEntityPath(user, 'artists', 'Big Thief'));
      await getButton(page, /^Undo merge/).scrollIntoViewIfNeeded();
    },
  },
  defineSelectionScene('selection', undefined, true),
  defineSelectionScene('selection-status', 'Status'),
  defineSelectionScene('selection-festival', 'Festival'),
  defineSelectionScene('selection-venue', 'Venue'),
  defineSelectionScene('selection-deletion', 'Delete'),
];
