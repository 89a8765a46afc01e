import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Coordinates} from '@stublight/domain/places/coordinates';
import {
  formatCoordinates,
  isCoordinateText,
  parseCoordinates,
} from '@stublight/domain/places/parseCoordinates';
import type {Place} from '@stublight/domain/places/placeSchemas';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Notice, OfflineNotice} from '../../../components/feedback/Notice';
import {ListSkeleton} from '../../../components/feedback/Skeleton';
import {RowCard} from '../../../components/lists/RowCard';
import {getErrorMessage} from '../../../i18n/getErrorMessage';
import {usePlaceResults} from '../usePlaceResults';
import {PlaceList} from './PlaceList';

interface LocationResultsProps {
  text: string;
  onSelectPlace: (place: Place) => void;
  onSelectCoordinates: (coordinates: Coordinates) => void;
}

/** What `text` names: coordinates, or the places that a search finds. */
export function LocationResults({
  text,
  onSelectPlace,
  onSelectCoordinates,
}: LocationResultsProps): ReactElement {
  const {t} = useTranslation(['places', 'common']);
  const coordinates = parseCoordinates(text);
  const isPlaceName = coordinates === null && !isCoordinateText(text);
  const {status, places, error, retry} = usePlaceResults(
    isPlaceName ? text : '',
    'any',
  );

  if (coordinates) {
    return (
      <RowCard
        icon="crosshairs-gps"
        title={t('results.useCoordinates')}
        subtitle={formatCoordinates(coordinates)}
        onPress={() => onSelectCoordinates(coordinates)}
      />
    );
  }
  if (!isPlaceName)
    return <Notice tone="warning" message={t('results.invalidCoordinates')} />;
  if (places.length > 0)
    return <PlaceList places={places} onSelect={onSelectPlace} />;

  switch (status) {
    case 'loading':
      return <ListSkeleton rowCount={3} />;
    case 'offline':
      return <OfflineNotice message={t('results.offline')} />;
    case 'error':
      return (
        <Notice
          tone="error"
          message={getErrorMessage(error)}
          action={{label: t('common:retry'), onPress: retry}}
        />
      );
    case 'idle':
      return (
        <EmptyState
          icon="map-search-outline"
          title={t('results.idleTitle')}
          message={t('results.idleMessage')}
        />
      );
    case 'success':
      return (
        <EmptyState
          icon="map-marker-question-outline"
          title={t('results.noneTitle')}
          message={t('results.noneMessage')}
        />
      );
  }
}
