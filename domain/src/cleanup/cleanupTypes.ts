import type {VenueSummary} from '../concerts/resolvedConcert';
import type {Billing} from '../csvImport/names/parseBilling';
import type {Concert} from '../records/recordTypes';

/** A canonical artist or venue that has concerts, or a companion, whose `id` is the name. */
export interface DiaryName {
  id: string;
  name: string;
  nameKey: string;
  concertCount: number;
}

export type DiaryArtist = DiaryName & {
  catalogId: string | null;
  imageUrl: string | null;
};
export type DiaryVenue = DiaryName & VenueSummary;

export interface DiaryConcert extends Pick<
  Concert,
  'id' | 'localDate' | 'datePrecision' | 'festivalName' | 'companions'
> {
  venueId: string;
  artistIds: string[];
}

/** What the suggestions are computed from. Every id is canonical. */
export interface DiarySummary {
  artists: DiaryArtist[];
  venues: DiaryVenue[];
  concerts: DiaryConcert[];
}

export interface BaseSuggestion {
  /** The same on every device. A skip stores them all, and the first identifies the suggestion. */
  keys: string[];
  /** True if "Accept all" may apply it. */
  isConfident: boolean;
  concertCount: number;
}

export type Spelling = DiaryName &
  Partial<
    Pick<DiaryArtist, 'catalogId' | 'imageUrl'> & Pick<DiaryVenue, 'city'>
  >;

export interface MergeSuggestion extends BaseSuggestion {
  kind: 'merge';
  subject: 'artists' | 'venues' | 'companions';
  sources: Spelling[];
  target: Spelling;
}

export interface SplitSuggestion extends BaseSuggestion {
  kind: 'split';
  source: DiaryName;
  billing: Billing;
}

export interface FestivalSuggestion extends BaseSuggestion {
  kind: 'festival';
  subject: 'artists' | 'venues';
  /** The records that name the festival, such as one for each year. */
  sources: DiaryName[];
  festivalName: string;
  /** In date order. */
  days: Pick<Concert, 'id' | 'localDate' | 'datePrecision'>[];
}
