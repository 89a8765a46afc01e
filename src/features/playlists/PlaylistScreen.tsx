// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function PlaylistScreen(): ReactElement {
  return <ScreenHeader title="Playlist" />;
}
