import type {ArtworkSeed} from '../artwork/generateArtwork';
import type {SyncMetadata} from '../records/recordSchemas';
import type {
  Artist,
  Attachment,
  Concert,
  LineupRole,
  Venue,
} from '../records/recordTypes';
import {getLocalYear} from '../time/localDates';

export type ArtistSummary = Pick<
  Artist,
  'id' | 'name' | 'catalogId' | 'imageUrl'
>;
export type VenueSummary = Pick<Venue, 'id'> &
  Omit<
    Venue,
    keyof SyncMetadata | 'mergedIntoId' | 'formerNames' | 'canonicalCity'
  >;

export interface LineupEntry {
  artist: ArtistSummary;
  role: LineupRole;
  wasSeen: boolean;
}

/**
 * A concert as screens show it: merges are followed, `status` is derived from
 * the clock, and `rating` is 0 unless that status is attended.
 */
export interface ResolvedConcert extends Concert {
  /** Kept under any status, so that a mistyped date erases no rating. */
  storedRating: number;
  venue: VenueSummary;
  /** Never empty. Headliners come first. */
  lineup: LineupEntry[];
  headliner: ArtistSummary;
  /** The attachment that the user chose, or else the first photo. */
  cover: Attachment | null;
}

export function getConcertTitle(
  concert: Pick<ResolvedConcert, 'festivalName' | 'headliner'>,
): string {
  return concert.festivalName ?? concert.headliner.name;
}

export function getArtworkSeed({
  festivalName,
  headliner,
  localDate,
}: Pick<
  ResolvedConcert,
  'festivalName' | 'headliner' | 'localDate'
>): ArtworkSeed {
  return festivalName === null
    ? {name: headliner.name}
    : {name: festivalName, year: getLocalYear(localDate)};
}
