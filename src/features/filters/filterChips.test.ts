import {createFormatters} from '../../i18n/createFormatters';
import {buildFilterChips} from './filterChips';

const CONTEXT = {
  ...createFormatters({locale: 'en-GB', uses24HourClock: true}),
  namesById: {a: 'Pulp'},
};
const PRESET = {
  label: 'Saturdays in 2026',
  filter: {fromDate: '2026-01-01', toDate: '2026-12-31', weekday: 6},
};

const getLabels = (filter, preset) =>
  buildFilterChips(filter, preset, CONTEXT).map(chip => chip.label);

test.each([
  [{artistIds: ['a']}, 'Pulp'],
  [{weekday: 0}, 'Sunday'],
  [{month: 3}, 'March'],
  [{monthDay: '02-29'}, '29 February'],
  [{minRating: 4}, '4 stars and up'],
  [{minRating: 5}, '5 stars'],
  [{fromDate: '2024-03-02'}, 'From 2 Mar 2024'],
  [{statuses: ['missed', 'cancelled']}, 'Missed, Cancelled'],
])('labels %j as "%s"', (filter, expectedLabel) => {
  expect(getLabels(filter)).toEqual([expectedLabel]);
});

test('one chip removes all the conditions of a preset', () => {
  expect(buildFilterChips(PRESET.filter, PRESET, CONTEXT)).toEqual([
    {label: 'Saturdays in 2026', keys: ['fromDate', 'toDate', 'weekday']},
  ]);
});

test('a preset keeps its label beside an added condition', () => {
  expect(getLabels({...PRESET.filter, favourite: true}, PRESET)).toEqual([
    'Saturdays in 2026',
    'Favourites',
  ]);
});

test('a preset splits into its conditions when one of them changes', () => {
  const filter = {fromDate: '2025-01-01', toDate: '2025-12-31', weekday: 6};

  expect(getLabels(filter, PRESET)).toEqual(['2025', 'Saturday']);
});
