import {groupBy, sortBy} from 'es-toolkit';
import {toPartialDate} from '../concerts/concertSchedule';
import {getDuplicateKey} from '../concerts/duplicateKey';
import type {Concert, ConcertArtist} from '../records/recordTypes';
import type {EntityLookup} from './entityLookup';

interface ConcertSet {
  concerts: Concert[];
  lineupEntries: ConcertArtist[];
}

function groupByDuplicateKey(
  {concerts, lineupEntries}: ConcertSet,
  {getArtist, getVenue}: EntityLookup,
): Record<string, Concert[] | undefined> {
  const lineupsByConcertId = groupBy(
    lineupEntries.filter(entry => entry.deletedAt === null),
    entry => entry.concertId,
  );
  return groupBy(concerts, concert =>
    getDuplicateKey({
      date: toPartialDate(concert),
      venue: getVenue(concert.venueId),
      lineup: sortBy(lineupsByConcertId[concert.id] ?? [], ['position']).map(
        entry => ({...entry, artist: getArtist(entry.artistId)}),
      ),
    }),
  );
}

/** Maps an archived to a stored concert's id if each is the one with that date, venue and headliner on its side. */
export function pairDuplicateConcerts(
  archivedSet: ConcertSet,
  storedSet: ConcertSet,
  entities: EntityLookup,
): Map<string, string> {
  const archivedByKey = groupByDuplicateKey(archivedSet, entities);
  const storedByKey = groupByDuplicateKey(storedSet, entities);
  const storedIds = new Map<string, string>();
  for (const key of Object.keys(storedByKey)) {
    const [archived, otherArchived] = archivedByKey[key] ?? [];
    const [stored, otherStored] = storedByKey[key] ?? [];
    if (archived && stored && !otherArchived && !otherStored)
      storedIds.set(archived.id, stored.id);
  }
  return storedIds;
}
