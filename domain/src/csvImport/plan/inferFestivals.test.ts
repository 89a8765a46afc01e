import {planCsv} from '../../../../test/builders/planCsv';

const planRows = (...rows) =>
  planCsv(['Date,Artist,Support,Venue,Event,Notes', ...rows]);

test.each([
  ['artist', 'Quay Fest 2019 - Day 2,Low,Pier 4,,'],
  ['venue', 'Low,,Quay Fest 2019,,Festival'],
  ['event', 'Low,,Pier 4,Quay Fest (Sunday),'],
  ['notes', 'Low,,Pier 4,,Quay Fest.'],
])('finds a festival in the %s column', (_column, cells) => {
  expect(planRows(`2019-06-23,${cells}`).concerts).toMatchObject([
    {artists: ['Low'], festivalName: 'Quay Fest', tourName: null, notes: ''},
  ]);
});

test.each(['Best Festival Ever', 'better than the festival'])(
  'keeps the note "%s"',
  notes => {
    expect(planRows(`2019-06-23,Low,,Koko,,${notes}`).concerts).toMatchObject([
      {festivalName: null, notes},
    ]);
  },
);

test('lets a festival stand in for a missing venue', () => {
  expect(planRows('2019-06-23,Low,,,Quay Fest,').concerts[0].venue).toBe(
    'Quay Fest',
  );
});

test('gives a festival without acts a placeholder, with a warning', () => {
  expect(planRows('2019-06-23,Quay Fest,,Pier 4,,')).toMatchObject({
    concerts: [{artists: ['Various Artists'], festivalName: 'Quay Fest'}],
    warnings: [{code: 'festival_without_lineup'}],
  });
});

test('names a row that says "Festival" after its venue', () => {
  expect(
    planRows('2019-06-23,Low,,Quay Weekender,,Festival').concerts,
  ).toMatchObject([{festivalName: 'Quay Weekender', notes: ''}]);
});

test('keeps the note "Festival" at a venue that has other concerts', () => {
  const {concerts} = planRows(
    '2019-06-23,Low,,Koko,,Festival',
    '2020-01-05,Beak,,Koko,,',
  );

  expect(concerts[0]).toMatchObject({festivalName: null, notes: 'Festival'});
});

test.each([
  ['Beak', {festivalName: 'Quay Weekender', tourName: null}],
  ['Low', {festivalName: null, tourName: 'Quay Weekender'}],
])(
  'decides what an event is when %s plays its second day',
  (artist, expected) => {
    const {concerts} = planRows(
      '2019-06-22,Low,,Pier 4,Quay Weekender,',
      `2019-06-23,${artist},,Pier 4,Quay Weekender,`,
    );

    expect(concerts[0]).toMatchObject(expected);
  },
);
