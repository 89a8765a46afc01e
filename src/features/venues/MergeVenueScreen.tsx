// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function MergeVenueScreen(): ReactElement {
  return <ScreenHeader title="MergeVenue" />;
}
