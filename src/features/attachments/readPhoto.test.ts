import {buildCapturedPhoto} from '../../../test/builders/buildFiles';
import {readPhoto} from './readPhoto';

test.each([
  ['north and west', {lat: 53.75, lng: -1.5}],
  ['south and east', {lat: -33.875, lng: 151.25}],
])('reads a position in the %s', async (_name, coordinates) => {
  const {buffer} = await buildCapturedPhoto('2024-11-23 21:00', coordinates);

  const photo = await readPhoto({readBytes: async () => buffer}, {uri: ''});

  expect(photo.coordinates).toEqual(coordinates);
});
