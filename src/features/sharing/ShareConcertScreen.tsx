// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function ShareConcertScreen(): ReactElement {
  return <ScreenHeader title="ShareConcert" />;
}
