import {addDays} from 'date-fns/addDays';
import {format} from 'date-fns/format';
import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import fc from 'fast-check';
import {parseTimes} from '../../time/parseTimes';
import {detectDateOrder} from './detectDateOrder';
import {parseDate} from './parseDate';

const DAY_FIRST = {order: 'dayFirst', maxYear: 2031};
const MONTH_FIRST = {order: 'monthFirst', maxYear: 2031};

test.each([
  '2019-03-04',
  '2019/3/4',
  '20190304',
  '2019年3月4日',
  '4/3/2019',
  '04.03.19',
  '4. 3. 2019',
  '04-03-2019',
  '4 March 2019',
  'Monday, 4th of March 2019',
  'MAR. 04, 2019',
  "March 4 '19",
  '4-Mar-19',
  '2019-Mar-04',
  '4. März 2019',
  'lundi 4 mars 2019',
  '4 de marzo de 2019',
  '43528',
  '2019-03-04T19:30:00+01:00',
  '2019-03-04 19:30:00-05:00',
])('reads %s as 4 March 2019', text => {
  expect(parseDate(text, DAY_FIRST).date).toBe('2019-03-04');
});

test.each([
  ['March 1992', '1992-03'],
  ['3/1992', '1992-03'],
  ['1992-03', '1992-03'],
  ['Mar-19', '2019-03'],
  ['??/03/1992', '1992-03'],
  ['1992-03-00', '1992-03'],
  ['xx.xx.1992', '1992'],
  ['Summer 1992', '1992'],
])('reads the partial date %s as %s', (text, expected) => {
  expect(parseDate(text, DAY_FIRST).date).toBe(expected);
});

test.each([
  ['21-23 June 2019', MONTH_FIRST],
  ['June 21-23, 2019', DAY_FIRST],
  ['21.–23.06.2019', DAY_FIRST],
  ['21 June - 2 July 2019', DAY_FIRST],
  ['6/21-23/2019', MONTH_FIRST],
  ['6/21/19 - 6/23/19', MONTH_FIRST],
  ['2019-06-21 to 2019-06-23', DAY_FIRST],
  ['2019-06-21/2019-06-23', DAY_FIRST],
  ['du 21 au 23 juin 2019', DAY_FIRST],
])('dates the range %s by its first day', (text, context) => {
  expect(parseDate(text, context)).toMatchObject({
    date: '2019-06-21',
    isRange: true,
  });
});

test('starts a range over New Year in the earlier year', () => {
  expect(parseDate('30 Dec – 1 Jan 2020', DAY_FIRST).date).toBe('2019-12-30');
});

test.each([
  ['1/2/31', '2031-02-01'],
  ['1/2/68', '1968-02-01'],
])('puts the two-digit year of %s at or before maxYear', (text, expected) => {
  expect(parseDate(text, DAY_FIRST).date).toBe(expected);
});

test.each([
  '2021-02-29',
  '31/04/2019',
  '13/13/2019',
  '4 March',
  'soon',
  '4/3/201',
  '7',
  'before 2005',
])('rejects %s', text => {
  expect(parseDate(text, DAY_FIRST)).toBeNull();
});

test.each([
  ['June 12, 2022 7:30pm', ['19:30']],
  ['2022-06-12T19:30:00Z', ['19:30']],
  ['12.06.2022, 20 Uhr', ['20:00']],
  ['12/06/2022 19:00 - 23:00', ['19:00', '23:00']],
  ['2022-06-12 00:00:00', []],
])('reads the times of %s', (text, times) => {
  expect(parseDate(text, DAY_FIRST)).toMatchObject({
    date: '2022-06-12',
    times,
    isRange: false,
  });
});

test.each([
  ['7.30 p.m.', '19:30'],
  ['8:00:00 PM', '20:00'],
  ['12am', '00:00'],
  ['20h30', '20:30'],
  ['19.30', '19:30'],
  ['1930', '19:30'],
])('reads the time cell %s as %s', (text, expected) => {
  expect(parseTimes(text)).toEqual([expected]);
});

test.each([
  ['dayFirst', 'one day above 12', ['03/04/2018', '25/04/2018']],
  ['monthFirst', 'one day above 12', ['03/04/2018', '04/25/2018']],
  [
    'monthFirst',
    'one typing error among many',
    ['1/13/18', '1/14/18', '1/15/18', '16/1/18'],
  ],
  ['monthFirst', 'dates without a year', ['3/4', '4/25']],
  ['yearFirst', 'a leading two-digit year', ['98-04-05', '03-04-05']],
  [
    'dayFirst',
    'dates whose order does not matter',
    ['2018-03-04', '4 May 2018', '05/05/2018', '03/2018'],
  ],
  [
    'yearFirst',
    'one year of the last century',
    ['98-04-05', '19-03-04', '20-03-05', '21-03-06'],
  ],
  ['dayFirst', 'a trailing two-digit year', ['19-03-04', '25-04-98']],
  ['dayFirst', 'a leading single digit', ['25/04/18', '3/4/18']],
  [
    'dayFirst',
    'rows that are sorted only with the year last',
    [
      '25/04/18',
      '03/06/18',
      '14/11/18',
      '02/02/19',
      '19/03/19',
      '07/08/19',
      '21/01/20',
    ],
  ],
  [
    null,
    'dates that read with the year first or last',
    ['19-03-04', '21-11-20'],
  ],
  [null, 'an equal day and month with a two-digit year', ['05/05/18']],
  [null, 'only ambiguous dates', ['03/04/2018', '05.06.2019', '2018-12-25']],
  [null, 'evidence for both orders', ['25/04/2018', '04/25/2018']],
])('detects the order %s from %s', (expected, _name, values) => {
  expect(detectDateOrder(values)).toBe(expected);
});

// 1950 to 2029
const concertDate = fc
  .nat(29_000)
  .map(dayCount => addDays(new Date(1950, 0, 1, 12), dayCount));

test.each([
  ['yyyy-MM-dd', 'monthFirst'],
  ['yyyyMMdd', 'dayFirst'],
  ['yy-MM-dd', 'yearFirst'],
  ['d/M/yyyy', 'dayFirst'],
  ['dd.MM.yy', 'dayFirst'],
  ['M/d/yy h:mm a', 'monthFirst'],
  ['d-MMM-yy', 'monthFirst'],
  ['EEEE, do MMMM yyyy', 'monthFirst'],
  ['MMM d, yyyy', 'dayFirst'],
])('reads any date written as %s in a %s column', (pattern, order) => {
  fc.assert(
    fc.property(concertDate, date => {
      expect(
        parseDate(format(date, pattern), {order, maxYear: 2031}).date,
      ).toBe(format(date, 'yyyy-MM-dd'));
    }),
    {seed: 1},
  );
});

test.each([
  ['dd/MM/yy', 'dayFirst'],
  ['MM/dd/yy', 'monthFirst'],
  ['yy-MM-dd', 'yearFirst'],
])('detects any column of %s as %s, or asks', (pattern, order) => {
  fc.assert(
    fc.property(fc.array(concertDate, {minLength: 1}), dates => {
      expect([order, null]).toContain(
        detectDateOrder(dates.map(date => format(date, pattern))),
      );
    }),
    {seed: 2, numRuns: 500},
  );
});

test('any text gives a calendar date or null', () => {
  const fragment = fc.oneof(
    fc.nat(40).map(String),
    fc.nat(99_999).map(String),
    fc.constantFrom(
      '/',
      '-',
      '.',
      ' ',
      ' - ',
      ':',
      "'",
      'Feb',
      'Dec',
      'pm',
      '2019',
    ),
    fc.string({unit: 'grapheme', maxLength: 1}),
  );

  fc.assert(
    fc.property(
      fc.string({unit: fragment}),
      fc.constantFrom(DAY_FIRST, MONTH_FIRST),
      (text, context) => {
        const result = parseDate(text, context);
        expect(result === null || isValid(parseISO(result.date))).toBe(true);
      },
    ),
    {seed: 3, numRuns: 2_000},
  );
});
