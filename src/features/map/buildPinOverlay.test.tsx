import {buildTheme} from '../../theme/ThemeContext';
import {buildPinOverlay} from './buildPinOverlay';

const buildPin = venue => ({
  lat: 0,
  lng: 0,
  concertCount: 1,
  venues: [{name: 'The Shed', ...venue}],
});

test('gives pins one city id only if their canonical city is the same', () => {
  const pins = [
    {city: 'Köln'},
    {city: 'Bonn'},
    {city: 'Cologne', canonicalCity: 'Köln'},
  ].map(buildPin);

  const {source} = buildPinOverlay(pins, [], buildTheme(true, false));

  expect(
    source.data.features.map(({properties}) => properties.minCityId),
  ).toEqual([2, 1, 2]);
});
