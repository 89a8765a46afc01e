import {areDifferentRegions} from './areDifferentRegions';

test.each([
  ['ME', 'OR', true],
  ['ME', 'Oregon', true],
  ['ME', 'Maine', false],
  ['Bayern', 'Bavaria', false],
  ['', 'Oregon', false],
])(
  'typed "%s" against located "%s" is %s',
  (typedRegion, locatedRegion, expected) => {
    expect(
      areDifferentRegions(
        {region: typedRegion, locationPrecision: 'none'},
        {region: locatedRegion, locationPrecision: 'city'},
      ),
    ).toBe(expected);
  },
);
