// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function AlbumScreen(): ReactElement {
  return <ScreenHeader title="Album" />;
}
