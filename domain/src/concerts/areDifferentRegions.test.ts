import {areDifferentRegions} from './areDifferentRegions';

test.each([
  ['ME', 'Oregon', 'United States', true],
  ['ME', 'Maine', 'United States', false],
  ['', 'Oregon', 'United States', false],
  ['Bayern', 'Bavaria', 'Germany', false],
  ['DE', 'Bavaria', 'Germany', false],
])(
  'typed "%s" against located %s, %s is %s',
  (typedRegion, region, country, expected) => {
    expect(
      areDifferentRegions(
        {region: typedRegion, locationPrecision: 'none'},
        {region, country, locationPrecision: 'city'},
      ),
    ).toBe(expected);
  },
);
