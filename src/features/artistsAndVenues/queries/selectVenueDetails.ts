import type {Database} from '@nozbe/watermelondb';
import type {VenueSummary} from '@stublight/domain/concerts/resolvedConcert';
import {
  selectEntityPage,
  type CountedEntity,
} from '../../../database/queries/entityQueries';
import {selectVenue} from '../../../database/queries/venueQueries';
import {selectEntityHistory, type EntityHistory} from './selectEntityHistory';

interface VenueDetails {
  venue: VenueSummary;
  history: EntityHistory;
  /** Only artists who were seen at the venue more than once. */
  mostSeenArtists: CountedEntity[];
}

const MOST_SEEN_RANGE = {offset: 0, limit: 3};

/** Follows merges. Returns null for an unknown `venueId`. */
export async function selectVenueDetails(
  database: Database,
  venueId: string,
  nowMs: number,
): Promise<VenueDetails | null> {
  const venue = await selectVenue(database, venueId);
  if (venue === null) return null;
  const [history, artistPage] = await Promise.all([
    selectEntityHistory(database, 'venues', venue.id, nowMs),
    selectEntityPage(
      database,
      {table: 'artists', filter: {venueIds: [venue.id]}},
      MOST_SEEN_RANGE,
      nowMs,
    ),
  ]);
  return {
    venue,
    history,
    mostSeenArtists: artistPage.items.filter(
      artist => artist.attendedCount > 1,
    ),
  };
}
