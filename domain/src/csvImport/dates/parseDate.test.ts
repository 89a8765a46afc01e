import {detectDateOrder} from './detectDateOrder';
import {parseDate} from './parseDate';
import {parseTimes} from './parseTimes';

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
  expect(parseDate(text, DAY_FIRST)).toEqual({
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
  [null, 'only ambiguous dates', ['03/04/2018', '05.06.2019', '2018-12-25']],
  [null, 'evidence for both orders', ['25/04/2018', '04/25/2018']],
])('detects the order %s from %s', (expected, _name, values) => {
  expect(detectDateOrder(values)).toBe(expected);
});
