import {addLocalDays} from '@stublight/domain/time/localDates';
import {toEpochMs, toWallClock} from '@stublight/domain/time/timezones';
import {LEEDS_VENUE} from '../../builders/buildConcertInput';
import {buildTicketImage} from '../../builders/buildTicketImage';
import {uploadAttachments} from './mediaActions';

const {timezone} = LEEDS_VENUE;

/** Sets the page's clock to `localTime` today in Leeds, and returns that date. */
export async function setLeedsTime(page, localTime) {
  const {localDate} = toWallClock(Date.now(), timezone);
  await page.clock.setSystemTime(toEpochMs({localDate, localTime}, timezone));
  return localDate;
}

/** Adds tonight's Wolf Alice concert, its ticket and seven earlier ones. The time is then 17:12. */
export async function addTonightsConcert({page, stack, user}) {
  const date = await setLeedsTime(page, '17:12');
  const earlierConcerts = [2014, 2015, 2017, 2018, 2021, 2022, 2024].map(
    year => ({date: `${year}-11-23`}),
  );
  const [concertId] = await user.addConcerts(
    {date, doorsTime: '19:00', startTime: '21:00', seat: 'Stalls standing'},
    ...earlierConcerts,
  );
  const ticket = {
    name: 'ticket.jpg',
    mimeType: 'image/jpeg',
    buffer: await buildTicketImage(),
  };
  await uploadAttachments({stack, user}, concertId, {ticket: [ticket]});
  return concertId;
}

/** Adds last night's concert. The time is then 09:00. */
export async function addLastNightsConcert({page, user}, overrides) {
  const date = addLocalDays(await setLeedsTime(page, '09:00'), -1);
  const [concertId] = await user.addConcerts({date, ...overrides});
  return concertId;
}
