import type {ReactElement} from 'react';
import {selectVenue} from '../../database/queries/venueQueries';
import {useDatabaseQuery} from '../../database/useDatabaseQuery';
import type {ScreenProps} from '../../routes';
import {MergeTargetScreen} from './components/MergeTargetScreen';

export function MergeVenueScreen({
  route,
}: ScreenProps<'MergeVenue'>): ReactElement {
  const venue = useDatabaseQuery(selectVenue, route.params.venueId);
  return <MergeTargetScreen table="venues" source={venue} />;
}
