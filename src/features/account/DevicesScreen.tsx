// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function DevicesScreen(): ReactElement {
  return <ScreenHeader title="Devices" />;
}
