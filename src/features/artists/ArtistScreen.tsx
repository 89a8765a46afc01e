// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function ArtistScreen(): ReactElement {
  return <ScreenHeader title="Artist" />;
}
