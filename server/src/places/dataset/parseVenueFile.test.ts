import {parseVenueFile} from './parseVenueFile';

const HEADER = 'name,city,country_code,lat,lng';
const EXPECTED_ROW = {
  name: 'Keller',
  alt_names: '',
  city: 'Köln',
  country_code: 'DE',
  lat: 50.9,
  lng: 6.9,
};

test('parses a row', () => {
  expect(parseVenueFile(`${HEADER}\nKeller,Köln,DE,50.9,6.9\n`).rows).toEqual([
    EXPECTED_ROW,
  ]);
});

test("reads a spreadsheet's semicolons, decimal commas and blank rows", () => {
  const text =
    'Name;City;Country_Code;Lat;Lng\r\n;;;;\r\n Keller ;Köln;de;50,9;6,9\r\n';

  expect(parseVenueFile(text)).toEqual({rows: [EXPECTED_ROW], rowErrors: []});
});

test.each([
  ['Keller,Köln,DE,,6.9', 'Row 2: lat: Must not be empty'],
  ['Keller,Köln,DE,0,0', 'Row 2: lat: Must not be 0 together with lng'],
  [
    'Keller,Köln,XX,50.9,6.9',
    'Row 2: country_code: Must be an ISO 3166-1 alpha-2 code',
  ],
])('skips the row %s', (line, expectedError) => {
  expect(parseVenueFile(`${HEADER}\n${line}`)).toEqual({
    rows: [],
    rowErrors: [expectedError],
  });
});

test('names the missing columns', () => {
  expect(() => parseVenueFile('name,country_code\nKeller,DE')).toThrow(
    'Header row lacks the columns: lat, lng',
  );
});

test('refuses an unclosed quote, which would swallow the later rows', () => {
  expect(() =>
    parseVenueFile(
      `${HEADER}\n"Keller,Köln,DE,50.9,6.9\nHalle,Köln,DE,50.9,6.9`,
    ),
  ).toThrow('Row 2: Quoted field unterminated');
});
