import {fitCamera, fitCameraToMost} from './fitCamera';

const VIEWPORT = {width: 360, height: 720, insetTop: 0, insetBottom: 0};

function buildEquatorPoints(...lngs) {
  return lngs.map(lng => ({lat: 0, lng}));
}

test('centres one point at maxZoom', () => {
  expect(fitCamera([{lat: 53.8, lng: -1.5}], VIEWPORT, 8)).toEqual({
    center: {lat: expect.closeTo(53.8), lng: -1.5},
    zoom: 8,
  });
});

test('fits the points inside the margins', () => {
  expect(fitCamera(buildEquatorPoints(0, 45), VIEWPORT, 8)).toEqual({
    center: {lat: 0, lng: 22.5},
    zoom: 2,
  });
});

test('crosses the antimeridian when that is shorter', () => {
  expect(fitCamera(buildEquatorPoints(175, -155), VIEWPORT, 8).center.lng).toBe(
    -170,
  );
});

test('looks south of a point to keep it above a bottom inset', () => {
  const viewport = {...VIEWPORT, insetBottom: 256};

  expect(fitCamera(buildEquatorPoints(0), viewport, 8).center.lat).toBeCloseTo(
    -0.35,
  );
});

test('keeps the first points when the screen cannot hold all', () => {
  expect(
    fitCameraToMost(buildEquatorPoints(0, -74, 140, 10), VIEWPORT, 8).center
      .lng,
  ).toBe(-32);
});
