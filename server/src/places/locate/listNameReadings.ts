import {range} from 'es-toolkit';
import {hasUnknownArea, listSplits, splitLocation} from '../matchCities';
import {toSearchKey} from '../searchKeys';

/** One way to divide a venue's name into a venue and its location. */
export interface NameReading {
  /** Empty if the whole name is a location. */
  name: string;
  parts: string[];
  /** Where the location stands. `separated` is beside a comma, a dash or a bracket. */
  position: 'whole' | 'separated' | 'prefix' | 'suffix';
}

const MAX_CITY_WORD_COUNT = 3;

export function splitAtSeparators(text: string): string[] {
  return text.split(/[,()]| [-–—] /).filter(segment => segment.trim() !== '');
}

/** Reads "Brighton, Victoria" as a city in a state, but not "Brighton - Victoria". */
function listWholeReadings(text: string): NameReading[] {
  const parts = splitLocation(text);
  return hasUnknownArea(parts) || / [-–—] /.test(text)
    ? []
    : [{name: '', parts, position: 'whole'}];
}

/** Reads "Leeds Irish Centre" and "O2 Academy Leicester", but no York in "Duke of York". */
function listWordReadings(key: string): NameReading[] {
  return listSplits(key)
    .filter(([start]) => !/\b(of|the)$/.test(start))
    .flatMap(([start, end]): NameReading[] => [
      {name: end, parts: [start], position: 'prefix'},
      {name: start, parts: [end], position: 'suffix'},
    ])
    .filter(({parts}) => parts.join().split(' ').length <= MAX_CITY_WORD_COUNT);
}

/** Lists the readings of names such as "Newark, NJ", "Cambridge - The Junction" and "Rock City (Nottingham)". */
export function listNameReadings(text: string): NameReading[] {
  const segments = splitAtSeparators(text);
  const separatedReadings = range(1, segments.length).flatMap(
    (index): NameReading[] => {
      const start = segments.slice(0, index).join();
      const end = segments.slice(index).join();
      return [
        {name: start, parts: splitLocation(end), position: 'separated'},
        {name: end, parts: splitLocation(start), position: 'separated'},
      ];
    },
  );
  return [
    ...listWholeReadings(text),
    ...separatedReadings,
    ...listWordReadings(toSearchKey(segments[0] ?? '')),
  ];
}
