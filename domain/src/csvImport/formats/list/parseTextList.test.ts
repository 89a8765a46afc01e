import {planCsv} from '../../../../../test/builders/planCsv';

const LOW = {
  date: '2014-03-14',
  artists: ['Low'],
  venue: 'Union Chapel',
  city: 'London',
};

test.each([
  '14 March 2014 - Low at Union Chapel, London',
  '2014-03-14 Low at Union Chapel in London',
  'March 14, 2014: Low @ Union Chapel, London',
  'Fri 14th March 2014, Low at the Union Chapel, London',
  '14. März 2014 – Low – Union Chapel – London',
  '1. Low at Union Chapel, London (14/03/2014)',
  '- [x] **Low** — Union Chapel, London — 3/14/14',
  '* [Low](https://example.com/low_(band)) (Union Chapel, London, 2014-03-14)',
  '- 2014-03-14 Low at Union Chapel, London [Setlist](https://example.com)',
  '### 2014-03-14 Low at Union Chapel, London',
  '14\u00a0March 2014 Low At Union Chapel, London',
  '[2014-03-14] Low, Union Chapel, London',
  'Saw Low at Union Chapel in London on 14 March 2014.',
])('reads the line %s', line => {
  expect(planCsv([line]).concerts).toMatchObject([{...LOW, notes: ''}]);
});

test.each([
  ['Taking Back Sunday 12 June 2019 at Koko', 'Taking Back Sunday'],
  ['Brian May at Koko 12 June 2019', 'Brian May'],
  ['12 June 2019 The 1975 at Koko', 'The 1975'],
  ['12 June 2019 Panic! at the Disco at Koko', 'Panic! at the Disco'],
])('finds the artist of %s', (line, artist) => {
  expect(planCsv([line]).concerts).toMatchObject([
    {date: '2019-06-12', artists: [artist], venue: 'Koko'},
  ]);
});

test.each([
  [['## 2014', '- 14 March - Low at Koko'], '2014-03-14'],
  [['2014 (3 shows)', 'Low at Koko (Mar 14)'], '2014-03-14'],
  [['# 2014', '# Saved: 2025-10-23', '14 March Low at Koko'], '2014-03-14'],
  [['2014:', '3/14 Low at Koko'], '2014-03-14'],
  [['# 2014', '## March', '14th Low at Koko'], '2014-03-14'],
  [['14/03/2014', 'Low at Koko'], '2014-03-14'],
  [['March 2014', 'Low at Koko'], '2014-03'],
  [['**2014**', 'The 1975 at Koko'], '2014'],
])('completes a date from the headings in %j', (lines, date) => {
  expect(planCsv(lines).concerts).toMatchObject([{date, venue: 'Koko'}]);
});

test.each([
  [['2014-03-14 Low at Union Chapel, London - sold out']],
  [['2014-03-14 Low at Union Chapel, London (sold out)']],
  [['- 2014-03-14 Low at Union Chapel, London', '  - sold out']],
])('keeps the remark in %j as a note', lines => {
  expect(planCsv(lines).concerts).toMatchObject([{...LOW, notes: 'sold out'}]);
});

test('reads the lines below a festival as its lineup', () => {
  const {concerts} = planCsv([
    '- June 21-23 2019 - Quay Weekender',
    '  - Low',
    '  - Beak',
  ]);

  expect(concerts).toMatchObject([
    {
      date: '2019-06-21',
      festivalName: 'Quay Weekender',
      artists: ['Low', 'Beak'],
    },
  ]);
});

test('takes a missing artist from the heading', () => {
  const {concerts} = planCsv([
    '## Low',
    '2014-03-14 at Koko',
    '2015-05-02 Duluth, MN',
  ]);

  expect(concerts).toMatchObject([
    {artists: ['Low'], venue: 'Koko'},
    {artists: ['Low'], city: 'Duluth'},
  ]);
});

test('lists a line that names no concert by its line number', () => {
  const {skippedRows} = planCsv(['2014-03-14 Low at Koko', '', 'many more']);

  expect(skippedRows).toEqual([{rowNumber: 3, reason: 'missing_venue'}]);
});

test('warns of a line that is struck out', () => {
  expect(planCsv(['- ~~2014-03-14 Low at Koko~~']).warnings).toMatchObject([
    {field: 'status', value: 'Struck out'},
  ]);
});

test('ignores front matter', () => {
  const lines = ['---', 'date: 2024-01-05', '---', '2014-03-14 Low at Koko'];

  expect(planCsv(lines).skippedRows).toEqual([]);
});

test('joins Markdown tables under year headings', () => {
  const header = ['| Date | Band | Venue |', '| --- | :-: | --- |'];

  const {concerts} = planCsv([
    ...['## 2014', ...header, '| 14 March | **Low** | Koko |'],
    ...['## 2015', ...header, '| 2 May | [Beak](/beak) | Scala |'],
  ]);

  expect(concerts).toMatchObject([
    {date: '2014-03-14', artists: ['Low']},
    {date: '2015-05-02', artists: ['Beak']},
  ]);
});
