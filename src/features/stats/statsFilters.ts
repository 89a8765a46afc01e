import {
  buildYearFilter,
  type ConcertFilter,
} from '@stublight/domain/concerts/concertFilter';

export const ATTENDED_FILTER: ConcertFilter = {statuses: ['attended']};

/** Selects the concerts that Stats counts. A null `year` stands for all years. */
export function buildStatsFilter(year: number | null): ConcertFilter {
  if (year === null) return ATTENDED_FILTER;
  return {...ATTENDED_FILTER, ...buildYearFilter(year)};
}
