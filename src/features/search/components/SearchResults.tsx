import {isEqual} from 'es-toolkit';
import {memo, type ReactElement} from 'react';
import type {ConcertFilter} from '@stublight/domain/concerts/concertFilter';
import type {SearchSegment} from '../../../database/search/loadSearchIndexes';
import {FirstSyncGuard} from '../../../sync/FirstSyncGuard';
import type {ConcertSelection} from '../../bulkEdit/useConcertSelection';
import {getActiveKeys} from '../../filters/filterChips';
import {ConcertResults} from './ConcertResults';
import {EntityResults} from './EntityResults';
import {SearchEmptyState} from './SearchEmptyState';

export interface SearchResultsProps {
  segment: SearchSegment;
  filter: ConcertFilter;
  text: string;
  selection: ConcertSelection;
  onFilterChange: (filter: ConcertFilter) => void;
}

export const SearchResults = memo(function SearchResults({
  segment,
  filter,
  text,
  selection,
  onFilterChange,
}: SearchResultsProps): ReactElement {
  const emptyState = (
    <FirstSyncGuard>
      <SearchEmptyState
        text={text}
        hasFilters={getActiveKeys(filter).length > 0}
        onClearFilters={() => onFilterChange({})}
      />
    </FirstSyncGuard>
  );
  return segment === 'concerts' ? (
    <ConcertResults
      filter={filter}
      text={text}
      selection={selection}
      initialOrder={
        isEqual(filter.statuses, ['upcoming']) ? 'oldest' : 'newest'
      }
      emptyState={emptyState}
    />
  ) : (
    <EntityResults
      key={segment}
      query={{table: segment, filter, text}}
      emptyState={emptyState}
    />
  );
});
