import {compact, memoize, orderBy, range} from 'es-toolkit';
import {distance} from 'fastest-levenshtein';
import {toPartialDate} from '../concerts/concertSchedule';
import type {ResolvedConcert} from '../concerts/resolvedConcert';
import {toNameKey} from '../text/nameKey';
import type {TicketExtraction} from './extractionSchemas';

export interface TicketMatch {
  concert: ResolvedConcert;
  /** False for a suggestion, which the user has to accept. */
  isConfident: boolean;
}

// The artist and the date each score up to 2, and the venue up to 1.
const MIN_SUGGESTED_SCORE = 2;
const MIN_CONFIDENT_SCORE = 2.5;
const MIN_CONFIDENT_LEAD = 0.7;
const MIN_SIMILARITY = 0.7;
/** A shorter name occurs in any text by chance. */
export const MIN_SEARCHED_KEY_LENGTH = 5;

/** Returns the name key of each name and each line that was read. */
export function listTicketKeys({
  values,
  printedText = '',
}: TicketExtraction): string[] {
  return compact([
    ...(values.lineup ?? []).map(({artist}) => artist.name),
    values.festivalName,
    values.venue?.name,
    ...printedText.split('\n'),
  ]).map(toNameKey);
}

function foldLookalikes(key: string): string {
  return key.replaceAll('0', 'o').replaceAll('5', 's').replaceAll('1', 'i');
}

/** From 0 to 1: how closely some part of a key spells `name`. */
function measureSimilarity(name: string, ticketKeys: string[]): number {
  const key = foldLookalikes(toNameKey(name));
  if (key.length < MIN_SEARCHED_KEY_LENGTH)
    return Number(ticketKeys.includes(key));
  const editCounts = ticketKeys.flatMap(ticketKey =>
    range(Math.max(1, ticketKey.length - key.length + 1)).map(start =>
      distance(key, ticketKey.slice(start, start + key.length)),
    ),
  );
  const similarity = 1 - Math.min(...editCounts) / key.length;
  return similarity >= MIN_SIMILARITY ? similarity : 0;
}

function scoreDate(
  {values: {date}, uncertainFields}: TicketExtraction,
  concert: ResolvedConcert,
): number {
  if (date === undefined) return 0;
  const concertDate = toPartialDate(concert);
  if (date === concertDate && date === concert.localDate) return 2;
  if (date.startsWith(concertDate) || concertDate.startsWith(date)) return 1;
  if (!uncertainFields.includes('date')) return -Infinity;
  // The year is the part that a ticket most often lacks.
  return date.slice('YYYY'.length) === concertDate.slice('YYYY'.length)
    ? 1.25
    : -0.75;
}

/** Finds the concert among `concerts` that a ticket is for. */
export function matchTicket(
  ticket: TicketExtraction,
  concerts: ResolvedConcert[],
): TicketMatch | undefined {
  const ticketKeys = listTicketKeys(ticket).map(foldLookalikes);
  const getSimilarity = memoize((name: string) =>
    measureSimilarity(name, ticketKeys),
  );
  const candidates = concerts.map(concert => {
    const names = compact([
      concert.festivalName,
      ...concert.lineup.map(({artist}) => artist.name),
    ]);
    const dateScore = scoreDate(ticket, concert);
    const artistScore = 2 * Math.max(...names.map(getSimilarity));
    return {
      concert,
      dateScore,
      score: dateScore + artistScore + getSimilarity(concert.venue.name),
    };
  });
  const [best, runnerUp] = orderBy(candidates, ['score'], ['desc']);
  if (best === undefined || best.score < MIN_SUGGESTED_SCORE) return undefined;
  return {
    concert: best.concert,
    isConfident:
      best.dateScore > 0 &&
      best.score >= MIN_CONFIDENT_SCORE &&
      best.score - (runnerUp?.score ?? 0) >= MIN_CONFIDENT_LEAD,
  };
}
