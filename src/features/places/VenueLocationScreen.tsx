import type {ReactElement} from 'react';
import {selectVenue} from '../../database/queries/venueQueries';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import type {ScreenProps} from '../../routes';
import {ProfileFallback} from '../profiles/ProfileFallback';
import {VenueLocationForm} from './components/VenueLocationForm';

export function VenueLocationScreen({
  route,
}: ScreenProps<'VenueLocation'>): ReactElement {
  const venue = useDatabaseQuery(selectVenue, route.params.venueId);
  if (!venue)
    return <ProfileFallback table="venues" isLoading={venue === undefined} />;
  return <VenueLocationForm key={venue.id} venue={venue} />;
}
