import type {ReactElement} from 'react';
import {getPlaceKey} from '@stublight/domain/places/placeConversions';
import type {Place} from '@stublight/domain/places/placeSchemas';
import {ListCard} from '../../../components/primitives/ListCard';
import {ListRow} from '../../../components/primitives/ListRow';
import {formatFullLocation} from '../formatFullLocation';

interface PlaceListProps {
  places: Place[];
  onSelect: (place: Place) => void;
}

export function PlaceList({places, onSelect}: PlaceListProps): ReactElement {
  return (
    <ListCard>
      {places.map(place => (
        <ListRow
          key={getPlaceKey(place)}
          icon={place.placeId ? 'map-marker-outline' : 'city-variant-outline'}
          tone="neutral"
          title={place.name}
          subtitle={formatFullLocation(
            place.placeId ? place : {...place, city: ''},
          )}
          trailing={null}
          onPress={() => onSelect(place)}
        />
      ))}
    </ListCard>
  );
}
