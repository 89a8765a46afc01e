// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function ConcertLookupScreen(): ReactElement {
  return <ScreenHeader title="ConcertLookup" />;
}
