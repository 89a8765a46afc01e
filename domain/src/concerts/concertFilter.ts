import type {ConcertStatus} from '../records/recordTypes';

/** A concert must meet every condition that is set. An unknown part of a date meets none. */
export interface ConcertFilter {
  ids?: string[];
  /** Any of these artists is in the lineup. */
  artistIds?: string[];
  /** Any of these artists is in the lineup and was seen. */
  seenArtistIds?: string[];
  venueIds?: string[];
  city?: string;
  country?: string;
  /** Inclusive `YYYY-MM-DD`. A month or a year matches when all of it is in range. */
  fromDate?: string;
  toDate?: string;
  /** 1 to 12, in any year. */
  month?: number;
  /** 0 (Sunday) to 6, at the venue. */
  weekday?: number;
  /** `MM-DD`, in any year. */
  monthDay?: string;
  /** Inclusive epoch milliseconds. */
  maxStartAt?: number;
  statuses?: ConcertStatus[];
  favourite?: boolean;
  minRating?: number;
  maxRating?: number;
  songTitle?: string;
  companion?: string;
  /** Matches every spelling with the same name key, as `tourName` does. */
  festivalName?: string;
  tourName?: string;
  hasPhotos?: boolean;
  /** Has a price in this currency. */
  currency?: string;
  importJobId?: string;
  /** Selects the soft-deleted concerts in place of the others. */
  isDeleted?: boolean;
}

export type ConcertOrder = 'newest' | 'oldest' | 'rating';

export function buildYearFilter(year: number): ConcertFilter {
  return {fromDate: `${year}-01-01`, toDate: `${year}-12-31`};
}
