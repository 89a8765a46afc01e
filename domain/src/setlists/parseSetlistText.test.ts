import fc from 'fast-check';
import {recordSchemas} from '../records/recordSchemas';
import {findSetlistProblem} from './findSetlistProblem';
import {parseSetlistText} from './parseSetlistText';

function parseTitles(text) {
  return parseSetlistText(text).map(song => song.title);
}

test.each([
  'Airbag\nCreep',
  '  Airbag \r\n\r\nCreep\r\n',
  '1. Airbag\n2. Creep',
  '1.Airbag\n2.Creep',
  '1) Airbag\n2) Creep',
  '1 Airbag\n2 Creep',
  '01 - Airbag\n02 - Creep',
  '1\tAirbag\n2\tCreep',
  '7. Airbag\n9. Creep',
  '- Airbag\n• Creep',
  'Set 1:\nAirbag\n-----\nSet 2:\nCreep',
  'Airbag\nPlay Video\nCreep\nPlay Video',
  '1\nAirbag\n4:47\n2\nCreep\n3:58',
  'Airbag\t4:47\nCreep (3:58)',
  '0:00 Airbag\n1:04:47 - Creep',
  '‘Airbag’\n"Creep"',
  'Airbag >\nCreep',
  'Set 1: Airbag -> Creep',
  'Jun 23\nSetlist\nShare setlist\nAirbag\nB-Stage:\nCreep\nI was there\n91 fans',
])('reads two titles from %j', text => {
  expect(parseTitles(text)).toEqual(['Airbag', 'Creep']);
});

test('keeps the numbers that belong to titles', () => {
  const titles = ['15 Step', '2 + 2 = 5', '1979', '5.15', '99 Problems'];

  expect(parseTitles(titles.join('\n'))).toEqual(titles);
});

test('removes only the list number from a title that starts with a number', () => {
  expect(parseTitles('1 15 Step\n2 1979')).toEqual(['15 Step', '1979']);
});

test.each([
  'Encore',
  'ENCORE:',
  'Encore 2:',
  '--- Encore ---',
  '(encore)',
  'Second encore',
  'E:',
])('marks the songs after %j as encores', heading => {
  expect(parseSetlistText(`Airbag\n${heading}\nCreep`)).toEqual([
    {title: 'Airbag', isEncore: false, note: null},
    {title: 'Creep', isEncore: true, note: null},
  ]);
});

test('reads a song on the encore line', () => {
  expect(parseSetlistText('Encore: Creep')).toEqual([
    {title: 'Creep', isEncore: true, note: null},
  ]);
});

test('accepts numbering that restarts at the encore', () => {
  expect(parseTitles('1 Airbag\n2 Lucky\nEncore\n1 Creep')).toEqual([
    'Airbag',
    'Lucky',
    'Creep',
  ]);
});

test('reads a numbered "Encore" as a song', () => {
  expect(parseTitles('1. Numb\n2. Encore')).toEqual(['Numb', 'Encore']);
});

test('reads a parenthesised line in a numbered list as a note', () => {
  expect(parseSetlistText('1. Airbag\n(Tour debut)\n2. Creep')[0].note).toBe(
    'Tour debut',
  );
});

test('reads a parenthesised line in an unnumbered list as a song', () => {
  expect(parseTitles('Airbag\n(Nice Dream)')).toEqual([
    'Airbag',
    '(Nice Dream)',
  ]);
});

test.each([
  'Airbag\n(Acoustic)\nCreep',
  'Airbag (Acoustic)\nCreep',
  'Airbag [Acoustic]\nCreep',
  'Airbag*\nCreep\n* Acoustic',
  'Set 1: Airbag[1], Creep\n[1] Acoustic',
])('reads a note from %j', text => {
  expect(parseSetlistText(text)).toEqual([
    {title: 'Airbag', isEncore: false, note: 'Acoustic'},
    {title: 'Creep', isEncore: false, note: null},
  ]);
});

test('reads any bracketed line before "Play Video" as a note', () => {
  expect(parseSetlistText('Airbag\n(Thom fell)\nPlay Video')).toEqual([
    {title: 'Airbag', isEncore: false, note: 'Thom fell'},
  ]);
});

test('keeps the brackets, commas and times that belong to titles', () => {
  const titles = [
    'Street Spirit (Fade Out)',
    'Paint It, Black',
    'Turn, Turn, Turn',
    '(I Can’t Get No) Satisfaction',
    'John 3:16',
    '5:15',
  ];

  expect(parseTitles(titles.join('\n'))).toEqual(titles);
});

test('splits a line for each set at commas and segues', () => {
  const songs = parseSetlistText('Set 1: Sand, Fuego > Waves\nE: Bug, Fee');

  expect(songs.map(({title, isEncore}) => [title, isEncore])).toEqual([
    ['Sand', false],
    ['Fuego', false],
    ['Waves', false],
    ['Bug', true],
    ['Fee', true],
  ]);
});

test('keeps the comma of an encore in a list with a line for each song', () => {
  expect(parseTitles('Angie\nEncore: Paint It, Black')).toEqual([
    'Angie',
    'Paint It, Black',
  ]);
});

test('keeps Japanese titles', () => {
  expect(parseTitles('1. 群青日和\n2. 閃光少女')).toEqual([
    '群青日和',
    '閃光少女',
  ]);
});

test('a plain, numbered or bulleted list parses back to its titles', () => {
  const titleArbitrary = fc
    .array(
      fc.constantFrom(
        'Love',
        "Don't",
        'Mr.',
        'Jóga',
        '群青日和',
        'R&B',
        'Why?',
        'Half-Light',
      ),
      {minLength: 1, maxLength: 4},
    )
    .map(words => words.join(' '));
  const prefixArbitrary = fc.constantFrom(
    '',
    '#. ',
    '#) ',
    '# ',
    '- ',
    '• ',
    '* ',
  );

  fc.assert(
    fc.property(
      fc.array(titleArbitrary, {minLength: 2}),
      prefixArbitrary,
      fc.constantFrom('\n', '\r\n'),
      (titles, prefix, lineEnding) => {
        const text = titles
          .map((title, index) => prefix.replace('#', String(index + 1)) + title)
          .join(lineEnding);

        expect(parseSetlistText(text).map(song => song.title)).toEqual(titles);
      },
    ),
    {seed: 1},
  );
});

test('any text gives songs that can be stored, or a reported problem', () => {
  const songsSchema = recordSchemas.setlist_items
    .pick({title: true, isEncore: true, note: true})
    .array();
  const textArbitrary = fc.string({
    unit: fc.oneof(
      fc.string({unit: 'binary'}),
      fc.constantFrom(
        '\n',
        '\n\0\n',
        '\ud800',
        '1. ',
        '2. ',
        '(',
        ')',
        'Encore:',
        'x'.repeat(150),
      ),
    ),
  });

  fc.assert(
    fc.property(textArbitrary, text => {
      const songs = parseSetlistText(text);
      fc.pre(findSetlistProblem(songs) === undefined);

      expect(songsSchema.safeParse(songs).error).toBeUndefined();
    }),
    {seed: 1},
  );
});
