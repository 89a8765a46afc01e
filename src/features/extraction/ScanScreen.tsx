// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function ScanScreen(): ReactElement {
  return <ScreenHeader title="Scan" />;
}
