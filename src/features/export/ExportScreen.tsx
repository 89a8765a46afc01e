// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function ExportScreen(): ReactElement {
  return <ScreenHeader title="Export" />;
}
