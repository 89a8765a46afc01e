import {isEqual, orderBy, uniqBy} from 'es-toolkit';
import type {
  LocateRequest,
  LocateResponse,
  TypedVenue,
} from '@stublight/domain/places/placeSchemas';
import {
  rankCountries,
  sumConcertCounts,
} from '@stublight/domain/stats/rankings';
import type {Queryable} from '../../database/createPool';
import {findCountryName} from '../areas';
import {MAX_VISITED_PLACE_COUNT} from '../visitedPlaces';
import {
  buildLocateContext,
  selectDiaryEvidence,
  type DiaryEvidence,
  type LocateContext,
} from './locateContext';
import {suggestPlaces, type LocateOutcome} from './locateOutcome';
import {locateVenue} from './locateVenue';

interface BatchEntry extends LocateOutcome {
  venue: TypedVenue;
  concertCount: number;
}

/** The batch is part of the diary, whether or not its concerts have synced. */
function addBatchEvidence(
  evidence: DiaryEvidence,
  entries: BatchEntry[],
): DiaryEvidence {
  const places = orderBy(entries, ['concertCount'], ['desc']).flatMap(
    ({place, concertCount}) => (place ? {...place, concertCount} : []),
  );
  const pendingCount = Math.max(
    evidence.unlocatedConcertCount,
    sumConcertCounts(entries),
  );
  return {
    ...evidence,
    diaryCities: [...evidence.diaryCities, ...places],
    unlocatedConcertCount: pendingCount - sumConcertCounts(places),
    visitedPlaces: [
      ...evidence.visitedPlaces,
      ...uniqBy(places, place => place.city).slice(0, MAX_VISITED_PLACE_COUNT),
    ],
  };
}

async function locateEntries(
  database: Queryable,
  entries: BatchEntry[],
  context: LocateContext,
): Promise<void> {
  for (const entry of entries)
    Object.assign(entry, await locateVenue(database, entry.venue, context));
}

/** Locates each venue, in order, with the rest of the batch as evidence. */
export async function locateVenues(
  database: Queryable,
  userId: string,
  {venues, timezone}: LocateRequest,
): Promise<LocateResponse> {
  const evidence = await selectDiaryEvidence(database, userId, timezone);
  const entries = venues.map(({concertCount = 1, ...venue}): BatchEntry => ({
    venue,
    concertCount,
    ...suggestPlaces([]),
  }));
  const storedContext = buildLocateContext(evidence);
  await locateEntries(database, entries, storedContext);

  // Another home adds candidates, which reopen every place outside the diary's main home.
  const {homeCountries, diaryCities} = buildLocateContext(
    addBatchEvidence(evidence, entries),
  );
  if (!isEqual(homeCountries, storedContext.homeCountries)) {
    const [mainCountry] = rankCountries(diaryCities);
    const mainHome = storedContext.homeCountries.find(
      country => country === mainCountry?.name,
    );
    await locateEntries(
      database,
      entries.filter(({place}) => place === null || place.country !== mainHome),
      {...storedContext, homeCountries},
    );
  }

  await locateEntries(
    database,
    entries.filter(entry => entry.place === null),
    {...addBatchEvidence(evidence, entries), homeCountries},
  );
  const results = entries.map(({venue, place, suggestions, isConfident}) => ({
    place,
    suggestions,
    isConfident,
    country: findCountryName(venue.country),
  }));
  return {results};
}
