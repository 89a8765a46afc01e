import {
  buildCsvLines,
  planCsv,
  readTextTable,
} from '../../../../test/builders/planCsv';
import {readLogFile} from '../formats/readLogFile';
import {readCsvTable} from './readCsvTable';

const ROWS = [
  ['Date', 'Artist', 'Venue', 'City'],
  ['2019-03-14', 'Björk', 'Tonhalle', 'München'],
  ['2021-10-02', 'Mötley Crüe', 'Hallenstadion', 'Zürich'],
];
const joinRows = (delimiter, newline = '\n') =>
  ROWS.map(cells => cells.join(delimiter)).join(newline);
const PLAIN_TEXT = joinRows(',');
const readBytes = async bytes => readCsvTable((await readLogFile(bytes))[0]);

test.each([
  ['UTF-8', Buffer.from(PLAIN_TEXT)],
  ['UTF-8 with a BOM', Buffer.from(`\ufeff${PLAIN_TEXT}`)],
  ['Windows-1252', Buffer.from(PLAIN_TEXT, 'latin1')],
  ['UTF-16LE with tabs', Buffer.from(`\ufeff${joinRows('\t')}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${PLAIN_TEXT}`, 'utf16le').swap16()],
  ['decomposed accents', Buffer.from(PLAIN_TEXT.normalize('NFD'))],
  ['semicolons', Buffer.from(joinRows(';'))],
  ['CRLF', Buffer.from(joinRows(',', '\r\n'))],
  ['CR', Buffer.from(joinRows(',', '\r'))],
  ['a sep= line', Buffer.from(`sep=;\n${joinRows(';')}`)],
  [
    'title rows',
    Buffer.from(`Gigs, all of them\nUpdated;2024-01-05\n\n${joinRows(';')}`),
  ],
  ['blank rows', Buffer.from(joinRows(',', '\n,,,\n\n'))],
  ['stray spaces', Buffer.from(joinRows(' , '))],
  ['spaces around quotes', Buffer.from(`"${joinRows('" , "', '"\n"')}"`)],
])('reads the same cells from %s', async (_name, bytes) => {
  const {headers, rows} = await readBytes(bytes);

  expect([headers, ...rows.map(row => row.cells)]).toEqual(ROWS);
});

test.each([
  ['empty_file', 'no bytes', Buffer.alloc(0)],
  ['empty_file', 'only a header', Buffer.from('Date,Artist,Venue\n')],
  ['damaged_workbook', 'a truncated .xlsx', Buffer.from('PK\x03\x04workbook')],
  ['file_too_large', 'over 3 MB', Buffer.alloc(3 * 1024 * 1024 + 1, 'a')],
  ['too_many_rows', '5,001 rows', Buffer.from(buildCsvLines(5001).join('\n'))],
  [
    'unreadable_file',
    'an image',
    Buffer.from('\x89PNG\r\n\x1a\n\0\0\0\rIHDR', 'latin1'),
  ],
])('refuses with %s for %s', async (code, _name, bytes) => {
  await expect(readBytes(bytes)).rejects.toMatchObject({code});
});

test('decodes Windows-1252 whose only accent is in the last row', async () => {
  const text = [...buildCsvLines(2000), '2019-03-14,Björk,Koko'].join('\n');

  expect(
    (await readBytes(Buffer.from(text, 'latin1'))).rows.at(-1).cells[1],
  ).toBe('Björk');
});

test('accepts exactly 5,000 rows', () => {
  expect(readTextTable(buildCsvLines(5000).join('\n')).rows).toHaveLength(5000);
});

test('names the row whose unclosed quote would swallow the later rows', () => {
  const text =
    'Date,Artist,Venue\n2019,Low,Koko\n2020,"Beak,Scala\n2021,Slint,Forum';

  expect(() => readTextTable(text)).toThrow(
    expect.objectContaining({code: 'unclosed_quote', details: {rowNumber: 3}}),
  );
});

test('keeps the quotes of an unquoted cell that starts with one', () => {
  const {rows} = readTextTable(
    'Date,Artist,Venue\n2019,"Weird Al" Yankovic,Forum',
  );

  expect(rows[0].cells[1]).toBe('"Weird Al" Yankovic');
});

test('numbers rows as a spreadsheet does', () => {
  const {rows} = readTextTable(
    'sep=,\nDate,Artist,Venue\n2019,Low,"Two\nlines"\n\n2020,Beak,Scala',
  );

  expect(rows.map(row => row.rowNumber)).toEqual([2, 4]);
});

test('reports title rows and a repeated header', () => {
  const table = readTextTable(`My gigs\n${PLAIN_TEXT}\n${PLAIN_TEXT}`);

  expect(table.titleRowNumbers).toEqual([1, 5]);
});

test('does not take the ";" between artists for the delimiter', () => {
  const {concerts} = planCsv(['2019-03-14,Low;Beak;Slint;Duster,Union Chapel']);

  expect(concerts[0].artists).toEqual(['Low', 'Beak', 'Slint', 'Duster']);
});

test.each(['"', '""""', "''", '〃', 'ditto'])(
  'repeats the value above the ditto mark %s',
  mark => {
    const {rows} = readTextTable(
      `Date,Venue,Artist,City\n2019,Koko,Low,Leeds\n2020,${mark},Beak,${mark}\n2021,${mark},"A, B",${mark}`,
    );

    expect(rows.slice(1).map(row => row.cells)).toEqual([
      ['2020', 'Koko', 'Beak', 'Leeds'],
      ['2021', 'Koko', 'A, B', 'Leeds'],
    ]);
  },
);

test('does not take a quoted comma for ditto marks', () => {
  const {rows} = readTextTable(
    'Date,Artist,Venue\n2019,Low,Koko\n2020,",",Scala',
  );

  expect(rows[1].cells).toEqual(['2020', ',', 'Scala']);
});
