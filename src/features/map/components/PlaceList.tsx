import type {ReactElement} from 'react';
import {getPlaceKey} from '@stublight/domain/places/placeConversions';
import type {Place} from '@stublight/domain/places/placeSchemas';
import {SuggestionRow} from '../../../components/forms/SuggestionRow';
import {ListCard} from '../../../components/primitives/ListCard';
import {useStableCallback} from '../../../components/useStableCallback';
import {formatFullLocation} from '../formatFullLocation';

interface PlaceListProps {
  places: Place[];
  onSelect: (place: Place) => void;
}

export function PlaceList({places, onSelect}: PlaceListProps): ReactElement {
  const selectPlace = useStableCallback(onSelect);
  return (
    <ListCard>
      {places.map(place => (
        <SuggestionRow
          key={getPlaceKey(place)}
          icon={place.placeId ? 'map-marker-outline' : 'city-variant-outline'}
          tone="neutral"
          title={place.name}
          subtitle={formatFullLocation(
            place.placeId ? place : {...place, city: ''},
          )}
          value={place}
          onSelect={selectPlace}
        />
      ))}
    </ListCard>
  );
}
