import type {ReactElement} from 'react';
import {EntityFallback} from '../../components/entities/EntityFallback';
import {selectVenue} from '../../database/queries/venueQueries';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import type {ScreenProps} from '../../routes';
import {VenueLocationForm} from './components/VenueLocationForm';

export function VenueLocationScreen({
  route,
}: ScreenProps<'VenueLocation'>): ReactElement {
  const venue = useDatabaseQuery(selectVenue, route.params.venueId);
  if (!venue)
    return (
      <EntityFallback namespace="venues" isLoading={venue === undefined} />
    );
  return <VenueLocationForm key={venue.id} venue={venue} />;
}
