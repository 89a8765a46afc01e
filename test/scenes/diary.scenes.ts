import {range} from 'es-toolkit';
import {buildRelativeSchedule} from '../builders/buildConcertInput';
import {
  deleteOpenConcert,
  fillConcertForm,
  openDuringFirstSync,
  pressButton,
} from '../e2e/support/actions';

const FULL_CONCERT = {
  artists: ['Fontaines D.C.', 'Wunderhorse'],
  tourName: 'Romance Tour',
  startTime: '19:30',
  rating: 5,
  favourite: true,
  seat: 'Stalls',
  priceMinorUnits: 4200,
  currency: 'GBP',
  companions: ['Sam', 'Priya'],
  notes: 'The whole room sang the encore back.',
};

async function openConcert({page, user, openApp}, overrides) {
  const [concertId] = await user.addConcerts(overrides);
  await openApp(`/concert/${concertId}`);
  await page.getByRole('button', {name: 'More', exact: true}).waitFor();
}

async function openHome({page, openApp}, expectedText) {
  await openApp();
  await page.getByText(expectedText).first().waitFor();
}

export const scenes = [
  {
    name: 'home',
    isMain: true,
    async open(fixtures) {
      await fixtures.user.addDemoDiary();
      await openHome(fixtures, 'On this day');
    },
  },
  {
    name: 'home-empty',
    isMain: true,
    open: fixtures => openHome(fixtures, 'No concerts yet'),
  },
  {
    name: 'home-loading',
    open: fixtures => openDuringFirstSync(fixtures, '/'),
  },
  {
    name: 'home-under-way-offline',
    async open(fixtures) {
      await fixtures.user.addConcerts(
        buildRelativeSchedule(-1),
        {artists: ['東京事変'], rating: 4},
        {
          artists: [
            'The World Is a Beautiful Place & I Am No Longer Afraid to Die',
          ],
          date: '2016-05',
        },
        {artists: ['Pulp'], date: '1995', status: 'missed'},
      );
      await openHome(fixtures, 'On now');
      await fixtures.context.setOffline(true);
      await fixtures.page.getByText('Offline.').waitFor();
    },
  },
  {
    name: 'home-rating-prompt',
    async open(fixtures) {
      await fixtures.user.addConcerts(buildRelativeSchedule(-14));
      await openHome(fixtures, 'How was Wolf Alice?');
    },
  },
  {
    name: 'add-sheet',
    isMain: true,
    async open(fixtures) {
      await fixtures.user.addConcerts(buildRelativeSchedule(50));
      await openHome(fixtures, 'Next show');
      await pressButton(fixtures.page, 'Add a show');
    },
  },
  {
    name: 'form-errors',
    async open({page, openApp}) {
      await openApp('/add');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'form-suggestions',
    async open({page, user, openApp}) {
      await user.addDemoDiary();
      await openApp('/add');
      await page.getByLabel('Add artist').fill('bi');
      await page.getByText('In your diary').first().waitFor();
    },
  },
  {
    name: 'form-calendar',
    isMain: true,
    async open({page, openApp}) {
      await openApp('/add');
      await pressButton(page, 'Date');
    },
  },
  {
    name: 'form-calendar-months',
    async open({page, openApp}) {
      await openApp('/add');
      await pressButton(page, 'Date');
      await pressButton(page, /change month or year$/);
    },
  },
  {
    name: 'form-paste-lineup',
    async open({page, openApp}) {
      await openApp('/add');
      await pressButton(page, 'Paste a line-up');
      await page.getByLabel('One act on each line').fill('Pulp\nWet Leg\nCMAT');
    },
  },
  {
    name: 'form-duplicate',
    async open({page, user, openApp}) {
      const date = '2024-11-23';
      await user.addConcerts({date});
      await openApp('/add');
      await fillConcertForm(page, {
        artist: 'Wolf Alice',
        venue: 'Brudenell Social Club',
        date,
      });
      await pressButton(page, 'Save');
      await page.getByText('Already in your diary').waitFor();
    },
  },
  {
    name: 'form-month-only',
    async open({page, openApp}) {
      await openApp('/add');
      await pressButton(page, 'Date');
      await page.getByRole('radio', {name: 'Month only'}).click();
      await page.getByRole('radio', {name: '1980s'}).click();
    },
  },
  {
    name: 'form-time',
    isMain: true,
    async open({page, openApp}) {
      await openApp('/add');
      await pressButton(page, 'Time');
      await page.getByRole('radio', {name: ':30'}).click();
    },
  },
  {
    name: 'form-edit',
    isMain: true,
    async open(fixtures) {
      await openConcert(fixtures, FULL_CONCERT);
      await pressButton(fixtures.page, 'Edit');
      await fixtures.page.getByLabel('Add artist').waitFor();
    },
  },
  {
    name: 'form-price',
    isMain: true,
    async open(fixtures) {
      await openConcert(fixtures, FULL_CONCERT);
      await pressButton(fixtures.page, 'Edit');
      await fixtures.page.getByRole('textbox', {name: 'Price'}).fill('142.50');
    },
  },
  {
    name: 'form-optional-fields',
    async open(fixtures) {
      await openConcert(fixtures, FULL_CONCERT);
      await pressButton(fixtures.page, 'Edit');
      await fixtures.page
        .getByRole('button', {name: 'Festival'})
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'detail',
    isMain: true,
    open: fixtures => openConcert(fixtures, FULL_CONCERT),
  },
  {
    name: 'detail-festival',
    async open(fixtures) {
      await openConcert(fixtures, {
        festivalName: 'Live at Leeds',
        artists: range(1, 41).map(number => `Band ${number}`),
      });
      await fixtures.page
        .getByRole('button', {name: 'Add next day'})
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'detail-menu',
    async open(fixtures) {
      await openConcert(fixtures, buildRelativeSchedule(170));
      await pressButton(fixtures.page, 'More');
    },
  },
  {
    name: 'detail-undo',
    async open(fixtures) {
      await openConcert(fixtures, {});
      await deleteOpenConcert(fixtures.page);
      await fixtures.page.getByText('Show deleted').waitFor();
    },
  },
  {
    name: 'detail-loading',
    open: fixtures => openDuringFirstSync(fixtures, '/concert/unknown'),
  },
  {
    name: 'detail-missing',
    async open({page, openApp}) {
      await openApp('/concert/unknown');
      await page.getByText("This show isn't here").waitFor();
    },
  },
];
