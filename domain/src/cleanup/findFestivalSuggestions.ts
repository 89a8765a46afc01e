import {compact, pick, sortBy, uniq} from 'es-toolkit';
import {
  findFestivalName,
  removeFestivalEdition,
} from '../concerts/festivalNames';
import {groupByKey} from '../groupByKey';
import {toNameKey} from '../text/nameKey';
import type {
  DiaryConcert,
  DiaryName,
  DiarySummary,
  FestivalSuggestion,
} from './cleanupTypes';

type Subject = FestivalSuggestion['subject'];

interface FestivalSource {
  source: DiaryName;
  festivalName: string;
  /** False if only the diary's own festivals, or a day or year in the name, point to it. */
  isConfident: boolean;
}

const DAY_PATTERN = /(?<!of )\bday \d\b/i;

function listSourceIds(concert: DiaryConcert, subject: Subject): string[] {
  if (subject === 'artists') return concert.artistIds;
  // A festival's name also stands in for its missing venue.
  return concert.festivalName === null ? [concert.venueId] : [];
}

function findSources(
  names: DiaryName[],
  festivalKeys: Set<string>,
): FestivalSource[] {
  const nameKeys = new Set(names.map(name => name.nameKey));
  return names.flatMap(source => {
    const statedName = findFestivalName(source.name);
    if (statedName !== null)
      return {
        source,
        festivalName: statedName,
        isConfident: statedName === removeFestivalEdition(source.name),
      };
    const festivalName = removeFestivalEdition(source.name);
    const key =
      festivalName === source.name ? source.nameKey : toNameKey(festivalName);
    const isNumberedDay = DAY_PATTERN.test(source.name) && !nameKeys.has(key);
    return festivalKeys.has(key) || isNumberedDay
      ? {source, festivalName, isConfident: false}
      : [];
  });
}

/** Returns a suggestion for each festival that is stored as an artist or a venue, with all its days. */
export function findFestivalSuggestions(
  diary: DiarySummary,
  subject: Subject,
): FestivalSuggestion[] {
  const festivalNames = uniq(
    compact(diary.concerts.map(concert => concert.festivalName)),
  );
  const sources = findSources(
    diary[subject],
    new Set(festivalNames.map(toNameKey)),
  );
  const daysBySourceId = new Map<string, DiaryConcert[]>(
    sources.map(({source}) => [source.id, []]),
  );
  for (const concert of diary.concerts) {
    for (const id of listSourceIds(concert, subject))
      daysBySourceId.get(id)?.push(concert);
  }

  const groups = groupByKey(sources, ({festivalName}) =>
    toNameKey(festivalName),
  );
  return groups.flatMap(group => {
    const days = uniq(
      group.flatMap(({source}) => daysBySourceId.get(source.id) ?? []),
    );
    if (group[0] === undefined || days.length === 0) return [];
    return {
      kind: 'festival',
      subject,
      sources: group.map(({source}) => source),
      festivalName: group[0].festivalName,
      days: sortBy(days, ['localDate']).map(day =>
        pick(day, ['id', 'localDate', 'datePrecision']),
      ),
      keys: [`festival\n${subject}\n${toNameKey(group[0].festivalName)}`],
      isConfident: group.every(({isConfident}) => isConfident),
      concertCount: days.length,
    };
  });
}
