import {randomUUID} from 'node:crypto';
import {Pool} from 'pg';
import {inject} from 'vitest';
import {layOutEmail} from '../../tickets/layOutEmail';
import {readPrintedText} from './readPrintedText';

const pool = new Pool({connectionString: inject('databaseUrl'), max: 1});
afterAll(() => pool.end());

function readBoxes(boxes) {
  return readPrintedText(pool, boxes, {
    userId: randomUUID(),
    today: '2025-06-11',
  });
}

/** Reads recognised lines in one column. A line is its text, or an object that also sets other parts of a `TextBox`. */
function readLines(...lines) {
  let bottom = 0;
  return readBoxes(
    lines.map(line => {
      const box = {
        height: 30,
        ...(typeof line === 'string' ? {text: line} : line),
      };
      bottom += 1.2 * box.height;
      const width = 0.6 * box.height * box.text.length;
      return {
        alternatives: [],
        confidence: 0.98,
        x: 600,
        y: bottom - box.height / 2,
        width,
        ...box,
      };
    }),
  );
}

function readEmailLines(...lines) {
  return readBoxes(layOutEmail(lines.join('\n')));
}

describe('lineup', () => {
  test('takes the largest line as the headliner', async () => {
    const facts = await readLines(
      'One night only',
      {text: 'GLASS HARBOUR', height: 90},
      'plus Tin Foil',
    );

    expect(facts.artists).toEqual(['Glass Harbour', 'Tin Foil']);
  });

  test('does not take a promoter in large type as the headliner', async () => {
    const facts = await readLines(
      {text: 'NIGHT SHIFT', height: 90},
      'presents',
      'Glass Harbour',
    );

    expect(facts.artists).toEqual(['Glass Harbour']);
  });

  test('joins a name that wraps onto a second line', async () => {
    const facts = await readLines(
      {text: 'GLASS', height: 90},
      {text: 'HARBOUR', height: 90},
    );

    expect(facts.artists).toEqual(['Glass Harbour']);
  });

  test('keeps a comma inside a headline', async () => {
    expect((await readLines('QUILL, MARSH & FINCH')).artists).toEqual([
      'Quill, Marsh & Finch',
    ]);
  });

  test('keeps a backing band with its singer', async () => {
    expect((await readLines('ADA QUILL', '& THE INKWELLS')).artists).toEqual([
      'Ada Quill & the Inkwells',
    ]);
  });

  test('ignores a code in the side column of a stub', async () => {
    const facts = await readLines(
      {text: 'ORCHB', x: 60, height: 45},
      'GLASS HARBOUR',
      'FRI JUN 14, 1996',
    );

    expect(facts.artists).toEqual(['Glass Harbour']);
  });

  test('corrects a misread known artist, as a guess', async () => {
    expect(
      await readLines({text: 'RADIOHEHD', confidence: 0.85}),
    ).toMatchObject({
      artists: ['Radiohead'],
      uncertainFields: ['lineup'],
    });
  });
});

describe('venue', () => {
  test('finds an unknown venue by the city after it', async () => {
    const facts = await readLines(
      {text: 'Glass Harbour', height: 90},
      'The Granary, Norwich',
    );

    expect(facts).toMatchObject({venue: 'The Granary', city: 'Norwich'});
  });

  test('finds an unknown venue by the address below it', async () => {
    const facts = await readLines(
      {text: 'GLASS HARBOUR', height: 50},
      'RUSTY ANCHOR',
      '210 E. 5TH',
    );

    expect(facts.venue).toBe('Rusty Anchor');
  });
});

describe('date', () => {
  test.each([
    ['FRI0CT12,1990 8:PM', '1990-10-12'],
    ["SAT MAR. 8 '97 8PM", '1997-03-08'],
    ['Viernes 14 de junio de 2024', '2024-06-14'],
    ['MAR 14 JUN 2022', '2022-06-14'],
    ['Samstag, 14. März 2020, 20 Uhr', '2020-03-14'],
    ['Jeudi 1er août 2019 à 20h30', '2019-08-01'],
    ['21.08.2023', '2023-08-21'],
    ['05/23/2025', '2025-05-23'],
    ['Mon 03/04/2019', '2019-03-04'],
    ['Wed 03/04/2019', '2019-04-03'],
  ])('reads %s', async (text, expected) => {
    const facts = await readLines(text);

    expect(facts.date).toBe(expected);
    expect(facts.uncertainFields).not.toContain('date');
  });

  test.each([
    ['Friday 14 June', '2024-06-14'],
    ['22 OCTOBER 20:00', '2025-10-22'],
    ['Sa 12.07.', '2025-07-12'],
    ['03/04/2019', '2019-04-03'],
    ['Monday 14 June 2024', '2024-06-14'],
  ])('highlights %s', async (text, expected) => {
    const facts = await readLines(text);

    expect(facts.date).toBe(expected);
    expect(facts.uncertainFields).toContain('date');
  });

  test("takes a missing year from the tour's name", async () => {
    expect((await readLines('LOW TIDE TOUR 2009', '28 JUNE')).date).toBe(
      '2009-06-28',
    );
  });

  test('reads a month without a day', async () => {
    expect((await readLines('JUNE 2019')).date).toBe('2019-06');
  });

  test('reads a date on stacked lines', async () => {
    expect((await readLines('14', 'JUNIO', '2019')).date).toBe('2019-06-14');
  });

  test.each(['Order date', 'Original date'])('ignores "%s"', async label => {
    const facts = await readLines(`${label}: Tue 2 Jan 2024`, '14 June 2024');

    expect(facts.date).toBe('2024-06-14');
  });
});

describe('details', () => {
  test.each([
    'Doors 7pm / Show 8:30pm',
    'Einlass: 19 Uhr, Beginn: 20.30 Uhr',
    'Apertura de puertas 19:00 h. Inicio 20:30 h',
  ])('tells the doors from the start in %s', async text => {
    expect(await readLines(text)).toMatchObject({
      doorsTime: '19:00',
      startTime: '20:30',
    });
  });

  test('takes the price of one ticket, not a fee or the total', async () => {
    const facts = await readEmailLines(
      'Service fee $40.00',
      '2 x GA at $35.00 each',
      'Total $110.00',
    );

    expect(facts.price).toEqual({amount: 35, currency: 'USD'});
  });
});

describe('emails', () => {
  test.each([
    'Subject: Your tickets for Glass Harbour at The Granary',
    "You're going to see Glass Harbour at The Granary!",
    'Subject: Fwd: Order confirmation: Glass Harbour @ The Granary',
  ])('reads %s', async text => {
    expect(await readEmailLines(text)).toMatchObject({
      artists: ['Glass Harbour'],
      venue: 'The Granary',
    });
  });

  test('ignores the headers of a forwarded message', async () => {
    const facts = await readEmailLines(
      '> From: Gigbox <orders@example.com>',
      '> Date: Wed, 3 Jan 2024 at 10:02',
      '> To: Robin Example <robin@example.com>',
      '> Gigbox',
      '> Robin Example',
      '> Glass Harbour',
      '> 14 June 2024',
    );

    expect(facts).toMatchObject({
      artists: ['Glass Harbour'],
      venue: null,
      date: '2024-06-14',
      startTime: null,
      companions: [],
    });
  });

  test('reads the concert above a list of 8,000 names', async () => {
    const facts = await readEmailLines(
      'Event: Glass Harbour',
      ...Array(100).fill('Q,X,'.repeat(40)),
    );

    expect(facts.artists).toEqual(['Glass Harbour']);
  });

  test('ignores the artists that an email advertises', async () => {
    const facts = await readEmailLines(
      'Glass Harbour',
      'The Granary, Norwich',
      '14 June 2024',
      'You might also like',
      'Radiohead',
      'Sat 3 Aug 2024',
    );

    expect(facts).toMatchObject({
      artists: ['Glass Harbour'],
      date: '2024-06-14',
    });
  });
});
