import type {ReactElement} from 'react';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import {selectSearchFilter} from '../../../database/search/searchPages';
import {useDatabaseQuery} from '../../../database/useDatabaseQuery';
import {BulkEditBar} from '../../bulkEdit/BulkEditBar';
import type {ConcertSelection} from '../../bulkEdit/useConcertSelection';

interface SearchEditBarProps {
  selection: ConcertSelection;
  filter: ConcertFilter;
  text: string;
}

/** A `BulkEditBar` whose "Select all" takes only the concerts that match `text`. */
export function SearchEditBar({
  selection,
  filter,
  text,
}: SearchEditBarProps): ReactElement {
  const searchFilter = useDatabaseQuery(selectSearchFilter, filter, text);
  return (
    <BulkEditBar selection={selection} filter={searchFilter ?? {ids: []}} />
  );
}
