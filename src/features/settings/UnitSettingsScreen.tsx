// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function UnitSettingsScreen(): ReactElement {
  return <ScreenHeader title="UnitSettings" />;
}
