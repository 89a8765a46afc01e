import {parseSetlistText} from '@stublight/domain/setlists/parseSetlistText';
import {createMemoryDatabase} from '../../../../dev/database/createMemoryDatabase';
import {parseQuestion} from '../../../../server/src/assistant/builtIn/questions/parseQuestion';
import {addConcerts} from '../../../../test/builders/addConcerts';
import {planSetlistCreation} from '../../../database/mutations/setlistChanges';
import {writeChanges} from '../../../database/mutations/writeChanges';
import {selectConcert} from '../../../database/queries/concertQueries';
import {createFormatters} from '../../../i18n/createFormatters';
import {selectDiaryNames} from '../queries/selectDiaryNames';
import {answerHistoryQuery} from './answerHistoryQuery';
import {removeEmphasis} from './emphasis';

const PARADISO = {name: 'Paradiso', city: 'Amsterdam', country: 'Netherlands'};
const formatters = createFormatters({locale: 'en-GB', uses24HourClock: true});

let database;
let concertIds;

beforeAll(async () => {
  database = await createMemoryDatabase();
  concertIds = await addConcerts(
    database,
    {
      artists: ['Big Thief'],
      date: '2017-05',
      rating: 4,
      companions: ['Sam Jones'],
    },
    {
      artists: ['Big Thief', 'Tin Foil'],
      date: '2019-03-29',
      rating: 5,
      priceMinorUnits: 1800,
      currency: 'GBP',
    },
    {
      artists: ['Big Thief'],
      date: '2023-04-11',
      venue: PARADISO,
      priceMinorUnits: 3250,
      currency: 'EUR',
    },
    {artists: ['Big Thief'], date: '2024-01-05', status: 'missed'},
    {
      artists: ['Florence + the Machine'],
      date: '2010-06-25',
      festivalName: 'Glastonbury',
    },
    {
      artists: ['Queens of the Stone Age'],
      date: '2002-11-01',
      venue: {name: 'Café de Paris', city: 'London'},
    },
    {artists: ['Big Thief'], date: '2025-09-05', venue: PARADISO},
  );
  await addSetlist(concertIds[1], 'Not');
  await addSetlist(concertIds[2], 'Not\nShark Smile');
});

async function addSetlist(concertId, text) {
  const {headliner} = await selectConcert(database, concertId, Date.now());
  await writeChanges(database, Date.now(), () =>
    planSetlistCreation(concertId, headliner.id, parseSetlistText(text)),
  );
}

async function askQuestion(question) {
  const diaryNames = await selectDiaryNames(database, question);
  const query = parseQuestion({question, today: '2025-06-11', diaryNames});
  const answer = await answerHistoryQuery(query, {
    database,
    formatters,
    nowMs: Date.UTC(2025, 5, 11),
  });
  return {...answer, text: removeEmphasis(answer.text)};
}

test.each([
  [
    'When did I last see Big Thief?',
    'You last saw Big Thief on 11 April 2023 at Paradiso, Amsterdam. It was your 3rd time.',
  ],
  [
    'When did I first see Big Thief?',
    'You first saw Big Thief in May 2017 at Brudenell Social Club, Leeds.',
  ],
  [
    'whats my next gig',
    'Your next show is Big Thief at Paradiso, Amsterdam on 5 September 2025.',
  ],
  [
    'how many times have i seen big thief in leeds',
    "You've seen Big Thief 2 times in Leeds.",
  ],
  ['how many shows at paradisso', "You've been to 1 show at Paradiso."],
  [
    'how many times have i heard not',
    "You've been to 2 shows with “Not” in the setlist.",
  ],
  [
    'Did Big Thief ever play "Shark Smile"?',
    "Yes. You've seen Big Thief 1 time with “Shark Smile” in the setlist. It was at Paradiso, Amsterdam on 11 April 2023.",
  ],
  ['Which song have I heard most?', 'Your top song is Not, with 2 shows.'],
  ['who opened for big thief', 'Tin Foil opened for Big Thief.'],
  ['Who did Tin Foil support?', 'Tin Foil supported Big Thief.'],
  [
    'When is the Big Theif gig?',
    "You're seeing Big Thief at Paradiso, Amsterdam on 5 September 2025.",
  ],
  [
    'Paradiso gigs',
    'You have 2 past and upcoming shows at Paradiso. 1 is still to come.',
  ],
  [
    'my worst Tin Foil show',
    'Your lowest-rated show by Tin Foil was at Brudenell Social Club, Leeds on 29 March 2019. You gave it 5 stars.',
  ],
  [
    'What was my 3rd gig?',
    'Your 3rd show was Big Thief at Brudenell Social Club, Leeds in May 2017.',
  ],
  [
    'Who have I seen more than once?',
    "You've seen 1 artist at least 2 times: Big Thief.",
  ],
  [
    'Who have I not seen since 2002?',
    "You've seen 1 artist, but not from 1 January 2003 on: Queens of the Stone Age.",
  ],
  [
    'Who did I first see in 2019?',
    "You've seen 1 artist for the first time in 2019: Tin Foil.",
  ],
  [
    'longest gap between shows',
    'Your longest gap between shows is 2,793 days, from 1 November 2002 to 25 June 2010.',
  ],
  [
    'How long until Big Thief?',
    "Your next show by Big Thief is at Paradiso, Amsterdam on 5 September 2025. That's in 86 days.",
  ],
  [
    'my average rating',
    'Your average rating is 4.5 stars, over 2 shows. 3 other shows have no rating.',
  ],
  [
    'average ticket price in Leeds',
    'You paid £18 on average, over 1 show in Leeds. 2 other shows have no price.',
  ],
  [
    'shows per month in 2019',
    'You average 0.08 a month: 1 show in 2019, over the 12 months from January 2019 to December 2019.',
  ],
  [
    'How many hours in 2019?',
    "That's 3 hours of live music, over 1 show in 2019. A show without an end time counts as 3 hours.",
  ],
  ['How many festivals?', "You've made 1 visit to 1 festival."],
  ['How many shows outside Leeds?', "You've been to 2 shows outside Leeds."],
  [
    'How many shows in London or Amsterdam?',
    "You've been to 2 shows in London or in Amsterdam.",
  ],
  [
    'How many shows in 2002 or 2019?',
    "You've been to 2 shows in 2002 or in 2019.",
  ],
  ['my best show in London', 'I found 1 show in London, but no ratings.'],
  [
    'Did I see anyone in 2024?',
    'No matching concerts found. You have 1 missed show in 2024.',
  ],
  [
    'my best show',
    'Your best-rated show was Big Thief at Brudenell Social Club, Leeds on 29 March 2019. You gave it 5 stars.',
  ],
  [
    'Which show was the most expensive?',
    'These 2 shows are your most expensive in their currency. They cost €32.50, £18.',
  ],
  ['How many shows did I miss?', 'You have 1 missed show.'],
  ['Who have I seen most?', 'Your top artist is Big Thief, with 3 shows.'],
  [
    'Who did I see in 2019?',
    "You've seen 2 artists in 2019: Big Thief, Tin Foil.",
  ],
  [
    'Have I seen Thief in 2023?',
    "You've seen Big Thief 1 time in 2023. It was at Paradiso, Amsterdam on 11 April 2023.",
  ],
  ['how many shows on 29 March', "You've been to 1 show on 29 Mar."],
  ['how many shows with sam', "You've been to 1 show with Sam Jones."],
  ['how many shows at glastonbury', "You've been to 1 show at Glastonbury."],
  [
    'how many gigs at the brudenell',
    "You've been to 3 shows at Brudenell Social Club.",
  ],
  [
    'how often have i seen florence and the machine',
    "You've seen Florence + the Machine 1 time.",
  ],
  [
    'How much have I spent on Big Thief?',
    'You spent €32.50 + £18 on 2 shows by Big Thief. 1 other show has no price.',
  ],
])('answers "%s"', async (question, expectedText) => {
  expect((await askQuestion(question)).text).toBe(expectedText);
});

test('cites the counted concerts, the latest first', async () => {
  const answer = await askQuestion('How many times have I seen Big Thief?');

  expect(answer.citedConcertIds).toEqual([
    concertIds[2],
    concertIds[1],
    concertIds[0],
  ]);
});

test.each([
  'Have I seen Metallica?',
  'Have I seen Queen?',
  'Have I seen The Machines?',
  'Did I see Big Thief in London?',
  'How many shows in Paris?',
  'How many shows in 1999?',
])('finds no match for "%s"', async question => {
  expect(await askQuestion(question)).toEqual({
    text: 'No matching concerts found.',
    citedConcertIds: [],
  });
});

test.each([
  'how many times have i seen big thief sober',
  'Delete my Big Thief gig',
  'HOW MANY GIGS DID I HATE',
])('declines "%s", whose unknown word is no name', async question => {
  expect(await askQuestion(question)).toEqual({
    text: expect.stringContaining("I couldn't understand"),
    citedConcertIds: [],
  });
});

test('selects only the diary names that the question holds', async () => {
  expect(await selectDiaryNames(database, 'big thief at paradiso?')).toEqual([
    {kind: 'artist', name: 'Big Thief'},
    {kind: 'venue', name: 'Paradiso'},
  ]);
});
