// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function VenueLocationScreen(): ReactElement {
  return <ScreenHeader title="VenueLocation" />;
}
