import {uniq, uniqBy} from 'es-toolkit';
import {toNameKey} from '../text/nameKey';
import {normalizeText} from '../text/normalizeText';
import {countDaysBetween, getLocalYear} from '../time/localDates';
import {hasKnownDay, toPartialDate, type ConcertDate} from './concertSchedule';
import {PLACEHOLDER_ARTIST_KEY} from './placeholderArtist';
import type {
  ArtistSummary,
  LineupEntry,
  ResolvedConcert,
} from './resolvedConcert';

/** Joins a Friday to its Sunday, and the two weekends of one festival. */
const MAX_GAP_DAY_COUNT = 7;

export interface FestivalDay extends ConcertDate {
  id: string;
  festivalName: string;
  /** `toNameKey` of `festivalName`. */
  festivalKey: string;
}

/** The days that share a festival name and have neighbouring dates. It is never stored. */
export interface FestivalEdition {
  name: string;
  key: string;
  /** The year of the first day. */
  year: number;
  firstDate: ConcertDate;
  lastDate: ConcertDate;
  /** In date order. */
  concertIds: [string, ...string[]];
}

/** One concert, or the days of a festival edition in date order. */
export type ConcertGroup = [ResolvedConcert, ...ResolvedConcert[]];

export interface FestivalSummary {
  dayCount: number;
  seenArtists: ArtistSummary[];
  companions: string[];
}

function areNeighbouringDates(
  earlier: ConcertDate,
  later: ConcertDate,
): boolean {
  if (hasKnownDay(earlier) && hasKnownDay(later))
    return (
      countDaysBetween(earlier.localDate, later.localDate) <= MAX_GAP_DAY_COUNT
    );
  return toPartialDate(later).startsWith(toPartialDate(earlier));
}

/** `days` and the result are in ascending date order. */
export function groupIntoEditions(days: FestivalDay[]): FestivalEdition[] {
  const editions: FestivalEdition[] = [];
  const latestEditionsByKey = new Map<string, FestivalEdition>();
  for (const {
    id,
    festivalName,
    festivalKey,
    localDate,
    datePrecision,
  } of days) {
    const date = {localDate, datePrecision};
    const latestEdition = latestEditionsByKey.get(festivalKey);
    if (latestEdition && areNeighbouringDates(latestEdition.lastDate, date)) {
      latestEdition.lastDate = date;
      latestEdition.concertIds.push(id);
      continue;
    }
    const edition: FestivalEdition = {
      name: festivalName,
      key: festivalKey,
      year: getLocalYear(localDate),
      firstDate: date,
      lastDate: date,
      concertIds: [id],
    };
    editions.push(edition);
    latestEditionsByKey.set(festivalKey, edition);
  }
  return editions;
}

/** Returns the key that all years of a festival share, even if the name holds the year. */
export function getSeriesKey({key, year}: FestivalEdition): string {
  return key.replace(String(year), '');
}

export function formatEditionTitle({
  name,
  year,
}: Pick<FestivalEdition, 'name' | 'year'>): string {
  return name.includes(String(year)) ? name : `${name} ${year}`;
}

/** Returns no entry for a day whose only artist is the placeholder, or the festival itself. */
export function getFestivalLineup({
  festivalName,
  lineup,
}: ResolvedConcert): LineupEntry[] {
  const placeholderKeys = [
    PLACEHOLDER_ARTIST_KEY,
    toNameKey(festivalName ?? ''),
  ];
  const isPlaceholder = ({artist}: LineupEntry): boolean =>
    placeholderKeys.includes(toNameKey(artist.name));
  return lineup.every(isPlaceholder) ? [] : lineup;
}

export function summarizeFestival(days: ResolvedConcert[]): FestivalSummary {
  const seenEntries = days
    .filter(({status}) => status === 'attended' || status === 'upcoming')
    .flatMap(getFestivalLineup)
    .filter(entry => entry.wasSeen);
  return {
    dayCount: uniq(days.map(day => day.localDate)).length,
    seenArtists: uniqBy(
      seenEntries.map(entry => entry.artist),
      artist => artist.id,
    ),
    companions: uniqBy(
      days.flatMap(day => day.companions),
      normalizeText,
    ),
  };
}
