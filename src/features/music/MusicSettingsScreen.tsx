// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function MusicSettingsScreen(): ReactElement {
  return <ScreenHeader title="MusicSettings" />;
}
