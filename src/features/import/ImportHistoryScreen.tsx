// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function ImportHistoryScreen(): ReactElement {
  return <ScreenHeader title="ImportHistory" />;
}
