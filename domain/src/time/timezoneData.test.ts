import packedData from 'moment-timezone/data/packed/latest.json';
import moment from 'moment-timezone/moment-timezone-utils.js';
import {MAX_YEARS_AHEAD, MIN_CONCERT_YEAR} from '../limits';

const LAST_YEAR = 2050;
const SUPPORTED_RELEASE_AGE_YEARS = 10;

function trimZone(packedZone) {
  const {filterYears, pack, unpack} = moment.tz;
  return pack(filterYears(unpack(packedZone), MIN_CONCERT_YEAR - 1, LAST_YEAR));
}

// After updating moment-timezone: npx vitest run timezoneData --update
test("timezoneData.json holds moment-timezone's rules for the years of a concert", async () => {
  const {version, zones, links} = packedData;
  const data = {version, zones: zones.map(trimZone), links};

  await expect(`${JSON.stringify(data, null, 2)}\n`).toMatchFileSnapshot(
    'timezoneData.json',
  );
});

test('the rules outlast a release that is made today', () => {
  expect(LAST_YEAR).toBeGreaterThanOrEqual(
    new Date().getFullYear() + MAX_YEARS_AHEAD + SUPPORTED_RELEASE_AGE_YEARS,
  );
});
