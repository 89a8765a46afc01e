import {readTextTable} from '../../../../test/builders/planCsv';
import {findSampleLineup} from './findSampleLineup';
import {findMappingError} from './importMapping';
import {assignField, suggestMapping} from './suggestMapping';

const suggestFor = lines =>
  suggestMapping(readTextTable(lines.join('\n')), 'GBP');
const getFields = mapping => mapping.columns.map(column => column.field);

test.each([
  'DATE,Band Name,Venue_Name,Venue City,Opener(s),Ticket price (£)',
  'Datum,Künstler,Halle,Stadt,Vorgruppe,Eintritt',
  'Date,Artiste,Salle,Ville,Première partie,Prix',
  'Fecha,Artista,Recinto,Ciudad,Teloneros,Precio',
  'Data,Banda,Local,Cidade,Abertura,Preço',
  'Data,Gruppo,Locale,Città,Spalla,Prezzo',
  'Datum,Artiest,Zaal,Plaats,Voorprogramma,Prijs',
  'When,Orchestra,Hall,Town,Soloist,Cost',
])('maps the headers %s', header => {
  const mapping = suggestFor([header, '2019-03-14,Low,Koko,London,Beak,20']);

  expect(getFields(mapping)).toEqual([
    'date',
    'artist',
    'venue',
    'city',
    'support',
    'price',
  ]);
});

test.each([
  ['Headliner', 'yes', 'role'],
  ['Headliner', 'Slint', 'headliner'],
  ['Type', 'Support', 'role'],
  ['Opener?', 'N', 'supportFlag'],
  ['Festival', 'No', 'festivalFlag'],
  ['Festival', 'Roskilde', 'festival'],
  ['Note', '4', 'rating'],
  ['Note', 'Loud', 'notes'],
  ['Note', '0', 'notes'],
  ['Estado', 'Cancelado', 'status'],
  ['Estado', 'Jalisco', 'region'],
  ['Location', 'Leeds', 'location'],
  ['Location', '"53.8, -1.5"', 'coordinates'],
  ['Tickets', '2', null],
  ['Tickets', '£20', 'price'],
  ['Artist genre', 'Slowcore', null],
  ['Purchase date', '2019-01-01', null],
  ['Row', '1', null],
])('maps a column "%s" that holds %s to %s', (header, cell, expected) => {
  const mapping = suggestFor([
    `Date,Artist,Venue,${header}`,
    `2019-03-14,Low,Koko,${cell}`,
  ]);

  expect(mapping.columns[3].field).toBe(expected);
});

test('takes an event name and a location for a missing artist and venue', () => {
  const mapping = suggestFor(['When,Event,Where', '2019-03-14,Low,Koko']);

  expect(getFields(mapping)).toEqual(['date', 'artist', 'venue']);
});

test('does not take a city and state for the venue', () => {
  const mapping = suggestFor([
    'Date,Artist,Location',
    '2019-03-14,Low,"Duluth, MN"',
  ]);

  expect(findMappingError(mapping)).toMatchObject({
    code: 'missing_column',
    details: {field: 'venue'},
  });
});

test('reads unnamed columns after the artist as more artists', () => {
  const mapping = suggestFor(['Date,Venue,Bands', '2019-03-14,Koko,Low,Beak']);

  expect(getFields(mapping)).toEqual(['date', 'venue', 'artist', 'artist']);
});

test('maps a file without a header from its values', () => {
  const mapping = suggestFor([
    'Union Chapel,Low,14/03/2019,London,4,£20',
    'Albert Hall,Beak,15/03/2019,Manchester,5,£18',
  ]);

  expect(getFields(mapping)).toEqual([
    'venue',
    'artist',
    'date',
    'city',
    'rating',
    'price',
  ]);
});

test('takes the unnamed column beside a country for the city', () => {
  const mapping = suggestFor(['2019-03-14,Norway,Oslo,Rockefeller,Low']);

  expect(getFields(mapping)).toEqual([
    'date',
    'country',
    'city',
    'venue',
    'artist',
  ]);
});

test('recognizes a header row in an unknown language', () => {
  expect(
    readTextTable('日付,アーティスト,会場\n2019/03/14,Low,Koko').hasHeader,
  ).toBe(true);
});

test('asks for the date order when no value settles it', () => {
  const mapping = suggestFor(['Date,Artist,Venue', '03/04/2019,Low,Koko']);

  expect(findMappingError(mapping).code).toBe('ambiguous_date_order');
});

test('stops asking for the date order when the date column is left out', () => {
  const table = readTextTable('Date,Year,Artist,Venue\n03/04,2019,Low,Koko');

  const mapping = assignField(table, suggestMapping(table, 'GBP'), 0, null);

  expect(findMappingError(mapping)).toBeNull();
});

test('moves a single-column field to the column that is assigned it', () => {
  const table = readTextTable('Date,Artist,Venue,Room\n2019,Low,Koko,Upstairs');

  const mapping = assignField(table, suggestMapping(table, 'GBP'), 3, 'venue');

  expect(getFields(mapping)).toEqual(['date', 'artist', null, 'venue']);
});

test('finds a date and venue with several artists for the headliner question', () => {
  const table = readTextTable(
    'Date,Artist,Venue\n2019-03-13,Slint,Koko\n2019-03-14,Beak,Koko\n2019-03-14,Low,Koko',
  );

  expect(findSampleLineup(table, suggestMapping(table, 'GBP').columns)).toEqual(
    {dateText: '2019-03-14', venueText: 'Koko', artistTexts: ['Beak', 'Low']},
  );
});
