// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function ReminderSettingsScreen(): ReactElement {
  return <ScreenHeader title="ReminderSettings" />;
}
