import {getMilestoneOrdinals} from './milestones';

test.each([
  [1, 0, []],
  [1, 12, [10, 1]],
  [1, 430, [400, 300, 200, 1]],
  [90, 120, [100]],
])(
  'concerts %i to %i hold the milestones %j',
  (firstOrdinal, lastOrdinal, expected) => {
    expect(getMilestoneOrdinals(firstOrdinal, lastOrdinal)).toEqual(expected);
  },
);
