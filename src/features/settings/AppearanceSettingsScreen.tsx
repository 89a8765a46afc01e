// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function AppearanceSettingsScreen(): ReactElement {
  return <ScreenHeader title="AppearanceSettings" />;
}
