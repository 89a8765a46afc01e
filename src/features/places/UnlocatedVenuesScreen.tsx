// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function UnlocatedVenuesScreen(): ReactElement {
  return <ScreenHeader title="UnlocatedVenues" />;
}
