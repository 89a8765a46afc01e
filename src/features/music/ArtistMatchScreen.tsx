// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function ArtistMatchScreen(): ReactElement {
  return <ScreenHeader title="ArtistMatch" />;
}
