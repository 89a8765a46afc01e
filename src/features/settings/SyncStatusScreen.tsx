// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function SyncStatusScreen(): ReactElement {
  return <ScreenHeader title="SyncStatus" />;
}
