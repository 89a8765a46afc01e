import fc from 'fast-check';
import {parseQuestion} from './parseQuestion';

const PROPERTY_OPTIONS = {seed: 7, numRuns: 500};

function parseQuestionText(question, artistNames = []) {
  const diaryNames = artistNames.map(name => ({kind: 'artist', name}));
  return parseQuestion({question, today: '2025-06-11', diaryNames});
}

test.each([
  ['What was my first show?', {intent: 'list', selection: 'first'}],
  ['my last 3 gigs', {selection: 'last', limit: 3}],
  ['whats my next gig', {selection: 'next', status: 'upcoming'}],
  [
    'How many shows last year?',
    {
      intent: 'count',
      selection: null,
      fromDate: '2024-01-01',
      toDate: '2024-12-31',
    },
  ],
  ['Who have I seen most?', {intent: 'mostSeen', subject: 'artists'}],
  ['top 5 venues', {intent: 'mostSeen', subject: 'venues', limit: 5}],
  ['best gig of 2019', {selection: 'bestRated', fromDate: '2019-01-01'}],
  ['How much have I spent?', {intent: 'spending'}],
  ['shows rated more than 3 stars', {minRating: 4, maxRating: null}],
  ['shows in March', {month: 3, fromDate: null}],
  ['a gig on 14 February?', {monthDay: '02-14', fromDate: null}],
  ['Have I ever been to a gig on Halloween?', {monthDay: '10-31'}],
  ['gigs last Halloween', {monthDay: null, fromDate: '2024-10-31'}],
  ['gigs on Friday 14 February', {monthDay: null, fromDate: '2025-02-14'}],
  ['gigs since 14 February', {monthDay: null, fromDate: '2025-02-14'}],
  ['gigs on a Friday', {weekday: 5, fromDate: null}],
  ['my favourite shows', {isFavouriteOnly: true}],
  ['which gigs did I miss', {status: 'missed'}],
  ['Do I have any gigs this week?', {status: 'upcoming'}],
  ['gigs this year', {status: 'attendedOrUpcoming'}],
  ['How many gigs this year?', {status: 'attended'}],
  ['Which venue do I visit most?', {status: 'attended'}],
  ['gigs from 2019 to now', {fromDate: '2019-01-01', toDate: null}],
  ['gigs by 2019', {fromDate: null, toDate: '2019-12-31'}],
  ['gigs over the past year', {fromDate: '2024-06-11'}],
  ['gigs two weeks ago', {fromDate: '2025-05-25', toDate: '2025-05-31'}],
  ['Have I been to a gig recently?', {selection: 'last'}],
  ['Did I rate any gigs?', {minRating: 1}],
  ['whats left this year', {status: 'upcoming'}],
  ['what was I doing on 3 June 2023', {fromDate: '2023-06-03'}],
  ['total spent', {intent: 'spending'}],
  ['my second to last show', {selection: 'last', position: 2}],
])('reads "%s"', (question, expectedQuery) => {
  expect(parseQuestionText(question)).toMatchObject({
    names: [],
    ...expectedQuery,
  });
});

test.each([
  'first aid kit',
  'the who',
  'the 1975',
  'taking back sunday',
  'best coast',
  'no doubt',
  '!!!',
])('reads no keyword inside the diary name "%s"', name => {
  expect(parseQuestionText(`have i seen ${name}`, [name])).toEqual({
    ...parseQuestionText('have i seen anyone'),
    names: [
      {
        spellings: [name],
        kinds: ['artist'],
        isGuess: false,
        isExcluded: false,
        isAlternative: false,
        role: null,
      },
    ],
  });
});

test.each([
  'and in 2019?',
  'When did I last see them?',
  'What was my second venue?',
  'Which venue had the most bands?',
  'average spend per year',
  'Who is Taylor Swift?',
  'What is the best venue?',
  'How many outdoor gigs have I been to?',
  'how are you?',
  'Were all my gigs in Leeds?',
  'Was Blur my first gig?',
  'Have I ever been to a gig on 4-6 May?',
  'How many gigs over 5 years ago?',
  'How many gigs in 2016-19?',
  'How many gigs after 2016 until 2019?',
  'What did I see this time last year?',
  'What was my next gig after 2019?',
  "What is the most I've spent in a year?",
  'Who have I spent the most on?',
  'How many nights did I spend at Paradiso?',
  'Mark Blur as missed',
])('cannot read "%s"', question => {
  expect(parseQuestionText(question)).toBeNull();
});

test.each([
  ['en-GB', '2019-04-03'],
  ['en-US', '2019-03-04'],
])('reads 03/04/2019 in the locale %s as %s', (locale, fromDate) => {
  expect(
    parseQuestion({
      question: 'gigs on 03/04/2019',
      today: '2025-06-11',
      locale,
      diaryNames: [],
    }),
  ).toMatchObject({fromDate});
});

describe('properties', () => {
  const getName = (query, kind) =>
    query.names
      .find(({kinds}) => kinds[0] === kind)
      ?.spellings[0].toLowerCase();
  const CONDITIONS = [
    {text: 'in Leeds', isKept: query => getName(query, 'city') === 'leeds'},
    {
      text: 'at Paradiso',
      isKept: query => getName(query, 'venue') === 'paradiso',
    },
    {text: 'with Sam', isKept: query => getName(query, 'companion') === 'sam'},
    {
      text: 'in 2019',
      isKept: query =>
        query.fromDate === '2019-01-01' && query.toDate === '2019-12-31',
    },
    {text: 'on a Friday', isKept: query => query.weekday === 5},
    {
      text: 'rated 4 stars',
      isKept: query => query.minRating === 4 && query.maxRating === 4,
    },
  ];
  const openings = fc.constantFrom(
    'How many shows',
    'When did I last see Blur',
    'List my gigs',
    'Who did I see most',
  );
  const casings = fc.constantFrom(
    String,
    text => text.toLowerCase(),
    text => text.toUpperCase(),
  );
  const buildQuestion = (opening, conditions) =>
    [opening, ...conditions.map(({text}) => text)].join(' ');

  test('keeps every condition, in any order and case', () => {
    fc.assert(
      fc.property(
        openings,
        fc.shuffledSubarray(CONDITIONS),
        casings,
        (opening, conditions, applyCase) => {
          const query = parseQuestionText(
            applyCase(buildQuestion(opening, conditions)),
          );

          expect(conditions.filter(({isKept}) => !isKept(query))).toEqual([]);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('never ignores an unknown word', () => {
    fc.assert(
      fc.property(
        openings,
        fc.shuffledSubarray(CONDITIONS),
        fc.nat(20),
        (opening, conditions, index) => {
          const query = parseQuestionText(
            buildQuestion(opening, conditions)
              .split(' ')
              .toSpliced(index, 0, 'zorb')
              .join(' '),
          );

          expect(JSON.stringify(query)).toMatch(/^null$|zorb/);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('does not throw on any text', () => {
    fc.assert(
      fc.property(
        openings,
        fc.string({unit: 'binary', maxLength: 40}),
        (opening, text) => {
          expect(() =>
            parseQuestionText(`${opening} ${text}`, [text]),
          ).not.toThrow();
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
