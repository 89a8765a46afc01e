import {parseCoordinates} from './parseCoordinates';

test.each([
  '53.81, -1.57',
  ' 53.81 −1.57\n',
  '(53.81,-1.57)',
  '53,81; -1,57',
  '53,81, -1,57',
  '53.81° N, 1.57° W',
  '1.57W 53.81N',
  `53°48'36.0"N 1°34'12.0"W`,
  '53°48′36″N 1°34′12″W',
  'geo:53.81,-1.57',
  'https://www.google.com/maps/place/Club/@53.7,-1.4,17z/data=!3d53.81!4d-1.57',
  'https://maps.apple.com/place?coordinate=53.81%2C-1.57&name=Club',
  'https://www.openstreetmap.org/#map=17/53.81/-1.57',
])('reads %s', text => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(53.81, 6),
    lng: expect.closeTo(-1.57, 6),
  });
});

test.each([
  'Leeds',
  '100 Club',
  '53,81',
  '153.81, -1.57',
  '0.0, 0.0',
  'https://maps.app.goo.gl/abc',
])('finds no coordinates in %s', text => {
  expect(parseCoordinates(text)).toBeNull();
});
