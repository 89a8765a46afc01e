// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function SearchScreen(): ReactElement {
  return <ScreenHeader title="Search" />;
}
