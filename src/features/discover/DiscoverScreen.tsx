// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function DiscoverScreen(): ReactElement {
  return <ScreenHeader title="Discover" />;
}
