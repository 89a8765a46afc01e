import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {Pool} from 'pg';
import {inject} from 'vitest';
import {concertFactsSchema} from '../../AssistantProvider';
import {createBuiltInProvider} from '../createBuiltInProvider';

const pool = new Pool({connectionString: inject('databaseUrl'), max: 1});
afterAll(() => pool.end());

function readDescription(text) {
  return createBuiltInProvider(pool).readDescription(text, {
    userId: randomUUID(),
    today: '2025-06-11',
  });
}

test.each([
  ['Saw two bands in Leeds', []],
  ['saw a jazz trio in leeds', []],
  ['saw the 1975 in leeds', ['The 1975']],
  ['saw gerard way in leeds', ['Gerard Way']],
  ['saw the wanted in leeds', ['The Wanted']],
  ['saw glass harbour and tin foil in leeds', ['Glass Harbour', 'Tin Foil']],
  ['Saw Nina and the Night Owls in Leeds', ['Nina and the Night Owls']],
  ['saw panic at the disco in leeds', ['Panic! at the Disco']],
  ['Tin Foil opened for Glass Harbour in Leeds', ['Glass Harbour', 'Tin Foil']],
  [
    'Saw Tin Foil supporting Glass Harbour in Leeds',
    ['Glass Harbour', 'Tin Foil'],
  ],
  ['Saw Glass Harbour with Sam in Leeds', ['Glass Harbour']],
  ['Live Nation presents Glass Harbour in Leeds', ['Glass Harbour']],
  ['I was at the Blur gig in Leeds', ['Blur']],
  ['QXO at the Granary', ['QXO']],
  ['Saw Chased by Herons at the Granary', ['Chased by Herons']],
  ['Saw Blur in 2019 with Pulp & Tin Foil', ['Blur', 'Pulp', 'Tin Foil']],
  ['Saw Blur in Leeds. Louder than Oasis.', ['Blur']],
  ['Tin Foil at the Granary. Best night since I saw Oasis.', ['Tin Foil']],
  ['Blur at Paradiso w/ QXO', ['Blur', 'QXO']],
  ['Glass Harbour Live at Paradiso', ['Glass Harbour']],
  ['Blur Granary Park', ['Blur']],
  ['Wanted Oasis tickets, ended up at Blur at Paradiso', ['Blur']],
  ['Blur at Paradiso, Tin Foil also played', ['Blur', 'Tin Foil']],
  ['A present from Mum: Blur, Paradiso', ['Blur']],
  ['saw nine days wander at paradiso', ['Nine Days Wander']],
  ['saw three days tin at paradiso', ['Three Days Tin']],
  ['saw 3 days tin at paradiso', ['3 Days Tin']],
  ['saw the night ferry at paradiso', ['The Night Ferry']],
  ['saw harbour girls in leeds', ['Harbour Girls']],
  ['saw blur and bad herons at paradiso', ['Blur', 'Bad Herons']],
  ['Bad Herons at Paradiso', ['Bad Herons']],
  ['saw tin foil years ago at paradiso', ['Tin Foil']],
  ['saw tin foil two nights running at paradiso', ['Tin Foil']],
  ['saw two djs at paradiso', []],
])('reads the artists of "%s"', async (text, expectedArtists) => {
  expect((await readDescription(text)).artists).toEqual(expectedArtists);
});

test.each([
  ['Saw Blur at an arena in Leeds', null, 'Leeds'],
  ['saw blur at the old granary norwich', 'Old Granary', 'Norwich'],
  ['blur paradiso amsterdam', 'Paradiso', 'Amsterdam'],
  ['Blur, Old Granary, Norwich', 'Old Granary', 'Norwich'],
  [
    'Saw Blur at the Granary in Camden, London, England',
    'The Granary',
    'London',
  ],
  ['Blur at House of Blues in Boston, MA', 'House of Blues', 'Boston'],
  [
    'Drove from Hull to see Blur at the Granary in Leeds',
    'The Granary',
    'Leeds',
  ],
  ['Had lunch at the Crown then saw Blur at the Granary', 'The Granary', null],
  ['Blur at ICA [Setlist](https://example.com/2002/leeds)', 'ICA', null],
  ['Drove all the way to Glastonbury to see Blur', 'Glastonbury', null],
  ['Saw Blur at the Windmill in Brixton', 'The Windmill', 'Brixton'],
  ['Saw Blur in Germany', null, null],
  ['Saw Blur in Wales', null, null],
  ['Saw Blur in the rain', null, null],
  ['Leeds band Tin Foil at the Granary', 'The Granary', null],
  ['saw blur at the night heron in leeds', 'Night Heron', 'Leeds'],
  ['Saw Blur in Paris at La Défense Arena', 'La Défense Arena', 'Paris'],
  ['Saw Blur at Christmas in Leeds', null, 'Leeds'],
  ['Saw Blur at midnight at the Granary', 'The Granary', null],
  ["Saw Blur at Sam's Wedding", "Sam's Wedding", null],
  ["Saw Blur at Sam's Glasgow", "Sam's", 'Glasgow'],
])('reads the venue and city of "%s"', async (text, venue, city) => {
  expect(await readDescription(text)).toMatchObject({venue, city});
});

test('reads the details', async () => {
  const facts = await readDescription(
    'Saw Blur on 8 July 2023, doors 6pm, on stage 8:30pm. Went with Sam and Priya, block 12 row F, £42.50, five stars',
  );

  expect(facts).toMatchObject({
    startTime: '20:30',
    companions: ['Sam', 'Priya'],
    seat: 'Block 12, Row F',
    price: {amount: 42.5, currency: 'GBP'},
    rating: 5,
  });
});

test.each([
  [
    'Blur Long Way Tour at Paradiso',
    {artists: ['Blur'], tourName: 'Long Way Tour'},
  ],
  ['Saw Blur at Paradiso at 8', {venue: 'Paradiso', startTime: '20:00'}],
  ['June 7-8 2014 - Blur at Paradiso', {date: '2014-06-07'}],
  [
    'Saw Blur at Paradiso, so loud! We lost a shoe.',
    {notes: 'So loud! We lost a shoe.'},
  ],
  ['Saw Blur at Paradiso. Went with Sam, £40.', {notes: null}],
  ['Saw Blur, stayed in a five star hotel', {rating: null}],
  ['Saw Blur, 2 stars from Sam but 5 stars from me', {rating: null}],
  ['Saw Blur, best seats I ever had', {seat: null}],
  ['Saw Blur, not with Sam this time', {companions: []}],
  ['Saw Blur and they closed with Sara', {companions: []}],
  ['Saw Blur two nights ago', {date: '2025-06-09'}],
  ['Blur on Monday, sold his ticket for £30', {date: '2025-06-09'}],
  ['Blur on Monday, tickets cost £30', {date: '2025-06-09'}],
  ['Tickets for Blur on Monday', {date: '2025-06-16'}],
])('reads "%s"', async (text, expectedFacts) => {
  expect(await readDescription(text)).toMatchObject(expectedFacts);
});

test.each([
  ["Had tickets for Blur in 2019 but couldn't go", 'missed'],
  ["Didn't get to see Blur at Paradiso", 'missed'],
  ['Blur at Paradiso, was unable to go', 'missed'],
  ['Blur at Paradiso was cancelled', 'cancelled'],
  ['Blur cancelled their gig at Paradiso', 'cancelled'],
  ['Blur in 2019, nearly missed it as the train was cancelled', null],
  ['Missed the support but saw Blur in 2019', null],
  ["Blur at Paradiso. Dad was keen but couldn't go.", null],
  ["Blur at Paradiso. Sam and I couldn't go.", 'missed'],
  ['Saw Blur in 2019 after the 2018 show was cancelled', null],
  ['Blur at Paradiso, had tickets but had flu', 'missed'],
  ['Bought tickets for Blur in 2019 but had to work', 'missed'],
  ['Was going to see Blur in 2019 but the car broke down', 'missed'],
  ['Blur in 2019, too ill to go', 'missed'],
  ['Had tickets for Blur in 2019 but Sam had flu', null],
  ['Had tickets for Blur in 2019 but had flu, went anyway', null],
  ['Had tickets for Blur in 2019, had flu but it was amazing', null],
  ['Had tickets for Blur in 2019 but got upgraded', null],
  ['Blur at Paradiso, had flu', null],
  ['Had tickets for Blur in 2019 but forgot my earplugs', null],
  ['Bought tickets for Blur in 2019, sick gig', null],
  ['Blur at Paradiso, should have stayed home', null],
  ['Blur at Paradiso. Tom was ill so I sold his ticket.', null],
  ['Blur at Paradiso. I was ill so I sold my ticket.', 'missed'],
])('reads the status of "%s" as %s', async (text, expectedStatus) => {
  expect((await readDescription(text)).status).toBe(expectedStatus);
});

test.each([
  ['Saw Glass Harbour at Paradiso in Amsterdam on 4 May 2024', []],
  ['Drove from York to see Blur in Leeds', ['venue']],
  ['Saw Glass Harbour in Leeds', ['lineup']],
  ['saw glass harbour at paradiso', ['lineup']],
  ['Saw Blur in Leeds. A beer was £7.', ['priceMinorUnits']],
  ['Got a £30 taxi to see Blur', ['priceMinorUnits']],
  ['Paid £90 for two tickets to see Blur', ['priceMinorUnits']],
  ['Paid £45 each for two tickets to see Blur', []],
  ['Saw Blur and got home at 2am', ['startTime']],
  ['Sold a ticket to Sam, Blur at Paradiso', ['lineup']],
  ['Saw Blur in 2005 I think', ['date']],
  ['Saw Blur on 4 or 5 May 2019', ['date']],
  ['Saw Blur on 31 June 2019', ['date']],
  ['Saw Pulp at Glastonbury', []],
  ['Saw Pulp during Glastonbury', ['venue', 'festivalName']],
  ['Dentist at 3pm', ['lineup']],
  ['Team Meeting at Head Office', ['lineup']],
  ['Football at Wembley Stadium', ['lineup']],
  ['Glass Harbour at Paradiso', []],
  ['Glass Harbour at the Granary in Leeds', []],
  ['saw blur at paradiso with qxo', ['lineup']],
  ['Saw Nina Harbour (Pulp) at Paradiso', ['lineup']],
  ['Saw Nina Harbour of Pulp at Paradiso', ['lineup']],
  ['Saw Blur, Pulp were in the crowd', ['lineup']],
  ['Saw Blur, Pulp, Suede at Paradiso', []],
  ['Saw Blur, July 24', ['date']],
  ['Saw Blur, July 24th', []],
  ['Blur at Paradiso, long after I first saw them in 2013', ['date']],
])('highlights in "%s" the fields %j', async (text, expectedFields) => {
  expect((await readDescription(text)).uncertainFields).toEqual(expectedFields);
});

test.each([
  'The day after Glastonbury I saw Pulp in Leeds',
  'The day after Glastonbury Pulp played in Leeds',
  'The day after we got back from Glastonbury we saw Pulp in Leeds',
  'The night before Oasis we saw Pulp in Leeds',
  'Saw Pulp in Leeds, two weeks after their Glastonbury set',
  'Saw Pulp in Leeds on the way to Glastonbury',
  'Saw Pulp in Leeds, same weekend as Glastonbury',
  'Saw Pulp in Leeds, as good as Glastonbury',
  'Saw Pulp in Leeds, a warm-up for Glastonbury',
  "Couldn't get Glastonbury tickets so saw Pulp in Leeds",
])('fills no field from the other event in "%s"', async text => {
  expect(await readDescription(text)).toMatchObject({
    artists: ['Pulp'],
    venue: null,
    city: 'Leeds',
    festivalName: null,
  });
});

test.each([
  ['Parking - Hozier', 'Hozier', ['lineup']],
  ['VIP Upgrade: Glass Harbour', 'Glass Harbour', ['lineup']],
  ['Summer Nights - Blur', 'Blur', ['lineup']],
  ['Glass Harbour - Long Way Home', 'Glass Harbour', ['lineup']],
  ['Blur - Long Way Home', 'Blur', []],
])(
  'reads the event "%s" of an email as %s',
  async (title, artist, uncertainFields) => {
    const facts = await readDescription(
      `From: Box Office\nSubject: Your order\nEvent: ${title}\nVenue: Paradiso\nDate: 7 July 2025`,
    );

    expect(facts).toMatchObject({artists: [artist], uncertainFields});
  },
);

test.each([
  'Blur at Paradiso was amazing',
  'Saw Blur at Paradiso in the pouring rain',
  'Saw Blur at Paradiso with Sam, who lost a shoe',
  'Saw Blur at Paradiso and cried',
  'After a long trip, we saw Blur at Paradiso',
  'My best gig since school was Blur at Paradiso',
])('keeps all of "%s" as the notes, not a fragment', async text => {
  expect((await readDescription(text)).notes).toBe(text);
});

test.each([
  ['Saw Blur at Paradiso and it was amazing', 'It was amazing'],
  ['Saw Blur at Paradiso but the sound was awful', 'The sound was awful'],
  ['Saw Blur on Friday night, so loud', 'So loud'],
  ['Amazing night, Blur at Paradiso', 'Amazing night'],
])(
  'keeps the independent clause of "%s" as the notes',
  async (text, expectedNotes) => {
    expect((await readDescription(text)).notes).toBe(expectedNotes);
  },
);

test('reads a numeric date month first in a US city', async () => {
  expect(
    (await readDescription('Saw Wilco in Chicago on 03/04/2019')).date,
  ).toBe('2019-03-04');
});

test('returns valid facts for any text', async () => {
  const word = fc.oneof(
    fc.constantFrom(
      ...'saw at in the and with tour Blur Leeds 31/02 May 30 £ , . - " 99:99 1975'.split(
        ' ',
      ),
    ),
    fc.string({unit: 'grapheme', maxLength: 4}),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(word, {maxLength: 20}), async words => {
      expect(
        concertFactsSchema.safeParse(await readDescription(words.join(' ')))
          .error,
      ).toBeUndefined();
    }),
    {seed: 7, numRuns: 150},
  );
});
