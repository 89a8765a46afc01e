// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function ImportScreen(): ReactElement {
  return <ScreenHeader title="Import" />;
}
