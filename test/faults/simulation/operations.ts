import {range} from 'es-toolkit';
import {buildLineup} from '@stublight/domain/concerts/concertInput';
import {changeScheduleTimezone} from '@stublight/domain/concerts/concertSchedule';
import {createRandomId} from '@stublight/domain/records/recordIds';
import {
  createConcert,
  loadConcertPlanner,
} from '../../../src/database/mutations/createConcert';
import {
  planAutomaticEdit,
  planUserEdit,
} from '../../../src/database/mutations/recordChanges';
import {
  deleteConcert,
  editConcertFields,
  restoreConcert,
} from '../../../src/database/mutations/updateConcert';
import {writeChanges} from '../../../src/database/mutations/writeChanges';
import {buildConcertInput} from '../../builders/buildConcertInput';
import {CONTENT_OPERATIONS, submitForm} from './contentOperations';

const ARTIST_NAMES = [
  'Pulp',
  'PULP',
  'Mogwai',
  'Bicep',
  'The National',
  'National',
  'Wet Leg',
  'Foals',
];
const VENUE_NAMES = ['Gorilla', 'gorilla', 'KOKO', 'Paradiso', 'SWG3'];
const TIMEZONES = ['Europe/London', 'Asia/Tokyo', 'America/Los_Angeles'];

const pickLineup = random =>
  buildLineup(
    range(1 + random.pickInteger(3)).map(() => ({
      name: random.pickItem(ARTIST_NAMES),
    })),
  );
const pickVenue = random => ({
  name: random.pickItem(VENUE_NAMES),
  city: 'Leeds',
});
const pickDate = random =>
  `${2000 + random.pickInteger(25)}-06-1${random.pickInteger(10)}`;

/** `tourName` orders the concerts by creation, which their random ids cannot. */
function buildRandomInput(random, journal) {
  journal.concertCount += 1;
  return buildConcertInput({
    tourName: `Tour ${1000 + journal.concertCount}`,
    lineup: pickLineup(random),
    venue: pickVenue(random),
    date: pickDate(random),
    startTime: '19:30',
  });
}

function mergeInto({database, nowMs}, table, source, target) {
  return writeChanges(database, nowMs, () =>
    source.id === target.id
      ? []
      : [planUserEdit(table, source.id, {mergedIntoId: target.id})],
  );
}

export function addRandomConcert({database, random, journal, nowMs}) {
  return createConcert(database, buildRandomInput(random, journal), nowMs);
}

function importConcerts({database, random, journal, nowMs}) {
  const inputs = range(3).map(() => buildRandomInput(random, journal));
  const importJobId = createRandomId();
  return writeChanges(database, nowMs, async () => {
    const planConcert = await loadConcertPlanner(database, inputs, nowMs);
    return inputs.flatMap(input => planConcert(input, importJobId).changes);
  });
}

/** Each takes the context that `performEdit` builds. */
export const USER_OPERATIONS = [
  addRandomConcert,
  importConcerts,
  context => submitForm(context, {date: pickDate(context.random)}),
  context => submitForm(context, {venue: pickVenue(context.random)}),
  context => submitForm(context, {lineup: pickLineup(context.random)}),
  context =>
    submitForm(context, {
      lineup: [context.random.pickItem(context.concert.lineup)],
    }),
  context =>
    mergeInto(
      context,
      'artists',
      context.concert.headliner,
      context.otherConcert.headliner,
    ),
  context =>
    mergeInto(
      context,
      'venues',
      context.concert.venue,
      context.otherConcert.venue,
    ),
  ({database, concert, nowMs}) =>
    editConcertFields(
      database,
      concert.id,
      {favourite: !concert.favourite},
      nowMs,
    ),
  ({database, concert, nowMs}) => deleteConcert(database, concert.id, nowMs),
  ({database, concert, nowMs}) => restoreConcert(database, concert.id, nowMs),
  ...CONTENT_OPERATIONS,
];

export function locateVenue({database, random, concert, nowMs}) {
  const timezone = random.pickItem(TIMEZONES);
  return writeChanges(database, nowMs, () => [
    planAutomaticEdit('venues', concert.venue.id, {
      lat: random.pickInteger(90),
      lng: random.pickInteger(180),
      locationPrecision: 'city',
      timezone,
    }),
    planAutomaticEdit(
      'concerts',
      concert.id,
      changeScheduleTimezone(concert, timezone),
    ),
  ]);
}
