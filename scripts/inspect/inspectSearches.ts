import {toScheduleInput} from '@stublight/domain/concerts/concertSchedule';
import {MAX_QUERY_LENGTH} from '@stublight/domain/search/parseSearchTerms';
import {selectConcerts} from '../../src/database/queries/concertQueries';
import {
  selectSearchedText,
  selectSearchFilter,
} from '../../src/database/search/searchPages';
import {importDiary} from './importDiary';
import type {InspectOptions} from './InspectOptions';
import {readLines} from './textFiles';

export async function inspectSearches(
  filePath: string,
  options: InspectOptions,
): Promise<void> {
  const lines = await readLines(filePath, MAX_QUERY_LENGTH);
  const database = await importDiary(options);
  for (const line of lines) {
    const text = await selectSearchedText(database, 'concerts', line);
    const filter = await selectSearchFilter(database, {}, text);
    const concerts = await selectConcerts(
      database,
      {filter, order: 'oldest'},
      Date.now(),
    );
    const dates = concerts.map(concert => toScheduleInput(concert).date);
    console.log(JSON.stringify({dates}));
  }
}
