// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function MapScreen(): ReactElement {
  return <ScreenHeader title="Map" />;
}
