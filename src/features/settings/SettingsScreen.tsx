// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function SettingsScreen(): ReactElement {
  return <ScreenHeader title="Settings" />;
}
