import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowCard} from '../../../components/lists/RowCard';
import type {MapVenue} from '../queries/selectMapData';

interface MapVenueRowProps {
  venue: MapVenue;
  onPress: () => void;
}

export function MapVenueRow({venue, onPress}: MapVenueRowProps): ReactElement {
  const {t} = useTranslation('map');
  const isLocated = venue.locationPrecision !== 'none';
  return (
    <RowCard
      icon={isLocated ? 'map-marker-outline' : 'map-marker-question-outline'}
      tone={isLocated ? 'accent' : 'warning'}
      title={venue.name}
      subtitle={compact([
        t('concertCount', {count: venue.concertCount}),
        venue.city || venue.country,
      ]).join(' · ')}
      onPress={onPress}
    />
  );
}
