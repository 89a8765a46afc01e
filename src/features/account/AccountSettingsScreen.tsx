// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function AccountSettingsScreen(): ReactElement {
  return <ScreenHeader title="AccountSettings" />;
}
