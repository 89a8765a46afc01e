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
])('reads the artists of "%s"', async (text, expectedArtists) => {
  expect((await readDescription(text)).artists).toEqual(expectedArtists);
});

test.each([
  ['Saw Blur at an arena in Leeds', null, 'Leeds'],
  ['saw blur at the old granary norwich', 'Old Granary', 'Norwich'],
  ['blur paradiso amsterdam', 'Paradiso', 'Amsterdam'],
  ['Blur, Old Granary, Norwich', 'Old Granary', 'Norwich'],
  ['Saw Blur in Germany', null, null],
  ['Saw Blur in the rain', null, null],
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

test('reads a numeric date month first in a US city', async () => {
  expect(
    (await readDescription('Saw Wilco in Chicago on 03/04/2019')).date,
  ).toBe('2019-03-04');
});

test('marks an unknown lower-case artist as uncertain', async () => {
  expect(
    (await readDescription('saw glass harbour in leeds')).uncertainFields,
  ).toEqual(['lineup']);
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
