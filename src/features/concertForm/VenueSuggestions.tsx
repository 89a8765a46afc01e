import {uniqBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import type {VenueInput} from '@stublight/domain/concerts/concertInput';
import {toNameKey} from '@stublight/domain/text/nameKey';
import {formatVenueLocation} from '../../components/concerts/formatVenueLocation';
import {SuggestionNotice} from '../../components/forms/SuggestionNotice';
import {SuggestionRow} from '../../components/forms/SuggestionRow';
import {ListCard} from '../../components/primitives/ListCard';
import {useStableCallback} from '../../components/useStableCallback';
import {selectVenueSuggestions} from '../../database/queries/suggestionQueries';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import {usePlaceSearch} from '../map/usePlaceSearch';

const MAX_SUGGESTION_COUNT = 5;

/** The user's own venues, then the places dataset's. */
export function VenueSuggestions({
  text,
  onSelect,
}: {
  text: string;
  onSelect: (venue: VenueInput) => void;
}): ReactElement {
  const selectVenue = useStableCallback(onSelect);
  const ownVenues = useDatabaseQuery(selectVenueSuggestions, text) ?? [];
  const {venues: places, notice} = usePlaceSearch(text);
  const venues = uniqBy<VenueInput, string>([...ownVenues, ...places], venue =>
    toNameKey(`${venue.name} ${venue.city}`),
  ).slice(0, MAX_SUGGESTION_COUNT);
  return (
    <>
      {venues.length > 0 && (
        <ListCard>
          {venues.map(venue => (
            <SuggestionRow
              key={venue.id ?? venue.placeId}
              icon={venue.id ? 'history' : 'map-marker-outline'}
              tone={venue.id ? 'accent' : 'neutral'}
              title={venue.name}
              subtitle={formatVenueLocation(venue)}
              value={venue}
              onSelect={selectVenue}
            />
          ))}
        </ListCard>
      )}
      <SuggestionNotice message={notice} />
    </>
  );
}
