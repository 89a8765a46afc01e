import {createMemoryDatabase} from '../../../../dev/database/createMemoryDatabase';
import {addConcerts} from '../../../../test/builders/addConcerts';
import {selectTicketMatch} from './selectTicketMatch';

const CONCERT = {
  artists: ['Glass Harbour'],
  venue: {name: 'The Granary'},
  date: '1996-06-14',
};

/** Returns the date of the matched concert, and whether the match is confident. */
async function matchPrintedText(
  {printedText, date, isDateUncertain},
  ...concerts
) {
  const database = await createMemoryDatabase();
  await addConcerts(database, ...concerts);
  const ticket = {
    printedText,
    values: {date},
    uncertainFields: isDateUncertain ? ['date'] : [],
  };
  const match = await selectTicketMatch(database, ticket, Date.now());
  return match && [match.concert.localDate, match.isConfident];
}

test('matches a misread artist on the same date', async () => {
  const ticket = {printedText: 'GLA55 HARBQUR', date: '1996-06-14'};

  expect(await matchPrintedText(ticket, CONCERT)).toEqual(['1996-06-14', true]);
});

test('matches the venue and date when the artist has faded', async () => {
  const ticket = {printedText: 'AT THE GRANARY', date: '1996-06-14'};

  expect(await matchPrintedText(ticket, CONCERT)).toEqual(['1996-06-14', true]);
});

test('matches a day whose year was guessed', async () => {
  const ticket = {
    printedText: 'GLASS HARBOUR',
    date: '2024-06-14',
    isDateUncertain: true,
  };

  expect(await matchPrintedText(ticket, CONCERT)).toEqual(['1996-06-14', true]);
});

test('matches a concert that the diary knows only by its year', async () => {
  const ticket = {printedText: 'GLASS HARBOUR', date: '1996-06-14'};

  expect(await matchPrintedText(ticket, {...CONCERT, date: '1996'})).toEqual([
    '1996-01-01',
    true,
  ]);
});

test('picks the right night of a residency', async () => {
  const ticket = {
    printedText: 'GLASS HARBOUR\nTHE GRANARY',
    date: '1996-06-15',
  };

  expect(
    await matchPrintedText(ticket, CONCERT, {...CONCERT, date: '1996-06-15'}),
  ).toEqual(['1996-06-15', true]);
});

test('only suggests a concert when no date was read', async () => {
  expect(
    await matchPrintedText(
      {printedText: 'GLASS HARBOUR\nTHE GRANARY'},
      CONCERT,
    ),
  ).toEqual(['1996-06-14', false]);
});

test('only suggests a concert that shares nothing but the date', async () => {
  expect(
    await matchPrintedText(
      {printedText: 'TIN FOIL', date: '1996-06-14'},
      CONCERT,
    ),
  ).toEqual(['1996-06-14', false]);
});

test('matches nothing when a legible date differs', async () => {
  const ticket = {
    printedText: 'GLASS HARBOUR\nTHE GRANARY',
    date: '1998-03-02',
  };

  expect(await matchPrintedText(ticket, CONCERT)).toBeUndefined();
});
