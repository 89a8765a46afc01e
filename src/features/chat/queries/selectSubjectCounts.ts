import sql from 'sql-template-tag';
import type {HistoryQuery} from '@stublight/domain/assistant/historyQuery';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {NameCount} from '@stublight/domain/stats/rankings';
import {buildConcertCondition} from '../../../database/queries/buildConcertCondition';
import {
  selectTopArtists,
  selectTopCities,
  selectTopCompanions,
  selectTopCountries,
  selectTopSongs,
  selectTopVenues,
} from '../../../database/queries/rankingQueries';
import {NO_LIMIT, selectRows} from '../../../database/selectRows';
import type {AnswerScope} from '../answers/AnswerScope';

export type Subject = Exclude<HistoryQuery['subject'], 'concerts'>;

/** `filter` selects the concerts behind `concertCount`. */
export type SubjectCount = NameCount & {filter: ConcertFilter};

function attachFilters<Item extends NameCount>(
  items: Item[],
  buildFilter: (item: Item) => ConcertFilter,
): SubjectCount[] {
  return items.map(item => ({
    name: item.name,
    concertCount: item.concertCount,
    filter: buildFilter(item),
  }));
}

/** Returns each artist, venue or other `subject` of the scope's concerts, the most frequent first. */
export async function selectSubjectCounts(
  {database, filter, nowMs, names}: AnswerScope,
  subject: Subject,
): Promise<SubjectCount[]> {
  const namedArtistIds = names.flatMap(name => name.filter.seenArtistIds ?? []);
  switch (subject) {
    case 'artists': {
      const artists = await selectTopArtists(database, filter, nowMs, NO_LIMIT);
      // "Who played with Blur?" asks for the others.
      const otherArtists = artists.filter(
        ({id}) => !namedArtistIds.includes(id),
      );
      return attachFilters(otherArtists, ({id}) => ({seenArtistIds: [id]}));
    }
    case 'songs': {
      const songs = await selectTopSongs(database, filter, nowMs, NO_LIMIT);
      return attachFilters(
        songs
          .filter(
            ({artistId}) =>
              namedArtistIds.length === 0 || namedArtistIds.includes(artistId),
          )
          .map(({title, concertCount}) => ({name: title, concertCount})),
        ({name}) => ({songTitle: name}),
      );
    }
    case 'venues':
      return attachFilters(
        await selectTopVenues(database, filter, nowMs),
        ({id}) => ({venueIds: [id]}),
      );
    case 'cities':
      return attachFilters(
        await selectTopCities(database, filter, nowMs),
        ({name}) => ({city: name}),
      );
    case 'countries':
      return attachFilters(
        await selectTopCountries(database, filter, nowMs),
        ({name}) => ({country: name}),
      );
    case 'companions':
      return attachFilters(
        await selectTopCompanions(database, filter, nowMs),
        ({name}) => ({companion: name}),
      );
    case 'years': {
      const years = await selectRows<NameCount>(
        database,
        sql`select substr(localDate, 1, 4) as name, count(*) as concertCount from concerts
            where ${buildConcertCondition(filter, nowMs)} group by 1 order by 2 desc, 1 desc`,
      );
      return attachFilters(years, ({name}) => ({
        fromDate: `${name}-01-01`,
        toDate: `${name}-12-31`,
      }));
    }
  }
}
