// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function VenueScreen(): ReactElement {
  return <ScreenHeader title="Venue" />;
}
