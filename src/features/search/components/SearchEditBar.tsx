import type {Database} from '@nozbe/watermelondb';
import type {ReactElement} from 'react';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {
  selectSearchedText,
  selectSearchFilter,
} from '../../../database/search/searchPages';
import {useDatabaseQuery} from '../../../database/useDatabaseQuery';
import {BulkEditBar} from '../../bulkEdit/BulkEditBar';
import type {ConcertSelection} from '../../bulkEdit/useConcertSelection';

interface SearchEditBarProps {
  selection: ConcertSelection;
  filter: ConcertFilter;
  typedText: string;
}

async function selectResultFilter(
  database: Database,
  filter: ConcertFilter,
  typedText: string,
): Promise<ConcertFilter> {
  const text = await selectSearchedText(database, 'concerts', typedText);
  return selectSearchFilter(database, filter, text);
}

/** A `BulkEditBar` whose "Select all" takes only the results for `typedText`. */
export function SearchEditBar({
  selection,
  filter,
  typedText,
}: SearchEditBarProps): ReactElement {
  const searchFilter = useDatabaseQuery(
    selectResultFilter,
    filter,
    typedText.trim(),
  );
  return (
    <BulkEditBar selection={selection} filter={searchFilter ?? {ids: []}} />
  );
}
