// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function MergeArtistScreen(): ReactElement {
  return <ScreenHeader title="MergeArtist" />;
}
