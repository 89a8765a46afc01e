import {isEqual} from 'es-toolkit';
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
import {listVisitedPlaces} from '../visitedPlaces';
import {
  buildDiaryEvidence,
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
  const places = entries.flatMap(({place, concertCount}) =>
    place ? {...place, concertCount} : [],
  );
  const pendingCount = Math.max(
    evidence.unlocatedConcertCount,
    sumConcertCounts(entries),
  );
  return {
    ...evidence,
    diaryCities: [...evidence.diaryCities, ...places],
    unlocatedConcertCount: pendingCount - sumConcertCounts(places),
    visitedPlaces: [...evidence.visitedPlaces, ...listVisitedPlaces(places)],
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
  {venues, timezone, diary}: LocateRequest,
): Promise<LocateResponse> {
  const evidence = diary
    ? await buildDiaryEvidence(database, diary, timezone)
    : await selectDiaryEvidence(database, userId, timezone);
  const entries = venues.map(({concertCount = 1, ...venue}): BatchEntry => ({
    venue,
    concertCount,
    ...suggestPlaces([]),
  }));
  const diaryContext = buildLocateContext(evidence);
  await locateEntries(database, entries, diaryContext);

  // Another home adds candidates, which reopen every place outside the diary's main home.
  const {homeCountries, diaryCities} = buildLocateContext(
    addBatchEvidence(evidence, entries),
  );
  if (!isEqual(homeCountries, diaryContext.homeCountries)) {
    const [mainCountry] = rankCountries(diaryCities);
    const mainHome = diaryContext.homeCountries.find(
      country => country === mainCountry?.name,
    );
    await locateEntries(
      database,
      entries.filter(({place}) => place === null || place.country !== mainHome),
      {...diaryContext, homeCountries},
    );
  }

  const unlocatedEntries = entries.filter(entry => entry.place === null);
  if (unlocatedEntries.length < entries.length) {
    await locateEntries(database, unlocatedEntries, {
      ...addBatchEvidence(evidence, entries),
      homeCountries,
    });
  }
  const results = entries.map(({venue, place, suggestions, isConfident}) => ({
    place,
    suggestions,
    isConfident,
    country: findCountryName(venue.country),
  }));
  return {results};
}
