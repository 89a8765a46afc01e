import {planCsv} from '../../../../test/builders/planCsv';
import {detectRatingScale, parseRating} from '../values/parseRating';

const planExtraCells = (headers, cells, options) =>
  planCsv(
    [`Date,Artist,Venue,${headers}`, `2019-03-14,Low,Koko,${cells}`],
    options,
  );

test.each([
  ['2019-03-14,,Koko', 'missing_artist'],
  ['2019-03-14,n/a,Koko', 'missing_artist'],
  ['2019-03-14,Low,', 'missing_venue'],
  [',Low,Koko', 'missing_date'],
  ['2019-02-30,Low,Koko', 'invalid_date'],
  ['2027-03,Low,Koko', 'invalid_date'],
  ['1949-12-31,Low,Koko', 'date_out_of_range'],
  ['2031-06-02,Low,Koko', 'date_out_of_range'],
  [`2019-03-14,Low,${'o'.repeat(201)}`, 'name_too_long'],
])('skips case %# with its reason', (line, reason) => {
  expect(planCsv(['Date,Artist,Venue', line]).skippedRows).toEqual([
    {rowNumber: 2, reason},
  ]);
});

test.each([
  ['Rating', '3.5', {rating: 4}],
  ['Rating', '7/10', {rating: 4}],
  ['Rating', '★★★☆☆', {rating: 3}],
  ['Rating', '４', {rating: 4}],
  ['Price', '"1.249,90 €"', {priceMinorUnits: 124990, currency: 'EUR'}],
  ['Price', '12.5', {priceMinorUnits: 1250, currency: 'GBP'}],
  ['Price', '"¥8,000"', {priceMinorUnits: 8000, currency: 'JPY'}],
  ['Price', '$40 CAD', {priceMinorUnits: 4000, currency: 'CAD'}],
  ['Price', 'Free', {priceMinorUnits: 0}],
  ['Price (USD)', '40', {currency: 'USD'}],
  ['Price,Currency', '250,sek', {currency: 'SEK'}],
  ['Location', '"Duluth, MN"', {city: 'Duluth', region: 'MN', country: ''}],
  ['City', '"Lyon, France"', {city: 'Lyon', region: '', country: 'France'}],
  ['Location', '"Koko, London, UK"', {city: 'London', country: 'UK'}],
  [
    'Location',
    '"1 Main St, Duluth, MN 55802, USA"',
    {city: 'Duluth', region: 'MN', country: 'USA'},
  ],
  [
    'Lat,Lon',
    '51.53,-0.14',
    {lat: 51.53, lng: -0.14, locationPrecision: 'exact'},
  ],
  ['GPS', '"1.57W, 53.81N"', {lat: 53.81, lng: -1.57}],
  ['GPS', '"51.53 N, 0.14 W"', {lat: 51.53, lng: -0.14}],
  ['Start,End', '7:30 PM,11pm', {time: '19:30', endTime: '23:00'}],
  ['Doors,Start', '7pm,8pm', {doorsTime: '19:00', time: '20:00'}],
  ['Doors', '7pm', {doorsTime: null, time: '19:00'}],
  ['Favorite', 'Yes.', {favourite: true}],
  ['Section,Row,Seat', '102,F,12', {seat: 'Section 102, Row F, Seat 12'}],
  ['Went with', '"Mum, Dad & Sam"', {companions: ['Mum', 'Dad', 'Sam']}],
  ['With', 'Solo', {companions: []}],
  ['Status', "Didn't go", {status: 'missed'}],
  ['Status', 'Missed（ill）', {status: 'missed'}],
  ['Cancelled?', 'yes', {status: 'cancelled'}],
  ['Attended', 'no', {status: 'missed'}],
  ['Not seen', 'Beak', {artists: ['Low', 'Beak'], unseenArtists: ['Beak']}],
  ['Event', 'Double Negative Tour', {tourName: 'Double Negative Tour'}],
  ['Event', 'Pitchfork Festival', {festivalName: 'Pitchfork Festival'}],
])('reads the column %s from %s', (headers, cells, expected) => {
  expect(planExtraCells(headers, cells)).toMatchObject({
    concerts: [expected],
    warnings: [],
  });
});

test.each([
  ['Rating', 'great', 'rating'],
  ['Price', 'a lot', 'price'],
  ['Time', 'late', 'startTime'],
  ['Latitude', '123', 'latitude'],
  ['Status', 'hmm', 'status'],
])('warns of an unreadable %s and keeps the row', (header, value, field) => {
  expect(planExtraCells(header, value)).toMatchObject({
    concerts: [{venue: 'Koko'}],
    warnings: [{rowNumber: 2, code: 'unreadable', field, value}],
  });
});

test('sets no pin at 0,0', () => {
  expect(planExtraCells('Lat,Lng', '0,0').concerts[0]).not.toHaveProperty(
    'lat',
  );
});

test('cuts notes at their limit with a warning', () => {
  const {concerts, warnings} = planExtraCells('Notes', 'n'.repeat(10_001));

  expect(concerts[0].notes).toHaveLength(10_000);
  expect(warnings).toEqual([{rowNumber: 2, code: 'truncated', field: 'notes'}]);
});

test('warns of a row with more cells than the header', () => {
  const {warnings} = planCsv(['Date,Artist,Venue', '2019-03-14,Now, Now,Koko']);

  expect(warnings).toEqual([
    {rowNumber: 2, code: 'extra_cells', value: 'Koko'},
  ]);
});

test('treats a value that the user marked as blank', () => {
  const editMapping = mapping => mapping.columns[3].blankValues.push('0');

  expect(
    planExtraCells('Price', '0', {editMapping}).concerts[0].priceMinorUnits,
  ).toBeNull();
});

test.each([
  ['Date,Year', '14-Mar,2019', '2019-03-14'],
  ['Date,Year', ',2019', '2019'],
  ['Day,Month,Year', '4,3,2019', '2019-03-04'],
  ['Day,Month,Year', '4,March,19', '2019-03-04'],
  ['Month,Year', 'March,2019', '2019-03'],
])('combines the columns %s from %s', (headers, cells, expected) => {
  expect(
    planCsv([`Artist,Venue,${headers}`, `Low,Koko,${cells}`]).concerts[0].date,
  ).toBe(expected);
});

test('makes the artist cell of a flagged row the festival name', () => {
  const {concerts} = planCsv([
    'Date,Artist,Support,Venue,Festival',
    '2019-07-04,Roskilde,Low; Beak,Dyrskuepladsen,yes',
  ]);

  expect(concerts).toMatchObject([
    {festivalName: 'Roskilde', artists: ['Low', 'Beak']},
  ]);
});

test('imports a row with the values that the user typed for it', () => {
  const fixesByRowNumber = new Map([
    [2, {artist: 'Low; Beak', date: 'March 2019'}],
  ]);

  const {concerts} = planCsv(['Date,Artist,Venue', 'soon,,Koko'], {
    fixesByRowNumber,
  });

  expect(concerts).toMatchObject([
    {date: '2019-03', artists: ['Low', 'Beak'], venue: 'Koko'},
  ]);
});

test.each([
  [5, ['5', '4', '3']],
  [5, ['5', '4', '9']],
  [5, ['4', '45']],
  [10, ['8', '4']],
  [10, ['7', '9', '4', '3', '5']],
])('detects a scale of %i from %j', (expected, values) => {
  expect(detectRatingScale(values)).toBe(expected);
});

test('ignores a column total when detecting the rating scale', () => {
  expect(detectRatingScale(['9', '4', '13'])).toBe(10);
});

test('reads a rating in full-width digits', () => {
  expect(parseRating('４', 5)).toBe(4);
});

const planTimestamp = (timestamp, header, cell) =>
  planCsv([`Date,Artist,Venue,${header}`, `${timestamp},Low,Koko,${cell}`]);

test.each([
  ['2019-03-15T03:00:00Z', 'Timezone', 'America/Denver', '2019-03-14', '21:00'],
  ['2019-03-15T03:00:00.000Z', 'State', 'OR', '2019-03-14', '20:00'],
  ['2019-03-14T23:00:00Z', 'Country', 'France', '2019-03-15', null],
  ['2019-03-15T00:00:00Z', 'Timezone', 'America/Denver', '2019-03-15', null],
])('reads %s with the %s %s as %s', (timestamp, header, cell, date, time) => {
  expect(planTimestamp(timestamp, header, cell)).toMatchObject({
    concerts: [{date, time}],
    warnings: [],
  });
});

test('keeps the written day of a UTC time in an unknown timezone, with a warning', () => {
  expect(
    planTimestamp('2019-03-15T03:00:00Z', 'City', 'Springfield'),
  ).toMatchObject({
    concerts: [{date: '2019-03-15'}],
    warnings: [{code: 'unknown_timezone'}],
  });
});
