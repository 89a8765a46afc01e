// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function StatsScreen(): ReactElement {
  return <ScreenHeader title="Stats" />;
}
