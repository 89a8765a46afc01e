import {toForecastHours} from './openMeteoResponse';

function convertHourly(overrides) {
  return toForecastHours({
    hourly: {
      time: [0, 3600, 7200],
      temperature_2m: [10, 9, 8],
      apparent_temperature: [8, 7, 6],
      wind_speed_10m: [5, 5, 5],
      weather_code: [0, 0, 0],
      precipitation_probability: [10, 20, 30],
      is_day: [1, 0, 0],
      ...overrides,
    },
  });
}

test("takes an hour's precipitation from the entry at its end", () => {
  expect(convertHourly({})).toMatchObject([
    {startAt: 0, precipitationPercent: 20},
    {startAt: 3_600_000, precipitationPercent: 30},
  ]);
});

test('takes the condition from the same entry as the precipitation', () => {
  const [hour] = convertHourly({
    weather_code: [0, 63, 0],
    precipitation_probability: [0, 100, 0],
  });

  expect(hour).toMatchObject({condition: 'rain', precipitationPercent: 100});
});

test('leaves out an hour whose temperature is null', () => {
  expect(convertHourly({temperature_2m: [null, 0, 8]})).toMatchObject([
    {temperatureCelsius: 0},
  ]);
});

test.each([
  [0, 'clear'],
  [48, 'fog'],
  [66, 'freezingRain'],
  [86, 'snow'],
  [99, 'hail'],
  [42, 'unknown'],
  [null, 'unknown'],
])('maps WMO code %s to %s', (wmoCode, expectedCondition) => {
  expect(convertHourly({weather_code: [0, wmoCode]})[0].condition).toBe(
    expectedCondition,
  );
});
