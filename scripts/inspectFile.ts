import {parseArgs} from 'node:util';
import {z} from 'zod';
import {
  getDeviceLocalDate,
  getDeviceTimezone,
} from '@stublight/domain/time/timezones';
import {inspectCsv} from './inspect/inspectCsv';
import {inspectDescriptions} from './inspect/inspectDescriptions';
import {inspectLocations} from './inspect/inspectLocations';
import {inspectLineup, inspectSetlist} from './inspect/inspectPastedText';
import {inspectPlaces} from './inspect/inspectPlaces';
import {inspectQuestions} from './inspect/inspectQuestions';
import {inspectSearches} from './inspect/inspectSearches';
import {inspectTicket} from './inspect/inspectTicket';

const INSPECTORS = new Map([
  ['csv', inspectCsv],
  ['description', inspectDescriptions],
  ['question', inspectQuestions],
  ['place', inspectPlaces],
  ['ticket', inspectTicket],
  ['locate', inspectLocations],
  ['search', inspectSearches],
  ['setlist', inspectSetlist],
  ['lineup', inspectLineup],
]);

async function inspectFile(): Promise<void> {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {
      today: {type: 'string', default: getDeviceLocalDate(Date.now())},
      diary: {type: 'string'},
      timezone: {type: 'string', default: getDeviceTimezone()},
      locale: {type: 'string', default: 'en-GB'},
    },
  });
  const [kind = '', filePath] = positionals;
  const runInspector = INSPECTORS.get(kind);
  if (
    !runInspector ||
    !filePath ||
    !z.iso.date().safeParse(values.today).success
  ) {
    throw new Error(
      `Usage: inspect:file -- <${[...INSPECTORS.keys()].join('|')}> FILE [--today YYYY-MM-DD] [--diary CSV] [--timezone ZONE] [--locale TAG]`,
    );
  }
  await runInspector(filePath, values);
}

inspectFile().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
