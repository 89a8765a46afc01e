import {randomUUID} from 'node:crypto';
import {Pool} from 'pg';
import {inject} from 'vitest';
import {loadKnownNames} from '../concerts/loadKnownNames';
import {tokenizeSentence} from '../text/sentence';
import {parsePrintedText} from './parsePrintedText';

const pool = new Pool({connectionString: inject('databaseUrl'), max: 1});
afterAll(() => pool.end());

/** A line is its text, or an object that also sets `height` or `confidence`. */
async function parseLines(...lineInputs) {
  const lines = lineInputs.map(line => ({
    height: 30,
    confidence: 95,
    ...(typeof line === 'string' ? {text: line} : line),
  }));
  const sentence = tokenizeSentence(lines.map(line => line.text).join('\n'));
  const knownNames = await loadKnownNames(pool, randomUUID(), sentence);
  return parsePrintedText(lines, {sentence, knownNames, today: '2025-06-11'});
}

test('takes the largest line as the headliner', async () => {
  const facts = await parseLines(
    'One night only',
    {text: 'GLASS HARBOUR', height: 90},
    'plus Tin Foil',
  );

  expect(facts.artists).toEqual(['Glass Harbour', 'Tin Foil']);
});

test('does not take a promoter in large type as the headliner', async () => {
  const facts = await parseLines(
    {text: 'NIGHT SHIFT', height: 90},
    'presents',
    'Glass Harbour',
  );

  expect(facts.artists).toEqual(['Glass Harbour']);
});

test('joins a name that wraps onto a second line', async () => {
  const facts = await parseLines(
    {text: 'GLASS', height: 90},
    {text: 'HARBOUR', height: 90},
  );

  expect(facts.artists).toEqual(['Glass Harbour']);
});

test('finds an unknown venue by the city after it', async () => {
  const facts = await parseLines(
    {text: 'Glass Harbour', height: 90},
    'The Granary, Norwich',
  );

  expect(facts).toMatchObject({venue: 'The Granary', city: 'Norwich'});
});

test('settles a missing year by the weekday', async () => {
  expect((await parseLines('Friday 14 June')).date).toBe('2024-06-14');
});

test('ignores the date of the order', async () => {
  expect(
    (await parseLines('Order date: 2 Jan 2024', '14 June 2024')).date,
  ).toBe('2024-06-14');
});

test('marks a barely legible artist as uncertain', async () => {
  expect(
    (await parseLines({text: 'GLASS HARB0UR', confidence: 60})).uncertainFields,
  ).toEqual(['lineup']);
});
