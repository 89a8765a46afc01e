import {planCsv} from '../../../../../test/builders/planCsv';

const LOW = {
  date: '2014-03-14',
  artists: ['Slint'],
  venue: 'Bush Hall',
  city: 'London',
};

test.each([
  '14 March 2014 - Slint at Bush Hall, London',
  '2014-03-14 Slint at Bush Hall in London',
  'March 14, 2014: Slint @ Bush Hall, London',
  'Fri 14th March 2014, Slint at the Bush Hall, London',
  '14. März 2014 – Slint – Bush Hall – London',
  '1. Slint at Bush Hall, London (14/03/2014)',
  '- [x] **Slint** — Bush Hall, London — 3/14/14',
  '* [Slint](https://example.com/slint_(band)) (Bush Hall, London, 2014-03-14)',
  '- 2014-03-14 Slint at Bush Hall, London [Setlist](https://example.com)',
  '### 2014-03-14 Slint at Bush Hall, London',
  '14\u00a0March 2014 Slint At Bush Hall, London',
  '[2014-03-14] Slint, Bush Hall, London',
  'Saw Slint at Bush Hall in London on 14 March 2014.',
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
  [['## 2014', '- 14 March - Slint at Koko'], '2014-03-14'],
  [['2014 (3 shows)', 'Slint at Koko (Mar 14)'], '2014-03-14'],
  [['# 2014', '# Saved: 2025-10-23', '14 March Slint at Koko'], '2014-03-14'],
  [['2014:', '3/14 Slint at Koko'], '2014-03-14'],
  [['# 2014', '## March', '14th Slint at Koko'], '2014-03-14'],
  [['14/03/2014', 'Slint at Koko'], '2014-03-14'],
  [['March 2014', 'Slint at Koko'], '2014-03'],
  [['**2014**', 'The 1975 at Koko'], '2014'],
])('completes a date from the headings in %j', (lines, date) => {
  expect(planCsv(lines).concerts).toMatchObject([{date, venue: 'Koko'}]);
});

test.each([
  [['2014-03-14 Slint at Bush Hall, London - sold out']],
  [['2014-03-14 Slint at Bush Hall, London (sold out)']],
  [['- 2014-03-14 Slint at Bush Hall, London', '  - sold out']],
])('keeps the remark in %j as a note', lines => {
  expect(planCsv(lines).concerts).toMatchObject([{...LOW, notes: 'sold out'}]);
});

test('reads the lines below a festival as its lineup', () => {
  const {concerts} = planCsv([
    '- June 21-23 2019 - Quay Weekender',
    '  - Slint',
    '  - Beak',
  ]);

  expect(concerts).toMatchObject([
    {
      date: '2019-06-21',
      festivalName: 'Quay Weekender',
      artists: ['Slint', 'Beak'],
    },
  ]);
});

test('takes a missing artist from the heading', () => {
  const {concerts} = planCsv([
    '## Slint',
    '2014-03-14 at Koko',
    '2015-05-02 Duluth, MN',
  ]);

  expect(concerts).toMatchObject([
    {artists: ['Slint'], venue: 'Koko'},
    {artists: ['Slint'], city: 'Duluth'},
  ]);
});

test('lists a line that names no concert by its line number', () => {
  const {skippedRows} = planCsv(['2014-03-14 Slint at Koko', '', 'many more']);

  expect(skippedRows).toEqual([{rowNumber: 3, reason: 'missing_venue'}]);
});

test('warns of a line that is struck out', () => {
  expect(planCsv(['- ~~2014-03-14 Slint at Koko~~']).warnings).toMatchObject([
    {field: 'status', value: 'Struck out'},
  ]);
});

test('ignores front matter', () => {
  const lines = ['---', 'date: 2024-01-05', '---', '2014-03-14 Slint at Koko'];

  expect(planCsv(lines).skippedRows).toEqual([]);
});

test('joins Markdown tables under year headings', () => {
  const header = ['| Date | Band | Venue |', '| --- | :-: | --- |'];

  const {concerts} = planCsv([
    ...['## 2014', ...header, '| 14 March | **Slint** | Koko |'],
    ...['## 2015', ...header, '| 2 May | [Beak](/beak) | Scala |'],
  ]);

  expect(concerts).toMatchObject([
    {date: '2014-03-14', artists: ['Slint']},
    {date: '2015-05-02', artists: ['Beak']},
  ]);
});
