import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {MergeableTable} from './mergeSql';

/** Matches the concerts of an artist or a venue, whatever their status. */
export function buildEntityFilter(
  table: MergeableTable,
  id: string,
): ConcertFilter {
  return table === 'artists' ? {artistIds: [id]} : {venueIds: [id]};
}

/** Matches the concerts that count as seeing an artist or visiting a venue. */
export function buildAttendanceFilter(
  table: MergeableTable,
  id: string,
): ConcertFilter {
  return {
    ...(table === 'artists' ? {seenArtistIds: [id]} : {venueIds: [id]}),
    statuses: ['attended'],
  };
}
