import {createNameEvidence} from './nameEvidence';
import {createBillingParser} from './parseBilling';

const parseBilling = createBillingParser(
  ['semicolon', 'withWord'],
  createNameEvidence(
    ['Low', 'Beak', 'Neil Young', 'Iron & Wine'],
    ['Beak: The Early Years'],
  ),
);
const getNames = text => parseBilling(text).artists.map(({name}) => name);

test.each([
  ['An Evening With Slint', ['Slint']],
  ['Slint in Concert', ['Slint']],
  ['Slint with special guest Duster', ['Slint', 'Duster']],
  ['Slint (w. Duster)', ['Slint', 'Duster']],
  ['Low, Slint', ['Low', 'Slint']],
  ['Low/Slint', ['Low', 'Slint']],
  ['Iron & Wine & Low', ['Iron & Wine', 'Low']],
  ['Low & Beak', ['Low', 'Beak']],
  ['Low, Slint and Beak', ['Low', 'Slint', 'Beak']],
])('finds the artists of %s', (text, expected) => {
  expect(getNames(text)).toEqual(expected);
});

test.each([
  'Neil Young and Crazy Horse',
  'Tyler, the Creator',
  'Crosby, Stills, Nash and Young',
  'Sleeping with Sirens',
  'Off With Their Heads',
  'Man with a Mission',
  'Operation: Mindcrime',
  'The Asteroids Galaxy Tour',
  'Was (Not Was)',
  'Low (UK)',
  'Beak: The Early Years',
])('keeps %s whole', text => {
  expect(getNames(text)).toEqual([text]);
});

test.each([
  ['Slint: Spiderland Tour', 'Spiderland Tour'],
  ['Slint - Loud, Quiet & Loud Tour', 'Loud, Quiet & Loud Tour'],
  ['Slint (Farewell Tour)', 'Farewell Tour'],
])('takes the tour out of %s', (text, tourName) => {
  expect(parseBilling(text)).toMatchObject({
    artists: [{name: 'Slint'}],
    tourName,
  });
});

test.each(['Quay Fest: Slint', 'Slint at Quay Fest 2019', 'Slint (Quay Fest)'])(
  'takes the festival out of %s',
  text => {
    expect(parseBilling(text)).toMatchObject({
      artists: [{name: 'Slint'}],
      festivalName: 'Quay Fest',
    });
  },
);

test('reads a role in parentheses', () => {
  expect(parseBilling('Low; Slint (co-headline)').artists[1]).toEqual({
    name: 'Slint',
    role: 'headliner',
  });
});

test('keeps a remark that it takes out of a name', () => {
  expect(parseBilling('Slint (acoustic)')).toMatchObject({
    artists: [{name: 'Slint'}],
    remarks: ['Slint (acoustic)'],
  });
});
