// PLACEHOLDER
import type {ReactElement} from 'react';
import {ScreenHeader} from '../../components/layout/ScreenHeader';

export function RecentlyDeletedScreen(): ReactElement {
  return <ScreenHeader title="RecentlyDeleted" />;
}
