// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function AskHistoryScreen(): ReactElement {
  return <ScreenHeader title="AskHistory" />;
}
