import {addLocalDays} from '@stublight/domain/time/localDates';
import {addSetlist} from '../builders/addSetlist';
import {buildPhotoFile} from '../builders/buildFiles';
import {getButton, pressButton} from '../e2e/support/actions';
import {
  addLastNightsConcert,
  addTonightsConcert,
  setLeedsTime,
} from '../e2e/support/concertDayActions';
import {uploadAttachments} from '../e2e/support/mediaActions';

const LONG_NAME =
  'The World Is a Beautiful Place & I Am No Longer Afraid to Die';

async function openMorningAfter({page, openApp}) {
  await openApp();
  await pressButton(page, 'Add photos, setlist or a note');
  await getButton(page, 'Save the night').waitFor();
}

export const scenes = [
  {
    name: 'tonight',
    isMain: true,
    async open(fixtures) {
      await addTonightsConcert(fixtures);
      await fixtures.openApp();
      await fixtures.page.getByText('at doors').waitFor();
    },
  },
  {
    name: 'tonight-without-details',
    async open({page, user, openApp}) {
      const date = await setLeedsTime(page, '12:00');
      await user.addConcerts(
        {date, artists: [LONG_NAME], venue: {name: 'A barn'}},
        {date: addLocalDays(date, -1)},
      );
      await openApp();
      await getButton(page, 'Add ticket').waitFor();
    },
  },
  {
    name: 'festival-day',
    async open({page, user, openApp}) {
      const date = await setLeedsTime(page, '11:30');
      await user.addConcerts({
        date,
        festivalName: 'Live at Leeds',
        doorsTime: '11:00',
        startTime: '12:00',
        endTime: '23:00',
      });
      await openApp();
      await page.getByText('at doors').waitFor();
    },
  },
  {
    name: 'concert-page',
    async open(fixtures) {
      await fixtures.openApp(`/concert/${await addTonightsConcert(fixtures)}`);
      await getButton(fixtures.page, 'Show ticket').waitFor();
    },
  },
  {
    name: 'morning-after',
    isMain: true,
    async open(fixtures) {
      const concertId = await addLastNightsConcert(fixtures);
      await addSetlist(
        fixtures.user.database,
        concertId,
        'Thorns\nBloom Baby Bloom\nWhite Horses',
      );
      await fixtures.user.syncRecords();
      const photo = await Promise.all(
        ['stage.jpg', 'crowd.jpg', 'encore.jpg'].map(name =>
          buildPhotoFile(name),
        ),
      );
      await uploadAttachments(fixtures, concertId, {photo});
      await openMorningAfter(fixtures);
      await fixtures.page.getByRole('radio', {name: '5 stars'}).click();
    },
  },
  {
    name: 'morning-after-empty',
    async open(fixtures) {
      await addLastNightsConcert(fixtures, {artists: [LONG_NAME]});
      await openMorningAfter(fixtures);
    },
  },
];
